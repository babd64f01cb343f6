import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { formatCount } from '@/domain/format/text';
import { describeConflict } from '@/domain/sync/describeConflict';
import type { SyncPause } from '@/domain/sync/status';
import { useListSyncConflictsQuery } from '@/services/redux/syncQueries';
import { getPauseDisplay, PAUSED_TITLE } from './syncDisplay';
import { useSyncOutcome } from './useSyncActivity';

/** Shows unchecked conflicts, or else a pause until the user dismisses it for this launch. */
export function SyncNoticeBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const pause = useSyncOutcome()?.pause;
  const { data: conflicts = [] } = useListSyncConflictsQuery();
  const [dismissedReason, setDismissedReason] = useState<SyncPause['reason'] | null>(null);
  const openSyncScreen = (): void => navigation.navigate('Sync');

  if (conflicts.length > 0) {
    const { title } = describeConflict(conflicts[0]);
    const otherCount = conflicts.length - 1;
    return (
      <Banner
        tone="warning"
        icon="cloud-sync-outline"
        title={`${formatCount(conflicts.length, 'thing')} to check after syncing`}
        detail={otherCount > 0 ? `${title} and ${otherCount} more` : title}
        action={{ label: 'Review', onPress: openSyncScreen }}
      />
    );
  }

  if (!pause || pause.reason === dismissedReason) return null;
  const { icon, summary } = getPauseDisplay(pause);
  return (
    <Banner
      // Having no signal is a normal part of the working day.
      tone={pause.reason === 'unreachable' ? 'neutral' : 'warning'}
      icon={icon}
      title={PAUSED_TITLE}
      detail={summary}
      action={{ label: 'Details', onPress: openSyncScreen }}
      onDismiss={() => setDismissedReason(pause.reason)}
    />
  );
}
