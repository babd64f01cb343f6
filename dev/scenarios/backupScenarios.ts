import { splitRecoveryCode } from '@/domain/backup/recoveryCode';
import { DEFAULT_SETTINGS } from '@/domain/settings/schema';
import { listRecordKeys } from '@/services/backup/backupRepository';
import { createServices, type Services } from '@/services/createServices';
import { EMPTY_DOCUMENT_FILTER } from '@/services/database/documentListRepository';
import { deleteRecord } from '@/services/database/recordRepository';
import type { DeviceAdapters } from '@/services/device/deviceAdapters';
import { subDays } from 'date-fns';
import { delay } from 'es-toolkit';
import {
  buildManifest,
  createSampleBackup,
  SAMPLE_RECOVERY_CODE,
  writeCraftedBackup,
} from '@/dev/fakes/backupFiles';
import { createFakeClock } from '@/dev/fakes/fakeClock';
import { createFakeSecureStore } from '@/dev/fakes/fakeSecureStore';
import { interceptOperations } from '@/dev/fakes/interceptOperations';
import { seedSampleData } from '@/dev/samples/seedSampleData';
import { setUpSampleCompany } from '@/dev/samples/setUpSampleCompany';
import type { Scenario } from './scenario';

type Seeder = (services: Services) => Promise<void>;

const PICKED_FILE_NAME = 'sample.tidemark';
const CODE_TEXT = splitRecoveryCode(SAMPLE_RECOVERY_CODE).join('-');

function getPickedUri({ fileStore }: DeviceAdapters): string {
  return fileStore.getDocumentUri(`UserDirectory/${PICKED_FILE_NAME}`);
}

/** Seeds the sample data and backs it up `ageDays` ago. The file picker returns that backup. */
async function seedBackup(device: DeviceAdapters, ageDays = 1): Promise<void> {
  const currentTime = device.clock.getCurrentTime();
  const services = await createServices({
    ...device,
    clock: createFakeClock(subDays(currentTime, ageDays)),
  });
  await seedSampleData(services);
  await services.settings.updateSettings({ trialStartedAt: currentTime.toISOString() });
  const backup = await createSampleBackup(services);
  await services.backup.markBackupSaved(backup);
  await device.fileStore.moveFile(backup.uri, getPickedUri(device));
}

async function seedWorkAfterBackup({ device, documents, drafts }: Services): Promise<void> {
  await seedBackup(device, 3);
  const [latestDocument] = await documents.listDocuments(EMPTY_DOCUMENT_FILTER);
  await drafts.duplicateDocument(latestDocument.id);
}

/** The secure store never receives the code of this backup. */
const seedBackupWithoutKey: Seeder = ({ device }) =>
  seedBackup({ ...device, secureStore: createFakeSecureStore() });

const seedNewPhone: Seeder = async (services) => {
  await seedBackupWithoutKey(services);
  await services.database.runTransaction(async (transaction) => {
    for (const key of await listRecordKeys(transaction.orm)) await deleteRecord(transaction, key);
  });
  await services.settings.updateSettings(DEFAULT_SETTINGS);
  await services.files.deleteReleasedFiles();
};

function createDamagedBackupSeeder(damageBytes: (bytes: Uint8Array) => Uint8Array): Seeder {
  return async (services) => {
    const { device } = services;
    await setUpSampleCompany(services);
    const bytes = await device.fileStore.readBytes((await createSampleBackup(services)).uri);
    await device.fileStore.writeBytes(getPickedUri(device), damageBytes(bytes));
  };
}

function createCraftedBackupSeeder(jsonEntries: unknown[]): Seeder {
  return async (services) => {
    await setUpSampleCompany(services);
    await services.backup.confirmRecoveryCode(SAMPLE_RECOVERY_CODE);
    await writeCraftedBackup(services.device, getPickedUri(services.device), jsonEntries);
  };
}

const SCENARIOS: Scenario[] = [
  {
    name: 'backup-recent',
    description: 'Everything was backed up yesterday.',
    seedData: ({ device }) => seedBackup(device),
  },
  {
    name: 'backup-overdue',
    description: 'The last backup is 20 days old, so Home shows the reminder.',
    async seedData(services) {
      await seedBackup(services.device, 20);
      const [draft] = await services.documents.listDocuments({
        ...EMPTY_DOCUMENT_FILTER,
        status: 'draft',
      });
      await services.editorSession.updateDocument(draft.id, (document) => document);
    },
  },
  {
    name: 'backup-key-lost',
    description: `The data moved to this phone without its key. The old code is ${CODE_TEXT}.`,
    seedData: seedBackupWithoutKey,
  },
  {
    name: 'backup-missing-file',
    description: 'The logo file is gone, which a backup reports.',
    async seedData({ device, files, profile }) {
      await seedBackup(device);
      const { logoPath } = (await profile.getProfile()).company;
      if (logoPath) await device.fileStore.deleteFile(files.getUri(logoPath));
    },
  },
  {
    name: 'backup-invalid-record',
    description: 'One document fails its schema, which a backup reports.',
    async seedData({ device, documents, editorSession }) {
      await seedBackup(device);
      const [{ id }] = await documents.listDocuments(EMPTY_DOCUMENT_FILTER);
      await editorSession.updateDocument(id, (document) => ({ ...document, vatRatePercent: 101 }));
    },
  },
  {
    name: 'backup-slow',
    description: 'Backup and restore are slow enough to watch and to cancel.',
    seedData: ({ device }) => seedBackup(device),
    overrideAdapters: ({ fileStore }) => ({
      fileStore: interceptOperations(fileStore, ({ name }) =>
        delay(name === 'readBytes' ? 100 : 0),
      ),
    }),
  },
  {
    name: 'backup-low-space',
    description: 'There is too little free space for a backup or a restore.',
    seedData: ({ device }) => seedBackup(device),
    overrideAdapters: ({ fileStore }) => ({
      fileStore: { ...fileStore, getFreeSpaceBytes: async () => 5_000_000 },
    }),
  },
  {
    name: 'restore-older',
    description: 'The picked backup is older than a document on this phone.',
    seedData: seedWorkAfterBackup,
  },
  {
    name: 'restore-completed',
    description: 'A restore has left an automatic backup.',
    async seedData(services, device) {
      await seedWorkAfterBackup(services);
      await services.backup.restoreBackup({ uri: getPickedUri(device) }, { appearance: 'system' });
    },
  },
  {
    name: 'restore-new-phone',
    description: `A fresh install, with a backup from another phone. Its code is ${CODE_TEXT}.`,
    seedData: seedNewPhone,
  },
  {
    name: 'restore-unreadable',
    description: 'The picked file cannot be opened.',
    seedData: setUpSampleCompany,
  },
  {
    name: 'restore-wrong-format',
    description: 'The picked file is not a backup.',
    seedData: createDamagedBackupSeeder(() => new TextEncoder().encode('%PDF-1.7')),
  },
  {
    name: 'restore-truncated',
    description: 'The picked backup lacks its second half.',
    seedData: createDamagedBackupSeeder((bytes) => bytes.slice(0, Math.floor(bytes.length / 2))),
  },
  {
    name: 'restore-corrupt',
    description: 'The last record of the picked backup is damaged.',
    seedData: createDamagedBackupSeeder((bytes) => bytes.fill(0, -16)),
  },
  {
    name: 'restore-newer-version',
    description: 'The picked backup comes from a newer version.',
    seedData: createCraftedBackupSeeder([buildManifest({ recordSchemaVersion: 99 })]),
  },
  {
    name: 'restore-unsafe-path',
    description: 'The picked backup names a path outside the app’s directories.',
    seedData: createCraftedBackupSeeder([buildManifest(), [{ path: '../a.jpg', sizeBytes: 1 }]]),
  },
  {
    name: 'restore-oversized',
    description: 'The picked backup declares a file of one petabyte.',
    seedData: createCraftedBackupSeeder([
      buildManifest(),
      [{ path: 'photos/a.jpg', sizeBytes: 1e15 }],
    ]),
  },
];

export const BACKUP_SCENARIOS: Scenario[] = SCENARIOS.map((scenario) => ({
  ...scenario,
  overrideAdapters: (device) => ({
    filePicker: {
      ...device.filePicker,
      pickFile: async () => ({ uri: getPickedUri(device), name: PICKED_FILE_NAME }),
    },
    ...scenario.overrideAdapters?.(device),
  }),
}));
