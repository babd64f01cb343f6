import { type ReactElement, useEffect, useState } from 'react';
import { LoadingState } from '@/components/common/LoadingState';
import { showToast } from '@/components/common/showToast';
import { useServices } from '@/components/hooks/useServices';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { useAppearance } from '@/components/theme/useAppearance';
import type { BackupSource } from '@/services/backup/readBackup';
import { runCleanup } from '@/services/backup/runCleanup';
import { BackupProgressSheet } from './BackupProgressSheet';
import { ChooseBackupStep } from './ChooseBackupStep';
import { RecoveryCodeStep } from './RecoveryCodeStep';
import { RestoreCompleteStep } from './RestoreCompleteStep';
import { RestoreFailureStep } from './RestoreFailureStep';
import { RestorePreviewStep } from './RestorePreviewStep';
import { openSource, type RestoreStep } from './restoreSteps';
import { useBackupTask } from './useBackupTask';

/** Opens `uri`, or else asks for a file. It also works before company setup. */
export function RestoreScreen({ uri }: { uri?: string }): ReactElement {
  const { backup, device } = useServices();
  const { setAppearance } = useAppearance();
  const { runningTask, runTask } = useBackupTask();
  const [step, setStep] = useState<RestoreStep>(uri ? { name: 'opening' } : { name: 'chooseFile' });

  useEffect(() => {
    if (uri) void openSource(backup, { uri }).then(setStep);
  }, [backup, uri]);

  async function showSource(source: BackupSource): Promise<void> {
    setStep(await openSource(backup, source));
  }

  async function pickFile(): Promise<void> {
    const file = await device.filePicker.pickFile();
    if (file) await showSource({ uri: file.uri });
  }

  async function restoreSource(source: BackupSource): Promise<void> {
    try {
      const result = await runTask((options) => backup.restoreBackup(source, options));
      if (result === null) return showToast({ message: 'Restore cancelled. Nothing has changed.' });
      setStep({ name: 'complete', source, result });
      await runCleanup(() => setAppearance(result.manifest.settings.appearance));
    } catch (error) {
      setStep({ name: 'failure', source, error });
    }
  }

  return (
    <>
      {step.name === 'chooseFile' && <ChooseBackupStep onPickFile={pickFile} />}
      {step.name === 'opening' && (
        <DetailScreen title="Restore">
          <LoadingState message="Opening the backup…" />
        </DetailScreen>
      )}
      {step.name === 'recoveryCode' && (
        <RecoveryCodeStep
          rejection={step.rejection}
          onSubmit={(recoveryCode) => showSource({ uri: step.uri, recoveryCode })}
        />
      )}
      {step.name === 'preview' && (
        <RestorePreviewStep
          preview={step.preview}
          onRestore={() => restoreSource(step.source)}
          onPickFile={pickFile}
        />
      )}
      {step.name === 'failure' && (
        <RestoreFailureStep
          error={step.error}
          onRetry={() => showSource(step.source)}
          onPickFile={pickFile}
        />
      )}
      {step.name === 'complete' && (
        <RestoreCompleteStep
          result={step.result}
          isCodeAdopted={step.source.recoveryCode !== undefined}
        />
      )}
      <BackupProgressSheet title="Restoring your backup" task={runningTask} />
    </>
  );
}
