import { act, screen } from '@testing-library/react-native';
import { createDatabase } from '../../src/database/database';
import { findLiveItems } from '../../src/database/itemQueries';
import { MAX_IMPORT_BYTES } from '../../src/lib/domain';
import { editions, titles } from '../support/fixtures';
import {
  buildExcludedRow,
  buildManualRow,
  buildMatchedRow,
  buildPreview,
} from '../support/importPreviews';
import { renderApp, type RenderAppOptions } from '../support/renderApp';

const PREVIEW_PATH = '/collection-import/preview';
const DUNE_PREVIEW = buildPreview([buildMatchedRow(editions.duneBluray)]);
const REMAKE_PREVIEW = buildPreview([
  buildManualRow('Dune', { candidates: [titles.dune, titles.dune1984] }),
]);
const FORMATLESS_PREVIEW = buildPreview(
  [buildExcludedRow('rejected', { code: 'missing_format' })],
  { hasBarcodeColumn: false, hasFormatColumn: false },
);

async function openImport(preview = DUNE_PREVIEW, options?: RenderAppOptions) {
  const app = await renderApp(options);
  app.api.addRoute('POST', PREVIEW_PATH, () => preview);
  const press = async (name: string | RegExp, role = 'button') =>
    app.user.press(await screen.findByRole(role, { name }));
  await press('Import from another app');
  return {
    ...app,
    press,
    pickFile(name = 'films.csv', content: string | Uint8Array = 'Title\nDune') {
      app.services.documentPicker.queueDocument(name, content);
      return press('Choose a CSV file');
    },
    getUploads: () => app.api.requestLog.filter((entry) => entry.includes(PREVIEW_PATH)),
    getItems: () => findLiveItems(createDatabase(app.services.database)),
  };
}

async function openPreview(...args: Parameters<typeof openImport>) {
  const app = await openImport(...args);
  await app.pickFile();
  return app;
}

test('the start state gives the limits', async () => {
  await openImport();

  expect(screen.getByText('Up to 20,000 rows and 20 MB')).toBeOnTheScreen();
});

test('no file can be chosen offline', async () => {
  await openImport(DUNE_PREVIEW, { isOnline: false });

  expect(screen.getByText('Import needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose a CSV file' })).toBeDisabled();
});

test.each([
  ['This file is too large', 'films.csv', new Uint8Array(MAX_IMPORT_BYTES + 1)],
  ['This is not a CSV file', 'films.xlsx', 'PK'],
  ['This file has no rows', 'films.csv', ''],
])('"%s" is said with no upload', async (message, name, content) => {
  const { pickFile, getUploads } = await openImport();

  await pickFile(name, content);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(getUploads()).toEqual([]);
});

test('a file that the picker cannot copy is reported', async () => {
  const { services, pickFile } = await openImport();
  services.documentPicker.pickCsvFile.mockRejectedValueOnce(new Error('copy failed'));

  await pickFile();

  expect(await screen.findByText('This file could not be opened')).toBeOnTheScreen();
});

test('a failed upload is retried with the same file', async () => {
  const { api, pickFile, press } = await openImport();
  api.setFault({ type: 'failed', status: 503 }, PREVIEW_PATH);
  await pickFile();
  await screen.findByText('The catalog is not answering');
  api.clearFaults();

  await press('Try again');

  expect(await screen.findByRole('button', { name: 'Add 1 item' })).toBeOnTheScreen();
});

test('the reply to a cancelled upload is ignored', async () => {
  const { api, pickFile, press } = await openImport(FORMATLESS_PREVIEW);
  const release = api.holdRequests(PREVIEW_PATH);
  await pickFile();
  await press('Cancel');

  await act(async () => {
    release();
    await new Promise((resolve) => setTimeout(resolve, 50));
  });

  expect(screen.getByText('Bring your collection in')).toBeOnTheScreen();
});

test('a file with no barcode or format gets advice', async () => {
  await openPreview(FORMATLESS_PREVIEW);

  expect(
    await screen.findByText(/A new export with both columns matches better/),
  ).toBeOnTheScreen();
});

test('no format is preselected', async () => {
  await openPreview(FORMATLESS_PREVIEW);

  expect(await screen.findByRole('button', { name: 'See the preview' })).toBeDisabled();
});

test('the answers are sent with the file', async () => {
  const { press, getUploads } = await openPreview({
    ...FORMATLESS_PREVIEW,
    ambiguousDate: '03/04/2021',
  });

  await press('DVD', 'radio');
  await press(/^4 March/, 'radio');
  await press('See the preview');

  await screen.findByText('items to add, from 1 row');
  expect(getUploads()[1]).toContain('?fallbackFormat=dvd&dateOrder=month_first');
});

test('the preview writes no item', async () => {
  const { getItems } = await openPreview();

  await screen.findByText('Found by its barcode');

  expect(await getItems()).toEqual([]);
});

test('a filter shows only its rows, with their reasons', async () => {
  const { press } = await openPreview(
    buildPreview([
      buildMatchedRow(editions.duneBluray),
      buildExcludedRow('skipped', { code: 'not_owned', column: 'Status', value: 'Wish List' }),
    ]),
  );

  await press('Skipped');

  expect(screen.getByText('Not owned: “Wish List”')).toBeOnTheScreen();
  expect(screen.queryByText('Found by its barcode')).toBeNull();
});

test('an ambiguous title stays unlinked when it is not chosen', async () => {
  const { press, getItems } = await openPreview(REMAKE_PREVIEW);

  await press('Add 1 item');

  await screen.findByText('1 with no catalog title');
  expect(await getItems()).toMatchObject([{ edition: { includedTitles: [] } }]);
});

async function chooseRemake() {
  const app = await openPreview(REMAKE_PREVIEW);
  await app.press('Choose the title, Dune');
  await app.press(/1984/, 'radio');
  await screen.findByText('Linked to Dune (1984)');
  return app;
}

test('the chosen title is linked to the item', async () => {
  const { press, getItems } = await chooseRemake();

  await press('Add 1 item');

  await screen.findByText('1 item added');
  expect(await getItems()).toMatchObject([{ edition: { year: 1984, tmdbId: 841 } }]);
});

test('going back asks before it discards a choice', async () => {
  const { press } = await chooseRemake();

  await press('Back');

  expect(await screen.findByRole('button', { name: /^Discard/ })).toBeOnTheScreen();
});

test('a failed write keeps the preview and its choices', async () => {
  const { services, press } = await chooseRemake();
  jest.spyOn(services.database, 'executeBatch').mockRejectedValue(new Error('disk full'));

  await press('Add 1 item');

  await screen.findByText('Nothing was added');
  expect(screen.getByText('Linked to Dune (1984)')).toBeOnTheScreen();
});

test('cancelling the progress returns to the preview', async () => {
  const { api, press, getItems } = await openPreview();
  api.holdRequests('/catalog/titles/batch');
  await press('Add 1 item');

  await press('Cancel');

  expect(await screen.findByRole('button', { name: 'Add 1 item' })).toBeOnTheScreen();
  expect(await getItems()).toEqual([]);
});

test('a free user who went offline cannot add the rows', async () => {
  const { services, press } = await openPreview();
  await screen.findByRole('button', { name: 'Add 1 item' });
  await act(async () => services.connectivity.setIsOnline(false));

  await press('Add 1 item');

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
});
