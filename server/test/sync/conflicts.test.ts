import { hours, minutes } from '@nestjs/throttler';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAccount, type TestAccount } from '../support/accounts.js';
import { advanceClock } from '../support/clock.js';
import {
  buildChange,
  buildDeletion,
  buildEdit,
  buildManualEdition,
  getLiveItems,
  getPastTime,
  type ItemChange,
} from '../support/item-changes.js';
import { useTestApp } from '../support/test-app.js';

const api = useTestApp();
let account: TestAccount;

beforeEach(async () => {
  account = await createAccount(api);
});

async function pushNewItem(values: Partial<ItemChange> = {}) {
  const item = buildChange(values);
  await account.push(item);
  return item;
}

function getFastClockTime() {
  return new Date(Date.now() + hours(1)).toISOString();
}

describe('two edits of one item', () => {
  test('the later edit replaces the earlier', async () => {
    const item = await pushNewItem();
    await account.push(buildEdit(item, { notes: 'A', updatedAt: getPastTime('10:00') }));

    const reply = await account.push(
      buildEdit(item, { notes: 'B', updatedAt: getPastTime('11:00') }),
    );

    expect(reply).toMatchObject({ results: [{ status: 'applied' }], items: [{ notes: 'B' }] });
  });

  test.each(['10:00', '11:00'])(
    'an edit of %s is superseded by a stored edit of 11:00',
    async (time) => {
      const item = await pushNewItem({ notes: 'stored', updatedAt: getPastTime('11:00') });

      const reply = await account.push(
        buildEdit(item, { notes: 'late', updatedAt: getPastTime(time) }),
      );

      expect(reply).toMatchObject({
        results: [{ status: 'superseded' }],
        items: [{ notes: 'stored' }],
        editions: [{ id: item.editionId }],
      });
    },
  );

  test('an edit made while its item was being pushed is applied next', async () => {
    const item = await pushNewItem({ updatedAt: '2024-03-01T09:00:00.000Z' });

    const reply = await account.push(buildEdit(item, { updatedAt: '2024-03-01T09:00:00.001Z' }));

    expect(reply.results).toMatchObject([{ status: 'applied' }]);
  });
});

describe('a device whose clock is an hour ahead', () => {
  test('receives an edit made afterwards on another device', async () => {
    const item = await pushNewItem({ updatedAt: getFastClockTime() });
    const { cursor } = await account.pull();
    advanceClock(minutes(1));

    await account.push(buildEdit(item, { notes: 'B', updatedAt: new Date().toISOString() }));

    expect((await account.pull(cursor)).items).toMatchObject([{ notes: 'B' }]);
  });

  test('does not overwrite that edit by repeating its push', async () => {
    const item = await pushNewItem({ updatedAt: getFastClockTime() });
    advanceClock(minutes(1));
    await account.push(buildEdit(item, { notes: 'B', updatedAt: new Date().toISOString() }));

    const reply = await account.push(item);

    expect(reply).toMatchObject({ results: [{ status: 'applied' }], items: [{ notes: 'B' }] });
  });

  test('can edit twice within one millisecond of the server', async () => {
    advanceClock(0);
    const item = await pushNewItem({ updatedAt: getFastClockTime() });

    const reply = await account.push(
      buildEdit(item, { notes: 'B', updatedAt: getFastClockTime() }),
    );

    expect(reply.items).toMatchObject([{ notes: 'B' }]);
  });
});

test('a repeated push creates no new version', async () => {
  const item = await pushNewItem();
  const { cursor } = await account.pull();

  await account.push(item, item);

  expect((await account.pull(cursor)).items).toEqual([]);
});

describe('a deletion', () => {
  test('beats a later edit that is already stored', async () => {
    const item = await pushNewItem({ updatedAt: getPastTime('11:00') });

    await account.push(buildDeletion(item, getPastTime('10:00')));

    expect(getLiveItems(await account.pull())).toEqual([]);
  });

  test('beats a later edit that arrives afterwards', async () => {
    const item = await pushNewItem();
    await account.push(buildDeletion(item, getPastTime('10:00')));

    const reply = await account.push(buildEdit(item, { updatedAt: getPastTime('11:00') }));

    expect(reply.results).toMatchObject([{ status: 'superseded' }]);
    expect(getLiveItems(reply)).toEqual([]);
  });

  test('is no conflict when two devices make it', async () => {
    const item = await pushNewItem();
    await account.push(buildDeletion(item));

    expect((await account.push(buildDeletion(item))).results).toMatchObject([
      { status: 'applied' },
    ]);
  });

  test('lets the edition be added again as a new item', async () => {
    const item = await pushNewItem();
    await account.push(buildDeletion(item));

    const newItem = await pushNewItem({ editionId: item.editionId });

    expect(getLiveItems(await account.pull())).toMatchObject([{ id: newItem.id }]);
  });

  test('lets the edition be added again earlier in the same push', async () => {
    const item = await pushNewItem({ updatedAt: getPastTime('11:00') });
    const newItem = buildChange({ editionId: item.editionId });

    await account.push(newItem, buildDeletion(item));

    expect(getLiveItems(await account.pull())).toMatchObject([{ id: newItem.id }]);
  });
});

describe('one edition added on two devices', () => {
  function buildAdditions() {
    const earlier = buildChange({ notes: 'earlier', updatedAt: getPastTime('10:00') });
    const later = buildChange({ editionId: earlier.editionId, updatedAt: getPastTime('11:00') });
    return { earlier, later };
  }

  test('replaces the earlier item with a tombstone that keeps its values', async () => {
    const { earlier, later } = buildAdditions();
    await account.push(earlier);
    const { cursor } = await account.pull();

    await account.push(later);

    expect((await account.pull(cursor)).items).toMatchObject([
      {
        id: earlier.id,
        notes: 'earlier',
        deletedAt: expect.any(String),
        replacedByItemId: later.id,
      },
      { id: later.id, deletedAt: null },
    ]);
  });

  test('supersedes the earlier item when it arrives second, also in a retry', async () => {
    const { earlier, later } = buildAdditions();
    await account.push(later);

    const reply = await account.push(earlier);

    expect(reply).toMatchObject({
      results: [{ status: 'superseded' }],
      items: [{ id: later.id }, { id: earlier.id, replacedByItemId: later.id }],
    });
    expect(await account.push(earlier)).toEqual(reply);
  });
});

describe('one unknown barcode saved by hand on two devices', () => {
  const ean = '3459379419178';

  test('leaves the later item', async () => {
    const earlier = await pushNewItem({ manualEdition: buildManualEdition({ ean }) });
    const later = await pushNewItem({
      manualEdition: buildManualEdition({ ean, title: 'Bretagne' }),
      updatedAt: getPastTime('10:00'),
    });

    expect((await account.pull()).items).toMatchObject([
      { id: earlier.id, replacedByItemId: later.id },
      { id: later.id, deletedAt: null },
    ]);
  });

  test('leaves both items when their formats differ', async () => {
    await pushNewItem({ manualEdition: buildManualEdition({ ean, format: 'dvd' }) });
    await pushNewItem({ manualEdition: buildManualEdition({ ean, format: 'bluray' }) });

    expect(getLiveItems(await account.pull())).toHaveLength(2);
  });
});

test('two items can swap editions in one push', async () => {
  const [left, right] = [await pushNewItem(), await pushNewItem()];

  const reply = await account.push(
    buildEdit(left, { editionId: right.editionId }),
    buildEdit(right, { editionId: left.editionId }),
  );

  expect(getLiveItems(reply)).toHaveLength(2);
});
