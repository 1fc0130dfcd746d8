import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildEdition } from '../support/factories';
import { editions } from '../support/fixtures';
import { renderApp, resizeWindow, TABLET_WINDOW } from '../support/renderApp';
import { getTileTitles, renderCollection } from '../support/renderCollection';

const EDITIONS = [editions.duneBluray, editions.alienBluray, editions.shiningDvd];

async function sortByYear(user) {
  await user.press(screen.getByRole('button', { name: 'Sort' }));
  await user.press(screen.getByRole('radio', { name: 'Release year' }));
  await user.press(screen.getByRole('button', { name: 'Done' }));
}

async function filterByFormat(user, formatLabel) {
  await user.press(await screen.findByRole('button', { name: 'Format' }));
  await user.press(await screen.findByRole('radio', { name: formatLabel }));
}

async function findOnShelf(user, text) {
  await user.press(screen.getByRole('button', { name: 'Find on my shelf' }));
  await user.paste(screen.getByRole('searchbox'), text);
}

test.each(['Scan', 'Search'])('the empty Collection leads to %s', async (name) => {
  const { user } = await renderApp();
  await screen.findByText('Your shelf is empty');

  await user.press(screen.getByRole('button', { name }));

  expect(screen.getByRole('tab', { name })).toBeSelected();
});

test('a tile has the title, format and owned count', async () => {
  await renderCollection([{ edition: editions.duneBluray, quantity: 2 }]);

  expect(screen.getByRole('button', { name: 'Dune, Blu-ray, 2021, Owned ×2' })).toBeOnTheScreen();
});

test('the sort is remembered after a restart', async () => {
  const { user, restart } = await renderCollection(EDITIONS);

  await sortByYear(user);
  await restart();

  await waitFor(() => expect(getTileTitles()).toEqual(['Dune', 'Shining', 'Alien']));
});

test('a free user finds a title with no connection', async () => {
  const { user } = await renderCollection(EDITIONS, { isOnline: false });

  await findOnShelf(user, 'shin');

  await waitFor(() => expect(getTileTitles()).toEqual(['Shining']));
});

test('a find with no match says so', async () => {
  const { user } = await renderCollection(EDITIONS);

  await findOnShelf(user, 'zardoz');

  expect(await screen.findByText('No match on your shelf')).toBeOnTheScreen();
});

test('a filter narrows the grid', async () => {
  const { user } = await renderCollection(EDITIONS, { entitlement: 'active' });

  await filterByFormat(user, /^DVD/);

  await waitFor(() => expect(getTileTitles()).toEqual(['Shining']));
});

test('a filter does not hide a title from a find', async () => {
  const { user } = await renderCollection(EDITIONS, { entitlement: 'active' });
  await filterByFormat(user, /^DVD/);

  await findOnShelf(user, 'dune');

  await waitFor(() => expect(getTileTitles()).toEqual(['Dune']));
});

test('filters with no match can be cleared', async () => {
  const { user } = await renderCollection(EDITIONS, { entitlement: 'active' });
  await filterByFormat(user, /^4K/);

  await user.press(await screen.findByRole('button', { name: 'Clear filters' }));

  await waitFor(() => expect(getTileTitles()).toHaveLength(3));
});

test('a stored filter is not applied after expiry', async () => {
  const { user, services, restart } = await renderCollection(EDITIONS, { entitlement: 'active' });
  await filterByFormat(user, /^DVD/);

  await services.billing.setEntitlement('expired');
  await restart();

  await waitFor(() => expect(getTileTitles()).toHaveLength(3));
});

test('a stored filter returns with Premium', async () => {
  const { user, services, restart } = await renderCollection(EDITIONS, { entitlement: 'active' });
  await filterByFormat(user, /^DVD/);
  await services.billing.setEntitlement('expired');
  await restart();

  await services.billing.setEntitlement('lifetime');
  await restart();

  await waitFor(() => expect(getTileTitles()).toEqual(['Shining']));
});

test('a wide tablet shows the opened item beside the grid', async () => {
  const { user } = await renderCollection(EDITIONS, { windowSize: TABLET_WINDOW });

  await user.press(screen.getByRole('button', { name: /^Dune, / }));

  expect(await screen.findByRole('heading', { name: 'Dune' })).toBeOnTheScreen();
  expect(getTileTitles()).toHaveLength(3);
});

test('a rotation that removes the pane keeps the open Edit Form', async () => {
  const { user } = await renderCollection(EDITIONS, { windowSize: TABLET_WINDOW });
  await user.press(await screen.findByRole('button', { name: 'Edit' }));
  await user.paste(await screen.findByLabelText('Notes'), 'Gift');

  await resizeWindow({ width: TABLET_WINDOW.height, height: TABLET_WINDOW.width });

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Gift');
});

test('the A–Z index follows a finger that drifts onto the grid', async () => {
  await renderCollection(Array.from({ length: 24 }, () => buildEdition()));
  const index = screen.getByRole('slider');
  await fireEvent(index, 'layout', { nativeEvent: { layout: { width: 28, height: 540 } } });
  await fireEvent(index, 'responderGrant', { nativeEvent: { locationY: 30, pageY: 230 } });

  // Android reports `locationY` in the cover under the finger.
  await fireEvent(index, 'responderMove', { nativeEvent: { locationY: 5, pageY: 270 } });

  expect(index).toHaveAccessibilityValue({ text: 'C' });
});

test('a find on a wide tablet shows its first match beside the grid', async () => {
  const { user } = await renderCollection(EDITIONS, { windowSize: TABLET_WINDOW });

  await user.paste(screen.getByRole('searchbox', { name: 'Find on my shelf' }), 'dune');

  expect(await screen.findByRole('heading', { name: 'Dune' })).toBeOnTheScreen();
});
