import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { KeyValueStorage } from '../storage';
import { runOnce } from './runOnce';

const SERVICE_PREFIX = 'app.cinerayon.';
const INSTALL_MARKER_KEY = 'isKeychainInitialized';

/**
 * iOS keeps keychain entries after an uninstall but deletes `settingsStorage`. A missing marker
 * therefore means that every entry belongs to an earlier install.
 */
async function deleteStaleEntries(settingsStorage: KeyValueStorage): Promise<void> {
  if ((await settingsStorage.getItem(INSTALL_MARKER_KEY)) !== null) {
    return;
  }
  const services = await getAllGenericPasswordServices();
  for (const service of services.filter((name) => name.startsWith(SERVICE_PREFIX))) {
    await resetGenericPassword({ service });
  }
  await settingsStorage.setItem(INSTALL_MARKER_KEY, 'true');
}

/** Stores each key as its own keychain service, since a service holds one password. */
export function createSecureStorage(settingsStorage: KeyValueStorage): KeyValueStorage {
  const initializeKeychain = runOnce(() => deleteStaleEntries(settingsStorage));

  return {
    async getItem(key: string): Promise<string | null> {
      await initializeKeychain();
      const credentials = await getGenericPassword({ service: SERVICE_PREFIX + key });
      return credentials === false ? null : credentials.password;
    },

    async setItem(key: string, value: string): Promise<void> {
      await initializeKeychain();
      const result = await setGenericPassword(key, value, {
        service: SERVICE_PREFIX + key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (result === false) {
        throw new Error(`The keychain refused to store key "${key}"`);
      }
    },

    async removeItem(key: string): Promise<void> {
      await initializeKeychain();
      await resetGenericPassword({ service: SERVICE_PREFIX + key });
    },
  };
}
