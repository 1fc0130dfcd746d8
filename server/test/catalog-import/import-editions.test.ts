import { describe, expect, test } from 'vitest';
import { editionsJob } from '../../src/catalog-import/import-editions.js';
import { titlesJob } from '../../src/catalog-import/import-titles.js';
import { createImportDatabase } from '../support/import-database.js';

const HEADER = 'source_id,title,format,media_type,tmdb_id,year,season_numbers,edition_name';

async function createCatalog() {
  const catalog = await createImportDatabase();
  await catalog.runJob(titlesJob, [
    'title,original_title,media_type,tmdb_id,year',
    'Dune,,movie,841,1984',
    'Dune,,movie,438631,2021',
    'Matrix,The Matrix,movie,603,1999',
    'Matrix Revolutions,,movie,605,2003',
    'Sabrina,,tv,605,1996',
    'The Crown,,tv,,2016',
    'Flash (2014),,tv,,2014',
    'Les Rebelles de la forêt 2,Open Season 2,movie,,2008',
  ]);
  return catalog;
}

async function importRows(...rows: string[]) {
  const catalog = await createCatalog();
  const summary = await catalog.runJob(editionsJob, [HEADER, ...rows]);
  return { catalog, summary, editions: await catalog.listEditions() };
}

test('stores every column', async () => {
  const catalog = await createCatalog();

  await catalog.runJob(editionsJob, [
    'ean;title;format;edition_name;publisher;region;release_date;cover_url;genres',
    '85392118823;Matrix;Blu-ray|4K;Steelbook;Warner;B;24/02/2021;https://example.com/a.jpg;Action',
  ]);

  expect(await catalog.listEditions()).toMatchObject([
    {
      ean: '0085392118823',
      title: 'Matrix',
      format: 'uhd4k',
      includedFormats: ['uhd4k', 'bluray'],
      editionName: 'Steelbook',
      publisher: 'Warner',
      region: 'B',
      releaseDate: '2021-02-24',
      coverUrl: expect.stringContaining('/images/editions/'),
      genres: ['action'],
    },
  ]);
});

describe('linking', () => {
  test.each([
    ['media type and TMDB id', 'a,Anything,dvd,tv,605,,,', 'Sabrina', 1996],
    ['TMDB id and name', 'a,Sabrina,dvd,,605,,,', 'Sabrina', 1996],
    ['original title', 'a,the matrix,dvd,,,,,', 'Matrix', 1999],
    ['title and year', 'a,Dune,dvd,,,1984,,', 'Dune', 1984],
    ['title without its format suffix', 'a,Matrix [Blu-ray],bluray,,,,,', 'Matrix', 1999],
    ['title without the year that the catalog adds', 'a,Flash,dvd,,,,,', 'Flash (2014)', 2014],
    [
      'series name and the year of a season',
      'a,The Crown Saison 5,dvd,,,2022,,',
      'The Crown',
      2016,
    ],
  ])('links by %s', async (_key, row, title, year) => {
    const { editions } = await importRows(row);

    expect(editions[0]!.includedTitles).toMatchObject([{ title, year }]);
  });

  test('does not read a season in the name of a known film', async () => {
    const { editions } = await importRows('a,Open Season 2,dvd,,,,,');

    expect(editions).toMatchObject([
      { mediaType: 'movie', includedTitles: [{ year: 2008, seasonNumbers: [] }] },
    ]);
  });

  test('never links across different TMDB ids', async () => {
    const { editions } = await importRows('a,Matrix,dvd,movie,999,1999,,');

    expect(editions[0]!.tmdbId).toBe(999);
  });

  test('links only one of two TMDB ids to a title that had none', async () => {
    const { editions } = await importRows('a,The Crown,dvd,tv,1,,,', 'b,The Crown,dvd,tv,2,,,');

    expect(editions.map((edition) => edition.tmdbId).sort()).toEqual([1, 2]);
  });

  test('creates one title for the rows that match none', async () => {
    const { catalog } = await importRows(
      'a,Kaamelott Saison 1,dvd,,,,,',
      'b,Kaamelott Saison 2,dvd,,,,,',
    );

    const titles = (await catalog.listTitles()).filter(({ title }) => title.startsWith('Kaam'));
    expect(titles).toMatchObject([{ title: 'Kaamelott', mediaType: 'tv' }]);
  });

  test('leaves a remake unlinked and reports it', async () => {
    const { editions, summary } = await importRows('a,Dune,dvd,,,,,');

    expect(editions).toMatchObject([{ includedTitles: [] }]);
    expect(summary.warnings).toEqual([expect.stringMatching(/^2: .*Dune \(1984\), Dune \(2021\)/)]);
  });
});

describe('seasons and box sets', () => {
  test.each([
    ['a title suffix', 'a,The Crown - Saison 5 [DVD],dvd,,,,,', 'The Crown - Saison 5', [5]],
    ['season_numbers', 'a,The Crown,dvd,,,,1|2|3,', 'The Crown : Saisons 1 à 3', [1, 2, 3]],
    ['the edition name', 'a,The Crown,dvd,tv,,,,Season Two', 'The Crown : Saison 2', [2]],
  ])('records and names the seasons of %s', async (_source, row, title, seasonNumbers) => {
    const { editions } = await importRows(row);

    expect(editions).toMatchObject([
      { title, mediaType: 'tv', includedTitles: [{ seasonNumbers }] },
    ]);
  });

  test('merges the seasons of several rows', async () => {
    const { editions } = await importRows('a,The Crown,dvd,,,,1,', 'a,The Crown,dvd,,,,2,');

    expect(editions).toMatchObject([
      { title: 'The Crown : Saisons 1 à 2', includedTitles: [{ seasonNumbers: [1, 2] }] },
    ]);
  });

  test('makes one box set of the rows with one identity, in their order', async () => {
    const { editions } = await importRows('a,Matrix Revolutions,dvd,,,,,', 'a,Matrix,dvd,,,,,');

    expect(editions).toMatchObject([{ includedTitles: [{ year: 2003 }, { year: 1999 }] }]);
  });

  test.each([
    [
      'its edition name',
      ['a,Matrix,dvd,,,,,Coffret Matrix', 'a,Matrix Revolutions,dvd,,,,,'],
      'Coffret Matrix',
    ],
    [
      'its films',
      ['a,Matrix,dvd,,,,,', 'a,Matrix Revolutions,dvd,,,,,'],
      'Matrix / Matrix Revolutions',
    ],
    [
      'the title of all its rows',
      ['a,La Saga,dvd,movie,603,,,Coffret', 'a,La Saga,dvd,movie,605,,,'],
      'La Saga',
    ],
  ])('names a box set after %s', async (_source, rows, title) => {
    const { editions } = await importRows(...rows);

    expect(editions).toMatchObject([{ title }]);
  });
});

describe('identity', () => {
  test('keeps two editions with one barcode apart by source_id', async () => {
    const catalog = await createCatalog();

    const summary = await catalog.runJob(editionsJob, [
      'source_id,ean,title,format',
      'a,3459379419178,Matrix,dvd',
      'b,3459379419178,Matrix,dvd',
    ]);

    expect(summary.createdCount).toBe(2);
  });

  test('rejects a row with neither source_id nor ean', async () => {
    const { summary } = await importRows(',Matrix,dvd,,,,,');

    expect(summary.rejections).toEqual(['2: source_id or ean is required']);
  });

  test('changes nothing on a second import, whatever the row order', async () => {
    const rows = [
      'a,Heat,dvd,,,,,',
      'b,Heat,dvd,,,1986,,',
      'c,Heat,dvd,movie,949,1995,,',
      'd,Ran,dvd,,,,,',
    ];
    const { catalog, editions } = await importRows(...rows);

    const summary = await catalog.runJob(editionsJob, [HEADER, ...rows.toReversed()]);

    expect(summary).toMatchObject({ createdCount: 0, updatedCount: 0, unchangedCount: 4 });
    expect(await catalog.listEditions()).toEqual(editions);
  });

  test('keeps the id of a corrected edition and replaces its title link', async () => {
    const { catalog, editions } = await importRows('a,Dune,dvd,,,1984,,');

    const summary = await catalog.runJob(editionsJob, [HEADER, 'a,Dune,bluray,,,2021,,']);

    expect(summary.updatedCount).toBe(1);
    expect(await catalog.listEditions()).toMatchObject([
      { id: editions[0]!.id, format: 'bluray', includedTitles: [{ year: 2021 }] },
    ]);
  });

  test.each([
    ['rejected', 'a,Dune,vhs,,,1984,,'],
    ['ambiguous', 'a,Dune,dvd,,,,,'],
  ])('keeps a film in its box set when its row is now %s', async (_state, row) => {
    const { catalog } = await importRows('a,Matrix,dvd,,,,,', 'a,Dune,dvd,,,1984,,');

    await catalog.runJob(editionsJob, [HEADER, 'a,Matrix,dvd,,,,,', row]);

    expect((await catalog.listEditions())[0]!.includedTitles).toHaveLength(2);
  });

  test('keeps the editions that a later file omits', async () => {
    const { catalog } = await importRows('a,Matrix,dvd,,,,,');

    await catalog.runJob(editionsJob, [HEADER, 'b,Sabrina,dvd,,,,,']);

    expect(await catalog.listEditions()).toHaveLength(2);
  });
});
