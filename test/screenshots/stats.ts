import { defineScene } from '../support/browser/scenes';

const SCENES = [
  { name: 'empty', options: {}, expectedText: 'stats.empty.title' },
  { name: 'free', options: { hasSampleCollection: true }, expectedText: 'stats.locked.action' },
  {
    name: 'premium',
    options: { hasSampleCollection: true, entitlement: 'active' },
    expectedText: 'stats.otherGenres',
  },
];

for (const { name, options, expectedText } of SCENES) {
  defineScene(`stats, ${name}`, options, async ({ page, t, capture }) => {
    await page.getByRole('tab', { name: t('common.tabs.stats') }).click();
    await page.getByText(t(expectedText)).waitFor();
    await capture(name);
  });
}
