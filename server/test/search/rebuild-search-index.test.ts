import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { titles } from '../../src/catalog/catalog.tables.js';
import { MAX_TITLE_LENGTH } from '../../src/domain/limits.js';
import { rebuildSearchIndex } from '../../src/search/rebuild-search-index.js';
import { searchWords } from '../../src/search/search.tables.js';
import { indexTitles, searchCatalog } from '../support/search.js';
import { useTestApp } from '../support/test-app.js';

const api = useTestApp();

test('a renamed title is found by its new name', async () => {
  await indexTitles(api, ['Jaws']);
  await api.database.update(titles).set({ title: 'Les Dents de la mer' });

  await rebuildSearchIndex(api.database.$client);

  expect((await searchCatalog(api, { q: 'dents' })).names).toEqual(['Les Dents de la mer']);
});

test('the dictionary drops the words of a deleted title', async () => {
  await indexTitles(api, ['Jaws']);

  await indexTitles(api, ['Alien']);

  expect(await api.database.select().from(searchWords)).toEqual([{ word: 'alien' }]);
});

test('an unchanged title is not written again', async () => {
  await indexTitles(api, ['Jaws']);
  const getRowVersions = async () =>
    (await api.database.execute(sql`SELECT xmin FROM search_titles`)).rows;
  const versionsBefore = await getRowVersions();

  await rebuildSearchIndex(api.database.$client);

  expect(await getRowVersions()).toEqual(versionsBefore);
});

test.each([
  ['only punctuation', '?!'],
  ['one very long word', '千'.repeat(MAX_TITLE_LENGTH)],
  ['many joined parts', 'a-'.repeat(MAX_TITLE_LENGTH / 2)],
  ['a word cut inside a surrogate pair', `a${'𠮷'.repeat(60)}`],
])('a title with %s is indexed', async (_kind, title) => {
  await indexTitles(api, [title]);

  expect((await searchCatalog(api, {})).names).toEqual([title]);
});
