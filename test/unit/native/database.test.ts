import { randomUUID } from 'node:crypto';
import { NativeModules } from 'react-native';
import initSqlJs from 'sql.js';

import { createDatabase } from '../../../src/services/native/database';
import { createFakeSqliteModule } from './support/fakeSqliteModule';

const SELECT_ITEMS = 'SELECT id, notes FROM items ORDER BY id';

async function createItemDatabase() {
  const engine = new (await initSqlJs()).Database();
  engine.run('CREATE TABLE items (id INTEGER PRIMARY KEY, notes TEXT)');
  const nativeModule = createFakeSqliteModule(engine);
  NativeModules.SQLite = nativeModule;
  // The library caches open connections by file name.
  return { database: createDatabase(randomUUID()), nativeModule };
}

function buildInsert(id: number, notes: string | null = null) {
  return { sql: 'INSERT INTO items VALUES (?, ?)', params: [id, notes] };
}

test('reads the rows that a batch wrote', async () => {
  const { database } = await createItemDatabase();

  await database.executeBatch([buildInsert(1, 'Été'), buildInsert(2)]);

  expect(await database.query(SELECT_ITEMS)).toEqual([
    { id: 1, notes: 'Été' },
    { id: 2, notes: null },
  ]);
});

test('binds query parameters', async () => {
  const { database } = await createItemDatabase();
  await database.executeBatch([buildInsert(1), buildInsert(2)]);

  expect(await database.query('SELECT id FROM items WHERE id = ?', [2])).toEqual([{ id: 2 }]);
});

test('rolls back the whole batch when one statement fails', async () => {
  const { database } = await createItemDatabase();

  await expect(
    database.executeBatch([buildInsert(1), buildInsert(1), buildInsert(2)]),
  ).rejects.toThrow('UNIQUE');

  expect(await database.query(SELECT_ITEMS)).toEqual([]);
});

test('hides the rows of an uncommitted batch from a concurrent query', async () => {
  const { database } = await createItemDatabase();

  const [, queryResult] = await Promise.allSettled([
    database.executeBatch([buildInsert(1), buildInsert(1)]),
    database.query(SELECT_ITEMS),
  ]);

  expect(queryResult).toEqual({ status: 'fulfilled', value: [] });
});

test('rejects an invalid query with an Error', async () => {
  const { database } = await createItemDatabase();

  await expect(database.query('SELECT * FROM missing')).rejects.toBeInstanceOf(Error);
});

test('resolves an empty batch', async () => {
  const { database } = await createItemDatabase();

  await expect(database.executeBatch([])).resolves.toBeUndefined();
});

test('sends a batch in one native call, plus one for the commit', async () => {
  const { database, nativeModule } = await createItemDatabase();

  await database.executeBatch(Array.from({ length: 100 }, (_, id) => buildInsert(id)));

  expect(nativeModule.backgroundExecuteSqlBatch).toHaveBeenCalledTimes(2);
});

test('opens the file again after a failed attempt', async () => {
  const { database, nativeModule } = await createItemDatabase();
  nativeModule.open.mockImplementationOnce((_options, _onSuccess, onError) =>
    setImmediate(onError),
  );

  await expect(database.query(SELECT_ITEMS)).rejects.toThrow('Could not open database');

  expect(await database.query(SELECT_ITEMS)).toEqual([]);
});
