import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import type { DeviceAdapters } from '@/services/device/deviceAdapters';
import type { FileStore } from '@/services/device/fileStore';
import { createFakeClock, type FakeClock } from '@/dev/fakes/fakeClock';
import { createFakeEntitlements } from '@/dev/fakes/fakeEntitlements';
import { createFakeFilePicker, type FakeFilePicker } from '@/dev/fakes/fakeFilePicker';
import { createFakeHaptics, type FakeHaptics } from '@/dev/fakes/fakeHaptics';
import { createFakeImagePicker, type FakeImagePicker } from '@/dev/fakes/fakeImagePicker';
import {
  createFakeLocationProvider,
  type FakeLocationProvider,
} from '@/dev/fakes/fakeLocationProvider';
import { createFakeMailComposer, type FakeMailComposer } from '@/dev/fakes/fakeMailComposer';
import { createFakePrinter, type FakePrinter } from '@/dev/fakes/fakePrinter';
import { createFakeSecureStore, type FakeSecureStore } from '@/dev/fakes/fakeSecureStore';
import { createFakeShareSheet, type FakeShareSheet } from '@/dev/fakes/fakeShareSheet';
import { createFakeSystemLinks, type FakeSystemLinks } from '@/dev/fakes/fakeSystemLinks';
import { createNodeCryptoProvider } from './nodeCryptoProvider';
import { openNodeSqlConnection, type NodeSqlConnection } from './nodeSqlConnection';
import { createSharpImageProcessor } from './sharpImageProcessor';

export interface NodeDevice extends DeviceAdapters {
  openSqlConnection(): Promise<NodeSqlConnection>;
  clock: FakeClock;
  entitlements: ReturnType<typeof createFakeEntitlements>;
  filePicker: FakeFilePicker;
  haptics: FakeHaptics;
  imagePicker: FakeImagePicker;
  locationProvider: FakeLocationProvider;
  mailComposer: FakeMailComposer;
  printer: FakePrinter;
  secureStore: FakeSecureStore;
  shareSheet: FakeShareSheet;
  systemLinks: FakeSystemLinks;
}

/** Real SQLite, image encoding and cryptography over a Node `fileStore`, and fakes for the rest. */
export function createNodeDevice(fileStore: FileStore): NodeDevice {
  return {
    async openSqlConnection() {
      const databasePath = fileURLToPath(fileStore.getDocumentUri('SQLite/tidemark.db'));
      mkdirSync(path.dirname(databasePath), { recursive: true });
      return openNodeSqlConnection(databasePath);
    },
    clock: createFakeClock(),
    cryptoProvider: createNodeCryptoProvider(),
    entitlements: createFakeEntitlements(),
    filePicker: createFakeFilePicker(fileStore),
    fileStore,
    haptics: createFakeHaptics(),
    imagePicker: createFakeImagePicker(),
    imageProcessor: createSharpImageProcessor(fileStore),
    locationProvider: createFakeLocationProvider(),
    mailComposer: createFakeMailComposer(fileStore),
    printer: createFakePrinter(fileStore),
    secureStore: createFakeSecureStore(),
    shareSheet: createFakeShareSheet(fileStore),
    systemLinks: createFakeSystemLinks(),
    roomScan: null,
    syncStore: null,
  };
}
