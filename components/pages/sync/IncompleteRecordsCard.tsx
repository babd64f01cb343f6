import { useState, type ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { ListRow } from '@/components/common/ListRow';
import { RowList } from '@/components/common/RowList';
import { useServices } from '@/components/hooks/useServices';
import { useSyncOutcome } from './useSyncActivity';

export function IncompleteRecordsCard(): ReactElement | null {
  const { sync } = useServices();
  const versionPaths = useSyncOutcome()?.incompleteVersionPaths ?? [];
  const [isConfirming, setIsConfirming] = useState(false);

  async function recoverRecords(): Promise<void> {
    await sync.recoverIncompleteVersions(versionPaths);
    await sync.requestSync();
    setIsConfirming(false);
  }

  if (versionPaths.length === 0 && !isConfirming) return null;

  return (
    <Card>
      <RowList>
        <ListRow
          icon="cellphone-remove"
          iconTone="warning"
          title="Lost the other device?"
          subtitle="Keep what has arrived from it"
          onPress={() => setIsConfirming(true)}
        />
      </RowList>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Stop waiting?"
        message="Your other device hasn’t uploaded all its photos and files. If it’s lost or has been reset, each unfinished document can be saved here as a copy without them. An unfinished change to your company or engineer details is dropped."
        confirmLabel="Keep what has arrived"
        cancelLabel="Carry on waiting"
        onConfirm={recoverRecords}
      />
    </Card>
  );
}
