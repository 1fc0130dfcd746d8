import type { Page } from '@playwright/test';
import { findAccessibilityViolations } from '../support/browser/accessibility';
import { expect, test } from '../support/browser/fixtures';
import type { PreviewApp } from '../support/browser/previewApp';

const GRAND_BLEU_BLURAY = '2000000100029';
const GRAND_BLEU_DVD = '2000000100012';
const UNKNOWN_BARCODE = '2009999999997';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const getTiles = (page: Page) => getButton(page, /Owned ×\d/);

function pickBarcode({ page, pickBarcodeImage }: PreviewApp, code: string) {
  return pickBarcodeImage(getButton(page, 'Pick an image'), code);
}

async function addGrandBleu(app: PreviewApp) {
  await openTab(app.page, 'Scan');
  await pickBarcode(app, GRAND_BLEU_BLURAY);
  await getButton(app.page, 'Save').click();
  await app.page.getByText('Le Grand Bleu added').waitFor();
}

test('a Blu-ray filmed by the camera is saved, and is in the collection after a restart', async ({
  openApp,
}) => {
  const { page, restart } = await openApp({ cameraBarcode: GRAND_BLEU_BLURAY });
  await openTab(page, 'Scan');

  await getButton(page, 'Save').click();
  await page.getByText('Le Grand Bleu added').waitFor();
  await restart();

  await expect(getTiles(page)).toHaveAccessibleName(/^Le Grand Bleu, Blu-ray.*Owned ×1/);
});

test.describe('scanning an owned disc again', () => {
  for (const [choice, quantity] of [
    ['Cancel', 1],
    ['Increase quantity', 2],
  ] as const) {
    test(`"${choice}" leaves one item of quantity ${quantity}`, async ({ openApp }) => {
      const app = await openApp();
      await addGrandBleu(app);

      await pickBarcode(app, GRAND_BLEU_BLURAY);
      await expect(app.page.getByText('Already in your collection')).toBeVisible();
      await getButton(app.page, choice).click();
      await getButton(app.page, 'Pick an image').waitFor();
      await openTab(app.page, 'Collection');

      await expect(getTiles(app.page)).toHaveAccessibleName(new RegExp(`Owned ×${quantity}`));
    });
  }
});

test('after a save and airplane mode, another format of the title is recognized', async ({
  openApp,
}) => {
  const app = await openApp();
  const titleReply = app.page.waitForResponse('**/catalog/titles/batch');
  await addGrandBleu(app);
  await titleReply;
  await app.setIsOnline(false);

  await pickBarcode(app, GRAND_BLEU_DVD);

  await expect(app.page.getByText('You own this title on another format')).toBeVisible();
});

test('an unknown barcode opens Manual Entry with the code, and saves a manual edition', async ({
  openApp,
}) => {
  const app = await openApp();
  const { page } = app;
  await openTab(page, 'Scan');
  await pickBarcode(app, UNKNOWN_BARCODE);
  await expect(page.getByRole('textbox', { name: 'Barcode' })).toHaveValue(UNKNOWN_BARCODE);

  await page.getByRole('textbox', { name: 'Title' }).fill('Souvenirs de Bretagne');
  await page.getByRole('radio', { name: 'DVD' }).click();
  await getButton(page, 'Save').click();
  await page.getByText('Souvenirs de Bretagne added').waitFor();
  await openTab(page, 'Collection');
  await getTiles(page).click();
  await getButton(page, 'Edit').click();

  // Only a manual edition has a title and a barcode that can be edited.
  await expect(page.getByRole('textbox', { name: 'Barcode' })).toHaveValue(UNKNOWN_BARCODE);
});

test('with the camera denied, Scan explains it, links to settings and decodes a picked image', async ({
  openApp,
}) => {
  const app = await openApp({ camera: 'denied' });
  await openTab(app.page, 'Scan');
  await expect(app.page.getByText(/needs the camera to read barcodes/)).toBeVisible();
  await expect(getButton(app.page, 'Open settings')).toBeVisible();

  await pickBarcode(app, GRAND_BLEU_BLURAY);

  await expect(app.page.getByRole('region', { name: 'Le Grand Bleu' })).toBeVisible();
});

test('every scan result meets WCAG AA', async ({ openApp }) => {
  const { page, scanBarcode } = await openApp({ hasSampleCollection: true });
  await openTab(page, 'Scan');
  await page.getByText('Point at the barcode').waitFor();
  const violations = await findAccessibilityViolations(page);

  for (const [code, text] of [
    [GRAND_BLEU_BLURAY, 'Already in your collection'],
    [GRAND_BLEU_DVD, 'You own this title on another format'],
    ['2000001700020', 'Not in your collection'],
    ['2000008900027', 'Which edition is it?'],
    ['2000000100020', 'Barcode unreadable, try again'],
  ]) {
    await scanBarcode(code);
    await page.getByText(text).waitFor();
    violations.push(...(await findAccessibilityViolations(page)));
  }

  expect(violations).toEqual([]);
});

for (const colorScheme of ['dark', 'light'] as const) {
  test(`Manual Entry meets WCAG AA in the ${colorScheme} theme`, async ({ openApp }) => {
    const { page, scanBarcode } = await openApp({ hasSampleCollection: true, colorScheme });
    await openTab(page, 'Scan');
    await scanBarcode(UNKNOWN_BARCODE);
    await page.getByRole('textbox', { name: 'Title' }).fill('breaking bad');
    await getButton(page, /Breaking Bad.*Series/).click();
    await getButton(page, 'Save').click();
    await page.getByText('You may already own this').waitFor();

    expect(await findAccessibilityViolations(page)).toEqual([]);
  });
}

test('the Edit Form meets WCAG AA in the light theme', async ({ openApp }) => {
  const { page } = await openApp({ hasSampleCollection: true, colorScheme: 'light' });
  await getButton(page, /^Alien/).click();
  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Notes' }).waitFor();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});
