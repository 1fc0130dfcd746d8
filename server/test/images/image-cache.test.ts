import { globSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { days } from '@nestjs/throttler';
import { expect, onTestFinished, test } from 'vitest';
import { ImageCache } from '../../src/images/image-cache.js';
import { runHousekeeping } from '../support/accounts.js';
import { advanceClock } from '../support/clock.js';
import { createTestApp, type TestApp } from '../support/test-app.js';

const SOURCE_URL = 'https://images.example/poster.jpg';

async function createAppWithCachedImage() {
  const api = await createTestApp();
  onTestFinished(api.close);
  await runHousekeeping(api);
  await api.app.get(ImageCache).writeImage(SOURCE_URL, 360, Buffer.from('image'));
  return api;
}

async function listFilesAfter(api: TestApp, dayCount: number) {
  advanceClock(days(dayCount));
  await runHousekeeping(api);
  return globSync('*/*', { cwd: api.config.IMAGE_CACHE_DIRECTORY });
}

test('housekeeping deletes an expired image that nobody requests', async () => {
  const api = await createAppWithCachedImage();

  expect(await listFilesAfter(api, 121)).toEqual([]);
});

test('housekeeping keeps an image that has not expired', async () => {
  const api = await createAppWithCachedImage();

  expect(await listFilesAfter(api, 119)).toHaveLength(1);
});

test('housekeeping keeps an old file that the cache did not write', async () => {
  const api = await createAppWithCachedImage();
  await mkdir(join(api.config.IMAGE_CACHE_DIRECTORY, 'fr'));
  await writeFile(join(api.config.IMAGE_CACHE_DIRECTORY, 'fr/my-cover.jpg'), 'photo');

  expect(await listFilesAfter(api, 121)).toEqual(['fr/my-cover.jpg']);
});
