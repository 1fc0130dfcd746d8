import { randomUUID } from 'node:crypto';
import { decodeJwt } from 'jose';
import { beforeEach, describe, expect, test } from 'vitest';
import openApiDocument from '../../openapi.json' with { type: 'json' };
import {
  createAccount,
  createWebClient,
  grantYearlyPlan,
  type TestAccount,
} from '../support/accounts.js';
import {
  buildChange,
  buildDeletion,
  buildEdit,
  buildManualEdition,
  type ItemChange,
} from '../support/item-changes.js';
import { useTestApp } from '../support/test-app.js';

const api = useTestApp();
let owner: TestAccount;
let other: TestAccount;
let item: ItemChange;

beforeEach(async () => {
  [owner, other] = await Promise.all([createAccount(api), createAccount(api)]);
  item = buildChange({ notes: 'private', personalCoverKey: await owner.uploadCover() });
  await owner.push(item);
});

const authenticatedRoutes = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
  Object.entries(operations)
    .filter(([, operation]) => 'security' in operation)
    .map(([method]) => [method.toUpperCase(), path]),
);

test.each(authenticatedRoutes)('%s %s needs a token', async (method, path) => {
  const response = await fetch(api.url + path.replace(/{\w+}/, randomUUID()), { method });

  expect(response.status).toBe(401);
});

test('GET /sync/pull returns no item or edition of another account', async () => {
  expect(await other.pull()).toMatchObject({ items: [], editions: [] });
});

test('GET /sync/pull treats the cursor of another account as stale', async () => {
  expect(await other.pull((await owner.pull()).cursor)).toMatchObject({ items: [], isReset: true });
});

test.each([
  ['edit', () => buildEdit(item, { notes: 'changed', personalCoverKey: null })],
  ['delete', () => buildDeletion(item)],
  [
    'rename the manual edition of',
    () =>
      buildChange({
        editionId: item.editionId,
        manualEdition: buildManualEdition({ title: 'Changed' }),
      }),
  ],
])('POST /sync/push cannot %s an item of another account', async (_action, build) => {
  const expected = await owner.pull();

  await other.push(build());

  expect(await owner.pull()).toEqual(expected);
});

test('POST /sync/push keeps apart two accounts that use the same ids', async () => {
  const reply = await other.push({ ...item, notes: 'mine', personalCoverKey: null });

  expect(reply).toMatchObject({ results: [{ status: 'applied' }], items: [{ notes: 'mine' }] });
});

test('POST /sync/push cannot refer to a manual edition of another account', async () => {
  const reply = await other.push(buildChange({ editionId: item.editionId, manualEdition: null }));

  expect(reply).toMatchObject({ results: [{ error: { code: 'unknown_edition' } }], editions: [] });
});

test('POST /sync/push cannot refer to a cover of another account', async () => {
  const reply = await other.push(buildChange({ personalCoverKey: item.personalCoverKey }));

  expect(reply.results).toMatchObject([{ error: { code: 'unknown_cover' } }]);
});

test('POST /catalog/editions/batch does not know manual editions', async () => {
  const body = { ids: [item.editionId] };

  await other.request.post('/catalog/editions/batch').send(body).expect(200, { editions: [] });
});

test('GET /covers/{key} does not find the cover of another account', async () => {
  await other.request.get(`/covers/${item.personalCoverKey}`).expect(404);
});

test('POST /covers gives another account its own key for the same bytes', async () => {
  expect(await other.uploadCover()).not.toBe(item.personalCoverKey);
});

test('GET /billing/entitlement does not share premium', async () => {
  await grantYearlyPlan(api, owner.id);

  await other.request.get('/billing/entitlement').expect(200, /"tier":"free"/);
});

test('GET /account returns the account of the token', async () => {
  expect((await other.request.get('/account')).body.id).toBe(other.id);
});

test('POST /auth/renew returns a token of the same account', async () => {
  expect(decodeJwt((await other.request.post('/auth/renew')).body.token).sub).toBe(other.id);
});

test('POST /auth/signout leaves another account signed in', async () => {
  await other.request.post('/auth/signout').expect(204);

  await owner.request.get('/account').expect(200);
});

test('DELETE /account keeps the items and covers of another account', async () => {
  await other.request.delete('/account').expect(204);

  expect((await owner.pull()).items).toHaveLength(1);
  await owner.request.get(`/covers/${item.personalCoverKey}`).expect(200);
});

describe('the web collection of another account', () => {
  async function getPage(path: string) {
    await grantYearlyPlan(api, other.id);
    return (await createWebClient(api, other.id)).get(path);
  }

  test('does not list the item', async () => {
    expect((await getPage('/web')).text).toContain('Your shelf is empty');
  });

  test('does not find the item', async () => {
    expect((await getPage(`/web/items/${item.id}`)).status).toBe(404);
  });

  test('does not find the cover', async () => {
    expect((await getPage(`/web/covers/${item.personalCoverKey}`)).status).toBe(404);
  });
});
