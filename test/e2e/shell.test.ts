import { findAccessibilityViolations } from '../support/browser/accessibility';
import { expect, test } from '../support/browser/fixtures';

test('the app opens on the Collection tab', async ({ openApp }) => {
  const { page } = await openApp();

  await expect(page.getByRole('tab', { selected: true })).toHaveText('Collection');
});

test('the app follows a French device', async ({ openApp }) => {
  const { page } = await openApp({ locale: 'fr-FR' });

  await expect(page.getByRole('tab', { name: 'Réglages' })).toBeVisible();
});

test('the first screen has no accessibility violation', async ({ openApp }) => {
  const { page } = await openApp({ hasSampleCollection: true });

  expect(await findAccessibilityViolations(page)).toEqual([]);
});
