import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Connectivity } from '../device';

/** An unknown state counts as online, so that it never makes the collection read-only. */
function isOnline(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createConnectivity(): Connectivity {
  // By default, the library polls a Google server on iOS. The app only needs the link state.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    getIsOnline: async () => isOnline(await NetInfo.fetch()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isOnline(state))),
  };
}
