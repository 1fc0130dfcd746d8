import { screen, waitFor } from '@testing-library/react-native';
import { editions } from '../support/fixtures';
import { renderCollection } from '../support/renderCollection';

const openTab = (name) => (user) => user.press(screen.getByRole('tab', { name }));
const openDetail = (user) => user.press(screen.getByRole('button', { name: /^Dune, / }));

const GATES = [
  {
    gate: 'collection filters',
    open: openTab('Collection'),
    label: 'Format',
    headline: 'Get straight to the right disc',
  },
  {
    gate: 'search filters',
    open: openTab('Search'),
    label: 'Filters',
    headline: 'Get straight to the right disc',
  },
  {
    gate: 'favorites',
    open: openDetail,
    label: 'Add to favorites',
    headline: 'Keep your favorites at hand',
  },
  {
    gate: 'recommended price',
    open: openDetail,
    label: 'Recommended',
    headline: 'Know what each disc is worth',
  },
  {
    gate: 'stats',
    open: openTab('Stats'),
    label: 'Total spent',
    headline: 'See your shelf in figures',
  },
  {
    gate: 'offline mode',
    open: openTab('Settings'),
    label: 'Offline mode',
    headline: 'Add and edit with no signal',
  },
  {
    gate: 'web access',
    open: openTab('Settings'),
    label: 'Web access',
    headline: 'Open your shelf in any browser',
  },
];

describe.each(GATES)('$gate', ({ open, label, headline }) => {
  const lockedControl = { name: `${label}, Premium feature` };

  test.each(['free', 'expired'])('opens the Paywall in the %s state', async (entitlement) => {
    const { user } = await renderCollection([editions.duneBluray], { entitlement });
    await open(user);

    await user.press(await screen.findByRole('button', lockedControl));

    expect(await screen.findByRole('heading', { name: headline })).toBeOnTheScreen();
  });

  test.each(['trial', 'active', 'grace', 'lifetime'])(
    'is unlocked in the %s state',
    async (entitlement) => {
      const { user } = await renderCollection([editions.duneBluray], { entitlement });

      await open(user);
      await waitFor(() =>
        expect(screen.queryByLabelText(label) ?? screen.queryByText(label)).not.toBeNull(),
      );

      expect(screen.queryByRole('button', lockedControl)).toBeNull();
    },
  );
});
