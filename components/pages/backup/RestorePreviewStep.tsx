import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { StatusChip } from '@/components/common/StatusChip';
import { StatusHeading } from '@/components/common/StatusHeading';
import { ActionBar } from '@/components/layout/ActionBar';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { formatLongDate, formatTime } from '@/domain/format/dates';
import { formatFileSize } from '@/domain/format/numbers';
import { formatCount } from '@/domain/format/text';
import type { RestorePreview } from '@/services/backup/backupService';
import { useGetSettingsQuery } from '@/services/redux/queries';
import { DataSummaryCard } from './DataSummaryCard';

interface RestorePreviewStepProps {
  preview: RestorePreview;
  onRestore(): Promise<void>;
  onPickFile(): Promise<void>;
}

export function RestorePreviewStep({
  preview: { manifest, sizeBytes, presentSummary, newerDocumentCount },
  onRestore,
  onPickFile,
}: RestorePreviewStepProps): ReactElement {
  const { data: settings } = useGetSettingsQuery();
  const [isConfirming, setIsConfirming] = useState(false);

  function startRestore(): Promise<void> {
    setIsConfirming(false);
    return onRestore();
  }

  const newerDocumentsWarning = newerDocumentCount > 0 && (
    <Banner
      tone="warning"
      title={`${formatCount(newerDocumentCount, 'document')} on this phone changed after this backup was made`}
    />
  );

  return (
    <DetailScreen
      title="Restore"
      footer={
        <ActionBar>
          <Button
            label="Restore this backup"
            onPress={presentSummary ? () => setIsConfirming(true) : startRestore}
          />
          <Button isCompact variant="text" label="Choose another file" onPress={onPickFile} />
        </ActionBar>
      }
    >
      <StatusHeading
        icon="archive-arrow-down-outline"
        title={formatLongDate(manifest.createdAt)}
        message={`Backup made at ${formatTime(manifest.createdAt)}`}
      />
      <DataSummaryCard
        title="In this backup"
        subtitle={manifest.summary.companyName}
        summary={manifest.summary}
        chip={<StatusChip tone="accent" label={formatFileSize(sizeBytes)} />}
      />
      {presentSummary && (
        <DataSummaryCard
          title="On this phone"
          subtitle={presentSummary.companyName}
          summary={presentSummary}
          chip={<StatusChip tone="warning" label="Will be replaced" />}
        />
      )}
      {newerDocumentsWarning}
      <AppText variant="detail" color="textSecondary" align="center">
        Your company details, wording, phrases, prices and issued PDFs are restored too.
      </AppText>
      {presentSummary && (
        <ConfirmSheet
          isDestructive
          isOpen={isConfirming}
          onClose={() => setIsConfirming(false)}
          title="Replace what’s in Tidemark?"
          message={`Your settings and ${formatCount(presentSummary.documentCount, 'document')} will be replaced. An automatic backup of them is made first, so you can undo this.`}
          confirmLabel="Replace and restore"
          onConfirm={startRestore}
        >
          {newerDocumentsWarning}
          {settings?.syncEnabled && (
            <Banner
              icon="cloud-outline"
              title="iCloud sync is on"
              detail="Nothing is deleted from your other devices, and newer documents will come back from iCloud."
            />
          )}
        </ConfirmSheet>
      )}
    </DetailScreen>
  );
}
