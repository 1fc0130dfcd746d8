import { screen } from '@testing-library/react-native';
import { editions } from '../support/fixtures';
import { renderCollection } from '../support/renderCollection';

async function openStats(entitlement) {
  const seeds = [{ edition: editions.shiningDvd, purchasePriceCents: 500 }, editions.matrixBluray];
  const { user } = await renderCollection(seeds, { entitlement });
  await user.press(screen.getByRole('tab', { name: 'Stats' }));
  await screen.findByText('items on your shelf');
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
