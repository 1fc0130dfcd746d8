import { openSettings } from '../support/browser/appAccount';
import { defineScene, disableTimeouts } from '../support/browser/scenes';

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

  await disableTimeouts(page);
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

defineScene(
  'slow ad',
  { adState: 'unresponsive', hasSampleCollection: true },
  async ({ capture }) => {
    await capture('ad-loading');
  },
);

defineScene('offers loading', {}, async (scene) => {
  const { page, t, capture, callControl } = scene;
  await page.getByRole('complementary', { name: t('ads.label') }).waitFor();
  await callControl('updateSettings', { billingOutcome: 'unresponsive' });
  await openPaywall(scene);
  await page.getByRole('progressbar', { name: t('common.loading') }).waitFor();
  await capture('offers-loading');
});

defineScene('purchase in progress', {}, async (scene) => {
  const { page, t, capture, callControl } = scene;
  await openSettings(scene);
  await page.getByRole('button', { name: t('settings.web.label') }).click();
  await page.getByRole('radio', { name: t('paywall.plans.lifetime.name') }).click();
  await callControl('updateSettings', { billingOutcome: 'unresponsive' });
  await page.getByRole('button', { name: t('paywall.plans.lifetime.action') }).click();
  await capture('purchasing');
});

defineScene('already premium', {}, async (scene) => {
  const { page, t, capture, callControl } = scene;
  for (const state of ['trial', 'active', 'grace', 'lifetime'] as const) {
    await callControl('setEntitlement', state);
    await openSettings(scene);
    const plan = state === 'lifetime' ? state : 'monthly';
    await page.getByRole('button', { name: t(`settings.plan.${plan}`) }).click();
    await page.getByText(t('paywall.premiumHeadline')).waitFor();
    await capture(`premium-${state}`);
  }
});
