import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeCheckDigit } from '../../src/domain/barcode.js';
import { type ExportRow, formatCollectionCsv } from '../../src/domain/collection-csv.js';
import { MAX_PRICE_CENTS, MAX_YEAR, MIN_YEAR } from '../../src/domain/limits.js';
import { CONDITIONS, type Format, MEDIA_TYPES } from '../../src/domain/vocabulary.js';
import { createImportApi, MATRIX_EAN, SHARED_EAN } from '../support/import-api.js';

const { previewImport, titles, editions } = await createImportApi();

const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 60 };
const FORMAT_LISTS: Format[][] = [['dvd'], ['bluray'], ['uhd4k'], ['uhd4k', 'bluray', 'dvd']];
const NAME_PARTS = [
  '=',
  '+',
  '-',
  '@',
  "'",
  '"',
  ';',
  ',',
  ' ',
  '🎬',
  'é',
  'Dune',
  ' Saison 2',
  ' 4K',
];

const optional = <Value>(arbitrary: fc.Arbitrary<Value>) => fc.option(arbitrary, { freq: 3 });
const nameArbitrary = fc
  .string({ unit: fc.constantFrom(...NAME_PARTS), minLength: 1 })
  .map((name) => name.trim() || 'Matrix');
const dateArbitrary = fc.date({
  min: new Date('1980-01-01'),
  max: new Date('2099-01-01'),
  noInvalidDate: true,
});
const barcodeArbitrary = fc
  .stringMatching(/^(\d{7}|\d{12})$/)
  .map((payload) => payload + computeCheckDigit(payload));

const itemArbitrary = fc.record({
  quantity: fc.integer({ min: 1, max: 99 }),
  condition: fc.constantFrom(...CONDITIONS),
  purchasePriceCents: optional(fc.integer({ min: 0, max: MAX_PRICE_CENTS })),
  purchaseDate: optional(dateArbitrary.map((date) => date.toISOString().slice(0, 10))),
  notes: fc.string({ unit: fc.constantFrom(...NAME_PARTS, '\n', '\r', '\t', '\u00A0', '\uFEFF') }),
  favorite: fc.boolean(),
  watched: fc.boolean(),
  addedAt: dateArbitrary.map((date) => date.toISOString()),
});

const manualEditionArbitrary = fc.record({
  title: nameArbitrary,
  editionName: optional(nameArbitrary),
  publisher: optional(nameArbitrary),
  region: optional(nameArbitrary),
  includedFormats: fc.constantFrom(...FORMAT_LISTS),
  ean: optional(fc.oneof(barcodeArbitrary, fc.constant(MATRIX_EAN))),
  year: optional(fc.integer({ min: MIN_YEAR, max: MAX_YEAR })),
  mediaType: fc.constantFrom(...MEDIA_TYPES),
  includedTitles: fc.shuffledSubarray([
    { titleId: titles.dune1984.id, seasonNumbers: [] },
    { titleId: titles.matrix.id, seasonNumbers: [] },
    { titleId: titles.crown.id, seasonNumbers: [1, 3] },
  ]),
});

const entriesArbitrary = fc.uniqueArray(
  fc.record({ editionId: fc.uuid(), edition: manualEditionArbitrary, item: itemArbitrary }),
  { selector: (entry) => entry.editionId, maxLength: 8 },
);
type Entry = typeof entriesArbitrary extends fc.Arbitrary<(infer Value)[]> ? Value : never;

function toExportRow({ editionId, edition, item }: Entry): ExportRow {
  return { editionId, source: 'manual', ...edition, ...item };
}

const LEON_ROW: ExportRow = {
  editionId: editions.leonExtended.id,
  source: 'catalog',
  title: 'Léon',
  editionName: null,
  publisher: null,
  region: null,
  includedFormats: ['bluray'],
  ean: SHARED_EAN,
  year: 1994,
  mediaType: 'movie',
  includedTitles: [],
  quantity: 1,
  condition: 'worn',
  purchasePriceCents: 1250,
  purchaseDate: '2021-04-03',
  notes: '=1+1',
  favorite: true,
  watched: false,
  addedAt: '2025-02-24T10:00:00.000Z',
};

test.each(['fr', 'en'] as const)('restores every field of an export in %s', async (language) => {
  const property = fc.asyncProperty(entriesArbitrary, async (entries) => {
    const text = formatCollectionCsv(entries.map(toExportRow), language);

    const { rows } = await previewImport(Buffer.from(text));

    expect(rows).toMatchObject(
      entries.map(({ editionId, edition, item }) => ({
        reasons: [],
        item,
        manualEdition: { exportedId: editionId, ...edition },
      })),
    );
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('writes no cell that can run as a formula', () => {
  const property = fc.property(entriesArbitrary, (entries) => {
    const text = formatCollectionCsv(entries.map(toExportRow), 'fr');

    const cells = parse(text, { delimiter: ';', bom: true }).flat();

    expect(cells.filter((cell) => /^(\s*[=+\-@]|[\t\r])/.test(cell))).toEqual([]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('writes the form that a French Excel opens', () => {
  const [header, line] = formatCollectionCsv([LEON_ROW], 'fr').split('\r\n');

  expect(header).toMatch(/^\uFEFFTitre;Édition;Support;Code-barres;/);
  expect(line).toContain(
    "Léon;;Blu-ray;2-000008-900027;1994;Film;;;1;Usé;12,50;2021-04-03;Oui;Non;'=1+1;",
  );
});

test('restores which of two editions with one barcode is owned', async () => {
  const { rows } = await previewImport(Buffer.from(formatCollectionCsv([LEON_ROW], 'fr')));

  expect(rows).toMatchObject([{ outcome: 'matched', editionId: editions.leonExtended.id }]);
});

test('falls back on the barcode when the catalog does not know the exported id', async () => {
  const row = { ...LEON_ROW, editionId: crypto.randomUUID(), ean: MATRIX_EAN };

  const { rows } = await previewImport(Buffer.from(formatCollectionCsv([row], 'fr')));

  expect(rows).toMatchObject([{ editionId: editions.matrixDvd.id }]);
});
