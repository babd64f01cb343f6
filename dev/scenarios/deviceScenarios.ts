import type { ImagePickResult } from '@/services/device/imagePicker';
import { delay } from 'es-toolkit';
import { createFakeLocationProvider } from '@/dev/fakes/fakeLocationProvider';
import { rejectDiskWrite } from '@/dev/fakes/fullDisk';
import { interceptOperations } from '@/dev/fakes/interceptOperations';
import { createPendingPromise } from '@/dev/fakes/pendingPromise';
import { seedSampleData } from '@/dev/samples/seedSampleData';
import type { Scenario } from './scenario';

async function denyPick(): Promise<ImagePickResult> {
  return { status: 'denied' };
}

const SAMPLE_DATA_SCENARIOS: Omit<Scenario, 'seedData'>[] = [
  { name: 'sample-data', description: 'A company with equipment and documents of every type.' },
  {
    name: 'no-signal',
    description: 'The position is found, but the address lookup fails.',
    overrideAdapters: () => ({
      locationProvider: createFakeLocationProvider({ geocoderOutcome: 'rejected' }),
    }),
  },
  {
    name: 'location-timeout',
    description: 'The position never arrives.',
    overrideAdapters: () => ({ locationProvider: createFakeLocationProvider({ position: null }) }),
  },
  {
    name: 'location-approximate',
    description: 'Only an approximate position is allowed.',
    overrideAdapters: () => ({
      locationProvider: createFakeLocationProvider({ permission: 'approximate' }),
    }),
  },
  {
    name: 'permission-denied',
    description: 'The camera, the photo library and location are all denied.',
    overrideAdapters: ({ imagePicker }) => ({
      imagePicker: { ...imagePicker, takePhoto: denyPick, pickImages: denyPick },
      locationProvider: createFakeLocationProvider({ permission: 'denied' }),
    }),
  },
  {
    name: 'camera-denied',
    description: 'Only the camera is denied.',
    overrideAdapters: ({ imagePicker }) => ({
      imagePicker: { ...imagePicker, takePhoto: denyPick },
    }),
  },
  {
    name: 'library-denied',
    description: 'Only the photo library is denied.',
    overrideAdapters: ({ imagePicker }) => ({
      imagePicker: { ...imagePicker, pickImages: denyPick },
    }),
  },
  {
    name: 'slow-device',
    description: 'Each image encoding and print takes two seconds longer.',
    overrideAdapters: ({ imageProcessor, printer }) => ({
      imageProcessor: interceptOperations(imageProcessor, () => delay(2000)),
      printer: interceptOperations(printer, () => delay(2000)),
    }),
  },
  {
    name: 'no-mail-account',
    description: 'The device has no mail account.',
    overrideAdapters: ({ mailComposer }) => ({
      mailComposer: { ...mailComposer, isAvailable: async () => false },
    }),
  },
  {
    name: 'print-timeout',
    description: 'The printer never answers.',
    overrideAdapters: () => ({ printer: { printToPdf: createPendingPromise } }),
  },
  {
    name: 'disk-full',
    description: 'No photo, signature or PDF can be written.',
    overrideAdapters: ({ fileStore, imageProcessor, printer }) => ({
      fileStore: {
        ...interceptOperations(fileStore, rejectDiskWrite),
        getFreeSpaceBytes: async () => 0,
      },
      imageProcessor: interceptOperations(imageProcessor, rejectDiskWrite),
      printer: interceptOperations(printer, rejectDiskWrite),
    }),
  },
  {
    name: 'database-full',
    description: 'Every save fails for lack of space.',
    overrideAdapters: (device) => ({
      openSqlConnection: async () =>
        interceptOperations(await device.openSqlConnection(), rejectDiskWrite),
    }),
  },
];

export const DEVICE_SCENARIOS: Scenario[] = [
  { name: 'first-run', description: 'A fresh install.' },
  ...SAMPLE_DATA_SCENARIOS.map((scenario): Scenario => ({ ...scenario, seedData: seedSampleData })),
  {
    name: 'database-corrupt',
    description: 'The database cannot be opened.',
    overrideAdapters: () => ({
      openSqlConnection: () => Promise.reject(new Error('Error code 26: file is not a database')),
    }),
  },
];
