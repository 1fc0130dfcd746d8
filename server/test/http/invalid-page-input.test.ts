import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import supertest from 'supertest';
import { afterAll, describe, expect, test } from 'vitest';
import { SignInRepository } from '../../src/auth/sign-in.repository.js';
import { createAccount, createWebClient, grantYearlyPlan } from '../support/accounts.js';
import { APP_QUERY, getCsrfToken } from '../support/hosted-sign-in.js';
import { buildChange } from '../support/item-changes.js';
import { invalidValue, listOperations } from '../support/openapi-arbitraries.js';
import { startTestInbox } from '../support/smtp-inbox.js';
import { createTestApp } from '../support/test-app.js';

const inbox = await startTestInbox();
const api = await createTestApp({ SMTP_URL: inbox.url });
afterAll(() => Promise.all([api.close(), inbox.close()]));

const VALID_QUERY = { ...APP_QUERY, q: 'dune', filter: 'dvd', sort: 'year', page: 1, width: 160 };
const VALID_FORM = { email: 'collector@example.com', code: '123456', resend: 'true' };

/** Returns the routes that Express serves and openapi.json leaves out: the hosted pages. */
function listPageRoutes() {
  const apiPaths = listOperations().map(({ path }) => path.replace(/\{(\w+)\}/g, ':$1'));
  const layers = api.app.getHttpAdapter().getInstance().router.stack;
  return layers
    .flatMap(({ route }) => (route && /^\/\w/.test(route.path) ? [route] : []))
    .filter(({ path }) => !apiPaths.includes(path))
    .map(({ path, stack }) => ({ path, method: stack[0]!.method as 'get' | 'post' }));
}

/** Generates `validFields`, with some of them missing or invalid. */
function createFieldsArbitrary(validFields: object) {
  const fields = Object.entries(validFields).map(([name, value]) => [
    name,
    fc.oneof({ weight: 5, arbitrary: fc.constant(value) }, invalidValue, fc.constant(undefined)),
  ]);
  return fc.record<Record<string, unknown>>(Object.fromEntries(fields));
}

function encodeFields(fields: Record<string, unknown>) {
  const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
  // Brackets make the form parser build an array where a string is expected.
  const pairs = entries.map(([name, value]) => [
    Array.isArray(value) ? `${name}[]` : name,
    `${value}`,
  ]);
  return String(new URLSearchParams(pairs));
}

/** Returns a browser, and an id that names an item, a cover and a sign-in attempt at once. */
async function createBrowser(isSignedIn: boolean) {
  const account = await createAccount(api);
  const id = await account.uploadCover();
  await account.push(buildChange({ id, personalCoverKey: id }));
  await grantYearlyPlan(api, account.id);
  await api.app.get(SignInRepository).insertAttempt({
    id,
    email: account.email,
    codeHash: '',
    request: APP_QUERY,
    expiresAt: new Date('2100-01-01'),
  });
  const browser = isSignedIn ? await createWebClient(api, account.id) : supertest.agent(api.url);
  return { browser, id, csrfToken: getCsrfToken((await browser.get('/auth/sign-in')).text) };
}

test('finds the routes of the hosted pages', () => {
  expect(listPageRoutes()).toContainEqual({ method: 'post', path: '/auth/code/:id' });
});

describe.each([
  ['signed in', true],
  ['signed out', false],
])('%s', (_state, isSignedIn) => {
  test.each(listPageRoutes())(
    '$method $path explains invalid input, with no 5xx',
    async (route) => {
      const { browser, id, csrfToken } = await createBrowser(isSignedIn);
      const requestArbitrary = fc.record({
        parameter: fc.constantFrom(id, id, id, randomUUID(), '%00', '%E0%A4%A', 'a'.repeat(5000)),
        query: createFieldsArbitrary(VALID_QUERY),
        form: createFieldsArbitrary({ ...VALID_FORM, csrfToken }),
        bodyType: fc.constantFrom('form', 'form', 'form', 'json', 'oversized'),
      });

      const property = fc.asyncProperty(requestArbitrary, async (input) => {
        const path = route.path.replace(/:\w+/, input.parameter);
        const request = browser[route.method](`${path}?${encodeFields(input.query)}`);
        if (route.method === 'post') {
          if (input.bodyType === 'json') request.send(input.form);
          else if (input.bodyType === 'form') request.type('form').send(encodeFields(input.form));
          else request.type('form').send(`email=${'a'.repeat(200_000)}`);
        }
        const { status, text } = await request;

        expect(status).toBeLessThan(500);
        expect(status < 400 || /<h1>|"code":/.test(text)).toBe(true);
      });

      await fc.assert(property, { seed: 1, numRuns: 50, endOnFailure: true });
    },
  );
});
