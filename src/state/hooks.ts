import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { AppServices } from '../services/types';
import type { Preferences } from './preferences';
import { useRuntime } from './RuntimeProvider';
import type { Session } from './session';
import type { Toast } from './toasts';

export function useServices(): AppServices {
  return useRuntime().services;
}

export function useIsOnline(): boolean {
  return useStore(useRuntime().connectivityStore, (state) => state.isOnline);
}

/** Returns the signed-in account, or null. */
export function useAccount(): Session['account'] | null {
  return useStore(useRuntime().sessionStore, (state) => state.session?.account ?? null);
}

/** Like useState, for one stored preference. */
export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const { preferencesStore } = useRuntime();
  const value = useStore(preferencesStore, (preferences) => preferences[key]);
  const setValue = useCallback(
    (newValue: Preferences[Key]): void => preferencesStore.setState({ [key]: newValue }),
    [preferencesStore, key],
  );
  return [value, setValue];
}

export function useShowToast(): (toast: Toast) => void {
  const { toastStore } = useRuntime();
  return useCallback((toast: Toast): void => toastStore.setState({ toast }), [toastStore]);
}
