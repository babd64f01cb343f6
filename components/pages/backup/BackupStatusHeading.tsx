import type { ReactElement } from 'react';
import { StatusHeading, type StatusHeadingProps } from '@/components/common/StatusHeading';
import { useCurrentTime } from '@/components/hooks/useCurrentTime';
import { formatBackupAge } from '@/domain/backup/backupAge';
import { formatDateTime } from '@/domain/format/dates';
import { formatCount } from '@/domain/format/text';
import type { BackupStatus } from '@/services/backup/backupStatus';

function getStatusDisplay({
  lastBackupAt,
  changedDocumentCount,
}: BackupStatus): Omit<StatusHeadingProps, 'title'> {
  if (lastBackupAt === null) {
    return {
      icon: 'archive-arrow-up-outline',
      tone: changedDocumentCount > 0 ? 'warning' : 'accent',
      message: 'A backup brings your work back if this phone is lost, broken or replaced.',
    };
  }
  if (changedDocumentCount > 0) {
    return {
      icon: 'archive-clock-outline',
      tone: 'warning',
      message: `${formatCount(changedDocumentCount, 'document has', 'documents have')} changed since then.`,
    };
  }
  return {
    icon: 'check',
    tone: 'success',
    message: `${formatDateTime(lastBackupAt)}\nNo document has changed since then.`,
  };
}

export function BackupStatusHeading({ status }: { status: BackupStatus }): ReactElement {
  const title = formatBackupAge(status.lastBackupAt, useCurrentTime());

  return <StatusHeading title={title} {...getStatusDisplay(status)} />;
}
