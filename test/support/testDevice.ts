import { createPlaceholderAdSlot, type AdState } from '../../dev/ads/placeholderAdSlot';
import {
  createFakeBilling,
  type BillingOutcome,
  type EntitlementPreset,
} from '../../dev/billing/fakeBilling';
import type { Entitlement } from '../../src/services/billing';
import type { CameraPermission } from '../../src/services/camera';
import type { ShareSheet } from '../../src/services/files';
import type { AppServices } from '../../src/services/types';
import { createStandInApi, type StandInApi } from './api/standInApi';
import { createTestDatabase } from './database';
import { createFakeCamera } from './fakes/camera';
import { createFakeConnectivity } from './fakes/connectivity';
import {
  createFakeFileStorage,
  createFakeFileSystem,
  createFakeFileTransfer,
  createFakeImageResizer,
} from './fakes/files';
import { createFakeDocumentPicker, createFakeImageServices, FakeDatePicker } from './fakes/pickers';
import { createMemoryStorage } from './fakes/storage';

export interface TestDeviceOptions {
  /** Pass one instance to two devices to have them share a server. */
  api?: StandInApi;
  locale?: string;
  isOnline?: boolean;
  cameraPermission?: CameraPermission;
  entitlement?: EntitlementPreset | Entitlement;
  adState?: AdState;
}

/** Returns a fake for every service, each with its own controls, on empty storage. */
export async function createTestDevice({
  api = createStandInApi(),
  locale = 'en-US',
  isOnline = true,
  cameraPermission = 'granted',
  entitlement = 'free',
  adState = 'loaded',
}: TestDeviceOptions = {}) {
  const fileSystem = createFakeFileSystem();
  const connectivity = createFakeConnectivity(isOnline);

  let billingOutcome: BillingOutcome = 'purchased';
  const billing = createFakeBilling(createMemoryStorage(), () => billingOutcome);
  await billing.setEntitlement(entitlement);

  async function fetchWhenOnline(request: Request) {
    if (!(await connectivity.getIsOnline())) throw new TypeError('Network request failed');
    return api.fetch(request);
  }

  const services = {
    apiUrl: api.url,
    fetch: fetchWhenOnline,
    database: await createTestDatabase(),
    settingsStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    camera: createFakeCamera(cameraPermission),
    ...createFakeImageServices(fileSystem),
    imageResizer: createFakeImageResizer(fileSystem),
    fileStorage: createFakeFileStorage(fileSystem),
    fileTransfer: createFakeFileTransfer(fileSystem, fetchWhenOnline),
    documentPicker: createFakeDocumentPicker(fileSystem),
    shareSheet: {
      shareTextFile: jest.fn<
        Promise<'shared' | 'cancelled'>,
        Parameters<ShareSheet['shareTextFile']>
      >(async () => 'shared'),
    },
    DatePicker: FakeDatePicker,
    authBrowser: {
      redirectUri: 'cinerayon://auth/callback',
      openAuthSession: jest.fn(async (_url: string): Promise<string | null> => null),
    },
    clipboard: { copyText: jest.fn() },
    connectivity,
    crashReporter: { reportError: jest.fn() },
    device: { appVersion: '1.0.0', getLocale: () => locale },
    haptics: { play: jest.fn() },
    splashScreen: { hide: jest.fn() },
    systemSettings: { openAppSettings: jest.fn(async () => {}) },
    billing: {
      ...billing,
      setOutcome(outcome: BillingOutcome) {
        billingOutcome = outcome;
      },
    },
    AdSlot: createPlaceholderAdSlot(() => adState),
  } satisfies AppServices;

  return { services, api, fileSystem };
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;
