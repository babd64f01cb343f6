import { type ReactElement, useState } from 'react';
import { ActionSheet } from '@/components/common/ActionSheet';
import { Card } from '@/components/common/Card';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { ListRow } from '@/components/common/ListRow';
import { QueryFallback } from '@/components/common/QueryFallback';
import { RowList } from '@/components/common/RowList';
import { showToast } from '@/components/common/showToast';
import { useServices } from '@/components/hooks/useServices';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { formatDateTime } from '@/domain/format/dates';
import { formatFileSize } from '@/domain/format/numbers';
import type { AutomaticBackup } from '@/services/backup/automaticBackups';
import { useListAutomaticBackupsQuery } from '@/services/redux/backupQueries';

/** Renders nothing until a restore has made an automatic backup. */
export function AutomaticBackupsCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const services = useServices();
  const query = useListAutomaticBackupsQuery();
  const [selectedBackup, setSelectedBackup] = useState<AutomaticBackup | null>(null);
  const [backupToDelete, setBackupToDelete] = useState<AutomaticBackup | null>(null);
  if (!query.error && !query.data?.length) return null;

  async function deleteBackup(backup: AutomaticBackup): Promise<void> {
    await services.backup.deleteAutomaticBackup(backup);
    setBackupToDelete(null);
    showToast({ message: 'Automatic backup deleted' });
    await query.refetch();
  }

  return (
    <Card title="Automatic backups" subtitle="What this phone held before each restore">
      {query.error && <QueryFallback isCompact query={query} />}
      <RowList>
        {query.data?.map((backup) => (
          <ListRow
            key={backup.uri}
            icon="history"
            title={formatDateTime(backup.createdAt)}
            subtitle={`On this phone · ${formatFileSize(backup.sizeBytes)}`}
            onPress={() => setSelectedBackup(backup)}
          />
        ))}
      </RowList>
      {selectedBackup && (
        <ActionSheet
          isOpen
          onClose={() => setSelectedBackup(null)}
          title="Automatic backup"
          subtitle={formatDateTime(selectedBackup.createdAt)}
          actions={[
            {
              icon: 'backup-restore',
              label: 'Restore',
              onPress: () => navigation.navigate('Restore', { uri: selectedBackup.uri }),
            },
            {
              icon: 'export-variant',
              label: 'Share',
              onPress: () => services.device.shareSheet.shareFile(selectedBackup.uri, 'backup'),
            },
            {
              icon: 'trash-can-outline',
              label: 'Delete',
              isDestructive: true,
              onPress: () => setBackupToDelete(selectedBackup),
            },
          ]}
        />
      )}
      {backupToDelete && (
        <ConfirmSheet
          isOpen
          isDestructive
          onClose={() => setBackupToDelete(null)}
          title="Delete this automatic backup?"
          message={`It may be the only copy of the documents that were replaced on ${formatDateTime(backupToDelete.createdAt)}.`}
          confirmLabel="Delete backup"
          onConfirm={() => deleteBackup(backupToDelete)}
        />
      )}
    </Card>
  );
}
