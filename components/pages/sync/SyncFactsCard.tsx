import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { InfoRow } from '@/components/common/InfoRow';
import { RowList } from '@/components/common/RowList';
import { formatReference } from '@/domain/document/reference';
import { useGetNextSequenceNumbersQuery } from '@/services/redux/queries';

export function SyncFactsCard({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { data: nextNumbers } = useGetNextSequenceNumbersQuery();
  const referenceExample =
    isEnabled && nextNumbers
      ? `The next survey here is ${formatReference({ type: 'dampSurvey', sequenceNumber: nextNumbers.dampSurvey, revision: 0 })}.`
      : 'The first to sync keeps its numbers, so start with your main one.';

  return (
    <Card>
      <RowList>
        <InfoRow
          icon="file-multiple-outline"
          title="What syncs"
          text="Documents, photos, PDFs, equipment, wording, prices and your company details."
        />
        <InfoRow
          icon="pound"
          title="Reference numbers"
          text={`Each device has its own range. ${referenceExample}`}
        />
        <InfoRow
          icon="archive-arrow-up-outline"
          title="Sync isn’t a backup"
          text="Deleting on one device deletes on all of them, so keep backing up."
        />
      </RowList>
    </Card>
  );
}
