import { compact, minBy } from 'es-toolkit';
import type { Manifest } from '@/domain/backup/schema';
import { listRecordFilePaths } from '@/domain/records/filePaths';
import { storedRecordSchema, type RecordKind } from '@/domain/records/schema';
import { raiseCounter } from '@/services/database/counterRepository';
import type { Transaction } from '@/services/database/database';
import { deleteRecord, writeRecord } from '@/services/database/recordRepository';
import { readSettings, writeSettings } from '@/services/database/settingsRepository';
import { BackupRefusedError } from './backupErrors';
import { listRecordKeys } from './backupRepository';
import type { OpenBackup } from './readBackup';

/** Replaces every record with those of the backup, reading and validating one at a time. */
export async function replaceRecords(
  transaction: Transaction,
  { manifest, fileIndex, entries }: OpenBackup,
  reportItem: () => void,
): Promise<void> {
  for (const key of await listRecordKeys(transaction.orm)) await deleteRecord(transaction, key);

  const indexedPaths = new Set(fileIndex.map(({ path }) => path));
  const restoredKinds = new Set<RecordKind>();
  for (let index = 0; index < manifest.recordCount; index += 1) {
    const record = await entries.readJson(storedRecordSchema);
    const unknownPath = listRecordFilePaths(record).find((path) => !indexedPaths.has(path));
    if (unknownPath !== undefined)
      throw new BackupRefusedError('corrupt', `The file index lacks ${unknownPath}.`);
    await writeRecord(transaction, record);
    restoredKinds.add(record.kind);
    reportItem();
  }

  await entries.assertEndOfFile();
  if (!restoredKinds.has('company') || !restoredKinds.has('engineer'))
    throw new BackupRefusedError('corrupt', 'The company or the engineer record is missing.');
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
