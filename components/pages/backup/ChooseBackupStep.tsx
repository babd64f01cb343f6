import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { InfoRow } from '@/components/common/InfoRow';
import { RowList } from '@/components/common/RowList';
import { StatusHeading } from '@/components/common/StatusHeading';
import { ActionBar } from '@/components/layout/ActionBar';
import { DetailScreen } from '@/components/layout/DetailScreen';

export function ChooseBackupStep({ onPickFile }: { onPickFile(): Promise<void> }): ReactElement {
  return (
    <DetailScreen
      title="Restore"
      footer={
        <ActionBar>
          <Button icon="folder-outline" label="Choose backup file" onPress={onPickFile} />
        </ActionBar>
      }
    >
      <StatusHeading
        icon="backup-restore"
        title="Bring your work back"
        message="Use a backup from iPhone or Android."
      />
      <Card>
        <RowList>
          <InfoRow
            icon="archive-lock-outline"
            title="Find your backup"
            text="Its name starts with “Tidemark backup” and its date."
          />
          <InfoRow
            icon="key-outline"
            title="Have your recovery code"
            text="You’ll need it if the backup was made on another phone."
          />
          <InfoRow
            icon="shield-check-outline"
            title="Check what it holds"
            text="Nothing on this phone changes until you confirm."
          />
        </RowList>
      </Card>
    </DetailScreen>
  );
}
