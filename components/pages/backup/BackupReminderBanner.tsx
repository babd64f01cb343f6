import type { ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { useCurrentTime } from '@/components/hooks/useCurrentTime';
import { useServices } from '@/components/hooks/useServices';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { formatBackupAge } from '@/domain/backup/backupAge';
import { getCalendarDate } from '@/domain/format/dates';
import { useIsBackupReminderDueQuery } from '@/services/redux/backupQueries';
import { useGetSettingsQuery } from '@/services/redux/queries';

export function BackupReminderBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const { backup } = useServices();
  const currentTime = useCurrentTime();
  const { data: settings } = useGetSettingsQuery();
  const { data: isDue } = useIsBackupReminderDueQuery(getCalendarDate(currentTime));
  if (!isDue || !settings) return null;

  return (
    <Banner
      icon="archive-arrow-up-outline"
      tone="warning"
      title={formatBackupAge(settings.lastBackupAt, currentTime)}
      action={{ label: 'Back up', onPress: () => navigation.navigate('Backup') }}
      onDismiss={backup.dismissReminder}
    />
  );
}
