import { migrateDatabase } from '../../../src/database/migrate';
import { createTestDatabase } from '../../support/database';

const FIRST = ['CREATE TABLE discs (name TEXT)', "INSERT INTO discs VALUES ('Dune')"];
const SECOND = ['ALTER TABLE discs ADD COLUMN year INTEGER'];

test('a later migration keeps the stored rows', async () => {
  const connection = await createTestDatabase();
  await migrateDatabase(connection, [FIRST]);

  await migrateDatabase(connection, [FIRST, SECOND]);

  expect(await connection.query('SELECT * FROM discs')).toEqual([{ name: 'Dune', year: null }]);
});

test('an interrupted migration runs again in full', async () => {
  const connection = await createTestDatabase();
  await expect(
    migrateDatabase(connection, [FIRST, [...SECOND, 'INSERT INTO missing_table VALUES (1)']]),
  ).rejects.toThrow('missing_table');

  await migrateDatabase(connection, [FIRST, SECOND]);

  expect(await connection.query('SELECT * FROM discs')).toEqual([{ name: 'Dune', year: null }]);
});

test('a database from a later release is refused', async () => {
  const connection = await createTestDatabase();
  await migrateDatabase(connection, [FIRST, SECOND]);

  await expect(migrateDatabase(connection, [FIRST])).rejects.toThrow(
    'schema version must be at most 1, found 2',
  );
});
