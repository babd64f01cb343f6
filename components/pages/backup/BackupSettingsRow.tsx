import type { ReactElement } from 'react';
import { ListRow } from '@/components/common/ListRow';
import { useCurrentTime } from '@/components/hooks/useCurrentTime';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { formatBackupAge } from '@/domain/backup/backupAge';
import { useGetSettingsQuery } from '@/services/redux/queries';

export function BackupSettingsRow(): ReactElement {
  const navigation = useAppNavigation();
  const currentTime = useCurrentTime();
  const { data: settings } = useGetSettingsQuery();

  return (
    <ListRow
      icon="archive-arrow-up-outline"
      title="Backup and restore"
      subtitle={settings && formatBackupAge(settings.lastBackupAt, currentTime)}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
