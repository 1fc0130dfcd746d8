import { dismissConflict, restoreConflict } from '../../src/features/sync/resolveConflict';
import { dropReply, dropRequest } from '../support/sync/headlessDevice';
import {
  buildManualEdition,
  createDevicePair,
  createDevicePairWithItem,
  HOUR_MS,
  runWithClockOffset,
  setUpRealServer,
  syncInOrder,
} from '../support/sync/setUpRealServer';

const server = setUpRealServer();

async function createLostEdit() {
  const pair = await createDevicePairWithItem(server);
  const { phone, tablet, id } = pair;
  await phone.edit(id, { notes: 'earlier' });
  await runWithClockOffset(1000, () => tablet.edit(id, { notes: 'later' }));
  await syncInOrder(tablet, phone);
  return { ...pair, conflict: (await phone.getConflicts())[0] };
}

describe('an edit on one device', () => {
  test('reaches the other with every field', async () => {
    const { phone, tablet } = await createDevicePair(server);
    const fields = {
      quantity: 3,
      condition: 'worn',
      purchasePriceCents: 1999,
      purchaseDate: '2024-02-29',
      notes: 'Prêté à Zoé 🎬',
      favorite: true,
      watched: true,
    } as const;
    await phone.add(server.editions[0], fields);

    await syncInOrder(phone, tablet);

    expect(await tablet.getItems()).toMatchObject([
      { ...fields, edition: server.editions[0], syncState: 'synced' },
    ]);
  });

  test('brings its manual edition along', async () => {
    const { phone, tablet } = await createDevicePair(server);
    const { id, edition } = await phone.add(buildManualEdition());
    await syncInOrder(phone, tablet);

    await phone.edit(id, { edition: { ...edition, title: 'Été 1998' } });
    await syncInOrder(phone, tablet);

    expect(await tablet.getItems()).toMatchObject([
      { edition: { id: edition.id, source: 'manual', title: 'Été 1998' } },
    ]);
  });

  test('reaches a device whose clock is an hour ahead', async () => {
    const { phone, tablet, id } = await createDevicePairWithItem(server);
    await runWithClockOffset(HOUR_MS, () => phone.edit(id, { notes: 'fast clock' }));
    await syncInOrder(phone, tablet);

    await tablet.edit(id, { notes: 'afterwards' });
    await syncInOrder(tablet, phone);

    expect(await phone.getItems()).toMatchObject([{ notes: 'afterwards', syncState: 'synced' }]);
  });

  test('is applied when its own clock is an hour behind', async () => {
    const { phone, tablet, id } = await createDevicePairWithItem(server);

    await runWithClockOffset(-HOUR_MS, () => tablet.edit(id, { notes: 'slow clock' }));
    await syncInOrder(tablet, phone);

    expect(await phone.getItems()).toMatchObject([{ notes: 'slow clock' }]);
  });

  test('reaches a device that pulled between the offline edit and its push', async () => {
    const { phone, tablet } = await createDevicePair(server);
    const { id } = await runWithClockOffset(-3 * HOUR_MS, () => phone.add(server.editions[0]));
    await syncInOrder(phone, tablet);
    await runWithClockOffset(-2 * HOUR_MS, () => phone.edit(id, { notes: 'offline' }));

    await syncInOrder(tablet, phone, tablet);

    expect(await tablet.getItems()).toMatchObject([{ notes: 'offline' }]);
  });
});

describe('an edit made while its item is being pushed', () => {
  async function editDuringPush() {
    const pair = await createDevicePairWithItem(server);
    await pair.phone.edit(pair.id, { notes: 'first' });
    pair.phone.interceptOnce('/sync/push', async (request, send) => {
      const reply = await send(request);
      await pair.phone.edit(pair.id, { notes: 'second' });
      return reply;
    });
    return pair;
  }

  test('stays pending when that push is acknowledged', async () => {
    const { phone } = await editDuringPush();
    phone.interceptOnce('/sync/push', dropRequest);

    await phone.sync();

    expect(await phone.getItems()).toMatchObject([{ notes: 'second', syncState: 'pending' }]);
  });

  test('is sent next', async () => {
    const { phone, tablet } = await editDuringPush();

    await syncInOrder(phone, tablet);

    expect(await tablet.getItems()).toMatchObject([{ notes: 'second' }]);
  });
});

describe('two edits of one item', () => {
  test('keep the later one, and mark the other as a conflict', async () => {
    const { phone, conflict } = await createLostEdit();

    expect(await phone.getItems()).toMatchObject([{ notes: 'later', syncState: 'conflict' }]);
    expect(conflict).toMatchObject({ reason: 'edited', losingItem: { notes: 'earlier' } });
  });

  test('give every device the losing values once they are restored', async () => {
    const { phone, tablet, conflict } = await createLostEdit();

    await restoreConflict(phone.getDatabase(), conflict);
    await syncInOrder(phone, tablet);

    expect(await phone.getItems()).toMatchObject([{ notes: 'earlier', syncState: 'synced' }]);
    expect(await tablet.getItems()).toMatchObject([{ notes: 'earlier' }]);
  });

  test('leave the item synced once the conflict is dismissed', async () => {
    const { phone, conflict } = await createLostEdit();

    await dismissConflict(phone.getDatabase(), conflict);

    expect(await phone.getItems()).toMatchObject([{ notes: 'later', syncState: 'synced' }]);
  });

  test('keep the conflict when the item changes again', async () => {
    const { phone, tablet, id, conflict } = await createLostEdit();

    await tablet.edit(id, { watched: true });
    await syncInOrder(tablet, phone);

    expect(await phone.getConflicts()).toEqual([conflict]);
  });

  test('keep the conflict when a pending item has the edition of the winning edit', async () => {
    const { phone, tablet, id } = await createDevicePairWithItem(server);
    await phone.edit(id, { notes: 'moved', edition: server.editions[1] });
    await phone.add(server.editions[0], await phone.storePhoto(Buffer.from('refused photo')));
    await runWithClockOffset(1000, () => tablet.edit(id, { notes: 'later' }));

    await syncInOrder(tablet, phone);

    expect(await phone.getConflicts()).toMatchObject([{ losingItem: { notes: 'moved' } }]);
  });

  test('drop the conflict when the user deletes the item', async () => {
    const { phone, id } = await createLostEdit();

    await phone.remove(id);
    await phone.sync();

    expect(await phone.getConflicts()).toEqual([]);
  });

  test('are no conflict when they set the same values', async () => {
    const { phone, tablet, id } = await createDevicePairWithItem(server);
    await phone.edit(id, { watched: true });
    await runWithClockOffset(1000, () => tablet.edit(id, { watched: true }));

    await syncInOrder(tablet, phone);

    expect(await phone.getItems()).toMatchObject([{ watched: true, syncState: 'synced' }]);
  });

  test('are no conflict when the first was applied and only its reply was lost', async () => {
    const { phone, tablet, id } = await createDevicePairWithItem(server);
    await phone.edit(id, { notes: 'first' });
    phone.interceptOnce('/sync/push', dropReply);
    await syncInOrder(phone, tablet);
    await tablet.edit(id, { notes: 'second' });

    await syncInOrder(tablet, phone);

    expect(await phone.getItems()).toMatchObject([{ notes: 'second', syncState: 'synced' }]);
  });
});

describe('a deletion', () => {
  async function editDeletedItem() {
    const pair = await createDevicePairWithItem(server);
    await pair.tablet.remove(pair.id);
    await runWithClockOffset(1000, () => pair.phone.edit(pair.id, { notes: 'later' }));
    await syncInOrder(pair.tablet, pair.phone);
    return pair;
  }

  test('beats a later edit', async () => {
    const { phone } = await editDeletedItem();

    expect(await phone.getItems()).toEqual([]);
    expect(await phone.getConflicts()).toMatchObject([{ reason: 'deleted' }]);
  });

  test('lets the losing edit be restored as a new item', async () => {
    const { phone, tablet } = await editDeletedItem();

    await restoreConflict(phone.getDatabase(), (await phone.getConflicts())[0]);
    await syncInOrder(phone, tablet);

    expect(await tablet.getItems()).toMatchObject([{ notes: 'later' }]);
  });

  test('followed by adding the edition again leaves one live item on both devices', async () => {
    const { phone, tablet, id } = await createDevicePairWithItem(server);
    await phone.remove(id);
    await phone.sync();

    const item = await phone.add(server.editions[0]);
    await syncInOrder(phone, tablet);

    expect(await phone.getItems()).toMatchObject([{ id: item.id }]);
    expect(await tablet.getItems()).toMatchObject([{ id: item.id }]);
  });
});

describe.each(['earlier', 'later'])(
  'one edition added on two offline devices, %s first',
  (first) => {
    async function addOnBothDevices() {
      const { phone, tablet } = await createDevicePair(server);
      await runWithClockOffset(-1000, () => phone.add(server.editions[0], { notes: 'earlier' }));
      await tablet.add(server.editions[0], { notes: 'later' });
      await syncInOrder(
        ...(first === 'earlier' ? [phone, tablet, phone] : [tablet, phone, tablet]),
      );
      return { phone, tablet };
    }

    test('leaves one item, the later', async () => {
      const { phone, tablet } = await addOnBothDevices();

      const [{ id }] = await tablet.getItems();
      expect(await tablet.getItems()).toMatchObject([{ notes: 'later' }]);
      expect(await phone.getItems()).toMatchObject([{ id, notes: 'later' }]);
    });

    test('keeps the earlier values as a conflict', async () => {
      const { phone } = await addOnBothDevices();

      expect(await phone.getConflicts()).toMatchObject([
        { reason: 'duplicate', losingItem: { notes: 'earlier' } },
      ]);
    });
  },
);

test('one unknown barcode saved by hand on two offline devices leaves one item', async () => {
  const { phone, tablet } = await createDevicePair(server);
  const ean = '3459379419178';
  await runWithClockOffset(-1000, () =>
    phone.add(buildManualEdition({ ean }), { notes: 'earlier' }),
  );
  await tablet.add(buildManualEdition({ ean }), { notes: 'later' });

  await syncInOrder(phone, tablet, phone);

  expect(await phone.getItems()).toMatchObject([{ notes: 'later', syncState: 'conflict' }]);
});

test('two items can swap their editions', async () => {
  const { phone, tablet } = await createDevicePair(server);
  const [first, second, spare] = server.editions;
  const [firstItem, secondItem] = await phone.addAll([first, second]);
  await syncInOrder(phone, tablet);

  await phone.edit(firstItem.id, { edition: spare });
  await phone.edit(secondItem.id, { edition: first });
  await phone.edit(firstItem.id, { edition: second });
  await syncInOrder(phone, tablet);

  const editionIdsById = new Map(
    (await tablet.getItems()).map((item) => [item.id, item.editionId]),
  );
  expect(Object.fromEntries(editionIdsById)).toEqual({
    [firstItem.id]: second.id,
    [secondItem.id]: first.id,
  });
});
