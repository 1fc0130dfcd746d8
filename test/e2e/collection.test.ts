import { findAccessibilityViolations } from '../support/browser/accessibility';
import { expect, TABLET_VIEWPORT, test } from '../support/browser/fixtures';

test('the A to Z index jumps to a letter', async ({ openApp }) => {
  const { page } = await openApp({ hasSampleCollection: true });

  const letter = await page.getByRole('slider').getByText('P', { exact: true }).boundingBox();
  await page.mouse.click(letter.x + letter.width / 2, letter.y + letter.height / 2);

  await expect(page.getByRole('button', { name: /^Parasite/ })).toBeInViewport();
});

test('the grid keeps its position on return from Edition Detail', async ({ openApp }) => {
  const { page } = await openApp({ hasSampleCollection: true });
  const tile = page.getByRole('button', { name: /^Nosferatu/ });
  await page.getByRole('button', { name: /^Alien/ }).hover();
  await page.mouse.wheel(0, 1050);

  await tile.click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(tile).toBeInViewport();
});

test('a rotation keeps the scroll position', async ({ openApp }) => {
  const { page } = await openApp({ hasSampleCollection: true });
  await page.getByRole('button', { name: /^Alien/ }).hover();
  await page.mouse.wheel(0, 1050);
  await expect(page.getByRole('button', { name: /^Nosferatu/ })).toBeInViewport();

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(page.getByRole('button', { name: /^Metropolis/ })).toBeInViewport();
});

test('a rotation keeps the find and the opened item on a tablet', async ({ openApp }) => {
  const { page } = await openApp({ hasSampleCollection: true, viewport: TABLET_VIEWPORT });
  await page.getByRole('searchbox').fill('grand');
  await page.getByRole('button', { name: /^La Grande Vadrouille/ }).click();

  await page.setViewportSize({ width: 820, height: 1180 });
  await expect(page.getByRole('heading', { name: 'La Grande Vadrouille' })).toBeHidden();
  await page.setViewportSize(TABLET_VIEWPORT);

  await expect(page.getByRole('searchbox')).toHaveValue('grand');
  await expect(page.getByRole('heading', { name: 'La Grande Vadrouille' })).toBeVisible();
});

for (const colorScheme of ['dark', 'light']) {
  test(`the Collection and Edition Detail have no accessibility violation (${colorScheme})`, async ({
    openApp,
  }) => {
    const { page } = await openApp({
      hasSampleCollection: true,
      viewport: TABLET_VIEWPORT,
      colorScheme,
    });
    await page.getByText('Condition').waitFor();

    expect(await findAccessibilityViolations(page)).toEqual([]);
  });
}

test('the sort sheet has no accessibility violation', async ({ openApp }) => {
  const { page } = await openApp({ hasSampleCollection: true });

  await page.getByRole('button', { name: 'Sort' }).click();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});
