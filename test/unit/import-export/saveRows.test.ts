import { createApiClient } from '../../../src/api/client';
import { createDatabase } from '../../../src/database/database';
import { addItem } from '../../../src/database/itemEdits';
import { findLiveItems } from '../../../src/database/itemQueries';
import { checkRows } from '../../../src/features/import-export/checkRows';
import { buildDraftRows } from '../../../src/features/import-export/draftRows';
import { planRows } from '../../../src/features/import-export/planRows';
import { saveRows } from '../../../src/features/import-export/saveRows';
import { createStandInApi } from '../../support/api/standInApi';
import { createTestDatabase } from '../../support/database';
import { editions, titles } from '../../support/fixtures';
import { buildManualRow, buildMatchedRow, buildPreview } from '../../support/importPreviews';
import { openCollection } from '../../support/ownedItems';

const MANY_ROWS = Array.from({ length: 600 }, (_value, index) => buildManualRow(`Film n${index}`));

async function prepareImport(seeds: Parameters<typeof buildPreview>[0]) {
  const server = createStandInApi();
  const connection = await createTestDatabase();
  const database = await openCollection([editions.amelieDvd], connection);
  const api = createApiClient({ apiUrl: server.url, fetch: server.fetch });
  const rows = planRows(await checkRows(database, buildDraftRows(buildPreview(seeds))));
  return { server, connection, database, api, rows };
}

test('a manual edition takes its genres and TMDB id from its title', async () => {
  const { rows, ...stores } = await prepareImport([
    buildManualRow('Alien', { titles: [titles.alien] }),
  ]);

  const [item] = await saveRows(stores, rows);

  expect(item.edition).toMatchObject({ genres: titles.alien.genres, tmdbId: 348 });
});

test('an exported manual edition gets a new id', async () => {
  const exportedId = crypto.randomUUID();
  const { rows, ...stores } = await prepareImport([buildManualRow('Vacances', { exportedId })]);

  const [item] = await saveRows(stores, rows);

  expect(item.editionId).not.toBe(exportedId);
});

test('an edition that arrived after the preview is not added again', async () => {
  const { rows, ...stores } = await prepareImport([
    buildMatchedRow(editions.duneBluray),
    buildMatchedRow(editions.duneDvd),
  ]);
  await addItem(stores.database, editions.duneBluray);

  const items = await saveRows(stores, rows);

  expect(items.map((item) => item.editionId)).toEqual([editions.duneDvd.id]);
});

test('a write that fails on its last statement leaves the collection as it was', async () => {
  const { rows, api, connection, database } = await prepareImport(MANY_ROWS);
  const itemsBefore = await findLiveItems(database);
  const failingDatabase = createDatabase({
    query: connection.query,
    executeBatch: (statements) =>
      connection.executeBatch([...statements, { sql: 'DELETE FROM missing_table' }]),
  });

  await expect(saveRows({ api, database: failingDatabase }, rows)).rejects.toThrow('missing_table');

  expect(await findLiveItems(database)).toEqual(itemsBefore);
});

test('all the items are written in one transaction', async () => {
  const { rows, ...stores } = await prepareImport(MANY_ROWS);
  const listener = jest.fn();
  stores.database.subscribe(listener);

  await saveRows(stores, rows);

  expect(listener.mock.calls).toEqual([['edit']]);
});

test('an abort while the items are prepared adds nothing', async () => {
  const { rows, ...stores } = await prepareImport(MANY_ROWS);
  const controller = new AbortController();

  const saving = saveRows(stores, rows, {
    signal: controller.signal,
    onProgress: ({ stage, fraction }) =>
      stage === 'preparing' && fraction === 1 && controller.abort(),
  });

  await expect(saving).rejects.toThrow('aborted');
  expect(await findLiveItems(stores.database)).toHaveLength(1);
});

test('no item is added while its titles cannot be downloaded', async () => {
  const { rows, server, ...stores } = await prepareImport([buildMatchedRow(editions.duneBluray)]);
  server.setFault({ type: 'refused' });

  await expect(saveRows(stores, rows)).rejects.toThrow('no answer');

  expect(await findLiveItems(stores.database)).toHaveLength(1);
});
