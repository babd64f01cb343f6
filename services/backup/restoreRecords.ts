import { compact, differenceBy, minBy } from 'es-toolkit';
import type { Manifest } from '@/domain/backup/schema';
import { listRecordFilePaths } from '@/domain/records/filePaths';
import { storedRecordSchema, type RecordKey, type RecordKind } from '@/domain/records/schema';
import { raiseCounter } from '@/services/database/counterRepository';
import type { Transaction } from '@/services/database/database';
import { deleteRecord, writeRecord } from '@/services/database/recordRepository';
import { readSettings, writeSettings } from '@/services/database/settingsRepository';
import { BackupRefusedError } from './backupErrors';
import { listRecordKeys } from './backupRepository';
import type { OpenBackup } from './readBackup';

const recordEntrySchema = storedRecordSchema.nullable();

/**
 * Replaces every record with those of the backup, reading and validating one at a time.
 * `retainedKeys` are not deleted, but the backup's version of one overwrites it.
 */
export async function replaceRecords(
  transaction: Transaction,
  { manifest, fileIndex, entries }: OpenBackup,
  retainedKeys: RecordKey[],
  reportItem: () => void,
): Promise<void> {
  const presentKeys = await listRecordKeys(transaction.orm);
  for (const key of differenceBy(presentKeys, retainedKeys, ({ kind, id }) => `${kind} ${id}`)) {
    await deleteRecord(transaction, key);
  }

  const indexedPaths = new Set(fileIndex.map(({ path }) => path));
  const restoredKinds = new Set<RecordKind>();
  for (let index = 0; index < manifest.recordCount; index += 1) {
    const record = await entries.readJson(recordEntrySchema);
    reportItem();
    if (record === null) continue;
    const unknownPath = listRecordFilePaths(record).find((path) => !indexedPaths.has(path));
    if (unknownPath !== undefined) {
      throw new BackupRefusedError('corrupt', `The file index lacks ${unknownPath}.`);
    }
    await writeRecord(transaction, record);
    restoredKinds.add(record.kind);
  }

  await entries.assertEndOfFile();
  if (!restoredKinds.has('company') || !restoredKinds.has('engineer')) {
    throw new BackupRefusedError('corrupt', 'The company or the engineer record is missing.');
  }
}

/** No counter is lowered, and the trial never starts later than it did. */
export async function mergeSettings(
  transaction: Transaction,
  { counters, createdAt, settings }: Manifest,
  confirmedKeyFingerprint: string,
): Promise<void> {
  for (const { name, value } of counters) await raiseCounter(transaction, name, value);

  const { trialStartedAt } = await readSettings(transaction.orm);
  const trialStarts = compact([trialStartedAt, settings.trialStartedAt ?? createdAt]);
  await writeSettings(transaction, {
    trialStartedAt: minBy(trialStarts, (instant) => Date.parse(instant)) ?? null,
    lastBackupAt: settings.lastBackupAt,
    backupReminderDismissedAt: null,
    confirmedKeyFingerprint,
    pendingPhotoTarget: null,
  });
}
