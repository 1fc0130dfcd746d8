import { rebuildSearchIndex } from '../../src/search/rebuild-search-index.js';
import type { SearchPage } from '../../src/search/search.dto.js';
import { clearCatalog, insertTitle } from './catalog-factories.js';
import type { TestApp } from './test-app.js';

type TitleValues = NonNullable<Parameters<typeof insertTitle>[1]>;
export type SearchParameters = Record<string, string | number>;

/** Replaces the catalog with `titles`, listed from the most popular to the least. */
export async function indexTitles(api: TestApp, titles: (string | TitleValues)[]) {
  await clearCatalog(api.database);
  const rows = [];
  for (const [index, values] of titles.entries()) {
    const columns = typeof values === 'string' ? { title: values } : values;
    rows.push(await insertTitle(api.database, { popularity: 100 - index / 3, ...columns }));
  }
  await rebuildSearchIndex(api.database.$client);
  return rows;
}

export async function searchCatalog(api: TestApp, parameters: SearchParameters) {
  const response = await api.request.get('/catalog/search').query(parameters).expect(200);
  const page: SearchPage = response.body;
  return { ...page, names: page.titles.map(({ title }) => title) };
}
