import type { AdSlot } from './adSlot';
import type { BillingService } from './billing';
import type { BarcodeDecoder, CameraService } from './camera';
import type {
  AuthBrowser,
  Clipboard,
  Connectivity,
  CrashReporter,
  DatePicker,
  DeviceDetails,
  Haptics,
  SplashScreen,
  SystemSettings,
} from './device';
import type {
  DocumentPicker,
  FileStorage,
  FileTransfer,
  ImagePicker,
  ImageResizer,
  ShareSheet,
} from './files';
import type { KeyValueStorage, SqlDatabase } from './storage';

/** Everything that the app takes from its host. Each entry point hands in one implementation. */
export interface AppServices {
  /** Origin of the API, with no trailing slash. */
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;

  database: SqlDatabase;
  settingsStorage: KeyValueStorage;
  secureStorage: KeyValueStorage;

  camera: CameraService;
  barcodeDecoder: BarcodeDecoder;

  imagePicker: ImagePicker;
  imageResizer: ImageResizer;
  fileStorage: FileStorage;
  fileTransfer: FileTransfer;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;

  DatePicker: DatePicker;
  authBrowser: AuthBrowser;
  clipboard: Clipboard;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  device: DeviceDetails;
  haptics: Haptics;
  splashScreen: SplashScreen;
  systemSettings: SystemSettings;

  billing: BillingService;
  AdSlot: AdSlot;
}
