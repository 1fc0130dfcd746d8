import { MIXED_FILE, openImport, pickCsv, TITLES_ONLY_FILE } from '../support/browser/importFiles';
import { defineScene, type Scene } from '../support/browser/scenes';

/** Leaves the matching requests unanswered until the returned function is called. */
async function holdRequests({ page }: Scene, url: string) {
  const { promise, resolve } = Promise.withResolvers<void>();
  await page.route(url, (route) => promise.then(() => route.continue()));
  return resolve;
}

async function openExport({ page, t }: Scene) {
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await page.getByRole('button', { name: t('exportFile.link') }).click();
}

defineScene('import, before the preview', {}, async (scene) => {
  const { page, t, capture, setIsOnline } = scene;
  await capture('link-in-empty-collection');
  await page.getByRole('button', { name: t('importFile.link') }).click();
  await capture('start');

  await setIsOnline(false);
  await capture('start-offline');
  await setIsOnline(true);

  await pickCsv(scene, 'PK', 'collection.xlsx');
  await page.getByText(t('importFile.refusals.not_csv.title')).waitFor();
  await capture('refused');

  await page.route('**/collection-import/**', (route) => route.abort(), { times: 1 });
  await pickCsv(scene, TITLES_ONLY_FILE, 'export_movies.csv');
  await page.getByText(t('importFile.refusals.unreachable.title')).waitFor();
  await capture('unreachable');

  const release = await holdRequests(scene, '**/collection-import/**');
  await page.getByRole('button', { name: t('common.retry') }).click();
  await capture('reading');
  release();
  await page.getByRole('radio', { name: 'Blu-ray' }).click();
  await capture('questions');
});

defineScene('import, from the preview on', { hasSampleCollection: true }, async (scene) => {
  const { page, t, capture } = scene;
  const addButton = page.getByRole('button', { name: /^(Add|Ajouter) \d/ });
  await openImport(scene);
  await pickCsv(scene, MIXED_FILE, 'Mes films.csv');
  await addButton.waitFor();
  await capture('preview');

  await page.getByRole('button', { name: t('importFile.filters.review') }).click();
  await capture('preview-to-check');
  await page.getByRole('button', { name: t('importFile.chooseTitle') }).click();
  await capture('choose-title');
  await page.getByRole('radio', { name: /1984/ }).click();

  await page.getByRole('button', { name: t('importFile.filters.rejected') }).click();
  await capture('preview-rejected');
  await page.route('**/catalog/titles/batch', (route) => route.abort());
  await addButton.click();
  await page.getByText(t('importFile.failures.title')).waitFor();
  await capture('failed');
  await page.unrouteAll();

  const release = await holdRequests(scene, '**/catalog/titles/batch');
  await addButton.click();
  await capture('saving');
  release();
  await page.getByRole('button', { name: t('importFile.done.view') }).waitFor();
  await capture('done');
});

defineScene('export', { hasSampleCollection: true }, async (scene) => {
  const { page, t, capture } = scene;
  await openExport(scene);
  const shareButton = page.getByRole('button', { name: t('exportFile.share') });
  await shareButton.waitFor();
  await capture('export');

  // The preview's share sheet downloads through an object URL.
  await page.evaluate(() => Object.assign(URL, { createObjectURL: undefined }));
  await shareButton.click();
  await page.getByText(t('exportFile.failed.title')).waitFor();
  await capture('export-failed');
});

defineScene('export, empty', {}, async (scene) => {
  await openExport(scene);
  await scene.page.getByText(scene.t('exportFile.empty.title')).waitFor();
  await scene.capture('export-empty');
});
