import { screen, waitFor } from '@testing-library/react-native';
import { findPrice } from '../../src/database/prices';
import { createStandInApi } from '../support/api/standInApi';
import { editions } from '../support/fixtures';
import { renderCollection } from '../support/renderCollection';

function renderWithPrice(price, options) {
  const api = createStandInApi();
  api.catalog.pricesByEditionId.set(editions.duneBluray.id, price);
  return renderCollection([editions.duneBluray], { api, entitlement: 'active', ...options });
}

function openDune(user) {
  return user.press(screen.getByRole('button', { name: /^Dune, / }));
}

test('an edition with too few samples has no recommended price', async () => {
  const { user } = await renderWithPrice({ recommendedPrice: null, sampleCount: 2 });

  await openDune(user);

  expect(await screen.findByText('Not enough data')).toBeOnTheScreen();
});

test('a recommended price is readable offline, even if never opened before', async () => {
  const { user, services, database, restart } = await renderWithPrice({
    recommendedPrice: 12.5,
    sampleCount: 4,
  });
  await waitFor(async () =>
    expect(await findPrice(database, editions.duneBluray.id)).not.toBeNull(),
  );
  await services.connectivity.setIsOnline(false);
  await restart();

  await user.press(await screen.findByRole('button', { name: /^Dune, / }));

  expect(await screen.findByText('€12.50')).toBeOnTheScreen();
});

test('a price that was never downloaded says that it needs a connection', async () => {
  const { user } = await renderWithPrice(
    { recommendedPrice: 12.5, sampleCount: 4 },
    { isOnline: false },
  );

  await openDune(user);

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
});

test('Stats gives the shelf value with the number of items that it covers', async () => {
  const api = createStandInApi();
  api.catalog.pricesByEditionId.set(editions.duneBluray.id, {
    recommendedPrice: 12.5,
    sampleCount: 4,
  });
  const { user } = await renderCollection(
    [{ edition: editions.duneBluray, quantity: 2 }, editions.alienBluray],
    { api, entitlement: 'active' },
  );

  await user.press(screen.getByRole('tab', { name: 'Stats' }));

  expect(await screen.findByText('€25.00')).toBeOnTheScreen();
  expect(screen.getByText('For 1 of 2 items')).toBeOnTheScreen();
});
