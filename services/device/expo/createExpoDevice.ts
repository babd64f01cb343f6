import type { DeviceAdapters } from '@/services/device/deviceAdapters';
import { createExpoCryptoProvider } from './expoCryptoProvider';
import { createExpoFilePicker } from './expoFilePicker';
import { createExpoFileStore } from './expoFileStore';
import { createExpoHaptics } from './expoHaptics';
import { createExpoImagePicker } from './expoImagePicker';
import { createExpoImageProcessor } from './expoImageProcessor';
import { createExpoLocationProvider } from './expoLocationProvider';
import { createExpoMailComposer } from './expoMailComposer';
import { createExpoPrinter } from './expoPrinter';
import { createExpoSecureStore } from './expoSecureStore';
import { createExpoShareSheet } from './expoShareSheet';
import { openExpoSqlConnection } from './expoSqlConnection';
import { createExpoSystemLinks } from './expoSystemLinks';

/** Returns the adapters over Expo's own packages. The entry point adds the three local modules. */
export function createExpoDevice(): Omit<
  DeviceAdapters,
  'entitlements' | 'roomScan' | 'syncStore'
> {
  const fileStore = createExpoFileStore();

  return {
    openSqlConnection: openExpoSqlConnection,
    clock: { getCurrentTime: () => new Date() },
    cryptoProvider: createExpoCryptoProvider(),
    filePicker: createExpoFilePicker(fileStore),
    fileStore,
    haptics: createExpoHaptics(),
    imagePicker: createExpoImagePicker(),
    imageProcessor: createExpoImageProcessor(),
    locationProvider: createExpoLocationProvider(),
    mailComposer: createExpoMailComposer(),
    printer: createExpoPrinter(),
    secureStore: createExpoSecureStore(),
    shareSheet: createExpoShareSheet(),
    systemLinks: createExpoSystemLinks(),
  };
}
