import { invariant } from 'es-toolkit';
import type { IndexedFile, Manifest } from '@/domain/backup/schema';
import { RECORD_SCHEMA_VERSION } from '@/domain/records/schema';
import type { AppearanceSetting } from '@/domain/settings/appearance';
import { listCounters } from '@/services/database/counterRepository';
import type { Orm } from '@/services/database/database';
import { listReferencedPaths } from '@/services/database/fileRepository';
import { readSettings } from '@/services/database/settingsRepository';
import type { FileStore } from '@/services/device/fileStore';
import type { ServiceContext } from '@/services/serviceContext';
import { BACKUP_ID_SIZE_BYTES, encodeHeader } from './backupFormat';
import type { BackupKey } from './backupKey';
import { createProgressReporter, type ProgressOptions } from './backupProgress';
import { listRecordKeys, readDataSummary } from './backupRepository';
import { createEntryWriter, type EntryWriter } from './entryWriter';
import { assertFreeSpace, sumFileSizes } from './freeSpace';
import { describeInvalidRecord, readValidRecord, type InvalidRecord } from './readValidRecord';
import { runWithStream } from './runWithStream';

const ESTIMATED_RECORD_SIZE_BYTES = 20_000;

export interface BackupOptions extends ProgressOptions {
  /** The one setting that is stored outside the database. */
  appearance: AppearanceSetting;
}

interface WriteOptions extends BackupOptions {
  uri: string;
  key: BackupKey;
  /** An automatic backup stays on the device, so it does not count as the last backup. */
  isAutomatic: boolean;
  /** Space that must remain free after the backup. */
  extraSpaceBytes?: number;
}

export interface WrittenBackup {
  uri: string;
  manifest: Manifest;
  /** The number of files that a record names but the device no longer has. */
  missingFileCount: number;
  /** The entry of each is `null`. */
  invalidRecords: InvalidRecord[];
}

async function buildManifest(
  orm: Orm,
  { createdAt, recordCount }: Pick<Manifest, 'createdAt' | 'recordCount'>,
  { appearance, isAutomatic }: WriteOptions,
): Promise<Manifest> {
  const summary = await readDataSummary(orm);
  invariant(summary, 'A backup needs a company record.');
  const { trialStartedAt, lastBackupAt } = await readSettings(orm);
  return {
    recordSchemaVersion: RECORD_SCHEMA_VERSION,
    createdAt,
    summary,
    recordCount,
    counters: await listCounters(orm),
    settings: { appearance, trialStartedAt, lastBackupAt: isAutomatic ? lastBackupAt : createdAt },
  };
}

async function buildFileIndex(orm: Orm, fileStore: FileStore): Promise<IndexedFile[]> {
  const fileIndex: IndexedFile[] = [];
  for (const path of await listReferencedPaths(orm)) {
    fileIndex.push({
      path,
      sizeBytes: await fileStore.getSizeBytes(fileStore.getDocumentUri(path)),
    });
  }
  return fileIndex;
}

async function writeFileEntry(
  entries: EntryWriter,
  fileStore: FileStore,
  { path, sizeBytes }: IndexedFile,
): Promise<void> {
  if (sizeBytes === null) return;
  await runWithStream(await fileStore.openReader(fileStore.getDocumentUri(path)), (input) =>
    entries.writeEntry(sizeBytes, (byteCount) => input.readBytes(byteCount)),
  );
}

/** Holds the database throughout, so no record changes and no file is deleted meanwhile. */
export function writeBackup(
  { device: { clock, cryptoProvider, fileStore }, database }: ServiceContext,
  options: WriteOptions,
): Promise<WrittenBackup> {
  const { uri, key, extraSpaceBytes = 0 } = options;

  return database.runQuery(async (orm) => {
    const createdAt = clock.getCurrentTime().toISOString();
    const recordKeys = await listRecordKeys(orm);
    const recordCount = recordKeys.length;
    const manifest = await buildManifest(orm, { createdAt, recordCount }, options);
    const fileIndex = await buildFileIndex(orm, fileStore);
    const estimatedSizeBytes = sumFileSizes(fileIndex) + recordCount * ESTIMATED_RECORD_SIZE_BYTES;
    await assertFreeSpace(fileStore, estimatedSizeBytes + extraSpaceBytes);

    const reportItem = createProgressReporter('backup', fileIndex.length + recordCount, options);
    const header = encodeHeader(
      key.fingerprint,
      cryptoProvider.getRandomBytes(BACKUP_ID_SIZE_BYTES),
    );
    const invalidRecords: InvalidRecord[] = [];
    await runWithStream(await fileStore.openWriter(uri), async (output) => {
      const entries = await createEntryWriter(output, header, key.cipher);
      await entries.writeJson(manifest);
      await entries.writeJson(fileIndex);
      for (const file of fileIndex) {
        await writeFileEntry(entries, fileStore, file);
        reportItem();
      }
      for (const recordKey of recordKeys) {
        const record = await readValidRecord(orm, recordKey);
        if (record === null) invalidRecords.push(await describeInvalidRecord(orm, recordKey));
        await entries.writeJson(record);
        reportItem();
      }
    });

    const missingFileCount = fileIndex.filter(({ sizeBytes }) => sizeBytes === null).length;
    return { uri, manifest, missingFileCount, invalidRecords };
  });
}
