import { uniq } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { ListRow } from '@/components/common/ListRow';
import { RowList } from '@/components/common/RowList';
import { Sheet } from '@/components/common/Sheet';
import { showToast } from '@/components/common/showToast';
import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { useServices } from '@/components/hooks/useServices';
import { formatFileSize } from '@/domain/format/numbers';
import { formatCount } from '@/domain/format/text';
import type { CreatedBackup } from '@/services/backup/backupService';

interface SaveBackupSheetProps {
  createdBackup: CreatedBackup;
  onClose(): void;
}

/** Hands a finished backup to a directory or the share sheet. Only then does it count as made. */
export function SaveBackupSheet({ createdBackup, onClose }: SaveBackupSheetProps): ReactElement {
  const { backup, device } = useServices();
  const [isConfirmingShare, setIsConfirmingShare] = useState(false);
  const { uri, sizeBytes, missingFileCount, invalidRecords, manifest } = createdBackup;
  const { documentCount, photoCount } = manifest.summary;

  async function markSaved(): Promise<void> {
    await backup.markBackupSaved(createdBackup);
    showToast({ message: 'Backup saved', tone: 'success' });
    onClose();
  }

  const exportAction = useAsyncAction(async () => {
    if ((await device.filePicker.exportFile(uri)) === 'exported') await markSaved();
  });

  /** The share sheet resolves on cancel too, so only the user knows whether the file was saved. */
  async function shareBackup(): Promise<void> {
    await device.shareSheet.shareFile(uri, 'backup');
    setIsConfirmingShare(true);
  }

  function closeUnsaved(): void {
    showToast({ message: 'Backup not saved', tone: 'warning' });
    onClose();
  }

  if (isConfirmingShare) {
    return (
      <ConfirmSheet
        isOpen
        onClose={() => setIsConfirmingShare(false)}
        title="Was the backup saved?"
        message="Tidemark can’t see where a shared file goes. Check that it arrived before you rely on it."
        confirmLabel="Yes, it’s saved"
        cancelLabel="Not yet"
        onConfirm={markSaved}
      />
    );
  }

  return (
    <Sheet
      isOpen
      isDismissible={!exportAction.isRunning}
      onClose={closeUnsaved}
      title="Save your backup"
      footer={
        <>
          <Button
            icon="folder-outline"
            label="Save to a folder"
            isLoading={exportAction.isRunning}
            onPress={exportAction.run}
          />
          <Button
            variant="tonal"
            icon="export-variant"
            label="Share"
            isDisabled={exportAction.isRunning}
            onPress={shareBackup}
          />
        </>
      }
    >
      <RowList>
        <ListRow
          icon="archive-lock-outline"
          title={`${formatCount(documentCount, 'document')} · ${formatCount(photoCount, 'photo')}`}
          subtitle={`One encrypted file · ${formatFileSize(sizeBytes)}`}
        />
      </RowList>
      {missingFileCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(missingFileCount, 'file')} couldn’t be found on this phone`}
          detail="Everything else is in this backup. Keep your earlier backups too."
        />
      )}
      {invalidRecords.length > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(invalidRecords.length, 'damaged record')} couldn’t be backed up`}
          detail={`${uniq(invalidRecords.map(({ name }) => name)).join(', ')}. Keep your earlier backups too.`}
        />
      )}
      <AppText color="textSecondary">
        Put it somewhere you could still reach without this phone, such as a cloud drive or a
        computer.
      </AppText>
    </Sheet>
  );
}
