import { type ReactElement, useState } from 'react';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { showToast } from '@/components/common/showToast';
import { useServices } from '@/components/hooks/useServices';
import type { CreatedBackup } from '@/services/backup/backupService';
import type { RecoveryCodeStatus } from '@/services/backup/keyring';
import { describeError } from '@/services/errors';
import { BackupProgressSheet } from './BackupProgressSheet';
import { RecoveryCodeSheet } from './RecoveryCodeSheet';
import { SaveBackupSheet } from './SaveBackupSheet';
import { useBackupTask } from './useBackupTask';

type OpenSheet =
  | { name: 'recoveryCode'; status: RecoveryCodeStatus }
  | { name: 'save'; createdBackup: CreatedBackup }
  | { name: 'failure'; error: unknown };

/** Confirms the recovery code if it is new, writes the backup, and offers to save it. */
export function BackupNowButton(): ReactElement {
  const { backup } = useServices();
  const { runningTask, runTask } = useBackupTask();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  async function createBackup(): Promise<void> {
    closeSheet();
    try {
      const createdBackup = await runTask(backup.createBackup);
      if (createdBackup) setSheet({ name: 'save', createdBackup });
      else showToast({ message: 'Backup cancelled' });
    } catch (error) {
      setSheet({ name: 'failure', error });
    }
  }

  async function startBackup(): Promise<void> {
    const status = await backup.getRecoveryCode();
    if (status.state === 'confirmed') await createBackup();
    else setSheet({ name: 'recoveryCode', status });
  }

  return (
    <>
      <Button icon="archive-arrow-up-outline" label="Backup now" onPress={startBackup} />
      <BackupProgressSheet title="Making your backup" task={runningTask} />
      {sheet?.name === 'recoveryCode' && (
        <RecoveryCodeSheet status={sheet.status} onClose={closeSheet} onConfirmed={createBackup} />
      )}
      {sheet?.name === 'save' && (
        <SaveBackupSheet createdBackup={sheet.createdBackup} onClose={closeSheet} />
      )}
      {sheet?.name === 'failure' && (
        <ConfirmSheet
          isOpen
          onClose={closeSheet}
          title="The backup couldn’t be made"
          confirmLabel="Try again"
          onConfirm={createBackup}
        >
          <Banner tone="error" title={describeError(sheet.error)} />
        </ConfirmSheet>
      )}
    </>
  );
}
