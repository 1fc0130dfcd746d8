import { screen } from '@testing-library/react-native';
import { editions } from '../support/fixtures';
import { TABLET_WINDOW } from '../support/renderApp';
import { renderCollection } from '../support/renderCollection';

async function openStats(entitlement, options = {}) {
  const seeds = [{ edition: editions.shiningDvd, purchasePriceCents: 500 }, editions.matrixBluray];
  const { user } = await renderCollection(seeds, { entitlement, ...options });
  await user.press(screen.getByRole('tab', { name: 'Stats' }));
  await screen.findByText('items on your shelf');
  return { user };
}

test('a free user sees the counts by format', async () => {
  await openStats('free');

  expect(screen.getByText('DVD 1')).toBeOnTheScreen();
});

test('a free user sees no amount', async () => {
  await openStats('free');

  expect(screen.queryByText(/€/)).toBeNull();
});

test('the genre pie has a text equivalent', async () => {
  await openStats('active');

  expect(screen.getAllByRole('listitem')[1]).toHaveTextContent('Horror50%');
});

test('the month chart has a text equivalent', async () => {
  await openStats('active');

  expect(screen.getByRole('img', { name: /: 2 items$/ })).toBeOnTheScreen();
});

test('on a tablet, a recently added item opens from Stats', async () => {
  const { user } = await openStats('free', { windowSize: TABLET_WINDOW });

  await user.press(await screen.findByRole('button', { name: /^Shining, / }));

  expect(await screen.findByRole('heading', { name: 'Shining' })).toBeOnTheScreen();
});
