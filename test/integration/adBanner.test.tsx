import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { HouseAdSlot } from '../../src/features/ads/HouseAdSlot';
import { editions } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { renderCollection } from '../support/renderCollection';
import { createTestDevice } from '../support/testDevice';

const BANNER_LABEL = 'Advertisement';

async function createDeviceWithSlot(AdSlot, options) {
  const device = await createTestDevice(options);
  device.services.AdSlot = AdSlot;
  return device;
}

test.each(['Collection', 'Search'])('%s has one banner', async (name) => {
  const { user } = await renderApp();

  await user.press(screen.getByRole('tab', { name }));

  expect(await screen.findAllByLabelText(BANNER_LABEL)).toHaveLength(1);
});

test.each(['Scan', 'Stats', 'Settings'])('%s has no banner', async (name) => {
  const { user } = await renderApp();
  await screen.findByLabelText(BANNER_LABEL);

  await user.press(screen.getByRole('tab', { name }));

  expect(screen.queryByLabelText(BANNER_LABEL)).toBeNull();
});

test.each([
  ['Edition Detail', /^Dune, /, 'Condition'],
  ['the Paywall', /^Advertisement, /, 'Restore Purchases'],
])('%s has no banner', async (_screenName, buttonName, expectedText) => {
  const { user } = await renderCollection([editions.duneBluray]);

  await user.press(await screen.findByRole('button', { name: buttonName }));
  await screen.findByText(expectedText);

  expect(screen.queryByLabelText(BANNER_LABEL)).toBeNull();
});

test.each(['trial', 'active', 'grace', 'lifetime'])(
  'the slot never renders for the %s state, even on a first launch',
  async (entitlement) => {
    const AdSlot = jest.fn(() => null);

    await renderCollection([editions.duneBluray], {
      device: await createDeviceWithSlot(AdSlot, { entitlement }),
    });

    expect(AdSlot).not.toHaveBeenCalled();
  },
);

test('the slot receives no collection data', async () => {
  const AdSlot = jest.fn(() => null);

  await renderCollection([editions.duneBluray], { device: await createDeviceWithSlot(AdSlot) });

  expect(AdSlot.mock.lastCall[0]).toEqual({
    placement: 'collection',
    onLoadError: expect.any(Function),
    onOpenPaywall: expect.any(Function),
  });
});

test('a slot that fails gives way to the house ad', async () => {
  await renderApp({ adState: 'failed' });

  expect(await screen.findByText('Your shelf, without ads')).toBeOnTheScreen();
});

test('a slot that throws leaves the screen working', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = await createDeviceWithSlot(() => {
    throw new Error('slot failure');
  });

  await renderCollection([editions.duneBluray], { device });

  expect(screen.getByRole('button', { name: /^Dune, / })).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('the house ad opens the Paywall on its feature', async () => {
  const { user } = await renderApp({ device: await createDeviceWithSlot(HouseAdSlot) });

  await user.press(await screen.findByRole('button', { name: /^Advertisement, / }));

  expect(await screen.findByRole('heading', { name: 'Your shelf, without ads' })).toBeOnTheScreen();
});

test('the banner hides while the keyboard is up', async () => {
  await renderApp();
  await screen.findByLabelText(BANNER_LABEL);

  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }),
  );

  await waitFor(() => expect(screen.queryByLabelText(BANNER_LABEL)).toBeNull());
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}));
});
