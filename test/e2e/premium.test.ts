import { buildEntitlement } from '../../dev/billing/fakeBilling';
import { findAccessibilityViolations } from '../support/browser/accessibility';
import { expect, test } from '../support/browser/fixtures';

function getBanner(page) {
  return page.getByRole('complementary', { name: 'Advertisement' });
}

async function tapFavoriteStar(page) {
  await page.getByRole('button', { name: /^Alien/ }).click();
  await page.getByRole('button', { name: /^Add to favorites/ }).click();
}

test('the favorite star opens the Paywall with the three plans for a free user', async ({
  openApp,
}) => {
  const { page } = await openApp({ hasSampleCollection: true });

  await tapFavoriteStar(page);

  await expect(page.getByRole('radio')).toContainText(['Yearly', 'Monthly', 'Lifetime']);
});

test('buying Lifetime removes the ads and unlocks favorites and filters', async ({ openApp }) => {
  const { page } = await openApp({ hasSampleCollection: true });
  await tapFavoriteStar(page);

  await page.getByRole('radio', { name: /^Lifetime/ }).click();
  await page.getByRole('button', { name: 'Buy Lifetime' }).click();

  await page.getByRole('button', { name: 'Add to favorites', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Remove from favorites' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Format', exact: true })).toBeVisible();
  await expect(getBanner(page)).toBeHidden();
  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(getBanner(page)).toBeHidden();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('button', { name: /Lifetime/ })).toBeVisible();
});

test('after expiry the ads return, and favorites are hidden but kept', async ({ openApp }) => {
  const { page, restart, callControl } = await openApp({
    hasSampleCollection: true,
    entitlement: buildEntitlement('active'),
  });
  const tile = page.getByRole('button', { name: /^Dune/ });
  await expect(tile).toHaveAccessibleName(/Favorite$/);

  await page.clock.setSystemTime(Date.now() + 31 * 24 * 60 * 60 * 1000);
  await restart();

  await expect(getBanner(page)).toBeVisible();
  await expect(tile).not.toHaveAccessibleName(/Favorite$/);
  await callControl('setEntitlement', 'lifetime');
  await expect(tile).toHaveAccessibleName(/Favorite$/);
});

test('nothing shifts when a slow ad loads', async ({ openApp }) => {
  const { page } = await openApp({ adState: 'slow' });
  const heading = page.getByText('Your shelf is empty');
  const boxWhileLoading = await heading.boundingBox();

  await getBanner(page).getByRole('button').waitFor();

  expect(await heading.boundingBox()).toEqual(boxWhileLoading);
});

test('the banner does not cover the last row', async ({ openApp }) => {
  const { page } = await openApp({ hasSampleCollection: true });

  await page.getByRole('button', { name: /^Alien/ }).hover();
  await page.mouse.wheel(0, 5000);

  await expect(page.getByRole('button', { name: /^Le Voyage de Chihiro/ })).toBeInViewport({
    ratio: 0.99,
  });
});

test('the Paywall has no accessibility violation', async ({ openApp }) => {
  const { page } = await openApp();

  await getBanner(page).getByRole('button').click();
  await page.getByRole('radio').first().waitFor();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('a fresh install shows the empty Collection and the empty Stats', async ({ openApp }) => {
  const { page } = await openApp();

  await expect(page.getByText('Your shelf is empty')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Scan', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Search', exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Stats' }).click();
  await expect(page.getByText('Add titles to see stats')).toBeVisible();
});

test('samples of €10, €12 and €20 give a recommended price of €12.00', async ({ openApp }) => {
  const { page } = await openApp({ hasSampleCollection: true, entitlement: 'active' });

  await page.getByRole('button', { name: /^Le Grand Bleu/ }).click();

  await expect(page.getByText('€12.00')).toBeVisible();
  await expect(page.getByText('Median of 3 prices')).toBeVisible();
});

for (const entitlement of ['free', 'active']) {
  test(`Stats has no accessibility violation (${entitlement})`, async ({ openApp }) => {
    const { page } = await openApp({ hasSampleCollection: true, entitlement });

    await page.getByRole('tab', { name: 'Stats' }).click();
    await page.getByText('Added by month').waitFor();

    expect(await findAccessibilityViolations(page)).toEqual([]);
  });
}
