import { screen, waitFor } from '@testing-library/react-native';
import { buildEntitlement } from '../../dev/billing/fakeBilling';
import { pressButton, renderSettings, renderSyncedSettings } from '../support/accountFlows';

const EXPIRY = '2099-11-04T12:00:00Z';

test.each([
  ['active', /^Yearly plan Renews 4 Nov 2099/],
  ['trial', /^Yearly plan Trial ends 4 Nov 2099/],
  ['grace', /^Yearly plan Payment failed. Premium ends 4 Nov 2099/],
])('the plan row gives the date of a plan that is %s', async (state, name) => {
  const entitlement = { ...buildEntitlement(state, 'yearly'), expiresAt: EXPIRY };

  await renderSettings([], { entitlement });

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test.each(['Get Premium', 'Offline mode, Premium feature', 'Web access, Premium feature'])(
  '"%s" opens the Paywall for a free user',
  async (name) => {
    const app = await renderSettings();

    await pressButton(app, name);

    expect(await screen.findByText('Restore Purchases')).toBeOnTheScreen();
  },
);

test('the web access row copies the address', async () => {
  const app = await renderSyncedSettings([], { entitlement: 'lifetime' });

  await pressButton(app, /Copy address/);

  expect(app.services.clipboard.copyText).toHaveBeenCalledWith('https://api.test/web');
});

test('the web access row first signs in a premium user with no account', async () => {
  const app = await renderSettings([], { entitlement: 'lifetime' });

  await pressButton(app, /Sign in first/);

  await waitFor(() => expect(app.services.authBrowser.openAuthSession).toHaveBeenCalled());
});

test('the chosen language outlasts a restart', async () => {
  const app = await renderSettings();
  await pressButton(app, /^Language/);

  await app.user.press(screen.getByRole('radio', { name: 'Français' }));
  await app.restart();

  expect(await screen.findByText('Votre étagère est vide')).toBeOnTheScreen();
});

test('the light appearance applies at once', async () => {
  const app = await renderSettings();
  await pressButton(app, /^Appearance/);
  await app.user.press(screen.getByRole('radio', { name: 'Dark' }));

  await pressButton(app, /^Appearance/);
  await app.user.press(screen.getByRole('radio', { name: 'Light' }));

  expect(screen.getByText('Appearance')).toHaveStyle({ color: '#141418' });
});

test('About shows the version and the attributions', async () => {
  const app = await renderSettings();

  await pressButton(app, 'About');

  for (const text of ['Version 1.0.0', /not endorsed or certified by TMDB/, 'Space Grotesk']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});
