import { beforeAll, expect, test } from 'vitest';
import { indexTitles, searchCatalog } from '../support/search.js';
import { useTestApp } from '../support/test-app.js';

const TITLE_COUNT = 12;
const api = useTestApp();

beforeAll(async () => {
  // Exact and partial matches alternate, and share three popularity values.
  const titles = Array.from({ length: TITLE_COUNT }, (_, index) => ({
    title: index % 2 === 0 ? 'Dracula' : `Dracula ${index}`,
    popularity: (index % 3) / 7,
  }));
  await indexTitles(api, titles);
});

async function fetchAllPages(q: string, limit: number) {
  const pages = [await searchCatalog(api, { q, limit })];
  for (let cursor = pages[0]?.nextCursor; cursor; cursor = pages.at(-1)?.nextCursor) {
    pages.push(await searchCatalog(api, { q, limit, cursor }));
  }
  return pages;
}

test.each(
  ['', 'dracula', 'drac', 'dracual'].flatMap((q) => [1, 4, 6].map((limit) => ({ q, limit }))),
)('pages of $limit for $q add up to the whole list, in order', async ({ q, limit }) => {
  const { titles } = await searchCatalog(api, { q, limit: 100 });

  const pages = await fetchAllPages(q, limit);

  expect(titles).toHaveLength(TITLE_COUNT);
  expect(pages.flatMap((page) => page.titles)).toEqual(titles);
});

test('a full last page has no cursor', async () => {
  expect(await fetchAllPages('dracula', TITLE_COUNT / 2)).toHaveLength(2);
});

test('every page keeps the corrected query', async () => {
  const pages = await fetchAllPages('dracual', 6);

  expect(pages.map((page) => page.correctedQuery)).toEqual(['dracula', 'dracula']);
});

test.each(['%%%', Buffer.from('{"id":1}').toString('base64url')])(
  'refuses the cursor %s',
  async (cursor) => {
    const { body } = await api.request.get('/catalog/search').query({ cursor }).expect(400);

    expect(body.code).toBe('invalid_cursor');
  },
);
