import { describe, expect, test } from 'vitest';
import { createImportApi, MATRIX_EAN, SHARED_EAN, UNKNOWN_EAN } from '../support/import-api.js';

const { previewImport, titles, editions } = await createImportApi();

async function importRows(...lines: string[]) {
  return (await previewImport(['Titre;Support;EAN;Année;Édition', ...lines])).rows;
}

describe('barcodes', () => {
  test('restores the leading zeros that a spreadsheet dropped', async () => {
    const preview = await previewImport(['EAN', '85392118823']);

    expect(preview.editions).toMatchObject([{ id: editions.matrixDvd.id, ean: '0085392118823' }]);
  });

  test('reports scientific notation, and still imports the row by its title', async () => {
    expect(await importRows('Amélie;DVD;3.45938E+12')).toMatchObject([
      {
        outcome: 'manual',
        reasons: [{ code: 'barcode_scientific_notation', column: 'EAN', value: '3.45938E+12' }],
        manualEdition: { ean: null, includedTitles: [{ titleId: titles.amelie.id }] },
      },
    ]);
  });

  test("keeps an unknown barcode instead of taking the title's catalog edition", async () => {
    expect(await importRows(`Matrix;DVD;${UNKNOWN_EAN}`)).toMatchObject([
      { reasons: [{ code: 'unknown_barcode' }], manualEdition: { ean: UNKNOWN_EAN } },
    ]);
  });

  test('tells two editions with one barcode apart by name', async () => {
    expect(await importRows(`Léon;BD;${SHARED_EAN};;version longue`)).toMatchObject([
      { editionId: editions.leonExtended.id },
    ]);
  });

  test('does not choose between two editions with one barcode', async () => {
    expect(await importRows(`Léon;BD;${SHARED_EAN}`)).toMatchObject([
      { outcome: 'manual', reasons: [{ code: 'ambiguous_barcode' }] },
    ]);
  });
});

describe('titles', () => {
  test.each(['the matrix;DVD;;1999', 'Matrix, The;DVD', 'Matrix (1999) [DVD]'])(
    'matches %s to the only edition in its format',
    async (line) => {
      expect(await importRows(line)).toMatchObject([{ editionId: editions.matrixDvd.id }]);
    },
  );

  test('links a row with no barcode to its title, for the owned check', async () => {
    const preview = await previewImport(['Titre;Support', 'Leon;BD']);

    expect(preview.rows[0]!.manualEdition!.includedTitles).toMatchObject([
      { titleId: titles.leon.id },
    ]);
    expect(preview.titles).toMatchObject([{ id: titles.leon.id }]);
  });

  test('matches a season to the edition of that season only', async () => {
    expect(await importRows('The Crown saison 1;DVD', 'The Crown saison 2;DVD')).toMatchObject([
      { editionId: editions.crownSeason1.id },
      { manualEdition: { includedTitles: [{ seasonNumbers: [2] }] } },
    ]);
  });

  test('names an unknown series after the season column', async () => {
    const { rows } = await previewImport(['Titre;Saison;Support', 'Engrenages;3;DVD']);

    expect(rows[0]!.manualEdition).toMatchObject({
      title: 'Engrenages : Saison 3',
      mediaType: 'tv',
    });
  });

  test('offers the remakes of a title with no year and links none', async () => {
    expect(await importRows('Dune;DVD')).toMatchObject([
      {
        reasons: [{ code: 'ambiguous_title' }],
        manualEdition: { includedTitles: [] },
        candidateTitleIds: [titles.dune1984.id, titles.dune2021.id],
      },
    ]);
  });

  test('offers a namesake that is one year off and does not link it', async () => {
    expect(await importRows('Dune;DVD;;1985')).toMatchObject([
      {
        reasons: [{ code: 'year_mismatch' }],
        manualEdition: { includedTitles: [] },
        candidateTitleIds: [titles.dune1984.id],
      },
    ]);
  });
});

describe('duplicates', () => {
  test('makes two items of one title in two formats', async () => {
    const rows = await importRows('Amélie;DVD', 'Amélie;Blu-ray');

    expect(rows.map((row) => row.manualEdition?.format)).toEqual(['dvd', 'bluray']);
  });

  test.each([
    ['catalog edition', `Matrix;DVD;${MATRIX_EAN}`, 'The Matrix;DVD'],
    ['manual edition', 'Heat;DVD', 'HEAT;dvd'],
  ])('reports a repeated %s with its first line', async (_source, firstLine, secondLine) => {
    const [, secondRow] = await importRows(firstLine, secondLine);

    expect(secondRow).toMatchObject({ outcome: 'duplicate', duplicateOfLine: 2 });
  });

  test('links every film of a box set that is listed film by film', async () => {
    const [firstRow] = await importRows(`Amélie;DVD;${UNKNOWN_EAN}`, `Léon;DVD;${UNKNOWN_EAN}`);

    expect(firstRow!.manualEdition!.includedTitles).toMatchObject([{ year: 2001 }, { year: 1994 }]);
  });
});

describe('questions', () => {
  test('says that the barcode and format columns are missing', async () => {
    expect(await previewImport(['Title', 'Heat'])).toMatchObject({
      hasBarcodeColumn: false,
      hasFormatColumn: false,
      rows: [{ outcome: 'rejected', reasons: [{ code: 'missing_format' }] }],
    });
  });

  test('applies the fallback format only to rows that name none', async () => {
    const file = ['Titre;Support', 'Heat;', 'Ran;DVD', 'Brazil;VHS'];

    const { rows } = await previewImport(file, { fallbackFormat: 'bluray' });

    expect(rows).toMatchObject([
      { manualEdition: { format: 'bluray' } },
      { manualEdition: { format: 'dvd' } },
      { outcome: 'skipped', reasons: [{ code: 'unsupported_format' }] },
    ]);
  });

  test.each([
    ['no date proves the order', []],
    ['dates prove both orders', ['Ran;DVD;25/12/2020', 'Brazil;DVD;12/25/2020']],
  ])('leaves out a date that reads both ways when %s', async (_condition, otherLines) => {
    const file = ["Titre;Support;Date d'achat", 'Heat;DVD;03/04/2021', ...otherLines];

    const preview = await previewImport(file);

    expect(preview.ambiguousDate).toBe('03/04/2021');
    expect(preview.rows[0]!.item!.purchaseDate).toBeNull();
  });
});

describe('bad cells', () => {
  test('imports a row with an unreadable price and reports the cell', async () => {
    const { rows } = await previewImport(['Titre;Support;Prix', 'Amélie;DVD;cadeau']);

    expect(rows).toMatchObject([
      {
        item: { purchasePriceCents: null },
        reasons: [{ code: 'invalid_value', column: 'Prix', value: 'cadeau' }],
      },
    ]);
  });

  test('cuts long notes between characters and reports it', async () => {
    const { rows } = await previewImport([
      'Titre;Support;Notes',
      `Amélie;DVD;a${'🎬'.repeat(600)}`,
    ]);

    expect(rows).toMatchObject([
      { item: { notes: `a${'🎬'.repeat(499)}` }, reasons: [{ code: 'text_truncated' }] },
    ]);
  });

  test('skips a totals row', async () => {
    const { rows } = await previewImport(['Titre;Prix', 'Total;120'], { fallbackFormat: 'dvd' });

    expect(rows).toMatchObject([{ outcome: 'skipped', reasons: [{ value: 'Total' }] }]);
  });

  test('rejects a row that an unquoted separator has shifted', async () => {
    const { rows } = await previewImport(['Title,Format', 'Un, dos,DVD']);

    expect(rows).toMatchObject([{ outcome: 'rejected', reasons: [{ code: 'extra_cells' }] }]);
  });
});

test('accounts for each of 1,800 rows, and keeps series as series', async () => {
  const lines = Array.from({ length: 450 }, (_, index) => [
    `Matrix;DVD;${MATRIX_EAN}`,
    `Film ${index};BD`,
    `Série ${index} - Saison 2;DVD`,
    `;DVD;${UNKNOWN_EAN}`,
  ]).flat();

  const rows = await importRows(...lines);

  const groups = Map.groupBy(rows, (row) => row.manualEdition?.mediaType ?? row.outcome);
  expect(Object.fromEntries([...groups].map(([key, group]) => [key, group.length]))).toEqual({
    matched: 1,
    duplicate: 449,
    movie: 450,
    tv: 450,
    rejected: 450,
  });
});
