import type { Page } from '@playwright/test';
import { findAccessibilityViolations } from '../support/browser/accessibility';
import { expect, TABLET_VIEWPORT, test } from '../support/browser/fixtures';
import { waitUntilSettled } from '../support/browser/waitUntilSettled';

const PHONE_LANDSCAPE_VIEWPORT = { width: 844, height: 390 };

async function openSearch(page: Page) {
  await page.getByRole('tab', { name: 'Search' }).click();
  return page.getByRole('searchbox', { name: 'Film or series title' });
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** A result's name has its year after the title. */
function getResults(page: Page) {
  return getButton(page, /, \d{4}(, (Series|Owned))*$/);
}

/** Scrolls the grid, which loads its pages, until the tile is on screen. */
async function scrollToResult(page: Page, name: RegExp) {
  await getResults(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 250);
    await expect(getButton(page, name)).toBeInViewport({ ratio: 0.99, timeout: 150 });
  }).toPass({ intervals: [0] });
}

/** Returns the name of a Drama title that is not on the first page. */
async function fetchSecondPageName(apiUrl: string) {
  const { titles } = await (await fetch(`${apiUrl}/catalog/search?genre=drama&limit=100`)).json();
  const { title, year } = titles[33];
  return new RegExp(`^${RegExp.escape(`${title}, ${year}`)}`);
}

test('the genre Horror lists horror covers, with the owned ones ticked', async ({ openApp }) => {
  const { page } = await openApp({ hasSampleCollection: true });
  await openSearch(page);

  await getButton(page, 'Horror').click();

  await expect(getButton(page, 'Shining, 1980, Owned').locator('img')).toBeVisible();
  await expect(getButton(page, 'Halloween, 1978')).toBeVisible();
  await expect(getButton(page, /^Le Grand Bleu, 1988/)).toHaveCount(0);
});

for (const [text, title] of [
  ['amelie', 'Le Fabuleux Destin d’Amélie Poulain'],
  ['coeur', 'Un cœur en hiver'],
  ["l'auberge", 'L’Auberge espagnole'],
  ['hiver cœur', 'Un cœur en hiver'],
  ['zodaic', 'Zodiac'],
  ['spiderman', 'Spider-Man'],
  ['Ça', 'Ça'],
  ['Elle', 'Elle'],
  ['1917', '1917'],
]) {
  test(`"${text}" finds ${title} first`, async ({ openApp }) => {
    const { page } = await openApp();
    const field = await openSearch(page);

    await field.pressSequentially(text);

    await expect(getResults(page).first()).toHaveAccessibleName(new RegExp(`^${title}, \\d{4}$`));
  });
}

for (const text of ['%', '&', ':*']) {
  test(`"${text}" finds nothing, with no error`, async ({ openApp }) => {
    const { page } = await openApp();
    const field = await openSearch(page);

    await field.fill(text);

    await expect(page.getByText('No titles found')).toBeVisible();
  });
}

test('a typo shows the corrected text', async ({ openApp }) => {
  const { page } = await openApp();
  const field = await openSearch(page);

  await field.fill('zodaic');

  await expect(page.getByText('Showing results for “zodiac”')).toBeVisible();
});

test('a typed barcode that two editions share lists both', async ({ openApp }) => {
  const { page } = await openApp();
  const field = await openSearch(page);

  await field.fill('2 000008 900027');

  await expect(getButton(page, /^Add: .*Léon/)).toHaveCount(2);
});

test('an edition added from Title Detail ticks its title in the results', async ({ openApp }) => {
  const { page } = await openApp();
  await (await openSearch(page)).fill('zodiac');
  await getButton(page, 'Zodiac, 2007').click();

  await getButton(page, /^Add: Blu-ray/).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Zodiac, 2007, Owned')).toBeVisible();
});

test('a series that shares its TMDB number with an owned film has its own page', async ({
  openApp,
}) => {
  const { page } = await openApp({ hasSampleCollection: true });
  await (await openSearch(page)).fill('sabrina');

  await getButton(page, 'Sabrina, l’apprentie sorcière, 1996, Series').click();

  await expect(getButton(page, /^Add: DVD, Saison 1/)).toBeVisible();
  await expect(page.getByText(/On your shelf/)).toHaveCount(0);
});

test('the grid loads further pages and keeps its position on return', async ({
  openApp,
  stack,
}) => {
  const name = await fetchSecondPageName(stack.apiUrl);
  const { page } = await openApp();
  await openSearch(page);
  await getButton(page, 'Drama').click();
  await scrollToResult(page, name);
  await waitUntilSettled(page);
  const position = await getButton(page, name).boundingBox();

  await getButton(page, name).click();
  await page.getByRole('heading', { name: 'Cast' }).waitFor();
  await getButton(page, 'Back').click();
  await waitUntilSettled(page);

  expect(await getButton(page, name).boundingBox()).toEqual(position);
});

test('a new search starts at the top of the grid', async ({ openApp, stack }) => {
  const name = await fetchSecondPageName(stack.apiUrl);
  const { page } = await openApp();
  const field = await openSearch(page);
  await getButton(page, 'Drama').click();
  await scrollToResult(page, name);

  await field.fill('le');

  await expect(getButton(page, 'Le Grand Bleu, 1988')).toBeInViewport();
});

test('a tablet keeps its position when it rotates', async ({ openApp, stack }) => {
  const name = await fetchSecondPageName(stack.apiUrl);
  const { page } = await openApp({ viewport: { width: 1366, height: 800 } });
  await openSearch(page);
  await getButton(page, 'Drama').click();
  await scrollToResult(page, name);

  await page.setViewportSize({ width: 800, height: 1366 });

  await expect(page.getByRole('heading', { name: 'Cast' })).toHaveCount(0);
  await expect(getButton(page, name)).toBeInViewport();
});

test('a phone in landscape reaches the editions of a result', async ({ openApp }) => {
  const { page } = await openApp({ viewport: PHONE_LANDSCAPE_VIEWPORT });
  await (await openSearch(page)).fill('zodiac');

  await getButton(page, 'Zodiac, 2007').click();
  await getButton(page, /^Add: DVD/).click();

  await expect(getButton(page, 'Save')).toBeInViewport();
});

for (const colorScheme of ['dark', 'light'] as const) {
  test.describe(`in the ${colorScheme} theme, axe finds no violation in`, () => {
    test('the start state', async ({ openApp }) => {
      const { page } = await openApp({ colorScheme });
      const field = await openSearch(page);
      await field.fill('dune');
      await field.press('Enter');
      await field.clear();
      await page.getByText('Recent searches').waitFor();

      expect(await findAccessibilityViolations(page)).toEqual([]);
    });

    test('the results and Title Detail', async ({ openApp }) => {
      const { page } = await openApp({
        colorScheme,
        hasSampleCollection: true,
        viewport: TABLET_VIEWPORT,
      });
      await (await openSearch(page)).fill('dune');
      await page.getByText('In box sets').waitFor();

      expect(await findAccessibilityViolations(page)).toEqual([]);
    });

    test('the filter sheet', async ({ openApp }) => {
      const { page } = await openApp({ colorScheme, entitlement: 'active' });
      await openSearch(page);
      await getButton(page, 'Filters').click();
      await getButton(page, 'Show results').waitFor();

      expect(await findAccessibilityViolations(page)).toEqual([]);
    });
  });
}
