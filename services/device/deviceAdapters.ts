import type { Clock } from './clock';
import type { CryptoProvider } from './cryptoProvider';
import type { Entitlements } from './entitlements';
import type { FilePicker } from './filePicker';
import type { FileStore } from './fileStore';
import type { Haptics } from './haptics';
import type { ImagePicker } from './imagePicker';
import type { ImageProcessor } from './imageProcessor';
import type { LocationProvider } from './locationProvider';
import type { MailComposer } from './mailComposer';
import type { Printer } from './printer';
import type { RoomScan } from './roomScan';
import type { SecureStore } from './secureStore';
import type { ShareSheet } from './shareSheet';
import type { SqlConnection } from './sqlConnection';
import type { SyncStore } from './syncStore';
import type { SystemLinks } from './systemLinks';

/** Every device capability that the services use. An entry point builds one and passes it to `App`. */
export interface DeviceAdapters {
  openSqlConnection(): Promise<SqlConnection>;
  clock: Clock;
  cryptoProvider: CryptoProvider;
  entitlements: Entitlements;
  filePicker: FilePicker;
  fileStore: FileStore;
  haptics: Haptics;
  imagePicker: ImagePicker;
  imageProcessor: ImageProcessor;
  locationProvider: LocationProvider;
  mailComposer: MailComposer;
  printer: Printer;
  secureStore: SecureStore;
  shareSheet: ShareSheet;
  systemLinks: SystemLinks;
  /** Null on a device that cannot scan. */
  roomScan: RoomScan | null;
  /** Null on a device without iCloud. */
  syncStore: SyncStore | null;
}
