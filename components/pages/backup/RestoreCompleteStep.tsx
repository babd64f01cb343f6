import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { StatusHeading } from '@/components/common/StatusHeading';
import { ActionBar } from '@/components/layout/ActionBar';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { ReferenceNumbersCard } from '@/components/pages/settings/ReferenceNumbersCard';
import { formatLongDate } from '@/domain/format/dates';
import { formatCount, joinParts } from '@/domain/format/text';
import type { RestoreResult } from '@/services/backup/restoreBackup';
import { useGetProfileQuery } from '@/services/redux/queries';

const TITLE = 'Backup restored';

interface RestoreCompleteStepProps {
  result: RestoreResult;
  isCodeAdopted: boolean;
}

export function RestoreCompleteStep({
  result: { manifest, hasAutomaticBackup },
  isCodeAdopted,
}: RestoreCompleteStepProps): ReactElement {
  const navigation = useAppNavigation();
  // On a new phone, the navigator gains the Main route only when the restored profile has loaded.
  const { data: profile } = useGetProfileQuery();
  const notes = [
    isCodeAdopted && 'New backups will use the code that you entered.',
    hasAutomaticBackup && 'What was here before is kept in Settings, under Backup and restore.',
  ];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(TITLE);
  }, []);

  return (
    <Screen
      header={<Header title="Restore" />}
      footer={
        <ActionBar>
          <Button
            label="Done"
            isDisabled={!profile}
            onPress={() => navigation.reset({ routes: [{ name: 'Main' }] })}
          />
        </ActionBar>
      }
    >
      <ScrollContent>
        <StatusHeading
          icon="check"
          tone="success"
          title={TITLE}
          message={`${formatCount(manifest.summary.documentCount, 'document')} from ${formatLongDate(manifest.createdAt)}`}
        />
        <Banner
          icon="pound"
          title="Check your next reference numbers"
          detail="If you issued documents after this backup, raise them so that none is used twice."
        />
        <ReferenceNumbersCard />
        <AppText variant="detail" color="textSecondary" align="center">
          {joinParts(notes, ' ')}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
