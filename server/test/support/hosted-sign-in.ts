import { hash, randomBytes } from 'node:crypto';
import supertest from 'supertest';
import { generateEmail } from './accounts.js';
import type { TestInbox } from './smtp-inbox.js';
import type { TestApp } from './test-app.js';

export const CODE_VERIFIER = randomBytes(32).toString('base64url');

export const APP_QUERY = {
  redirect_uri: 'cinerayon://auth/callback',
  code_challenge: hash('sha256', CODE_VERIFIER, 'base64url'),
  state: 'state of the app & more',
  lang: 'en',
};

export function getCsrfToken(html: string) {
  return html.match(/name="csrfToken" value="([^"]+)"/)![1];
}

/** Opens the sign-in page in a new browser. Each form can be sent to another API instance. */
export async function openSignInPage(api: TestApp, query: Record<string, string> = APP_QUERY) {
  const page = await api.request.get('/auth/sign-in').query(query).expect(200);
  const cookie = page.get('Set-Cookie')!.map((header) => header.split(';')[0]!);

  function submitForm(path: string, fields: object, target: TestApp) {
    const form = { ...fields, csrfToken: getCsrfToken(page.text) };
    return supertest(target.url).post(path).set('Cookie', cookie).type('form').send(form);
  }

  return {
    submitForm,
    submitEmail: (email: string, target = api) =>
      submitForm('/auth/sign-in', { email }, target).query(query),
  };
}

/** Goes as far as the page that asks for the emailed code. */
export async function requestCode(
  api: TestApp,
  inbox: TestInbox,
  { email = generateEmail(), query = APP_QUERY as Record<string, string> } = {},
) {
  const { submitEmail, submitForm } = await openSignInPage(api, query);
  const codePath = (await submitEmail(email).expect(303)).get('Location')!;
  const code = inbox.getLatestCode(email.trim().toLowerCase());
  return {
    email,
    code,
    codePath,
    wrongCode: code === '000000' ? '111111' : '000000',
    submitCode: (input: string, target = api) => submitForm(codePath, { code: input }, target),
  };
}

export function getAuthorizationCode(redirect: supertest.Response) {
  return new URL(redirect.get('Location')!).searchParams.get('code')!;
}

export function exchangeCode(api: TestApp, code: string, codeVerifier = CODE_VERIFIER) {
  return api.request.post('/auth/session').send({ code, codeVerifier });
}

export async function requestAuthorizationCode(api: TestApp, inbox: TestInbox, email?: string) {
  const { code, submitCode } = await requestCode(api, inbox, { email });
  return getAuthorizationCode(await submitCode(code).expect(303));
}

export async function signIn(api: TestApp, inbox: TestInbox, email?: string) {
  const code = await requestAuthorizationCode(api, inbox, email);
  return (await exchangeCode(api, code).expect(200)).body;
}
