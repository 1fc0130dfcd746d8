import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { createAccount, createClient, generateEmail } from '../support/accounts.js';
import {
  exchangeCode,
  getAuthorizationCode,
  openSignInPage,
  requestCode,
} from '../support/hosted-sign-in.js';
import { buildChange, getLiveItems } from '../support/item-changes.js';
import { startTestInbox, type TestInbox } from '../support/smtp-inbox.js';
import { createTestApp, type TestApp } from '../support/test-app.js';

let inbox: TestInbox;
let first: TestApp;
let second: TestApp;

beforeAll(async () => {
  inbox = await startTestInbox();
  first = await createTestApp({ SMTP_URL: inbox.url });
  const { DATABASE_URL, COVER_DIRECTORY, SMTP_URL } = first.config;
  second = await createTestApp({ DATABASE_URL, COVER_DIRECTORY, SMTP_URL });
  return () => Promise.all([first.close(), second.close(), inbox.close()]);
});

test('a sign-in can change instance at every step', async () => {
  const { code, submitCode } = await requestCode(first, inbox);
  const redirect = await submitCode(code, second);
  const { body } = await exchangeCode(first, getAuthorizationCode(redirect));

  await createClient(second, body.token).request.get('/account').expect(200);
});

test('the limit on codes is shared', async () => {
  const { submitEmail } = await openSignInPage(first);
  const email = generateEmail();
  await Promise.all([1, 2, 3, 4, 5].map(() => submitEmail(email, first)));

  await submitEmail(email, second).expect(429);
});

test('the limit on guesses is shared', async () => {
  const { code, wrongCode, submitCode } = await requestCode(first, inbox);
  await Promise.all([1, 2, 3, 4, 5].map(() => submitCode(wrongCode, first)));

  await submitCode(code, second).expect(400);
});

test('a sign-out takes effect on the other instance', async () => {
  const account = await createAccount(first);
  const { request } = createClient(second, account.token);
  await request.get('/account').expect(200);

  await account.request.post('/auth/signout');

  await request.get('/account').expect(401);
});

test('a cover uploaded to one instance is served by the other', async () => {
  const account = await createAccount(first);
  const key = await account.uploadCover();

  await createClient(second, account.token).request.get(`/covers/${key}`).expect(200);
});

test('a device that pulls during concurrent pushes to both instances misses no item', async () => {
  const account = await createAccount(first);
  const clients = [account, createClient(second, account.token)];
  const changes = Array.from({ length: 60 }, () => buildChange());
  const pushes = Promise.all(changes.map((change, index) => clients[index % 2]!.push(change)));
  let isPushing = true;
  void pushes.finally(() => (isPushing = false));

  const pulledIds: string[] = [];
  let cursor: string | undefined;
  async function pullPage() {
    const page = await account.pull(cursor);
    pulledIds.push(...page.items.map(({ id }) => id));
    cursor = page.cursor;
  }
  while (isPushing) await pullPage();
  await pullPage();

  expect(pulledIds.toSorted()).toEqual(changes.map(({ id }) => id).toSorted());
});

test('one edition added on both instances at the same time leaves one item', async () => {
  const account = await createAccount(first);
  const editionId = randomUUID();

  await Promise.all([
    account.push(buildChange({ editionId })),
    createClient(second, account.token).push(buildChange({ editionId })),
  ]);

  expect(getLiveItems(await account.pull())).toHaveLength(1);
});
