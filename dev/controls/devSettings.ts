import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStorage } from '../../src/services/storage';
import type { AdState } from '../ads/placeholderAdSlot';
import type { BillingOutcome } from '../billing/fakeBilling';

export const NETWORK_STATES = ['online', 'offline'] as const;
export const CAMERA_STATES = ['available', 'unasked', 'denied', 'missing'] as const;

export interface DevSettings {
  network: (typeof NETWORK_STATES)[number];
  camera: (typeof CAMERA_STATES)[number];
  billingOutcome: BillingOutcome;
  adState: AdState;
}

export type DevSettingsStore = StoreApi<DevSettings>;

const STORAGE_KEY = 'dev.settings';

const DEFAULT_SETTINGS: DevSettings = {
  network: 'online',
  camera: 'available',
  billingOutcome: 'purchased',
  adState: 'loaded',
};

/** The settings persist, so that a launch with no network or no camera can be tried. */
export async function loadDevSettings(storage: KeyValueStorage): Promise<DevSettingsStore> {
  const storedSettings: Partial<DevSettings> = JSON.parse(
    (await storage.getItem(STORAGE_KEY)) ?? '{}',
  );
  const store = createStore(() => ({ ...DEFAULT_SETTINGS, ...storedSettings }));
  store.subscribe((settings) => void storage.setItem(STORAGE_KEY, JSON.stringify(settings)));
  return store;
}
