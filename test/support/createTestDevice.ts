import { mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { rejectDiskWrite } from '@/dev/fakes/fullDisk';
import type { OperationInterceptor } from '@/dev/fakes/interceptOperations';
import { createNodeDevice, type NodeDevice } from '@/dev/node/createNodeDevice';
import { createNodeFileStore } from '@/dev/node/nodeFileStore';
import type { DeviceAdapters } from '@/services/device/deviceAdapters';
import { startAppProcess } from './appProcess';

export interface TestDevice extends NodeDevice {
  /** Fails each file and SQL write of the app with the phone's own error. */
  isDiskFull: boolean;
  freeSpaceBytes: number;
  /** Runs before each SQL, file, image and print operation of the app. May throw or kill it. */
  onOperation: OperationInterceptor | null;
  /** Kills the running app process, if any, and returns the adapters of a new one. */
  startProcess(): DeviceAdapters;
  /** Discards the open transaction. No later operation of the app reaches the disk or settles. */
  killProcess(): void;
  /** Kills the app and changes the absolute URI of every file, as an iOS app update does. */
  moveContainer(): void;
  /** Deletes the files. Runs automatically after the last test of a file. */
  dispose(): void;
}

const devices = new Set<TestDevice>();

afterAll(() => devices.forEach((device) => device.dispose()));

/** A phone in a temporary directory: real SQLite, files and images, and controllable fakes. */
export function createTestDevice<Overrides extends Partial<DeviceAdapters>>(overrides?: Overrides) {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'tidemark-test-'));
  let containerDirectory = mkdtempSync(path.join(rootDirectory, 'container-'));
  let appProcess: ReturnType<typeof startAppProcess> | null = null;

  const device: TestDevice = {
    ...createNodeDevice({
      ...createNodeFileStore(containerDirectory),
      getDocumentUri: (file) => createNodeFileStore(containerDirectory).getDocumentUri(file),
      getCacheUri: (file) => createNodeFileStore(containerDirectory).getCacheUri(file),
      getFreeSpaceBytes: async () => (device.isDiskFull ? 0 : device.freeSpaceBytes),
    }),
    isDiskFull: false,
    freeSpaceBytes: 32e9,
    onOperation: null,
    startProcess() {
      device.killProcess();
      appProcess = startAppProcess(device, (operation) => {
        if (device.isDiskFull) rejectDiskWrite(operation);
        return device.onOperation?.(operation);
      });
      return appProcess.adapters;
    },
    killProcess: () => appProcess?.kill(),
    moveContainer() {
      device.killProcess();
      renameSync(containerDirectory, `${containerDirectory}-moved`);
      containerDirectory = `${containerDirectory}-moved`;
    },
    dispose() {
      device.killProcess();
      devices.delete(device);
      rmSync(rootDirectory, { recursive: true, force: true, maxRetries: 3 });
    },
  };
  devices.add(device);
  return Object.assign(device, overrides);
}
