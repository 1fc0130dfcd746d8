import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test, vi } from 'vitest';
import { users } from '../../src/account/account.tables.js';
import { registerDeleteAccountCommand } from '../../src/account/delete-account.command.js';
import { CoverStorage } from '../../src/covers/cover-storage.js';
import {
  createAccount,
  createJpeg,
  createWebClient,
  grantYearlyPlan,
  runHousekeeping,
  type TestAccount,
} from '../support/accounts.js';
import { buildChange } from '../support/item-changes.js';
import { runStaffCommand } from '../support/staff-command.js';
import { createTestApp, useTestApp } from '../support/test-app.js';

const api = useTestApp();
let account: TestAccount;

beforeEach(async () => {
  account = await createAccount(api);
});

beforeEach(async () => {
  await account.push(buildChange({ personalCoverKey: await account.uploadCover() }));
  await grantYearlyPlan(api, account.id);
});

async function findRemainingData() {
  const { rows } = await api.database.$client.query(
    "SELECT table_name FROM information_schema.columns WHERE table_schema = 'public' AND column_name = 'user_id'",
  );
  const locations: string[] = [];
  for (const { table_name: table } of rows) {
    const query = `SELECT FROM ${table} WHERE user_id = $1`;
    if ((await api.database.$client.query(query, [account.id])).rowCount) locations.push(table);
  }
  if (await api.database.$count(users, eq(users.id, account.id))) locations.push('users');
  if (existsSync(join(api.config.COVER_DIRECTORY, account.id))) locations.push('cover directory');
  return locations;
}

async function deleteWithFailedPurge() {
  const storage = api.app.get(CoverStorage);
  vi.spyOn(storage, 'deleteUserDirectory').mockRejectedValueOnce(new Error('interrupted'));
  await account.request.delete('/account').expect(204);
}

test('removes every row and file of the account', async () => {
  await account.request.delete('/account').expect(204);

  expect(await findRemainingData()).toEqual([]);
});

test('ends access on every device and browser before the purge has finished', async () => {
  const otherDevice = await createAccount(api, account.email);
  const browser = await createWebClient(api, account.id);

  await deleteWithFailedPurge();

  await otherDevice.request.get('/sync/pull').expect(401);
  await browser.get('/web').expect(303);
});

test('finishes an interrupted purge when an API process starts', async () => {
  await deleteWithFailedPurge();
  expect(await findRemainingData()).toContain('cover directory');

  const { DATABASE_URL, COVER_DIRECTORY } = api.config;
  await (await createTestApp({ DATABASE_URL, COVER_DIRECTORY })).close();

  expect(await findRemainingData()).toEqual([]);
});

test('gives the address a new, empty account while the purge is pending', async () => {
  await deleteWithFailedPurge();

  const newAccount = await createAccount(api, account.email);

  expect(newAccount.id).not.toBe(account.id);
  expect((await newAccount.pull()).items).toEqual([]);
});

test('leaves nothing behind from uploads and pushes that run at the same time', async () => {
  const jpeg = await createJpeg().toBuffer();

  const replies = await Promise.all([
    ...[1, 2, 3, 4].map(() => account.request.post('/covers').type('jpeg').send(jpeg)),
    account.request.post('/sync/push').send({ items: [buildChange()] }),
    account.request.delete('/account'),
  ]);

  expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
  expect(await findRemainingData()).toEqual([]);
});

test('can be done by staff', async () => {
  await runStaffCommand(api, registerDeleteAccountCommand, ['delete-account', account.email]);
  await runHousekeeping(api);

  expect(await findRemainingData()).toEqual([]);
});
