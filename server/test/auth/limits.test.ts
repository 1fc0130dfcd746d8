import { hours } from '@nestjs/throttler';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { rateLimits, signInAttempts } from '../../src/auth/auth.tables.js';
import { generateEmail, runHousekeeping } from '../support/accounts.js';
import { advanceClock } from '../support/clock.js';
import { openSignInPage } from '../support/hosted-sign-in.js';
import { startTestInbox } from '../support/smtp-inbox.js';
import { createTestApp } from '../support/test-app.js';

async function startApi(environment: Record<string, string> = {}) {
  const inbox = await startTestInbox();
  const api = await createTestApp({ SMTP_URL: inbox.url, ...environment });
  onTestFinished(async () => {
    await api.close();
    await inbox.close();
  });
  return { api, inbox, ...(await openSignInPage(api)) };
}

test('sends at most five codes an hour to an address, even for concurrent requests', async () => {
  const { inbox, submitEmail } = await startApi();
  const email = generateEmail();

  const replies = await Promise.all(Array.from({ length: 8 }, () => submitEmail(email)));

  expect(inbox.findMessages(email)).toHaveLength(5);
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(3);
});

test('limits a client across addresses', async () => {
  const { submitEmail } = await startApi({ SIGN_IN_CODES_PER_CLIENT_PER_HOUR: '1' });
  await submitEmail(generateEmail()).expect(303);

  await submitEmail(generateEmail()).expect(429, /Too many codes/);
});

test('sends codes again when the hour has passed', async () => {
  const { api, submitEmail } = await startApi({ SIGN_IN_CODES_PER_EMAIL_PER_HOUR: '1' });
  const email = generateEmail();
  await submitEmail(email).expect(303);
  await api.database.update(rateLimits).set({ expiresAt: sql`now()` });

  await submitEmail(email).expect(303);
  await submitEmail(email).expect(429);
});

test('says that the email was not sent while SMTP is down, and keeps the address', async () => {
  const { inbox, submitEmail } = await startApi();
  await inbox.close();

  const page = await submitEmail('me@example.com').expect(503, /couldn’t send the email/);

  expect(page.text).toContain('value="me@example.com"');
});

test('sends a code once SMTP is back, whatever the number of failed tries', async () => {
  const { inbox, submitEmail } = await startApi({ SIGN_IN_CODES_PER_EMAIL_PER_HOUR: '1' });
  const email = generateEmail();
  await inbox.close();
  await submitEmail(email).expect(503);
  await submitEmail(email).expect(503);
  const restartedInbox = await startTestInbox(inbox.port);
  onTestFinished(restartedInbox.close);

  await submitEmail(email).expect(303);

  expect(restartedInbox.findMessages(email)).toHaveLength(1);
});

test('forgets the address of an abandoned sign-in', async () => {
  const { api, submitEmail } = await startApi();
  await submitEmail(generateEmail()).expect(303);
  advanceClock(hours(7));

  await runHousekeeping(api);

  expect(await api.database.$count(signInAttempts)).toBe(0);
});
