import { expect, onTestFinished, test } from 'vitest';
import { createAccount } from '../support/accounts.js';
import { buildChange } from '../support/item-changes.js';
import { runAdminQuery } from '../support/postgres.js';
import { createTestApp } from '../support/test-app.js';
import { createTestDatabase } from '../support/test-database.js';

test('an item added in 1900 syncs from a database in the Paris time zone', async () => {
  const databaseUrl = await createTestDatabase();
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  await runAdminQuery(`ALTER DATABASE ${databaseName} SET timezone = 'Europe/Paris'`);
  const api = await createTestApp({ DATABASE_URL: databaseUrl });
  onTestFinished(api.close);
  const account = await createAccount(api);
  const addedAt = '1900-01-01T12:00:00.000Z';

  await account.push(buildChange({ addedAt }));

  expect((await account.pull()).items).toMatchObject([{ addedAt }]);
});

test('PostgreSQL ends a transaction that the API has abandoned', async () => {
  const api = await createTestApp();
  onTestFinished(api.close);

  const { rows } = await api.database.$client.query('SHOW idle_in_transaction_session_timeout');

  expect(rows).toEqual([{ idle_in_transaction_session_timeout: '15s' }]);
});
