import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import DeviceInfo from 'react-native-device-info';

import type { AppServices } from '../types';
import { authBrowser } from './authBrowser';
import { barcodeDecoder } from './barcodeDecoder';
import type { BuildSettings } from './buildSettings';
import { createCameraService } from './camera';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { createDatabase } from './database';
import { DatePicker } from './DatePicker';
import { documentPicker } from './documentPicker';
import { createFileStorage } from './fileStorage';
import { createFileTransfer } from './fileTransfer';
import { haptics } from './haptics';
import { createImagePicker } from './imagePicker';
import { imageResizer } from './imageResizer';
import { createSecureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';
import { createStorageDirectory } from './storageDirectory';

/** Each entry point adds its own billing service and ad slot. */
export type NativeServices = Omit<AppServices, 'billing' | 'AdSlot'>;

export function createNativeServices({ apiUrl, sentryDsn }: BuildSettings): NativeServices {
  // Created first, so that a failure in the rest of the startup is reported.
  const crashReporter = createCrashReporter(sentryDsn);
  const camera = createCameraService();
  const storageDirectory = createStorageDirectory();

  return {
    apiUrl,
    fetch: (request) => fetch(request),

    database: createDatabase('cinerayon.db'),
    settingsStorage: AsyncStorage,
    secureStorage: createSecureStorage(AsyncStorage),

    camera,
    barcodeDecoder,

    imagePicker: createImagePicker(camera),
    imageResizer,
    fileStorage: createFileStorage(storageDirectory),
    fileTransfer: createFileTransfer(storageDirectory),
    documentPicker,
    shareSheet,

    DatePicker,
    authBrowser,
    clipboard: { copyText: (text) => Clipboard.setString(text) },
    connectivity: createConnectivity(),
    crashReporter,
    device: {
      appVersion: DeviceInfo.getVersion(),
      getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
    },
    haptics,
    splashScreen: { hide: () => void BootSplash.hide({ fade: true }) },
    systemSettings: { openAppSettings: () => Linking.openSettings() },
  };
}
