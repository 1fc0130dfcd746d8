import { sql } from 'drizzle-orm';
import type pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabase } from '../../src/database/database.js';
import { runTransaction } from '../../src/database/run-transaction.js';
import { getDatabaseUrl } from '../support/postgres.js';

function createSingleConnectionDatabase(poolConfig: pg.PoolConfig = {}) {
  const database = createDatabase(getDatabaseUrl('postgres'), { max: 1, ...poolConfig });
  onTestFinished(() => database.$client.end());
  return database;
}

test('frees the pool slot of a connection that is lost before BEGIN', async () => {
  const database = createSingleConnectionDatabase();
  database.$client.once('acquire', (client) => void client.end());

  await expect(runTransaction(database, async () => {})).rejects.toThrow('begin');

  expect(database.$client.totalCount).toBe(0);
});

test('discards a connection whose query gets no reply', async () => {
  const database = createSingleConnectionDatabase({ query_timeout: 200 });

  const result = runTransaction(database, (transaction) =>
    transaction.execute(sql`SELECT pg_sleep(5)`),
  );

  await expect(result).rejects.toMatchObject({ cause: { message: 'Query read timeout' } });
  expect(database.$client.totalCount).toBe(0);
});

test('keeps the connection when the task throws', async () => {
  const database = createSingleConnectionDatabase();

  const result = runTransaction(database, () => Promise.reject(new Error('refused')));

  await expect(result).rejects.toThrow('refused');
  expect(database.$client.idleCount).toBe(1);
});
