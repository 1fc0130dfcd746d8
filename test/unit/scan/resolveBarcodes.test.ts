import { createApiClient } from '../../../src/api/client';
import { buildSaveEditions } from '../../../src/database/editions';
import { resolveBarcodes } from '../../../src/features/scan/resolveBarcodes';
import { createStandInApi } from '../../support/api/standInApi';
import type { Edition } from '../../support/factories';
import { editions } from '../../support/fixtures';
import { openCollection } from '../../support/ownedItems';

const BARCODES = [editions.duneDvd.ean];

/** The device owns the Blu-ray of Dune, and holds `storedDvd` as its copy of the DVD edition. */
async function setUp(storedDvd: Edition) {
  const server = createStandInApi();
  const database = await openCollection([editions.duneBluray]);
  await database.write(buildSaveEditions([storedDvd]), 'download');
  const api = createApiClient({ apiUrl: server.url, fetch: server.fetch });
  const { signal } = new AbortController();
  return { server, context: { api, database, signal, isOnline: true, onStoreError: jest.fn() } };
}

test('a stored edition answers before any request', async () => {
  const { server, context } = await setUp(editions.duneDvd);
  const answers = [];

  await resolveBarcodes(context, BARCODES, (matches) =>
    answers.push({ matches, requestCount: server.requestLog.length }),
  );

  expect(answers).toMatchObject([{ matches: [{ status: 'other_format' }], requestCount: 0 }]);
});

test('a stored edition stands when its lookup fails', async () => {
  const { server, context } = await setUp(editions.duneDvd);
  server.setFault({ type: 'refused' });

  expect(await resolveBarcodes(context, BARCODES, jest.fn())).toMatchObject([
    { status: 'other_format' },
  ]);
});

test('the lookup corrects a stored edition that the catalog has relinked', async () => {
  const { context } = await setUp({
    ...editions.duneDvd,
    includedTitles: editions.dune1984Bluray.includedTitles,
  });

  expect(await resolveBarcodes(context, BARCODES, jest.fn())).toMatchObject([
    { status: 'other_format' },
  ]);
});

test('a full disk does not keep the answer from showing', async () => {
  const { context } = await setUp(editions.duneDvd);
  jest.spyOn(context.database, 'write').mockRejectedValue(new Error('disk is full'));

  expect(await resolveBarcodes(context, BARCODES, jest.fn())).toMatchObject([
    { status: 'other_format' },
  ]);
});
