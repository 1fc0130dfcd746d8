import { createApiClient } from '../../../src/api/client';
import { findCatalogEditionsByBarcode, findEditionsByIds } from '../../../src/database/editions';
import { buildSaveTitles, findMissingTitleIds, findTitle } from '../../../src/database/titles';
import { createTitleCacheUpdater } from '../../../src/features/ownership/titleCache';
import { createStandInApi } from '../../support/api/standInApi';
import { buildEdition, buildTitle, type Edition } from '../../support/factories';
import { editions, titles } from '../../support/fixtures';
import { openCollection } from '../../support/ownedItems';

const DAY_MS = 24 * 60 * 60 * 1000;

async function setUp(owned: Edition[], server = createStandInApi()) {
  const database = await openCollection(owned);
  const api = createApiClient({ apiUrl: server.url, fetch: server.fetch });
  return { server, database, updateTitleCache: createTitleCacheUpdater({ api, database }) };
}

function storeDune(database, ageDays: number, titleEditions = [editions.duneDvd]) {
  const fetchedAt = new Date(Date.now() - ageDays * DAY_MS);
  return database.write(
    buildSaveTitles([{ ...titles.dune, editions: titleEditions }], fetchedAt),
    'download',
  );
}

test('an owned title is stored with all its editions', async () => {
  const { database, updateTitleCache } = await setUp([editions.duneDvd]);

  await updateTitleCache();

  expect(await findTitle(database, titles.dune.id)).toEqual({
    ...titles.dune,
    editions: [editions.duneBluray, editions.duneDvd, editions.dune4kPack],
  });
});

test('every film of an owned box set gets its other editions', async () => {
  const { database, updateTitleCache } = await setUp([editions.matrixTrilogyBluray]);

  await updateTitleCache();

  expect(await findCatalogEditionsByBarcode(database, editions.matrixBluray.ean)).toHaveLength(1);
});

test('250 titles take three requests', async () => {
  const manyTitles = Array.from({ length: 250 }, () => buildTitle());
  const owned = manyTitles.map((title) => buildEdition({ titles: [title] }));
  const { server, updateTitleCache } = await setUp(
    owned,
    createStandInApi({ titles: manyTitles, editions: owned }),
  );

  await updateTitleCache();

  expect(server.requestLog).toHaveLength(3);
});

test.each([
  [6, 0],
  [8, 1],
])('a title stored %i days ago takes %i requests', async (ageDays, requestCount) => {
  const { server, database, updateTitleCache } = await setUp([editions.duneDvd]);
  await storeDune(database, ageDays);

  await updateTitleCache();

  expect(server.requestLog).toHaveLength(requestCount);
});

test('a failed update is completed by the next one', async () => {
  const { server, database, updateTitleCache } = await setUp([editions.duneDvd]);
  server.setFault({ type: 'refused' });
  await expect(updateTitleCache()).rejects.toThrow('no answer');

  server.clearFaults();
  await updateTitleCache();

  expect(await findMissingTitleIds(database)).toEqual([]);
});

test('an owned edition that the catalog has linked since is refreshed, with its title', async () => {
  const unlinked = { ...editions.duneDvd, includedTitles: [], tmdbId: null };
  const { database, updateTitleCache } = await setUp([unlinked]);

  await updateTitleCache();

  expect(await findCatalogEditionsByBarcode(database, editions.duneBluray.ean)).toHaveLength(1);
});

test('an edition that the catalog moved to another title is corrected', async () => {
  const { database, updateTitleCache } = await setUp([editions.duneDvd]);
  const mislinked = { ...editions.dune1984Bluray, includedTitles: editions.duneDvd.includedTitles };
  await storeDune(database, 8, [editions.duneDvd, mislinked]);

  await updateTitleCache();

  expect(await findEditionsByIds(database, [mislinked.id])).toEqual([editions.dune1984Bluray]);
});

test('ids that the catalog cannot complete are requested once', async () => {
  const { server, updateTitleCache } = await setUp([buildEdition(), buildEdition({ titles: [] })]);

  await updateTitleCache();
  await updateTitleCache();

  expect(server.requestLog).toEqual(['POST /catalog/editions/batch', 'POST /catalog/titles/batch']);
});
