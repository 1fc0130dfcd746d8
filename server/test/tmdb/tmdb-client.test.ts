import { expect, test } from 'vitest';
import { EMPTY_TMDB_VALUES } from '../../src/tmdb/tmdb-details.js';
import { startTmdbMock } from '../support/tmdb-mock.js';

const REPLIES = { '/movie/1': { id: 1, runtime: 90 } };

test('asks for French details with their credits', async () => {
  const tmdb = await startTmdbMock(REPLIES);

  await tmdb.client.fetchValues('movie', 1);

  expect(tmdb.requestUrls).toEqual(['/movie/1?language=fr-FR&append_to_response=credits']);
});

test('reads a series and splits its merged genres', async () => {
  const { client } = await startTmdbMock({
    '/tv/1': {
      id: 1,
      original_name: 'The Show',
      first_air_date: '2013-12-02',
      episode_run_time: [22],
      number_of_seasons: 4,
      genres: [{ id: 10765 }, { id: 10767 }],
    },
  });

  expect(await client.fetchValues('tv', 1)).toMatchObject({
    original_title: 'The Show',
    year: 2013,
    runtime: 22,
    seasons: 4,
    genres: ['science_fiction', 'fantasy'],
  });
});

test('reads blank fields as unknown', async () => {
  const blanks = { overview: '', release_date: '', runtime: 0, episode_run_time: [], genres: [] };
  const { client } = await startTmdbMock({ '/movie/1': { id: 1, poster_path: null, ...blanks } });

  expect(await client.fetchValues('movie', 1)).toEqual(EMPTY_TMDB_VALUES);
});

test('sends fewer than 40 requests a second', async () => {
  const tmdb = await startTmdbMock(REPLIES);

  await Promise.all(Array.from({ length: 40 }, () => tmdb.client.fetchValues('movie', 1)));

  expect(tmdb.clock.getTimeMs()).toBeGreaterThan(1000);
});

test('waits for Retry-After after a 429', async () => {
  const tmdb = await startTmdbMock(REPLIES);
  tmdb.failures.push({ status: 429, headers: { 'Retry-After': '7' } });

  await tmdb.client.fetchValues('movie', 1);

  expect(tmdb.clock.getTimeMs()).toBe(7000);
});

test('doubles its delay when failures give no Retry-After', async () => {
  const tmdb = await startTmdbMock(REPLIES);
  tmdb.failures.push({ status: 429 }, { status: 503 });

  await tmdb.client.fetchValues('movie', 1);

  expect(tmdb.clock.getTimeMs()).toBe(1000 + 2000);
});

test('gives up after four failures', async () => {
  const tmdb = await startTmdbMock(REPLIES);
  tmdb.failures.push(...Array(4).fill({ status: 500 }));

  await expect(tmdb.client.fetchValues('movie', 1)).rejects.toThrow('status 500');
});
