import { defineScene } from '../support/browser/scenes';

async function openPaywall({ page, t }) {
  await page
    .getByRole('complementary', { name: t('ads.label') })
    .getByRole('button')
    .click();
}

defineScene('offers', {}, async (scene) => {
  const { page, t, capture, callControl } = scene;
  await openPaywall(scene);
  await page.getByRole('radio').first().waitFor();
  await capture('offers');

  await page.getByRole('button', { name: t('paywall.restore') }).click();
  await page.getByText(t('paywall.failures.nothingToRestore')).waitFor();
  await capture('nothing-to-restore');

  for (const billingOutcome of ['cancelled', 'refused', 'unavailable']) {
    await callControl('updateSettings', { billingOutcome });
    await page.getByRole('button', { name: t('paywall.startTrial') }).click();
    await page.getByText(t(`paywall.failures.${billingOutcome}`)).waitFor();
    await capture(`purchase-${billingOutcome}`);
  }

  await callControl('updateSettings', { billingOutcome: 'purchased' });
  await page.getByRole('button', { name: t('paywall.startTrial') }).click();
  await page.getByText(t('paywall.purchased')).waitFor();
  await capture('purchased');
});

defineScene('offers unavailable', { network: 'offline' }, async (scene) => {
  await openPaywall(scene);
  await scene.page.getByText(scene.t('paywall.offersUnavailable.title')).waitFor();
  await scene.capture('offers-unavailable');
});

defineScene('after expiry', { entitlement: 'expired' }, async (scene) => {
  await openPaywall(scene);
  await scene.capture('expired');
});

defineScene('failed ad', { adState: 'failed', hasSampleCollection: true }, async ({ capture }) => {
  await capture('house-ad');
});
