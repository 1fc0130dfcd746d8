import type { Page } from '@playwright/test';
import { defineScene, disableTimeouts } from '../support/browser/scenes';

const SEARCH_ROUTE = '**/catalog/search*';

async function openSearch(page: Page, tabName: string) {
  await page.getByRole('tab', { name: tabName }).click();
  return page.getByRole('searchbox').last();
}

defineScene('results', { hasSampleCollection: true }, async ({ page, t, capture }) => {
  const field = await openSearch(page, t('common.tabs.search'));
  // The server resizes each poster on its first request.
  await page
    .getByRole('button', { name: t('common.genres.action') })
    .locator('img')
    .first()
    .waitFor();
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || !image.checkVisibility()),
  );
  await capture('start');

  await page.getByRole('button', { name: t('common.genres.horror') }).click();
  await page.getByRole('button', { name: /^Halloween, 1978/ }).waitFor();
  await capture('genre');
  await page.getByRole('button', { name: t('common.genres.horror') }).click();

  await field.fill('seigneur des aneaux');
  await field.press('Enter');
  await page.getByText(t('search.corrected', { text: 'seigneur des anneaux' })).waitFor();
  await capture('corrected');

  await field.fill('zardoz');
  await field.press('Enter');
  await page.getByText(t('search.noResults.title')).waitFor();
  await capture('no-results');

  await field.fill('');
  await capture('start-recent');
});

defineScene('barcodes', { hasSampleCollection: true }, async ({ page, t, capture }) => {
  const field = await openSearch(page, t('common.tabs.search'));
  await field.fill('2000090100015');
  await page.getByText(t('editionDetail.contents')).last().waitFor();
  await capture('barcode');

  await field.fill('2009999999997');
  await page.getByText(t('search.barcode.unknownTitle')).waitFor();
  await capture('barcode-unknown');

  await page.getByRole('button', { name: t('search.barcode.searchByTitle') }).click();
  await field.fill('dune');
  await page.getByRole('button', { name: /^Dune, 1984/ }).waitFor();
  await capture('barcode-carried');

  await page.getByRole('button', { name: /^Dune, 1984/ }).click();
  await page.getByText(t('titleDetail.scannedDisc.title')).waitFor();
  await capture('barcode-carried-title');
});

defineScene('manual items', {}, async ({ page, t, capture }) => {
  async function saveAsDvd() {
    await page.getByRole('radio', { name: t('common.formats.dvd') }).click();
    await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  }
  const field = await openSearch(page, t('common.tabs.search'));
  await page.getByRole('button', { name: t('common.genres.western') }).click();
  await field.fill('Dune');
  await page.getByText(t('search.noResults.narrowedMessage')).waitFor();
  await capture('no-results-in-genre');

  await page.getByRole('button', { name: t('search.addManually') }).click();
  await saveAsDvd();
  await page.getByRole('button', { name: t('search.noResults.widen') }).click();
  await page.getByText(t('search.possiblyOwned')).first().waitFor();
  await capture('possibly-owned');

  await page.getByRole('button', { name: /^Dune, 1984/ }).click();
  await page.getByRole('heading', { name: t('ownership.possible_match') }).waitFor();
  await capture('possibly-owned-title');
});

defineScene('filters', { entitlement: 'active' }, async ({ page, t, capture }) => {
  await openSearch(page, t('common.tabs.search'));
  await page.getByRole('button', { name: t('search.filters.title') }).click();
  await page.getByRole('radio', { name: t('common.formats.uhd4k') }).click();
  await page.getByRole('button', { name: t('search.filters.decade', { year: 2010 }) }).click();
  await capture('filters');

  await page.getByLabel(t('search.filters.yearTo')).fill('1999');
  await page.getByRole('button', { name: t('search.filters.apply') }).click();
  await capture('filters-invalid');

  await page.getByLabel(t('search.filters.yearTo')).fill('2024');
  await page.getByRole('button', { name: t('search.filters.apply') }).click();
  await page.getByText(t('search.mostPopular')).waitFor();
  await capture('filtered');
});

defineScene('failures', {}, async ({ page, t, capture, setIsOnline }) => {
  const field = await openSearch(page, t('common.tabs.search'));
  await disableTimeouts(page);
  await page.route(SEARCH_ROUTE, () => {});
  await field.fill('alien');
  await page.getByRole('progressbar', { name: t('search.searching') }).waitFor();
  await capture('loading');

  await page.route(SEARCH_ROUTE, (route) => route.abort());
  await field.fill('matrix');
  await page.getByText(t('search.failed.title')).waitFor();
  await capture('failed');

  await page.route(SEARCH_ROUTE, (route) => {
    const url = route.request().url();
    return url.includes('cursor=') ? route.abort() : route.continue({ url: `${url}&limit=3` });
  });
  await field.fill('le');
  await page.getByText(t('search.nextPageFailed')).waitFor();
  await capture('next-page-failed');

  await setIsOnline(false);
  await capture('offline-with-results');
  await field.fill('');
  await capture('offline');
});
