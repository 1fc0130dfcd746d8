import { randomBytes } from 'node:crypto';
import { days } from '@nestjs/throttler';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { beforeEach, test, vi } from 'vitest';
import { SessionsRepository } from '../../src/auth/sessions.repository.js';
import { createAccount, createClient, type TestAccount } from '../support/accounts.js';
import { advanceClock } from '../support/clock.js';
import { useTestApp } from '../support/test-app.js';

const api = useTestApp();
let account: TestAccount;

beforeEach(async () => {
  account = await createAccount(api);
});

function getAccount(token: string) {
  return createClient(api, token).request.get('/account');
}

test('refuses a token that is not a JWT', async () => {
  await getAccount('not-a-jwt').expect(401, /"code":"unauthorized"/);
});

test('refuses a token signed with another key', async () => {
  const token = await new SignJWT(decodeJwt(account.token))
    .setProtectedHeader({ alg: 'HS256' })
    .sign(randomBytes(32));

  await getAccount(token).expect(401);
});

test('refuses an unsigned token', async () => {
  await getAccount(new UnsecuredJWT(decodeJwt(account.token)).encode()).expect(401);
});

test('refuses a token after 180 days', async () => {
  advanceClock(days(180));

  await getAccount(account.token).expect(401);
});

test('accepts a renewed token past the expiry of the first', async () => {
  advanceClock(days(100));
  const { body } = await account.request.post('/auth/renew').expect(200);
  advanceClock(days(100));

  await getAccount(body.token).expect(200);
});

test('still accepts the previous token after a renewal', async () => {
  await account.request.post('/auth/renew').expect(200);

  await getAccount(account.token).expect(200);
});

test('sign-out revokes every token of the session', async () => {
  const { body } = await account.request.post('/auth/renew');

  await account.request.post('/auth/signout').expect(204);

  await getAccount(account.token).expect(401);
  await getAccount(body.token).expect(401);
});

test('sign-out leaves the other devices signed in', async () => {
  const otherDevice = await createAccount(api, account.email);

  await account.request.post('/auth/signout').expect(204);

  await getAccount(otherDevice.token).expect(200);
});

test('answers 503, not 401, when the database is unreachable', async () => {
  const error = Object.assign(new Error('connect failed'), { code: 'ECONNREFUSED' });
  vi.spyOn(api.app.get(SessionsRepository), 'findById').mockRejectedValueOnce(error);

  await getAccount(account.token).expect(503);
});
