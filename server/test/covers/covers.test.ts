import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { days } from '@nestjs/throttler';
import sharp from 'sharp';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { CoverStorage } from '../../src/covers/cover-storage.js';
import { MAX_COVER_BYTES } from '../../src/domain/limits.js';
import {
  createAccount,
  createJpeg,
  runHousekeeping,
  type TestAccount,
} from '../support/accounts.js';
import { advanceClock } from '../support/clock.js';
import { buildChange, buildDeletion, buildEdit } from '../support/item-changes.js';
import { useTestApp } from '../support/test-app.js';

const api = useTestApp();
let account: TestAccount;

beforeEach(async () => {
  account = await createAccount(api);
});

function postCover(bytes: Buffer) {
  return account.request.post('/covers').type('jpeg').send(bytes);
}

async function fetchCover(key: string): Promise<Buffer> {
  const reply = account.request.get(`/covers/${key}`);
  return (await reply.expect(200).expect('Content-Type', 'image/jpeg')).body;
}

async function createPaddedJpeg(byteCount: number) {
  return Buffer.concat([await createJpeg().toBuffer()], byteCount);
}

describe('an upload', () => {
  test('is returned unchanged', async () => {
    const jpeg = await createJpeg(857, 1200).toBuffer();

    expect((await fetchCover(await account.uploadCover(jpeg))).equals(jpeg)).toBe(true);
  });

  test('is reduced to a long edge of 1200 pixels', async () => {
    const key = await account.uploadCover(await createJpeg(1500, 2000).toBuffer());

    expect(await sharp(await fetchCover(key)).metadata()).toMatchObject({
      width: 900,
      height: 1200,
    });
  });

  test('is turned upright and loses its metadata', async () => {
    const jpeg = await createJpeg(70, 50).withMetadata({ orientation: 6 }).toBuffer();

    const { width, exif } = await sharp(
      await fetchCover(await account.uploadCover(jpeg)),
    ).metadata();

    expect({ width, exif }).toEqual({ width: 50, exif: undefined });
  });

  test('may have exactly 2 MB', async () => {
    await postCover(await createPaddedJpeg(MAX_COVER_BYTES)).expect(201);
  });

  test('is refused one byte past 2 MB', async () => {
    await postCover(await createPaddedJpeg(MAX_COVER_BYTES + 1)).expect(413, /payload_too_large/);
  });

  test.each([
    ['is empty', async () => Buffer.alloc(0)],
    ['is a PNG', () => createJpeg().png().toBuffer()],
    ['only starts like a JPEG', async () => Buffer.from('\xff\xd8\xff<html>', 'latin1')],
    ['is truncated', async () => (await createJpeg(800, 1200).toBuffer()).subarray(0, 2000)],
    ['has 36 million pixels', () => createJpeg(6000, 6000).toBuffer()],
  ])('is refused when it %s', async (_description, createBytes) => {
    await postCover(await createBytes()).expect(400, /invalid_cover/);
  });
});

test('refuses a key that is a path', async () => {
  await account.request.get('/covers/..%2Fother').expect(400);
});

describe('housekeeping', () => {
  async function getStoredKeysAfter(durationMs: number) {
    advanceClock(durationMs);
    await runHousekeeping(api);
    const fileNames = await readdir(join(api.config.COVER_DIRECTORY, account.id));
    return fileNames.map((name) => name.replace('.jpg', ''));
  }

  async function pushItemWithCover() {
    const item = buildChange({ personalCoverKey: await account.uploadCover() });
    await account.push(item);
    return item;
  }

  test('removes a replaced cover and keeps the new one', async () => {
    const item = await pushItemWithCover();
    const newKey = await account.uploadCover();
    await account.push(buildEdit(item, { personalCoverKey: newKey }));

    expect(await getStoredKeysAfter(days(8))).toEqual([newKey]);
  });

  test('removes the cover of a deleted item', async () => {
    await account.push(buildDeletion(await pushItemWithCover()));

    expect(await getStoredKeysAfter(days(8))).toEqual([]);
  });

  test('keeps a cover that a second item uses', async () => {
    const item = await pushItemWithCover();
    await account.push(buildChange({ personalCoverKey: item.personalCoverKey }));
    await account.push(buildDeletion(item));

    expect(await getStoredKeysAfter(days(8))).toEqual([item.personalCoverKey]);
  });

  test('goes on after a file that cannot be deleted', async () => {
    await Promise.all([account.uploadCover(), account.uploadCover()]);
    const storage = api.app.get(CoverStorage);
    const deleteCover = vi.spyOn(storage, 'deleteCover').mockRejectedValue(new Error('EACCES'));
    onTestFinished(() => deleteCover.mockRestore());

    await getStoredKeysAfter(days(8));

    expect(deleteCover.mock.calls.filter(([id]) => id.userId === account.id)).toHaveLength(2);
  });

  test('removes an upload that no item uses on the eighth day, not before', async () => {
    const key = await account.uploadCover();

    expect(await getStoredKeysAfter(days(6))).toEqual([key]);
    expect(await getStoredKeysAfter(days(2))).toEqual([]);
  });
});
