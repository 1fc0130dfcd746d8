import { minutes } from '@nestjs/throttler';
import { beforeAll, describe, expect, test } from 'vitest';
import { signInAttempts } from '../../src/auth/auth.tables.js';
import { createAccount, createClient, generateEmail } from '../support/accounts.js';
import { advanceClock } from '../support/clock.js';
import {
  APP_QUERY,
  exchangeCode,
  getCsrfToken,
  openSignInPage,
  requestAuthorizationCode,
  requestCode,
  signIn,
} from '../support/hosted-sign-in.js';
import { startTestInbox, type TestInbox } from '../support/smtp-inbox.js';
import { createTestApp, type TestApp } from '../support/test-app.js';

let api: TestApp;
let inbox: TestInbox;

beforeAll(async () => {
  inbox = await startTestInbox();
  api = await createTestApp({ SMTP_URL: inbox.url });
  return () => Promise.all([api.close(), inbox.close()]);
});

describe('the sign-in page', () => {
  test.each([
    [{ lang: 'fr' }, 'en-US', 'Recevoir un code'],
    [{ lang: 'en' }, 'fr-FR', 'Email me a code'],
    [{}, 'fr-FR,en;q=0.5', 'Recevoir un code'],
    [{}, 'de-DE', 'Email me a code'],
  ])('with query %o and browser language %s shows "%s"', async (query, language, expected) => {
    const page = await api.request
      .get('/auth/sign-in')
      .query(query)
      .set('Accept-Language', language);

    expect(page.text).toContain(expected);
  });

  test.each([
    'https://example.com/callback',
    'cinerayon://auth/callback/other',
    'cinerayon://auth/callback?next=1',
    '/web',
    '',
  ])('refuses the redirect URI "%s"', async (uri) => {
    const query = { ...APP_QUERY, redirect_uri: uri };

    await api.request.get('/auth/sign-in').query(query).expect(400).expect('Content-Type', /html/);
  });

  test('refuses an app sign-in with no PKCE challenge', async () => {
    const query = { redirect_uri: APP_QUERY.redirect_uri };

    await api.request.get('/auth/sign-in').query(query).expect(400);
  });

  test('sends no code for a form whose redirect URI was changed', async () => {
    const { submitForm } = await openSignInPage(api);
    const email = generateEmail();
    const query = { ...APP_QUERY, redirect_uri: 'https://example.com' };

    await submitForm('/auth/sign-in', { email }, api).query(query).expect(400);

    expect(inbox.findMessages(email)).toEqual([]);
  });

  test('refuses a form with no CSRF token', async () => {
    await api.request
      .post('/auth/sign-in')
      .type('form')
      .send({ email: generateEmail() })
      .expect(403);
  });

  test.each(['j:{"a":1}', 'a.b', '%'])('replaces the invalid CSRF cookie %s', async (value) => {
    await api.request.get('/auth/sign-in').set('Cookie', `cinerayon-csrf=${value}`).expect(200);
  });

  test('refuses a CSRF token that is not text', async () => {
    const request = api.request.post('/auth/sign-in').set('Cookie', 'cinerayon-csrf=j:{"a":1}');

    await request.send({ csrfToken: { a: 1 } }).expect(403);
  });

  test('allows its form to redirect to the app, and no other page to frame it', async () => {
    const page = await api.request.get('/auth/sign-in');

    expect(page.get('Content-Security-Policy')).toContain("form-action 'self' cinerayon:");
    expect(page.get('Content-Security-Policy')).toContain("frame-ancestors 'none'");
  });

  test('shows an invalid address again as text', async () => {
    const { submitEmail } = await openSignInPage(api);

    const page = await submitEmail('"><b>me').expect(400);

    expect(page.text).toContain('Enter a complete address');
    expect(page.text).toContain('value="&quot;>&lt;b>me"');
  });

  test.each(['a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'refuses the several recipients in %j',
    async (input) => {
      await (await openSignInPage(api)).submitEmail(input).expect(400);
    },
  );

  test('answers alike for a known and an unknown address', async () => {
    async function getCodePage(email: string) {
      const { codePath } = await requestCode(api, inbox, { email });
      const page = await api.request.get(codePath).expect(200);
      return page.text
        .replaceAll(email, '')
        .replace(codePath.split('?')[0]!, '')
        .replaceAll(getCsrfToken(page.text), '');
    }
    const known = await createAccount(api);

    expect(await getCodePage(known.email)).toBe(await getCodePage(generateEmail()));
  });
});

describe('the emailed code', () => {
  test('is sent in the language of the page, as text and as HTML', async () => {
    const { email, code } = await requestCode(api, inbox, { query: { lang: 'fr' } });

    expect(inbox.findMessages(email)).toMatchObject([
      {
        subject: `${code} est votre code Cinérayon`,
        text: expect.stringContaining('10 minutes'),
        html: expect.stringContaining(`>${code}<`),
      },
    ]);
  });

  test('differs between requests', async () => {
    const requests = await Promise.all([1, 2, 3].map(() => requestCode(api, inbox)));

    expect(new Set(requests.map(({ code }) => code)).size).toBeGreaterThan(1);
  });

  test('is stored only as a hash', async () => {
    const { code } = await requestCode(api, inbox);

    const attempts = await api.database.select().from(signInAttempts);

    expect(attempts.flatMap(Object.values)).not.toContain(code);
  });

  test('redirects to the app with its state', async () => {
    const { code, submitCode } = await requestCode(api, inbox);

    const location = (await submitCode(code).expect(303)).get('Location')!;

    expect(location).toMatch(/^cinerayon:\/\/auth\/callback\?code=/);
    expect(new URL(location).searchParams.get('state')).toBe(APP_QUERY.state);
  });

  test('may be typed with spaces', async () => {
    const { code, submitCode } = await requestCode(api, inbox);

    await submitCode(` ${code.slice(0, 3)} ${code.slice(3)}`).expect(303);
  });

  test('works once, even when sent twice at the same time', async () => {
    const { code, submitCode } = await requestCode(api, inbox);

    const replies = await Promise.all([submitCode(code), submitCode(code)]);

    expect(replies.filter(({ status }) => status === 303)).toHaveLength(1);
  });

  test('offers to restart the same sign-in once it is used', async () => {
    const { code, submitCode } = await requestCode(api, inbox);
    await submitCode(code);

    const page = await submitCode(code).expect(410);

    const restartPath = `/auth/sign-in?${new URLSearchParams(APP_QUERY)}`;
    expect(page.text).toContain(`href="${restartPath.replaceAll('&', '&amp;')}"`);
  });

  test('expires after 10 minutes', async () => {
    const { code, submitCode } = await requestCode(api, inbox);
    advanceClock(minutes(10));

    await submitCode(code).expect(400, /This code no longer works/);
  });

  test('works after four wrong guesses', async () => {
    const { code, wrongCode, submitCode } = await requestCode(api, inbox);
    for (let guess = 0; guess < 4; guess += 1) {
      await submitCode(wrongCode).expect(400, /isn’t the code we sent/);
    }

    await submitCode(code).expect(303);
  });

  test('stops working after five wrong guesses', async () => {
    const { code, wrongCode, submitCode } = await requestCode(api, inbox);
    await Promise.all([1, 2, 3, 4, 5].map(() => submitCode(wrongCode)));

    await submitCode(code).expect(400, /This code no longer works/);
  });

  test('loses no guess to an incomplete entry', async () => {
    const { code, submitCode } = await requestCode(api, inbox);
    await Promise.all([1, 2, 3, 4, 5].map(() => submitCode('123')));

    await submitCode(code).expect(303);
  });
});

describe('the authorization code', () => {
  test('is exchanged for a token of the account', async () => {
    const email = generateEmail();
    const { token, account } = await signIn(api, inbox, email);

    const reply = await createClient(api, token).request.get('/account').expect(200);

    expect(reply.body).toEqual({ ...account, email });
  });

  test('gives one account to an address in any letter case', async () => {
    const account = await createAccount(api);

    const session = await signIn(api, inbox, ` ${account.email.toUpperCase()} `);

    expect(session.account.id).toBe(account.id);
  });

  test('is refused with another verifier', async () => {
    const code = await requestAuthorizationCode(api, inbox);

    await exchangeCode(api, code, 'x'.repeat(43)).expect(400, /invalid_authorization_code/);
  });

  test('works once', async () => {
    const code = await requestAuthorizationCode(api, inbox);
    await exchangeCode(api, code).expect(200);

    await exchangeCode(api, code).expect(400);
  });

  test('expires after 5 minutes', async () => {
    const code = await requestAuthorizationCode(api, inbox);
    advanceClock(minutes(5));

    await exchangeCode(api, code).expect(400);
  });
});
