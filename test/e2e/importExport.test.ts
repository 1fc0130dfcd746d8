import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { MAX_IMPORT_ROW_COUNT } from '../../src/lib/domain';
import { findAccessibilityViolations } from '../support/browser/accessibility';
import { expect, test } from '../support/browser/fixtures';
import { MIXED_FILE, openImport, pickCsv, TITLES_ONLY_FILE } from '../support/browser/importFiles';

const INTERSTELLAR_DVD = '2000000300016';

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

async function openExport(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(page, 'Export as CSV');
  await page.getByText('Photos are not included').waitFor();
}

test('a file with no barcodes, then airplane mode, then a scan: owned', async ({ openApp }) => {
  const app = await openApp();
  const { page } = app;
  await clickButton(page, 'Import from another app');
  await pickCsv(app, TITLES_ONLY_FILE);
  await page.getByRole('radio', { name: 'DVD' }).click();
  await page.getByRole('radio', { name: '3 April' }).click();
  await clickButton(page, 'See the preview');
  await clickButton(page, 'Add 2 items');
  await page.getByRole('heading', { name: '2 items added' }).waitFor();

  await app.setIsOnline(false);
  await clickButton(page, 'View my collection');
  await page.getByRole('tab', { name: 'Scan' }).click();
  await app.scanBarcode(INTERSTELLAR_DVD);

  await expect(page.getByText('Already in your collection')).toBeVisible();
});

test('an export made offline fills the grid of another device', async ({ openApp }) => {
  const oldDevice = await openApp({ hasSampleCollection: true });
  await oldDevice.setIsOnline(false);
  await openExport(oldDevice.page);
  const [download] = await Promise.all([
    oldDevice.page.waitForEvent('download'),
    clickButton(oldDevice.page, 'Share the CSV file'),
  ]);

  const newDevice = await openApp();
  await openImport(newDevice);
  await pickCsv(newDevice, await readFile(await download.path()));
  await clickButton(newDevice.page, 'Add 24 items');
  await clickButton(newDevice.page, 'View my collection');

  await expect(newDevice.page.getByText(/^24 items ·/)).toBeVisible();
});

test('the preview of the largest file renders only the rows in view', async ({ openApp }) => {
  test.slow();
  const app = await openApp();
  const lines = Array.from({ length: MAX_IMPORT_ROW_COUNT }, (_value, index) => `n${index};DVD;`);
  await openImport(app);

  await pickCsv(app, ['Titre;Support;EAN', ...lines].join('\n'));

  await app.page.getByRole('button', { name: 'Add 20,000 items' }).waitFor();
  await app.page.getByText('Line 2', { exact: true }).waitFor();
  expect(await app.page.getByText(/^Line \d+$/).count()).toBeLessThan(40);
});

test('import and export have no accessibility violation', async ({ openApp }) => {
  test.slow();
  const app = await openApp({ hasSampleCollection: true, colorScheme: 'light' });
  const { page } = app;
  async function expectAccessible(text: string) {
    await page.getByText(text).first().waitFor();
    expect.soft(await findAccessibilityViolations(page), text).toEqual([]);
  }

  await openExport(page);
  await expectAccessible('Photos are not included');
  await clickButton(page, 'Back');
  await openImport(app);
  await expectAccessible('Bring your collection in');
  await pickCsv(app, 'PK', 'films.xlsx');
  await expectAccessible('This is not a CSV file');
  await pickCsv(app, TITLES_ONLY_FILE);
  await expectAccessible('See the preview');
  await pickCsv(app, MIXED_FILE);
  await expectAccessible('from 11 rows');
  await clickButton(page, 'Choose the title');
  await expectAccessible('Which one is yours?');
  await clickButton(page, 'None of these');
  await clickButton(page, /^Add \d/);
  await expectAccessible('View my collection');
});
