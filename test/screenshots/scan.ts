import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import { defineScene, disableTimeouts, type Scene } from '../support/browser/scenes';

const COVER_PHOTO = path.join(ROOT_DIRECTORY, 'dev/seed/covers/nosferatu-1922.jpg');

async function openScanTab({ page, t }: Scene) {
  await page.getByRole('tab', { name: t('common.tabs.scan') }).click();
  await page.getByRole('button', { name: t('scan.typeCode') }).waitFor();
}

async function scanUntilText({ page, scanBarcode }: Scene, code: string, text: string) {
  await scanBarcode(code);
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

function pressButton({ page }: Scene, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

defineScene('owned check', { hasSampleCollection: true }, async (scene) => {
  const { t, capture } = scene;
  await openScanTab(scene);
  await capture('camera');

  await scanUntilText(scene, '2000000100029', t('itemForm.increase'));
  await capture('same-edition');
  await scanUntilText(scene, '2000001400029', t('itemForm.addAnyway'));
  await capture('same-format');
  await scanUntilText(scene, '2000000300030', t('ownership.other_format'));
  await capture('other-format');
  const seasonCounts = { ownedCount: 1, partCount: 5 };
  await scanUntilText(scene, '2000006599025', t('ownership.partially_owned.tv', seasonCounts));
  await capture('partially-owned');
  await scanUntilText(scene, '2000001700020', t('ownership.not_owned'));
  await capture('not-owned');

  await pressButton(scene, t('common.save'));
  await capture('saved');
  await scanUntilText(scene, '2000008900027', t('scan.chooseEdition'));
  await capture('several-editions');
  await scanUntilText(scene, '2000000100020', t('scan.unreadable'));
  await capture('unreadable');
});

defineScene('slow lookup', {}, async (scene) => {
  await openScanTab(scene);
  await disableTimeouts(scene.page);
  await scene.page.route('**/catalog/ean/*', () => {});
  await scanUntilText(scene, '2000006900029', scene.t('scan.checking'));
  await scene.capture('checking');
});

defineScene('no network', { hasSampleCollection: true }, async (scene) => {
  const { page, t, capture } = scene;
  await openScanTab(scene);
  await page.route('**/catalog/ean/*', (route) => route.abort());
  await scanUntilText(scene, '2000006900029', t('ownership.catalog_unreachable'));
  await capture('catalog-unreachable');

  await scene.setIsOnline(false);
  await scanUntilText(scene, '2000000100012', t('ownership.other_format'));
  await capture('offline-answer');
  await pressButton(scene, t('itemForm.add'));
  await capture('offline-read-only');
});

defineScene('add sheet', {}, async (scene) => {
  const { page, t, capture } = scene;
  await openScanTab(scene);
  await scanUntilText(scene, '2000001300022', t('ownership.not_owned'));
  await page.getByRole('textbox', { name: t('itemForm.price') }).fill('12,505');
  await pressButton(scene, new RegExp(t('itemForm.photo.label')));
  await capture('form-error-and-photo-sources');

  await page.getByRole('textbox', { name: t('itemForm.price') }).fill('12,50');
  await scene.pickFile(page.getByRole('button', { name: t('itemForm.photo.choose') }), COVER_PHOTO);
  await pressButton(scene, new RegExp(t('itemForm.date')));
  await capture('form-date');
  await pressButton(scene, t('itemForm.today'));
  await page.getByRole('switch').click();
  await capture('form-filled');

  await pressButton(scene, t('common.close'));
  await capture('form-discard');
});

defineScene('manual entry', { hasSampleCollection: true }, async (scene) => {
  const { page, t, capture } = scene;
  const titleField = page.getByRole('textbox', { name: t('manualEntry.title'), exact: true });
  await openScanTab(scene);
  await scanUntilText(scene, '2009999999997', t('manualEntry.unknownBarcode'));
  await capture('manual-unknown-barcode');
  await pressButton(scene, t('common.save'));
  await capture('manual-errors');

  await titleField.fill('matrix');
  await page.getByRole('button', { name: /Matrix Reloaded/ }).waitFor();
  await capture('manual-suggestions');

  await titleField.fill('breaking bad saison 1');
  await page
    .getByRole('button', { name: new RegExp(`Breaking Bad.*${t('common.mediaTypes.tv')}`) })
    .click();
  await page.getByRole('radio', { name: 'DVD' }).click();
  await page.getByText(t('ownership.same_format')).waitFor();
  await capture('manual-seasons');
  await pressButton(scene, t('common.save'));
  await capture('manual-duplicate');
});

defineScene('copy with no barcode', {}, async (scene) => {
  const { page, t, capture } = scene;
  await openScanTab(scene);
  await pressButton(scene, t('scan.typeCode'));
  await page.getByRole('textbox').fill('780273072192');
  await pressButton(scene, t('scan.checkCode'));
  await capture('type-code-error');

  await pressButton(scene, t('scan.manualEntry'));
  await page.getByRole('textbox', { name: t('manualEntry.title'), exact: true }).fill('grand bleu');
  await page.getByRole('radio', { name: 'Blu-ray' }).click();
  await pressButton(scene, t('common.save'));
  await page.getByRole('button', { name: t('common.undo') }).waitFor();
  await scanUntilText(scene, '2000000100029', t('ownership.possible_match'));
  await capture('possible-match');

  await page.getByRole('link').click();
  await pressButton(scene, t('common.edit'));
  await capture('edit-manual-edition');
});

defineScene('edit form', { hasSampleCollection: true }, async (scene) => {
  await pressButton(scene, /^Alien/);
  await pressButton(scene, scene.t('common.edit'));
  await scene.capture('edit');
});

for (const [camera, problem] of [
  ['unasked', 'undetermined'],
  ['denied', 'denied'],
  ['missing', 'unavailable'],
] as const) {
  defineScene(`camera ${camera}`, { camera }, async (scene) => {
    await openScanTab(scene);
    await scene.page.getByText(scene.t(`scan.camera.${problem}.title`)).waitFor();
    await scene.capture(`camera-${camera}`);
  });
}
