import { expect, test } from 'vitest';
import { titlesJob } from '../../src/catalog-import/import-titles.js';
import { expireTmdbValues, refreshTitles } from '../../src/tmdb/refresh-titles.js';
import { createImportDatabase } from '../support/import-database.js';
import { startTmdbMock } from '../support/tmdb-mock.js';

const FILM = {
  id: 1,
  title: 'Another name',
  original_title: 'The Film',
  overview: 'Un résumé.',
  release_date: '1999-03-30',
  runtime: 135,
  poster_path: '/a.jpg',
  genres: [{ id: 28, name: 'Action' }],
  credits: { cast: [{ name: 'First Actor' }, { name: 'Second Actor' }] },
};

async function setUp(rows = ['Le Film,1,,'], token?: string) {
  const catalog = await createImportDatabase();
  await catalog.runJob(titlesJob, ['title,tmdb_id,genres,popularity', ...rows]);
  const replies: Record<string, object> = { '/movie/1': FILM };
  const tmdb = await startTmdbMock(replies, token);
  const pool = catalog.database.$client;
  return {
    catalog,
    replies,
    tmdb,
    refresh: (limit: number | null = null) =>
      refreshTitles(pool, tmdb.client, { limit, onMessage() {} }),
    expire: () => expireTmdbValues(pool),
    advanceDays: (dayCount: number) =>
      pool.query('UPDATE titles SET fetched_at = fetched_at - make_interval(days => $1)', [
        dayCount,
      ]),
  };
}

test('fills the empty fields of a title', async () => {
  const { catalog, tmdb, refresh } = await setUp();

  await refresh();

  expect(await catalog.listTitles()).toMatchObject([
    {
      originalTitle: 'The Film',
      normalizedOriginalTitle: 'the film',
      overview: 'Un résumé.',
      year: 1999,
      runtime: 135,
      posterUrl: `${tmdb.apiUrl}/images/a.jpg`,
      genres: ['action'],
      cast: ['First Actor', 'Second Actor'],
    },
  ]);
});

test('keeps imported values', async () => {
  const { catalog, refresh } = await setUp(['Le Film,1,horror,']);

  await refresh();

  expect(await catalog.listTitles()).toMatchObject([{ title: 'Le Film', genres: ['horror'] }]);
});

test('does not fetch a title again within 30 days', async () => {
  const { tmdb, refresh, advanceDays } = await setUp();
  await refresh();
  await advanceDays(29);

  await refresh();

  expect(tmdb.requestUrls).toHaveLength(1);
});

test('replaces its own values after 30 days', async () => {
  const { catalog, replies, refresh, advanceDays } = await setUp();
  await refresh();
  await advanceDays(31);
  replies['/movie/1'] = { ...FILM, overview: 'Un autre résumé.' };

  await refresh();

  expect(await catalog.listTitles()).toMatchObject([{ overview: 'Un autre résumé.' }]);
});

test('erases its values when TMDB drops the title', async () => {
  const { catalog, replies, refresh, advanceDays } = await setUp();
  await refresh();
  await advanceDays(31);
  delete replies['/movie/1'];

  expect(await refresh()).toMatchObject({ notFoundCount: 1 });
  expect(await catalog.listTitles()).toMatchObject([{ overview: null, posterUrl: null }]);
});

test('fetches the most popular titles first under a limit', async () => {
  const { tmdb, refresh } = await setUp(['Rare,2,,1', 'Popular,1,,90', 'No id,,,99']);

  await refresh(1);

  expect(tmdb.requestUrls).toEqual([expect.stringContaining('/movie/1?')]);
});

test('goes on after a title with a malformed reply', async () => {
  const { replies, refresh } = await setUp(['Le Film,1,,', 'Broken,2,,']);
  replies['/movie/2'] = { id: 2, runtime: 'long' };

  expect(await refresh()).toMatchObject({ refreshedCount: 1, failedCount: 1 });
});

test('stops when the token is refused', async () => {
  const { refresh } = await setUp(undefined, 'revoked-token');

  await expect(refresh()).rejects.toThrow('TMDB_TOKEN');
});

test('stops early when TMDB is down', async () => {
  const { tmdb, refresh } = await setUp(
    Array.from({ length: 50 }, (_, index) => `Film,${index + 1},,`),
  );
  tmdb.failures.push(...Array(200).fill({ status: 503 }));

  await expect(refresh()).rejects.toThrow('20 failed titles in a row');
});

test('erases only TMDB values before they are six months old', async () => {
  const { catalog, refresh, expire, advanceDays } = await setUp(['Le Film,1,horror,']);
  await refresh();
  await advanceDays(174);

  await expire();

  expect(await catalog.listTitles()).toMatchObject([
    {
      genres: ['horror'],
      overview: null,
      posterUrl: null,
      cast: [],
      normalizedOriginalTitle: null,
    },
  ]);
});

test('keeps TMDB values that are five months old', async () => {
  const { refresh, expire, advanceDays } = await setUp();
  await refresh();
  await advanceDays(150);

  expect(await expire()).toBe(0);
});

test('does not erase a value that an import has replaced', async () => {
  const { catalog, refresh, expire, advanceDays } = await setUp();
  await refresh();
  await catalog.runJob(titlesJob, ['title,tmdb_id,overview', 'Le Film,1,Notre résumé.']);
  await advanceDays(200);

  await expire();

  expect(await catalog.listTitles()).toMatchObject([{ overview: 'Notre résumé.', runtime: null }]);
});
