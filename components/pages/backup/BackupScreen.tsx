import { type ReactElement, useState } from 'react';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { RowList } from '@/components/common/RowList';
import { useServices } from '@/components/hooks/useServices';
import { ActionBar } from '@/components/layout/ActionBar';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import type { BackupStatus } from '@/services/backup/backupStatus';
import type { RecoveryCodeStatus } from '@/services/backup/keyring';
import { useGetBackupStatusQuery } from '@/services/redux/backupQueries';
import { AutomaticBackupsCard } from './AutomaticBackupsCard';
import { BackupNowButton } from './BackupNowButton';
import { BackupStatusHeading } from './BackupStatusHeading';
import { DataSummaryCard } from './DataSummaryCard';
import { RecoveryCodeSheet } from './RecoveryCodeSheet';

const TITLE = 'Backup and restore';

export function BackupScreen(): ReactElement {
  return (
    <QueryScreen<BackupStatus> title={TITLE} query={useGetBackupStatusQuery()}>
      {(status) => <BackupDetails status={status} />}
    </QueryScreen>
  );
}

function BackupDetails({ status }: { status: BackupStatus }): ReactElement {
  const navigation = useAppNavigation();
  const { backup } = useServices();
  const [codeStatus, setCodeStatus] = useState<RecoveryCodeStatus | null>(null);
  const hideCode = (): void => setCodeStatus(null);

  return (
    <DetailScreen
      title={TITLE}
      footer={
        <ActionBar>
          <BackupNowButton />
        </ActionBar>
      }
    >
      <BackupStatusHeading status={status} />
      {status.summary && (
        <DataSummaryCard
          title="Everything in one encrypted file"
          subtitle="With your signatures, PDFs and settings"
          summary={status.summary}
        />
      )}
      <Card>
        <RowList>
          <ListRow
            icon="key-outline"
            title="Recovery code"
            subtitle="Needed on a new phone"
            onPress={() => backup.getRecoveryCode().then(setCodeStatus)}
          />
          <ListRow
            icon="backup-restore"
            title="Restore from a backup"
            subtitle="From iPhone or Android"
            onPress={() => navigation.navigate('Restore', {})}
          />
        </RowList>
      </Card>
      <AutomaticBackupsCard />
      {codeStatus && (
        <RecoveryCodeSheet status={codeStatus} onClose={hideCode} onConfirmed={hideCode} />
      )}
    </DetailScreen>
  );
}
