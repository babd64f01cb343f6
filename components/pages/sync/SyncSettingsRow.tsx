import type { ReactElement } from 'react';
import { ListRow } from '@/components/common/ListRow';
import { StatusChip } from '@/components/common/StatusChip';
import { useCurrentTime } from '@/components/hooks/useCurrentTime';
import { useServices } from '@/components/hooks/useServices';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import {
  useGetStoredSyncStatusQuery,
  useListSyncConflictsQuery,
} from '@/services/redux/syncQueries';
import { getPause, getSyncDisplay, PAUSED_TITLE } from './syncDisplay';
import { useSyncActivity } from './useSyncActivity';

function getChipLabel(isPaused: boolean, conflictCount: number): string | null {
  if (isPaused) return PAUSED_TITLE;
  return conflictCount > 0 ? `${conflictCount} to check` : null;
}

export function SyncSettingsRow(): ReactElement | null {
  const navigation = useAppNavigation();
  const { device } = useServices();
  const currentTime = useCurrentTime();
  const activity = useSyncActivity();
  const { data: storedStatus } = useGetStoredSyncStatusQuery();
  const { data: conflicts = [] } = useListSyncConflictsQuery();
  if (device.syncStore === null) return null;

  const status = storedStatus && { ...storedStatus, ...activity };
  const chipLabel = getChipLabel(
    status !== undefined && getPause(status) !== null,
    conflicts.length,
  );

  return (
    <ListRow
      icon="cloud-outline"
      title="iCloud sync"
      subtitle={status && getSyncDisplay(status, currentTime).summary}
      trailing={chipLabel !== null && <StatusChip tone="warning" label={chipLabel} />}
      hasChevron={chipLabel === null}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
