import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createAccount, type TestAccount } from '../support/accounts.js';
import {
  buildChange,
  buildDeletion,
  buildEdit,
  buildManualEdition,
} from '../support/item-changes.js';
import { useTestApp } from '../support/test-app.js';

const api = useTestApp();
let account: TestAccount;

beforeEach(async () => {
  account = await createAccount(api);
});

test('stores every field of an item', async () => {
  const change = buildChange({
    quantity: 99,
    condition: 'worn',
    purchasePrice: 9999.99,
    purchaseDate: '2024-02-29',
    notes: 'Fourreau « abîmé »\n🎬',
    personalCoverKey: await account.uploadCover(),
    favorite: true,
    watched: true,
  });

  await account.push(change);

  expect((await account.pull()).items).toEqual([
    { ...change, manualEdition: undefined, version: 1, replacedByItemId: null },
  ]);
});

test('replies with the state that a pull returns', async () => {
  const reply = await account.push(buildChange({ purchasePrice: 0.07 }), buildChange());

  expect(reply.items).toEqual((await account.pull()).items);
});

test('accepts an empty push', async () => {
  expect(await account.push()).toEqual({ results: [], items: [], editions: [] });
});

test('treats an id in upper case as the same item', async () => {
  const item = buildChange();
  await account.push(item);

  await account.push(buildEdit(item, { id: item.id.toUpperCase(), quantity: 2 }));

  expect((await account.pull()).items).toMatchObject([{ id: item.id, quantity: 2 }]);
});

test('repairs text that PostgreSQL cannot store', async () => {
  const manualEdition = buildManualEdition({ title: 'Cut \ud83c' });

  await account.push(buildChange({ notes: 'a\0b', manualEdition }));

  expect(await account.pull()).toMatchObject({
    items: [{ notes: 'ab' }],
    editions: [{ title: 'Cut \ufffd' }],
  });
});

test.each([
  ['quantity', { quantity: 0 }],
  ['quantity', { quantity: 100 }],
  ['condition', { condition: 'mint' }],
  ['purchasePrice', { purchasePrice: 10_000 }],
  ['purchasePrice', { purchasePrice: 1.005 }],
  ['purchaseDate', { purchaseDate: '2023-02-29' }],
  ['purchaseDate', { purchaseDate: '0000-01-01' }],
  ['notes', { notes: 'x'.repeat(1001) }],
  ['updatedAt', { updatedAt: 'yesterday' }],
  ['id', { id: 'not-a-uuid' }],
  ['manualEdition.title', { manualEdition: buildManualEdition({ title: ' ' }) }],
  ['manualEdition.ean', { manualEdition: buildManualEdition({ ean: '780273072192' }) }],
])('rejects an invalid %s and applies the other items (case %#)', async (field, values) => {
  const { results } = await account.push(
    buildChange(),
    { ...buildChange(), ...values },
    buildChange(),
  );

  expect(results).toMatchObject([
    { status: 'applied' },
    {
      status: 'rejected',
      error: { code: 'invalid_item', message: expect.stringContaining(field) },
    },
    { status: 'applied' },
  ]);
});

test('rejects an edition that is neither in the catalog nor manual', async () => {
  const { results } = await account.push(buildChange({ manualEdition: null }), buildChange());

  expect(results).toMatchObject([{ error: { code: 'unknown_edition' } }, { status: 'applied' }]);
});

test('accepts a deletion whatever it refers to', async () => {
  const item = buildChange({ manualEdition: null, personalCoverKey: randomUUID() });

  expect((await account.push(buildDeletion(item))).results).toMatchObject([{ status: 'applied' }]);
});

test('accepts the mutation id of a rejected change once it is corrected', async () => {
  const change = buildChange({ personalCoverKey: randomUUID() });
  await account.push(change);

  await account.push({ ...change, personalCoverKey: await account.uploadCover() });

  expect((await account.pull()).items).toHaveLength(1);
});

test('accepts 500 items with the longest notes and names', async () => {
  const name = '映'.repeat(300);
  const manualEdition = buildManualEdition({ title: name, editionName: name, publisher: name });
  const values = { notes: '映'.repeat(1000), manualEdition };

  const reply = await account.push(...Array.from({ length: 500 }, () => buildChange(values)));

  expect(reply.results.filter(({ status }) => status === 'applied')).toHaveLength(500);
});

test.each([
  ['501 items', { items: Array.from({ length: 501 }, () => buildChange()) }],
  ['no item list', {}],
  ['an item with no id', { items: [null] }],
])('refuses a request with %s', async (_description, body) => {
  await account.request
    .post('/sync/push')
    .send(body)
    .expect(400, /invalid_request/);
});
