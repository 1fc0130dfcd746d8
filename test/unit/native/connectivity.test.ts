import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createConnectivity } from '../../../src/services/native/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  fetch: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as online %s', async (isConnected, expected) => {
  jest.mocked(NetInfo.fetch).mockResolvedValue({ isConnected } as NetInfoState);

  expect(await createConnectivity().getIsOnline()).toBe(expected);
});

test('notifies a subscriber of a lost connection', () => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  emitState({ isConnected: false } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(false);
});

test('disables the reachability requests to a third party', () => {
  createConnectivity();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});
