import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { RowList } from '@/components/common/RowList';
import { showToast } from '@/components/common/showToast';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { useCurrentTime } from '@/components/hooks/useCurrentTime';
import { useServices } from '@/components/hooks/useServices';
import { ActionBar } from '@/components/layout/ActionBar';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { QueryScreen } from '@/components/layout/QueryScreen';
import type { StoredSyncStatus } from '@/domain/sync/status';
import { useGetStoredSyncStatusQuery } from '@/services/redux/syncQueries';
import { ConflictsCard } from './ConflictsCard';
import { IncompleteRecordsCard } from './IncompleteRecordsCard';
import { formatLastSync, getPause } from './syncDisplay';
import { SyncFactsCard } from './SyncFactsCard';
import { SyncStatusHeading } from './SyncStatusHeading';
import { useSyncActivity } from './useSyncActivity';

const TITLE = 'iCloud sync';

export function SyncScreen(): ReactElement {
  return (
    <QueryScreen<StoredSyncStatus> title={TITLE} query={useGetStoredSyncStatusQuery()}>
      {(storedStatus) => <SyncDetails storedStatus={storedStatus} />}
    </QueryScreen>
  );
}

function SyncDetails({ storedStatus }: { storedStatus: StoredSyncStatus }): ReactElement {
  const { sync } = useServices();
  const currentTime = useCurrentTime();
  const status = { ...storedStatus, ...useSyncActivity() };

  const setEnabledAction = useAsyncAction(async (isEnabled: boolean) => {
    await sync.setSyncEnabled(isEnabled);
    if (!isEnabled) {
      showToast({ message: 'Sync is off. Your records stay on this device and in iCloud.' });
    }
  });

  const mainButton =
    getPause(status)?.reason === 'accountChanged' ? (
      <Button label="Sync with this account" onPress={() => setEnabledAction.run(true)} />
    ) : (
      <Button
        icon="sync"
        label="Sync now"
        isLoading={status.isRunning}
        onPress={sync.requestSync}
      />
    );

  return (
    <DetailScreen title={TITLE} footer={status.isEnabled && <ActionBar>{mainButton}</ActionBar>}>
      <SyncStatusHeading status={status} />
      <Card>
        <RowList>
          <SwitchRow
            icon="cloud-outline"
            label="Sync with iCloud"
            description={
              status.isEnabled ? formatLastSync(status.lastSyncedAt, currentTime) : undefined
            }
            value={status.isEnabled}
            onChange={setEnabledAction.run}
          />
        </RowList>
      </Card>
      <IncompleteRecordsCard />
      <ConflictsCard />
      <SyncFactsCard isEnabled={status.isEnabled} />
    </DetailScreen>
  );
}
