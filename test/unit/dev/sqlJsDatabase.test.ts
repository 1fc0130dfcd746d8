import { createTestDatabase } from '../../support/database';

describe('the sql.js adapter', () => {
  it('binds SELECT parameters as strings', async () => {
    const database = await createTestDatabase();

    expect(await database.query('SELECT typeof(?) AS type', [1])).toEqual([{ type: 'text' }]);
  });

  it('refuses more than 999 parameters', async () => {
    const database = await createTestDatabase();
    const params = Array.from({ length: 1000 }, () => 1);

    await expect(database.query(`SELECT 1 IN (${params.map(() => '?')})`, params)).rejects.toThrow(
      'at most 999 values, received 1000',
    );
  });

  it('refuses syntax that SQLite 3.9 lacks', async () => {
    const database = await createTestDatabase();

    await expect(
      database.executeBatch([{ sql: 'DELETE FROM items RETURNING id' }]),
    ).rejects.toThrow('lacks "RETURNING"');
  });

  it('rolls a batch back when one statement fails', async () => {
    const database = await createTestDatabase();
    await database.executeBatch([{ sql: 'CREATE TABLE items (id INTEGER PRIMARY KEY)' }]);
    const insert = { sql: 'INSERT INTO items VALUES (?)', params: [1] };

    await expect(database.executeBatch([insert, insert])).rejects.toThrow('UNIQUE');

    expect(await database.query('SELECT id FROM items')).toEqual([]);
  });
});
