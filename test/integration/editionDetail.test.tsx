import { screen, waitFor } from '@testing-library/react-native';
import { buildEdition } from '../support/factories';
import { editions } from '../support/fixtures';
import { getTileTitles, renderCollection } from '../support/renderCollection';

async function openDetail(seed, options) {
  const app = await renderCollection([seed], options);
  await app.user.press(screen.getByRole('button', { name: /, Owned ×/ }));
  await screen.findByText('Condition');
  return app;
}

async function confirmDelete(user) {
  await user.press(screen.getByRole('button', { name: 'Delete' }));
  await user.press(screen.getByText('Delete'));
}

test('shows the edition and what the user entered', async () => {
  await openDetail({
    edition: buildEdition({ ean: '3459379419178', publisher: 'Warner Bros.', region: 'B' }),
    condition: 'worn',
    purchasePriceCents: 999,
    purchaseDate: '2026-03-12',
    notes: 'Slipcase',
  });

  for (const text of [
    '€9.99',
    '12 March 2026',
    'Worn',
    'Slipcase',
    '3 459379 419178',
    'Warner Bros.',
    'B',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a missing fact has no row', async () => {
  await openDetail(editions.shiningDvd);

  expect(screen.queryByText('Publisher')).toBeNull();
});

test('lists the films of a box set', async () => {
  await openDetail(editions.matrixTrilogyBluray);

  expect(screen.getByRole('button', { name: /^Matrix Reloaded/ })).toBeOnTheScreen();
});

test('names the seasons of a series', async () => {
  await openDetail(editions.breakingBadSeason2Bluray);

  expect(screen.getByText('Series · 2008 · Season 2')).toBeOnTheScreen();
});

test('the watched switch saves at once', async () => {
  const { user } = await openDetail(editions.duneBluray);

  await user.press(screen.getByRole('switch', { name: 'Watched' }));

  await waitFor(() => expect(screen.getByRole('switch', { name: 'Watched' })).toBeChecked());
});

test('a premium user stars an item', async () => {
  const { user } = await openDetail(editions.duneBluray, { entitlement: 'active' });

  await user.press(screen.getByRole('button', { name: 'Add to favorites' }));

  expect(await screen.findByRole('button', { name: 'Remove from favorites' })).toBeOnTheScreen();
});

test('a confirmed delete returns to the Collection without the item', async () => {
  const { user } = await openDetail(editions.duneBluray);

  await confirmDelete(user);

  expect(await screen.findByText('Your shelf is empty')).toBeOnTheScreen();
});

test('a cancelled delete keeps the item', async () => {
  const { user } = await openDetail(editions.duneBluray);

  await user.press(screen.getByRole('button', { name: 'Delete' }));
  await user.press(screen.getByRole('button', { name: 'Cancel' }));
  await user.press(screen.getByRole('button', { name: 'Back' }));

  await waitFor(() => expect(getTileTitles()).toEqual(['Dune']));
});

test('a failed delete shows an error', async () => {
  const { user, services } = await openDetail(editions.duneBluray);
  jest.spyOn(services.database, 'executeBatch').mockRejectedValue(new Error('disk full'));

  await confirmDelete(user);

  expect(await screen.findByText('This change could not be saved. Try again.')).toBeOnTheScreen();
});

test('offline, a free user is told why before the Edit Form opens', async () => {
  const { user } = await openDetail(editions.duneBluray, { isOnline: false });

  await user.press(screen.getByRole('button', { name: 'Edit' }));

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
});
