import { version } from '../../../package.json';
import type { Connectivity } from '../../../src/services/device';
import type { KeyValueStorage } from '../../../src/services/storage';
import type { HostServices } from '../../controls/devEnvironment';
import { authBrowser } from './authBrowser';
import { barcodeDecoder } from './barcodes';
import { camera } from './camera';
import { openPersistedDatabase } from './database';
import { createFileServices } from './files';
import { imageResizer } from './images';
import { openPreviewStorage } from './indexedDb';
import { DatePicker, documentPicker, imagePicker, shareSheet } from './pickers';

function createLocalStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async (key) => localStorage.removeItem(keyPrefix + key),
  };
}

const connectivity: Connectivity = {
  getIsOnline: async () => navigator.onLine,
  subscribe(listener) {
    const subscription = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: subscription.signal });
    window.addEventListener('offline', () => listener(false), { signal: subscription.signal });
    return () => subscription.abort();
  },
};

export async function createBrowserServices(): Promise<HostServices> {
  const storage = await openPreviewStorage();
  return {
    // Vite forwards API paths to the server.
    apiUrl: location.origin,
    fetch: (request) => fetch(request),
    database: await openPersistedDatabase(storage),
    settingsStorage: createLocalStorage('settings:'),
    secureStorage: createLocalStorage('secure:'),
    camera,
    barcodeDecoder,
    imagePicker,
    imageResizer,
    ...(await createFileServices(storage)),
    documentPicker,
    shareSheet,
    DatePicker,
    authBrowser,
    clipboard: { copyText: (text) => void navigator.clipboard.writeText(text).catch(console.warn) },
    connectivity,
    crashReporter: { reportError: (error, operation) => console.error(operation, error) },
    device: { appVersion: version, getLocale: () => navigator.language },
    haptics: { play: (pattern) => console.debug('haptics', pattern) },
    splashScreen: { hide: () => document.body.setAttribute('data-launched', '') },
    systemSettings: {
      openAppSettings: async () =>
        alert('A phone opens its system settings here. Use the dev panel to allow the camera.'),
    },
  };
}
