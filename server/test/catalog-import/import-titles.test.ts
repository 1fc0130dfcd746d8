import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { titlesJob } from '../../src/catalog-import/import-titles.js';
import { searchTitles } from '../../src/search/search.tables.js';
import { createImportDatabase } from '../support/import-database.js';

const HEADER = 'title,media_type,tmdb_id,year';

test('stores every column', async () => {
  const catalog = await createImportDatabase();

  await catalog.runJob(titlesJob, [
    'title,original_title,media_type,tmdb_id,year,genres,runtime,seasons,cast,overview,poster_url,popularity',
    'Léon,The Pro,tv,101,1994,crime|drama,110,2,"Jean ""J"" Reno|N\\P, Jr.",A\\N,https://example.com/a.jpg,9.5',
  ]);

  expect(await catalog.listTitles()).toMatchObject([
    {
      title: 'Léon',
      normalizedTitle: 'leon',
      originalTitle: 'The Pro',
      normalizedOriginalTitle: 'the pro',
      mediaType: 'tv',
      tmdbId: 101,
      year: 1994,
      genres: ['crime', 'drama'],
      runtime: 110,
      seasons: 2,
      cast: ['Jean "J" Reno', 'N\\P, Jr.'],
      overview: 'A\\N',
      posterUrl: 'https://example.com/a.jpg',
      popularity: 9.5,
    },
  ]);
});

test('reads a file as a French spreadsheet saves it', async () => {
  const catalog = await createImportDatabase();
  const text =
    'Catalogue\r\n\r\nTITRE;Type;Genres;Popularité\r\nÉté 85;Film;Comédie|Drame;12,5\r\n;;;';

  await catalog.runJob(titlesJob, iconv.encode(text, 'windows-1252'));

  expect(await catalog.listTitles()).toMatchObject([
    { title: 'Été 85', mediaType: 'movie', genres: ['comedy', 'drama'], popularity: 12.5 },
  ]);
});

test('keeps a film and a series with one TMDB id apart', async () => {
  const catalog = await createImportDatabase();

  const summary = await catalog.runJob(titlesJob, [
    HEADER,
    'Matrix 3,movie,605,',
    'Sabrina,tv,605,',
  ]);

  expect(summary.createdCount).toBe(2);
});

test('changes nothing on a second import', async () => {
  const catalog = await createImportDatabase();
  const file = [HEADER, 'Dune,movie,841,1984', 'Dune,movie,,1984', 'Dune,movie,,2021', 'Ça,,,'];
  await catalog.runJob(titlesJob, file);
  const titlesBefore = await catalog.listTitles();

  const summary = await catalog.runJob(titlesJob, file);

  expect(summary).toMatchObject({ createdCount: 0, updatedCount: 0, unchangedCount: 4 });
  expect(await catalog.listTitles()).toEqual(titlesBefore);
});

test.each([
  ['is renamed', 'Dune,movie,841,1984', 'Dune (Lynch),movie,841,1984'],
  ['gains a TMDB id', 'Dune,movie,,1984', 'Dune,movie,841,1984'],
  ['comes without its TMDB id', 'Dune,movie,841,1984', 'DUNE,movie,,1984'],
])('keeps the id of a title that %s', async (_change, firstRow, secondRow) => {
  const catalog = await createImportDatabase();
  await catalog.runJob(titlesJob, [HEADER, firstRow]);
  const [title] = await catalog.listTitles();

  await catalog.runJob(titlesJob, [HEADER, secondRow]);

  expect(await catalog.listTitles()).toMatchObject([{ id: title!.id, tmdbId: 841 }]);
});

test('keeps the stored value of an empty cell', async () => {
  const catalog = await createImportDatabase();
  await catalog.runJob(titlesJob, ['title,tmdb_id,runtime,genres', 'Dune,841,137,action']);

  await catalog.runJob(titlesJob, ['title,tmdb_id,runtime', 'Dune,841,']);

  expect(await catalog.listTitles()).toMatchObject([{ runtime: 137, genres: ['action'] }]);
});

test('loads the good rows and gives the line and cause of the others', async () => {
  const catalog = await createImportDatabase();

  const summary = await catalog.runJob(titlesJob, [
    HEADER,
    'Dune,movie,841,1984',
    ',movie,1,2000',
    'Alien,movie,348,79',
    'Un, deux,movie,2,2000',
    'Dune again,movie,841,1984',
  ]);

  expect(summary).toMatchObject({ rowCount: 5, createdCount: 1, rejectedRowCount: 4 });
  expect(summary.rejections).toEqual([
    '3: title is required',
    '4: year must be an integer from 1870 to 2100, received "79"',
    '5: the row has 5 fields and the header has 4: quote values that contain the separator',
    '6: the row repeats the title of line 2',
  ]);
});

test('rejects a totals row', async () => {
  const catalog = await createImportDatabase();

  const summary = await catalog.runJob(titlesJob, [
    'title,runtime',
    'Total Recall,113',
    'Total,113',
  ]);

  expect(summary.rejections).toEqual([expect.stringMatching(/^3: .*footer/)]);
});

test('makes the titles searchable', async () => {
  const catalog = await createImportDatabase();

  await catalog.runJob(titlesJob, [HEADER, 'Dune,movie,841,1984']);

  expect(await catalog.database.$count(searchTitles)).toBe(1);
});
