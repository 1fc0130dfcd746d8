import { createStore, useStore, type StoreApi } from 'zustand';
import type { Entitlement } from '../../src/services/billing';
import type { AppServices } from '../../src/services/types';
import { createPlaceholderAdSlot } from '../ads/placeholderAdSlot';
import { linkBillingToAccount } from '../billing/accountBilling';
import { createFakeBilling, type EntitlementPreset } from '../billing/fakeBilling';
import { loadDevSettings, type DevSettings, type DevSettingsStore } from './devSettings';
import { fillSampleCollection } from './sampleCollection';
import { createSwitchableCamera } from './switchableCamera';
import { createSwitchableNetwork } from './switchableNetwork';

export type HostServices = Omit<AppServices, 'billing' | 'AdSlot'>;

/** What the dev panel and the browser tests can do to the app from outside. */
export interface DevControls {
  updateSettings(changes: Partial<DevSettings>): void;
  scanBarcode(code: string): void;
  setEntitlement(entitlement: EntitlementPreset | Entitlement): Promise<void>;
  fillSampleCollection(): Promise<void>;
  relaunchApp(): void;
}

export interface DevEnvironment {
  services: AppServices;
  controls: DevControls;
  settings: DevSettingsStore;
  launchCount: StoreApi<number>;
}

/** Hands the stand-ins and switches to the services of a phone or a browser. */
export async function createDevEnvironment(host: HostServices): Promise<DevEnvironment> {
  const settings = await loadDevSettings(host.settingsStorage);
  const launchCount = createStore(() => 0);
  const camera = createSwitchableCamera(host.camera, settings);
  const connectedHost = { ...host, ...createSwitchableNetwork(host, settings) };
  const store = createFakeBilling(host.settingsStorage, () => {
    const { network, billingOutcome } = settings.getState();
    return network === 'offline' ? 'unreachable' : billingOutcome;
  });
  const billing = linkBillingToAccount(store, connectedHost);
  const useAdState = (): DevSettings['adState'] => useStore(settings, ({ adState }) => adState);
  const services: AppServices = {
    ...connectedHost,
    camera,
    billing,
    AdSlot: createPlaceholderAdSlot(useAdState),
  };

  // The app reads the entitlement and the database at launch, and cannot see outside changes.
  const relaunchApp = (): void => launchCount.setState((count) => count + 1);

  const controls: DevControls = {
    updateSettings: (changes) => settings.setState(changes),
    scanBarcode: camera.scanBarcode,
    async setEntitlement(entitlement) {
      await billing.setEntitlement(entitlement);
      relaunchApp();
    },
    async fillSampleCollection() {
      await fillSampleCollection({ ...services, fetch: host.fetch });
      relaunchApp();
    },
    relaunchApp,
  };
  return { services, controls, settings, launchCount };
}
