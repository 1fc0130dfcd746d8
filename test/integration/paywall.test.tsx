import { act, fireEvent, screen } from '@testing-library/react-native';
import { editions } from '../support/fixtures';
import { renderCollection } from '../support/renderCollection';

async function openPaywall(options) {
  const app = await renderCollection([editions.duneBluray], options);
  await app.user.press(screen.getByRole('button', { name: 'Format, Premium feature' }));
  await screen.findByRole('radio', { name: /^Yearly/ });
  return app;
}

test('opens on the feature that was tapped', async () => {
  await openPaywall();

  expect(screen.getByRole('heading', { name: 'Get straight to the right disc' })).toBeOnTheScreen();
});

test('states the renewal terms of the selected plan', async () => {
  const { user } = await openPaywall();

  await user.press(screen.getByRole('radio', { name: /^Monthly/ }));

  expect(
    screen.getByText(
      'Free for 7 days, then €1.99 a month, renewed automatically. Cancel at any time.',
    ),
  ).toBeOnTheScreen();
});

test('offers no second trial after expiry', async () => {
  await openPaywall({ entitlement: 'expired' });

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

test('a purchase returns to the unlocked control', async () => {
  const { user } = await openPaywall();

  await user.press(screen.getByRole('button', { name: 'Start free trial' }));

  expect(await screen.findByRole('button', { name: 'Format' })).toBeOnTheScreen();
});

test('a double tap buys once', async () => {
  const { services } = await openPaywall();
  const purchase = jest.spyOn(services.billing, 'purchase').mockReturnValue(new Promise(() => {}));
  const button = screen.getByRole('button', { name: 'Start free trial' });

  await fireEvent.press(button);
  await fireEvent.press(button);

  expect(purchase).toHaveBeenCalledTimes(1);
});

test.each([
  ['cancelled', /^Purchase canceled/],
  ['refused', /^The payment was refused/],
  ['unavailable', /^The store is unavailable/],
  ['unreachable', /^The store is unavailable/],
])('a purchase that is %s says so', async (outcome, message) => {
  const { user, services } = await openPaywall();
  services.billing.setOutcome(outcome);

  await user.press(screen.getByRole('button', { name: 'Start free trial' }));

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a refused purchase unlocks nothing', async () => {
  const { user, services } = await openPaywall();
  services.billing.setOutcome('refused');
  await user.press(screen.getByRole('button', { name: 'Start free trial' }));
  await screen.findByText(/^The payment was refused/);

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByRole('button', { name: 'Format, Premium feature' })).toBeOnTheScreen();
});

test('a restore with no purchase says so', async () => {
  const { user } = await openPaywall();

  await user.press(screen.getByRole('button', { name: 'Restore Purchases' }));

  expect(await screen.findByText(/^No purchase to restore/)).toBeOnTheScreen();
});

test('a restore brings Premium back', async () => {
  const { user, services } = await openPaywall();
  await services.billing.setEntitlement('lifetime');

  await user.press(screen.getByRole('button', { name: 'Restore Purchases' }));

  expect(await screen.findByRole('button', { name: 'Format' })).toBeOnTheScreen();
});

test('unavailable offers load on retry', async () => {
  const { user, services } = await renderCollection([editions.duneBluray]);
  services.billing.setOutcome('unreachable');
  await user.press(screen.getByRole('button', { name: 'Format, Premium feature' }));
  await screen.findByText('Offers unavailable');

  services.billing.setOutcome('purchased');
  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findAllByRole('radio')).toHaveLength(3);
});

test('unavailable offers load when the device reconnects', async () => {
  const { user, services } = await renderCollection([editions.duneBluray], { isOnline: false });
  services.billing.setOutcome('unreachable');
  await user.press(screen.getByRole('button', { name: 'Format, Premium feature' }));
  await screen.findByText('Offers unavailable');

  services.billing.setOutcome('purchased');
  await act(async () => services.connectivity.setIsOnline(true));

  expect(await screen.findAllByRole('radio')).toHaveLength(3);
});
