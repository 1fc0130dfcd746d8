import {
  addItem,
  changeQuantity,
  createItem,
  deleteItem,
  updateItem,
} from '../../../src/database/itemEdits';
import { findItem } from '../../../src/database/itemQueries';
import { buildSaveItems } from '../../../src/database/itemRows';
import { countListedItems } from '../../../src/database/listing';
import { createTestDatabase } from '../../support/database';
import { buildEdition } from '../../support/factories';
import { editions } from '../../support/fixtures';
import { openCollection } from '../../support/ownedItems';

test('an added item reads back with every field', async () => {
  const database = await openCollection();
  const fields = {
    quantity: 3,
    condition: 'worn',
    purchasePriceCents: 1250,
    purchaseDate: '2026-03-12',
    notes: 'L’été "85"\n🎬',
    watched: true,
  };

  const { item } = await addItem(database, editions.duneBluray, fields);

  expect(await findItem(database, item.id)).toMatchObject({
    ...fields,
    edition: editions.duneBluray,
  });
});

test('a save that is interrupted before its commit leaves no row', async () => {
  const connection = await createTestDatabase();
  const database = await openCollection([], connection);
  const { executeBatch } = connection;
  connection.executeBatch = (statements) =>
    executeBatch([...statements, { sql: 'DELETE FROM interruption' }]);

  await expect(addItem(database, editions.duneBluray)).rejects.toThrow('interruption');

  expect(
    await connection.query('SELECT id FROM editions UNION SELECT id FROM collection_items'),
  ).toEqual([]);
});

test('two concurrent adds of one edition make one item', async () => {
  const database = await openCollection();

  const results = await Promise.all([
    addItem(database, editions.duneBluray),
    addItem(database, editions.duneBluray),
  ]);

  expect(results.map((result) => result.status)).toEqual(['saved', 'duplicate']);
});

test('a catalog edition duplicates a manual edition with its barcode', async () => {
  const database = await openCollection([
    buildEdition({ source: 'manual', ean: editions.duneBluray.ean, titles: [] }),
  ]);

  expect((await addItem(database, editions.duneBluray)).status).toBe('duplicate');
});

test('the database refuses a second live item of one edition', async () => {
  const database = await openCollection([editions.duneBluray]);

  const write = database.write(buildSaveItems([createItem(editions.duneBluray, {}, null)]), 'edit');

  await expect(write).rejects.toThrow(/UNIQUE/);
});

test('an edit cannot move an item to an edition that is owned', async () => {
  const database = await openCollection([
    editions.duneDvd,
    { edition: editions.duneBluray, id: 'item-1' },
  ]);

  expect((await updateItem(database, 'item-1', { edition: editions.duneDvd })).status).toBe(
    'duplicate',
  );
});

test('the quantity stops at 99', async () => {
  const database = await openCollection([
    { edition: editions.duneBluray, id: 'item-1', quantity: 99 },
  ]);

  expect(await changeQuantity(database, 'item-1', 1)).toMatchObject({
    status: 'out_of_range',
    item: { quantity: 99 },
  });
});

test('an edit is dated after a version from a clock that is ahead', async () => {
  const updatedAt = '2099-01-01T00:00:00.000Z';
  const database = await openCollection([
    { edition: editions.duneBluray, id: 'item-1', updatedAt },
  ]);

  const { item } = await updateItem(database, 'item-1', { notes: 'Steelbook' });

  expect(item.updatedAt).toBe('2099-01-01T00:00:00.001Z');
});

test('an edition of an account can be added again after a delete', async () => {
  const database = await openCollection([
    { edition: editions.duneBluray, id: 'item-1', userId: 'user-1' },
  ]);

  await deleteItem(database, 'item-1');
  await addItem(database, editions.duneBluray);

  expect(await countListedItems(database)).toBe(1);
});
