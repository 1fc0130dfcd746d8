import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildEntitlement } from '../../dev/billing/fakeBilling';
import { editions } from '../support/fixtures';
import { renderCollection } from '../support/renderCollection';

const UNLOCKED_CHIP = { name: 'Format' };
const LOCKED_CHIP = { name: 'Format, Premium feature' };

function buildExpiringPlan(remainingMs) {
  return {
    ...buildEntitlement('active'),
    expiresAt: new Date(Date.now() + remainingMs).toISOString(),
  };
}

afterEach(() => jest.useRealTimers());

test('the last known entitlement holds while billing is unreachable', async () => {
  const { services, restart } = await renderCollection([editions.duneBluray], {
    entitlement: 'active',
  });

  services.billing.setOutcome('unreachable');
  await restart();

  expect(await screen.findByRole('button', UNLOCKED_CHIP)).toBeOnTheScreen();
});

test('the last known entitlement ends at its expiry, with no restart', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const { services } = await renderCollection([editions.duneBluray], {
    entitlement: buildExpiringPlan(60_000),
  });
  await screen.findByRole('button', UNLOCKED_CHIP);
  services.billing.setOutcome('unreachable');

  await act(() => jest.advanceTimersByTimeAsync(62_000));

  expect(await screen.findByLabelText('Advertisement')).toBeOnTheScreen();
});

test('a return to the foreground refreshes the entitlement', async () => {
  AppState.addEventListener.mockClear();
  const { services } = await renderCollection([editions.duneBluray]);
  await screen.findByRole('button', LOCKED_CHIP);
  await services.billing.setEntitlement('lifetime');

  await act(async () => {
    for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
      if (eventName === 'change') listener('active');
    }
  });

  expect(await screen.findByRole('button', UNLOCKED_CHIP)).toBeOnTheScreen();
});

test('a favorite is hidden after expiry', async () => {
  await renderCollection([{ edition: editions.duneBluray, favorite: true }], {
    entitlement: 'expired',
  });

  await waitFor(() =>
    expect(screen.getByRole('button', { name: /^Dune, / })).toHaveAccessibleName(
      'Dune, Blu-ray, 2021, Owned ×1',
    ),
  );
});
