import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { TitlesRepository } from '../../src/catalog/titles.repository.js';
import { MAX_BATCH_SIZE } from '../../src/domain/limits.js';
import { clearCatalog, insertEdition, insertTitle } from '../support/catalog-factories.js';
import { useTestApp } from '../support/test-app.js';

const api = useTestApp();
beforeEach(() => clearCatalog(api.database));

describe('a title by id', () => {
  test('has its details', async () => {
    const details = {
      title: 'Alien',
      overview: 'Un cargo.',
      runtime: 117,
      cast: ['Sigourney Weaver'],
    };
    const { id } = await insertTitle(api.database, details);

    const { body } = await api.request.get(`/catalog/titles/${id}`).expect(200);

    expect(body).toMatchObject({ id, ...details, seasons: null, editions: [] });
  });

  test('lists a box set that contains it, with all of its titles', async () => {
    const first = await insertTitle(api.database, { title: 'Alien' });
    const second = await insertTitle(api.database, { title: 'Aliens' });
    const includedTitles = [{ titleId: first.id }, { titleId: second.id }];
    await insertEdition(api.database, { includedTitles });

    const { body } = await api.request.get(`/catalog/titles/${second.id}`).expect(200);

    expect(body.editions).toMatchObject([{ includedTitles }]);
  });

  test('is 404 when unknown', async () => {
    const { body } = await api.request.get(`/catalog/titles/${randomUUID()}`).expect(404);

    expect(body.code).toBe('title_not_found');
  });
});

describe('a title by TMDB id', () => {
  beforeEach(async () => {
    await insertTitle(api.database, { title: 'Matrix', tmdbId: 603 });
    await insertTitle(api.database, { title: 'Matrix Revolutions', tmdbId: 605 });
    await insertTitle(api.database, { title: 'Sabrina', tmdbId: 605, mediaType: 'tv' });
  });

  test('needs no mediaType when the id names one title', async () => {
    const { body } = await api.request.get('/titles/603').expect(200);

    expect(body.title).toBe('Matrix');
  });

  test('tells a series from the film with the same id', async () => {
    const { body } = await api.request.get('/titles/605?mediaType=tv').expect(200);

    expect(body.title).toBe('Sabrina');
  });

  test('asks for mediaType when the id names a film and a series', async () => {
    const { body } = await api.request.get('/titles/605').expect(400);

    expect(body).toEqual({
      code: 'ambiguous_tmdb_id',
      message: expect.stringContaining('mediaType'),
    });
  });

  test('is 404 in the other media type', async () => {
    await api.request.get('/titles/603?mediaType=tv').expect(404);
  });
});

describe.each([
  { resource: 'titles', insertRow: insertTitle },
  { resource: 'editions', insertRow: insertEdition },
])('a batch of $resource', ({ resource, insertRow }) => {
  const requestBatch = (ids: string[]) =>
    api.request.post(`/catalog/${resource}/batch`).send({ ids });

  test('omits unknown and repeated ids', async () => {
    const { id } = await insertRow(api.database);

    const { body } = await requestBatch([id, randomUUID(), id]).expect(200);

    expect(body[resource]).toMatchObject([{ id }]);
  });

  test('can be empty', async () => {
    await requestBatch([]).expect(200, { [resource]: [] });
  });

  test('is refused past the size limit', async () => {
    await requestBatch(Array.from({ length: MAX_BATCH_SIZE + 1 }, () => randomUUID())).expect(400);
  });
});

test('finds titles among more ids than a statement has parameters', async () => {
  const { id } = await insertTitle(api.database);
  const ids = [id, ...Array.from({ length: 70_000 }, () => randomUUID())];

  expect(await api.app.get(TitlesRepository).findByIds(ids)).toMatchObject([{ id }]);
});
