import { subDays } from 'date-fns';
import { BACKUP_REMINDER_DAYS } from '@/domain/backup/backupAge';
import type { DataSummary } from '@/domain/backup/schema';
import type { Orm } from '@/services/database/database';
import { readSettings } from '@/services/database/settingsRepository';
import { countChangedDocuments, hasChangedDocument, readDataSummary } from './backupRepository';

export interface BackupStatus {
  lastBackupAt: string | null;
  /** The number of documents created or changed since `lastBackupAt`. */
  changedDocumentCount: number;
  /** What a backup would hold now. Null before company setup. */
  summary: DataSummary | null;
}

export async function readBackupStatus(orm: Orm): Promise<BackupStatus> {
  const { lastBackupAt } = await readSettings(orm);
  return {
    lastBackupAt,
    changedDocumentCount: await countChangedDocuments(orm, lastBackupAt),
    summary: await readDataSummary(orm),
  };
}

/** True when work can have gone `BACKUP_REMINDER_DAYS` with neither a backup nor a dismissal. */
export async function isReminderDue(orm: Orm, currentTime: Date): Promise<boolean> {
  const { lastBackupAt, backupReminderDismissedAt } = await readSettings(orm);
  const cutoff = subDays(currentTime, BACKUP_REMINDER_DAYS).toISOString();
  const isRecent = (instant: string | null): boolean => instant !== null && instant > cutoff;
  if (isRecent(lastBackupAt) || isRecent(backupReminderDismissedAt)) return false;
  return hasChangedDocument(orm, { changedAfter: lastBackupAt, maxCreatedAt: cutoff });
}
