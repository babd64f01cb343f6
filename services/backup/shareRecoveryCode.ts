import { splitRecoveryCode } from '@/domain/backup/recoveryCode';
import type { DeviceAdapters } from '@/services/device/deviceAdapters';
import { RECOVERY_CODE_DIRECTORY } from './backupDirectories';

/** Hands `recoveryCode` to the share sheet as a text file, which the next launch deletes. */
export async function shareRecoveryCode(
  { fileStore, shareSheet }: DeviceAdapters,
  recoveryCode: string,
): Promise<void> {
  const text = [
    'Tidemark recovery code',
    splitRecoveryCode(recoveryCode).join('-'),
    'You need this code to restore a Tidemark backup on another phone. Keep it apart from your backups.\n',
  ].join('\n\n');
  const uri = fileStore.getCacheUri(`${RECOVERY_CODE_DIRECTORY}/Tidemark recovery code.txt`);
  await fileStore.writeBytes(uri, new TextEncoder().encode(text));
  await shareSheet.shareFile(uri, 'backup');
}
