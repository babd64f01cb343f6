import { getRefusalReason } from '@/services/backup/backupErrors';
import type { BackupService, RestorePreview } from '@/services/backup/backupService';
import type { BackupSource } from '@/services/backup/readBackup';
import type { RestoreResult } from '@/services/backup/restoreBackup';
import { describeError } from '@/services/errors';

/** A well-formed code that did not open the backup. */
export interface CodeRejection {
  recoveryCode?: string;
  message: string;
}

export type RestoreStep =
  | { name: 'chooseFile' }
  | { name: 'opening' }
  | { name: 'recoveryCode'; uri: string; rejection?: CodeRejection }
  | { name: 'preview'; source: BackupSource; preview: RestorePreview }
  | { name: 'failure'; source: BackupSource; error: unknown }
  | { name: 'complete'; source: BackupSource; result: RestoreResult };

/** Returns the step that follows an attempt to open `source`. Never rejects. */
export async function openSource(
  backup: BackupService,
  source: BackupSource,
): Promise<RestoreStep> {
  const { uri, recoveryCode } = source;
  try {
    return { name: 'preview', source, preview: await backup.previewRestore(source) };
  } catch (error) {
    switch (getRefusalReason(error)) {
      case 'recoveryCodeRequired':
        return { name: 'recoveryCode', uri };
      case 'wrongRecoveryCode':
        return {
          name: 'recoveryCode',
          uri,
          rejection: { recoveryCode, message: describeError(error) },
        };
      default:
        return { name: 'failure', source, error };
    }
  }
}
