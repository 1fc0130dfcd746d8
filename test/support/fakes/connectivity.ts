import { act } from '@testing-library/react-native';

export function createFakeConnectivity(isInitiallyOnline: boolean) {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = isInitiallyOnline;
  return {
    getIsOnline: async () => isOnline,
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async setIsOnline(value: boolean) {
      isOnline = value;
      await act(async () => listeners.forEach((listener) => listener(value)));
    },
  };
}
