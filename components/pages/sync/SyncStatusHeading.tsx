import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { ProgressView } from '@/components/common/ProgressView';
import { StatusHeading } from '@/components/common/StatusHeading';
import { useCurrentTime } from '@/components/hooks/useCurrentTime';
import { formatThousands } from '@/domain/format/text';
import type { SyncProgress, SyncStatus } from '@/domain/sync/status';
import { getSyncDisplay } from './syncDisplay';

function formatProgress({ direction, completedCount, totalCount }: SyncProgress): string {
  const verb = direction === 'upload' ? 'Sending' : 'Receiving';
  return `${verb} ${formatThousands(completedCount + 1)} of ${formatThousands(totalCount)}`;
}

export function SyncStatusHeading({ status }: { status: SyncStatus }): ReactElement {
  const { icon, tone, title, message } = getSyncDisplay(status, useCurrentTime());
  const { progress } = status;

  return (
    <>
      <StatusHeading icon={icon} tone={tone} title={title} message={message} />
      {progress && progress.totalCount > 1 && (
        <Card>
          <ProgressView
            label={formatProgress(progress)}
            progress={progress.completedCount / progress.totalCount}
          />
        </Card>
      )}
    </>
  );
}
