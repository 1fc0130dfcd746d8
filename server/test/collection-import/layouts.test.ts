import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { createImportApi, MATRIX_EAN, UNKNOWN_EAN } from '../support/import-api.js';

const { previewImport, titles, editions } = await createImportApi();

describe('CLZ Movies', () => {
  const header =
    'Title,"Release Year",Barcode,Format,Edition,"Purchase Price",Notes,Watched,"Added Date","Collection Status"';

  test('reads a row', async () => {
    const { rows } = await previewImport([
      header,
      'Dune,2021,,4K UHD,Steelbook,24.99,"Gift, boxed",Yes,"Feb 24, 2025",In Collection',
    ]);

    expect(rows).toMatchObject([
      {
        manualEdition: {
          editionName: 'Steelbook',
          format: 'uhd4k',
          includedTitles: [{ titleId: titles.dune2021.id }],
        },
        item: {
          purchasePriceCents: 2499,
          notes: 'Gift, boxed',
          watched: true,
          addedAt: '2025-02-24T12:00:00.000Z',
        },
      },
    ]);
  });

  test.each([
    ['For Sale', 'manual'],
    ['On Wish List', 'skipped'],
    ['On Order', 'skipped'],
    ['Sold', 'skipped'],
    ['Not in Collection', 'skipped'],
  ])('treats the status %s as %s', async (status, outcome) => {
    const { rows } = await previewImport([header, `Dune,2021,,DVD,,,,,,${status}`]);

    expect(rows).toMatchObject([{ outcome }]);
  });
});

describe('Libib', () => {
  const header =
    'item_type,title,ean_isbn13,upc_isbn10,publish_date,notes,price,added,copies,status';

  test('reads a row', async () => {
    const { rows } = await previewImport([
      header,
      'movie,The Matrix,,085392118823,2007-05-15,Lent,9.99,2020-01-02,2,Completed',
    ]);

    expect(rows).toMatchObject([
      {
        editionId: editions.matrixDvd.id,
        item: { quantity: 2, purchasePriceCents: 999, notes: 'Lent', watched: true },
      },
    ]);
  });

  test.each(['book', 'videogame', 'boardgame', 'music'])('skips a %s', async (itemType) => {
    const { rows } = await previewImport([header, `${itemType},Dune,,0441172717,,,,,1,`]);

    expect(rows).toMatchObject([{ outcome: 'skipped', reasons: [{ code: 'not_a_video' }] }]);
  });

  test('links a series that is filed as a movie', async () => {
    const file = [header, 'movie,The Crown: Season 2,,,,,,,1,'];

    const { rows } = await previewImport(file, { fallbackFormat: 'dvd' });

    expect(rows[0]!.manualEdition).toMatchObject({
      mediaType: 'tv',
      includedTitles: [{ titleId: titles.crown.id, seasonNumbers: [2] }],
    });
  });
});

test('realigns the rows of My Movies, which are one field short', async () => {
  const { rows } = await previewImport([
    'Title,Original Title,Production Year,Disc Type,Audio Tracks,Subtitles,Barcode,Watched,Notes',
    `Le Fabuleux Destin,Amélie,2001,Blu-ray,FrenchEnglish,${UNKNOWN_EAN},True,Signed`,
  ]);

  expect(rows).toMatchObject([
    {
      manualEdition: { ean: UNKNOWN_EAN, includedTitles: [{ titleId: titles.amelie.id }] },
      item: { watched: true, notes: 'Signed' },
    },
  ]);
});

describe('Blu-ray.com', () => {
  const header = 'Title,UPC,EAN,Release date,Blu-ray discs,DVD discs,Date added,Watched';

  test.each([
    ['Amélie 4K', '2,0', ['uhd4k']],
    ['Amélie', '1,1', ['bluray', 'dvd']],
    ['Amélie', '0,1', ['dvd']],
  ])('finds the formats of %s with the disc counts %s', async (title, counts, includedFormats) => {
    const { rows } = await previewImport([header, `${title},,,July 19 2011,${counts},,1`]);

    expect(rows[0]!.manualEdition).toMatchObject({ title: 'Amélie', year: 2001, includedFormats });
  });

  test("does not take the disc's year for the film's", async () => {
    const { rows } = await previewImport([header, 'Dune,,,August 31 2021,1,0,,0']);

    expect(rows[0]!.reasons).toMatchObject([{ code: 'ambiguous_title' }]);
  });

  test('rules out a remake that is later than the disc', async () => {
    const { rows } = await previewImport([header, 'Dune,,,April 27 2010,1,0,,0']);

    expect(rows[0]!.manualEdition!.includedTitles).toMatchObject([{ year: 1984 }]);
  });
});

describe('iCollect', () => {
  const header = 'Title, Movie Release Year,Format,Barcode,Date Added,Collection/Wishlist,Notes';

  test('reads a format list as one pack', async () => {
    const { rows } = await previewImport([
      header,
      'Dune,1984,"Blu-ray, 4K, Digital",,,Collection,',
    ]);

    expect(rows).toMatchObject([
      { manualEdition: { year: 1984, format: 'uhd4k', includedFormats: ['uhd4k', 'bluray'] } },
    ]);
  });

  test('skips the wish list', async () => {
    const { rows } = await previewImport([header, `Matrix,1999,DVD,${MATRIX_EAN},,Wishlist,`]);

    expect(rows[0]!.reasons).toEqual([
      { code: 'not_owned', column: 'Collection/Wishlist', value: 'Wishlist' },
    ]);
  });
});

test('reads a French spreadsheet', async () => {
  const text = [
    "Titre; Support; Code-barres; Année; Prix; Date d'achat; État; Quantité",
    'Amélie;BR;;2001;12,50 €;03/04/2021;Très bon état;2',
    'Un cœur en hiver;Blu ray;;1992;5;25/12/2020;Abîmé;',
  ].join('\r\n');

  const { rows } = await previewImport(iconv.encode(text, 'windows-1252'));

  expect(rows).toMatchObject([
    {
      manualEdition: { title: 'Amélie', format: 'bluray' },
      item: {
        purchasePriceCents: 1250,
        purchaseDate: '2021-04-03',
        condition: 'good',
        quantity: 2,
      },
    },
    { manualEdition: { title: 'Un cœur en hiver' }, item: { condition: 'damaged', quantity: 1 } },
  ]);
});

test('recognizes both columns of Titre;EAN after a byte order mark', async () => {
  const { rows } = await previewImport(['\uFEFFTitre;EAN', `Mon film;${MATRIX_EAN}`]);

  expect(rows).toMatchObject([{ title: 'Mon film', editionId: editions.matrixDvd.id }]);
});
