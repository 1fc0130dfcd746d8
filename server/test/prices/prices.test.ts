import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { MAX_PRICE_BATCH_SIZE } from '../../src/domain/limits.js';
import { priceSamples } from '../../src/prices/prices.tables.js';
import { insertEdition } from '../support/catalog-factories.js';
import { useTestApp } from '../support/test-app.js';

const api = useTestApp();

async function insertPricedEdition(priceByAgeInDays: Record<number, string>) {
  const { id } = await insertEdition(api.database);
  for (const [age, priceEur] of Object.entries(priceByAgeInDays)) {
    const observedAt = sql`(now() AT TIME ZONE 'Europe/Paris')::date - ${age}::integer`;
    await api.database.insert(priceSamples).values({ editionId: id, priceEur, observedAt });
  }
  return id;
}

function requestPrice(id: string) {
  return api.request.get(`/editions/${id}/price`);
}

test('samples of €10, €12 and €20 give €12', async () => {
  const id = await insertPricedEdition({ 0: '10', 30: '12', 90: '20' });

  await requestPrice(id).expect(200, { recommendedPrice: 12, sampleCount: 3 });
});

test('a sample of day 180 counts', async () => {
  const id = await insertPricedEdition({ 1: '12', 2: '12.25', 180: '13' });

  await requestPrice(id).expect(200, { recommendedPrice: 12.5, sampleCount: 3 });
});

test.each([181, -1])('a sample of day %i does not count', async (age) => {
  const id = await insertPricedEdition({ 1: '10', 2: '12', [age]: '20' });

  await requestPrice(id).expect(200, { recommendedPrice: null, sampleCount: 2 });
});

test('an unknown edition is 404', async () => {
  const { body } = await requestPrice(randomUUID()).expect(404);

  expect(body.code).toBe('edition_not_found');
});

test('a batch has one row for each known edition', async () => {
  const pricedId = await insertPricedEdition({ 1: '10', 2: '12', 3: '20' });
  const unpricedId = await insertPricedEdition({});
  const ids = [pricedId, unpricedId, randomUUID()];

  const { body } = await api.request.post('/editions/prices').send({ ids }).expect(200);

  expect(new Set(body.prices)).toEqual(
    new Set([
      { editionId: pricedId, recommendedPrice: 12, sampleCount: 3 },
      { editionId: unpricedId, recommendedPrice: null, sampleCount: 0 },
    ]),
  );
});

test.each([
  [MAX_PRICE_BATCH_SIZE, 200],
  [MAX_PRICE_BATCH_SIZE + 1, 400],
])('a batch of %i ids gets status %i', async (length, status) => {
  const ids = Array.from({ length }, () => randomUUID());

  await api.request.post('/editions/prices').send({ ids }).expect(status);
});
