import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { ErrorState } from '@/components/common/ErrorState';
import { StatusChip } from '@/components/common/StatusChip';
import { ActionBar } from '@/components/layout/ActionBar';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { getRefusalReason } from '@/services/backup/backupErrors';
import { describeError } from '@/services/errors';

interface RestoreFailureStepProps {
  error: unknown;
  onRetry(): Promise<void>;
  onPickFile(): Promise<void>;
}

export function RestoreFailureStep({
  error,
  onRetry,
  onPickFile,
}: RestoreFailureStepProps): ReactElement {
  // A refused file would be refused again.
  const canRetry = getRefusalReason(error) === null;

  return (
    <DetailScreen
      title="Restore"
      footer={
        <ActionBar>
          {canRetry && <Button icon="refresh" label="Try again" onPress={onRetry} />}
          <Button
            variant={canRetry ? 'tonal' : 'primary'}
            icon="folder-outline"
            label="Choose another file"
            onPress={onPickFile}
          />
        </ActionBar>
      }
    >
      <ErrorState
        title={canRetry ? 'The restore didn’t finish' : 'This file can’t be restored'}
        message={describeError(error)}
      >
        <StatusChip tone="success" icon="check" label="Nothing on this phone has changed" />
      </ErrorState>
    </DetailScreen>
  );
}
