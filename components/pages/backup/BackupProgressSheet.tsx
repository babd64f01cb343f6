import { usePreventRemove } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { ProgressView } from '@/components/common/ProgressView';
import { Sheet } from '@/components/common/Sheet';
import { formatThousands } from '@/domain/format/text';
import type { RunningTask } from './useBackupTask';

const OPERATION_LABELS = { backup: 'Backing up this phone', restore: 'Checking and restoring' };

function formatProgress({ progress, isCancelling }: RunningTask): string {
  if (isCancelling) return 'Cancelling…';
  if (progress === null) return 'Getting ready…';
  const { operation, completedItemCount, itemCount } = progress;
  return `${OPERATION_LABELS[operation]} · ${formatThousands(completedItemCount)} of ${formatThousands(itemCount)}`;
}

interface BackupProgressSheetProps {
  title: string;
  task: RunningTask | null;
}

/** While `task` runs, the screen cannot be left, and only the Cancel button interrupts it. */
export function BackupProgressSheet({
  title,
  task,
}: BackupProgressSheetProps): ReactElement | null {
  usePreventRemove(task !== null, noop);
  if (task === null) return null;

  const { progress } = task;

  return (
    <Sheet
      isOpen
      isDismissible={false}
      onClose={task.cancelTask}
      title={title}
      subtitle="Keep Tidemark open until this finishes."
      footer={
        <Button
          variant="tonal"
          label="Cancel"
          isDisabled={task.isCancelling}
          onPress={task.cancelTask}
        />
      }
    >
      <ProgressView
        label={formatProgress(task)}
        progress={progress ? progress.completedItemCount / progress.itemCount : 0}
      />
    </Sheet>
  );
}
