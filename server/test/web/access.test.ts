import { randomUUID, randomBytes } from 'node:crypto';
import { days, hours } from '@nestjs/throttler';
import { eq } from 'drizzle-orm';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { sessions } from '../../src/auth/auth.tables.js';
import { createAccount, createWebClient, grantYearlyPlan } from '../support/accounts.js';
import { advanceClock } from '../support/clock.js';
import { getCsrfToken, requestCode } from '../support/hosted-sign-in.js';
import { startTestInbox, type TestInbox } from '../support/smtp-inbox.js';
import { createTestApp, type TestApp } from '../support/test-app.js';

let api: TestApp;
let inbox: TestInbox;

beforeAll(async () => {
  inbox = await startTestInbox();
  api = await createTestApp({ SMTP_URL: inbox.url });
  return () => Promise.all([api.close(), inbox.close()]);
});

async function signInToWeb(target: TestApp) {
  const { code, submitCode } = await requestCode(target, inbox, { query: {} });
  const reply = await submitCode(code).expect(303).expect('Location', '/web');
  return reply.get('Set-Cookie')!.find((cookie) => cookie.includes('-session='))!;
}

async function openPremiumBrowser(expiresAt?: Date) {
  const account = await createAccount(api);
  await grantYearlyPlan(api, account.id, expiresAt);
  return { account, browser: await createWebClient(api, account.id) };
}

test('sends a visitor to the sign-in page', async () => {
  await api.request.get('/web').expect(303).expect('Location', '/auth/sign-in');
});

test.each(['unknown', 'j:{"a":1}'])('treats the cookie %s as signed out', async (value) => {
  await api.request.get('/web').set('Cookie', `cinerayon-session=${value}`).expect(303);
});

test('sets an HttpOnly cookie, of which only a hash is stored', async () => {
  const cookie = await signInToWeb(api);

  expect(cookie).toMatch(/HttpOnly; SameSite=Lax/);
  const webToken = cookie.match(/=([^;]+)/)![1];
  expect(JSON.stringify(await api.database.select().from(sessions))).not.toContain(webToken);
});

test('binds the cookie to the host and to HTTPS in production', async () => {
  const productionApi = await createTestApp({
    NODE_ENV: 'production',
    SMTP_URL: inbox.url,
    MAIL_FROM: 'no-reply@example.com',
    AUTH_SECRET: randomBytes(32).toString('base64'),
    BILLING_WEBHOOK_SECRET: randomBytes(32).toString('base64'),
  });
  onTestFinished(productionApi.close);

  expect(await signInToWeb(productionApi)).toMatch(/^__Host-cinerayon-session=.*; Secure/);
});

test('explains the refusal to a free account', async () => {
  const browser = await createWebClient(api, (await createAccount(api)).id);

  await browser.get('/web').expect(403, /Web access comes with Premium/);
});

test.each(
  ['/web', `/web/items/${randomUUID()}`, `/web/covers/${randomUUID()}`].map((path) => [
    path.split('/')[2] ?? 'the listing',
    path,
  ]),
)('refuses %s as soon as the plan expires', async (_name, path) => {
  const { browser } = await openPremiumBrowser(new Date(Date.now() + hours(1)));
  await browser.get('/web').expect(200);
  advanceClock(hours(1));

  await browser.get(path).expect(403, /Your Premium has ended/);
});

test('asks for a new sign-in after 30 days', async () => {
  const { browser } = await openPremiumBrowser();
  advanceClock(days(30));

  await browser.get('/web').expect(303);
});

test('keeps its pages out of caches', async () => {
  const { browser } = await openPremiumBrowser();

  await browser.get('/web').expect('Cache-Control', 'no-store');
});

test('gives the cookie no access to the API', async () => {
  const { browser } = await openPremiumBrowser();

  await browser.post('/sync/push').send({ items: [] }).expect(401);
});

test('sign-out deletes the browser’s session and keeps the app’s', async () => {
  const { account, browser } = await openPremiumBrowser();
  const csrfToken = getCsrfToken((await browser.get('/web')).text);

  await browser.post('/web/signout').type('form').send({ csrfToken }).expect(303);

  const rows = await api.database.select().from(sessions).where(eq(sessions.userId, account.id));
  expect(rows).toMatchObject([{ webTokenHash: null }]);
});

test('refuses a sign-out with no CSRF token', async () => {
  const { browser } = await openPremiumBrowser();

  await browser.post('/web/signout').expect(403);
});
