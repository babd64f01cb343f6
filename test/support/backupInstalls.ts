import { createHash, randomBytes } from 'node:crypto';
import { createSampleBackup, SAMPLE_RECOVERY_CODE } from '@/dev/fakes/backupFiles';
import { FILE_DIRECTORIES } from '@/domain/primitives';
import { listRecordFilePaths } from '@/domain/records/filePaths';
import { listRecordKeys } from '@/services/backup/backupRepository';
import { readRecord, writeRecord } from '@/services/database/recordRepository';
import { buildCompany, buildEngineer } from '@/test/builders/catalogBuilders';
import { buildDocument, buildPhoto } from '@/test/builders/documentBuilders';
import { createTestServices } from './createTestServices';

export const OTHER_RECOVERY_CODE = 'ZYXWVTSRQPNMKJHGFEDCBA98765432V3';

export const PROFILE_RECORDS = [
  { kind: 'company', value: buildCompany() },
  { kind: 'engineer', value: buildEngineer() },
];

/** A draft whose photo files are named after `id`. */
export function buildPhotoDocumentRecord(id) {
  return { kind: 'document', value: buildDocument({ id, photos: [buildPhoto({ id })] }) };
}

/** Launches a new install that holds a profile and `records`, with random bytes in each file. */
export async function createInstall(records = []) {
  const install = await createTestServices();
  const { database, files } = install.services;
  for (const record of [...PROFILE_RECORDS, ...records]) {
    for (const path of listRecordFilePaths(record)) {
      await install.device.fileStore.writeBytes(files.getUri(path), randomBytes(2_000));
    }
    await database.runTransaction((transaction) => writeRecord(transaction, record));
  }
  return install;
}

/** Backs up `services`, and returns the source that another install restores from. */
export async function createBackupSource(services) {
  const { uri } = await createSampleBackup(services);
  return { uri, recoveryCode: SAMPLE_RECOVERY_CODE };
}

export function restoreBackup(services, source, options = {}) {
  return services.backup.restoreBackup(source, { appearance: 'system', ...options });
}

/** Returns every record, and the SHA-256 digest of every stored file whether referenced or not. */
export async function readUserData({ database, device: { fileStore }, files }) {
  const records = await database.runQuery(async (orm) =>
    Promise.all((await listRecordKeys(orm)).map((key) => readRecord(orm, key))),
  );
  const fileDigests = {};
  for (const directory of FILE_DIRECTORIES) {
    for (const name of await fileStore.listFileNames(files.getUri(directory))) {
      const bytes = await fileStore.readBytes(files.getUri(`${directory}/${name}`));
      fileDigests[`${directory}/${name}`] = createHash('sha256').update(bytes).digest('hex');
    }
  }
  return { records, fileDigests };
}
