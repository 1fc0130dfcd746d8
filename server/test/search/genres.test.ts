import { expect, test } from 'vitest';
import { type Genre, GENRES } from '../../src/domain/vocabulary.js';
import { getImagePath } from '../../src/images/image-path.js';
import type { GenreList } from '../../src/search/search.dto.js';
import { indexTitles } from '../support/search.js';
import { useTestApp } from '../support/test-app.js';

const posterUrl = 'https://images.example/poster.jpg';
const api = useTestApp();

async function fetchGenres(): Promise<GenreList['genres']> {
  return (await api.request.get('/catalog/genres').expect(200)).body.genres;
}

async function fetchPosterPaths(genre: Genre) {
  return (await fetchGenres()).find((tile) => tile.genre === genre)?.posterUrls;
}

function toPosterPaths(titles: { id: string }[]) {
  return titles.map(({ id }) => getImagePath('titles', id, posterUrl));
}

test('lists every genre, even with no poster', async () => {
  await indexTitles(api, []);

  expect(await fetchGenres()).toEqual(GENRES.map((genre) => ({ genre, posterUrls: [] })));
});

test('shows the three most popular titles that have a poster', async () => {
  const titles = await indexTitles(api, [
    { genres: ['horror'] },
    ...Array(4).fill({ genres: ['horror'], posterUrl }),
  ]);

  expect(await fetchPosterPaths('horror')).toEqual(toPosterPaths(titles.slice(1, 4)));
});

test('prefers posters that no earlier genre shows', async () => {
  const titles = await indexTitles(api, Array(6).fill({ genres: ['action', 'war'], posterUrl }));

  expect(await fetchPosterPaths('war')).toEqual(toPosterPaths(titles.slice(3)));
});
