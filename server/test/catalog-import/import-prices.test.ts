import { expect, test } from 'vitest';
import { pricesJob } from '../../src/catalog-import/import-prices.js';
import { priceSamples } from '../../src/prices/prices.tables.js';
import { insertEdition } from '../support/catalog-factories.js';
import { createImportDatabase } from '../support/import-database.js';

const EAN = '3459379419178';
const HEADER = 'ean;price_eur;observed_at;condition';

async function createCatalog() {
  const catalog = await createImportDatabase();
  return { ...catalog, edition: await insertEdition(catalog.database, { ean: EAN }) };
}

test('reads French prices, dates and conditions', async () => {
  const { runJob, database, edition } = await createCatalog();

  await runJob(pricesJob, [HEADER, `${EAN};12,50 €;03/04/2021;Très bon état`]);

  expect(await database.select().from(priceSamples)).toEqual([
    { editionId: edition.id, priceEur: '12.50', observedAt: '2021-04-03', condition: 'good' },
  ]);
});

test('adds only the new samples of an overlapping file', async () => {
  const { runJob } = await createCatalog();
  await runJob(pricesJob, [HEADER, `${EAN};10;2021-04-03;`]);

  const summary = await runJob(pricesJob, [
    HEADER,
    `${EAN};10,00;2021-04-03;`,
    `${EAN};12;2021-04-03;`,
  ]);

  expect(summary).toMatchObject({ createdCount: 1, unchangedCount: 1 });
});

test('gives a sample to each edition that has the barcode', async () => {
  const { runJob, database } = await createCatalog();
  await insertEdition(database, { ean: EAN });

  const summary = await runJob(pricesJob, [HEADER, `${EAN};10;2021-04-03;`]);

  expect(summary.createdCount).toBe(2);
});

test.each([
  ['0085392118823;10;2021-04-03;', '2: ean 0085392118823 matches no edition'],
  [`${EAN};10;2099-01-01;`, '2: observed_at must be today or earlier, received "2099-01-01"'],
  [`${EAN};;2021-04-03;`, '2: price_eur is required'],
])('rejects the row %s', async (row, rejection) => {
  const { runJob } = await createCatalog();

  const summary = await runJob(pricesJob, [HEADER, row]);

  expect(summary).toMatchObject({ createdCount: 0, rejections: [rejection] });
});
