import { beforeAll, expect, test } from 'vitest';
import { insertEdition } from '../support/catalog-factories.js';
import { indexTitles, searchCatalog, type SearchParameters } from '../support/search.js';
import { useTestApp } from '../support/test-app.js';

const api = useTestApp();

beforeAll(async () => {
  const [alien, aliens] = await indexTitles(api, [
    { title: 'Alien', year: 1979, genres: ['horror', 'science_fiction'] },
    { title: 'Aliens', year: 1986, genres: ['action'] },
    { title: 'Alias', year: 2001, genres: ['action'], mediaType: 'tv' },
    { title: 'Shining', year: null, genres: ['horror'] },
    { title: 'Aline', year: 2021, genres: ['music'] },
  ]);
  await insertEdition(api.database, {
    ean: '0018111275491',
    format: 'uhd4k',
    includedFormats: ['uhd4k', 'bluray'],
    includedTitles: [{ titleId: alien!.id }],
  });
  await insertEdition(api.database, {
    ean: '3459379419178',
    format: 'dvd',
    includedTitles: [{ titleId: alien!.id }, { titleId: aliens!.id }],
  });
});

test.each<[string, SearchParameters, string[]]>([
  ['no input lists every title', {}, ['Alien', 'Aliens', 'Alias', 'Shining', 'Aline']],
  ['a genre works alone', { genre: 'horror' }, ['Alien', 'Shining']],
  ['a genre narrows a text', { q: 'ali', genre: 'action' }, ['Aliens', 'Alias']],
  ['a genre applies to the exact title too', { q: 'alien', genre: 'action' }, ['Aliens']],
  ['a format matches a pack that includes it', { format: 'bluray' }, ['Alien']],
  ['a format matches the films of a box set', { format: 'dvd' }, ['Alien', 'Aliens']],
  ['mediaType keeps series', { mediaType: 'tv' }, ['Alias']],
  ['a year range includes both ends', { yearFrom: 1986, yearTo: 2001 }, ['Aliens', 'Alias']],
  ['a year range leaves out unknown years', { yearTo: 1980 }, ['Alien']],
  ['empty parameters are ignored', { q: 'shi', genre: '', yearTo: '', limit: '' }, ['Shining']],
  ['a barcode finds the titles of its edition', { q: '3 459379 419178' }, ['Alien', 'Aliens']],
  ['a UPC is a barcode too', { q: '018111275491' }, ['Alien']],
  ['an unknown barcode finds nothing', { q: '2000000000008' }, []],
  ['a typo is corrected within the filters', { q: 'alin e', genre: 'music' }, ['Aline']],
  ['a title outside the filters is not taken for a typo', { q: 'alien', genre: 'music' }, []],
])('%s', async (_rule, parameters, expected) => {
  expect((await searchCatalog(api, parameters)).names).toEqual(expected);
});

test.each([
  { genre: 'gore' },
  { yearFrom: 'abc' },
  { limit: 0 },
  { limit: 101 },
  { q: 'a'.repeat(301) },
])('refuses invalid parameter set %#, and names the parameter', async (parameters) => {
  const { body } = await api.request.get('/catalog/search').query(parameters).expect(400);

  expect(body).toEqual({
    code: 'invalid_request',
    message: expect.stringContaining(`${Object.keys(parameters)[0]}:`),
  });
});
