import { formatBackupFileName } from '@/domain/backup/fileNames';
import type { DataSummary, Manifest } from '@/domain/backup/schema';
import type { Settings } from '@/domain/settings/schema';
import { writeSettings } from '@/services/database/settingsRepository';
import { PICKED_FILE_DIRECTORY } from '@/services/device/filePicker';
import type { EditorSession } from '@/services/documents/editorSession';
import { AppError } from '@/services/errors';
import type { ServiceContext } from '@/services/serviceContext';
import type { SyncService } from '@/services/sync/syncService';
import { createTaskQueue } from '@/services/taskQueue';
import { listAutomaticBackups, type AutomaticBackup } from './automaticBackups';
import { EXPORT_DIRECTORY, RECOVERY_CODE_DIRECTORY, STAGING_DIRECTORY } from './backupDirectories';
import { countChangedDocuments, readDataSummary } from './backupRepository';
import { isReminderDue, readBackupStatus, type BackupStatus } from './backupStatus';
import { createKeyring, type Keyring } from './keyring';
import { readBackup, type BackupSource } from './readBackup';
import { restoreBackup, type RestoreResult } from './restoreBackup';
import { runCleanup } from './runCleanup';
import { shareRecoveryCode } from './shareRecoveryCode';
import { writeBackup, type BackupOptions, type WrittenBackup } from './writeBackup';

export interface CreatedBackup extends WrittenBackup {
  sizeBytes: number;
}

export interface RestorePreview {
  manifest: Manifest;
  sizeBytes: number;
  /** What the restore would replace. Null before company setup. */
  presentSummary: DataSummary | null;
  /** The number of present documents created or changed after the backup was made. */
  newerDocumentCount: number;
}

export interface BackupService extends Pick<Keyring, 'getRecoveryCode' | 'confirmRecoveryCode'> {
  shareRecoveryCode(recoveryCode: string): Promise<void>;
  /** Writes a backup to the cache. Rejects until the recovery code is confirmed. */
  createBackup(options: BackupOptions): Promise<CreatedBackup>;
  /** Records that `backup` has left the app, which makes it the last backup. */
  markBackupSaved(backup: CreatedBackup): Promise<void>;
  /** Reads only the start of the file, and changes nothing. */
  previewRestore(source: BackupSource): Promise<RestorePreview>;
  /** A rejection means that the present data is unchanged. */
  restoreBackup(source: BackupSource, options: BackupOptions): Promise<RestoreResult>;
  listAutomaticBackups(): Promise<AutomaticBackup[]>;
  deleteAutomaticBackup(backup: AutomaticBackup): Promise<void>;
  getStatus(): Promise<BackupStatus>;
  isReminderDue(): Promise<boolean>;
  dismissReminder(): Promise<void>;
  /** Deletes what an earlier process exported, picked or left unfinished. Never rejects. */
  deleteTemporaryFiles(): Promise<void>;
}

interface Dependencies {
  editorSession: EditorSession;
  sync: SyncService;
}

export function createBackupService(
  context: ServiceContext,
  { editorSession, sync }: Dependencies,
): BackupService {
  const { device, database } = context;
  const { clock, fileStore } = device;
  const keyring = createKeyring(context);
  const enqueueTask = createTaskQueue();

  const runExclusiveTask = <Result>(task: () => Promise<Result>): Promise<Result> =>
    enqueueTask(() => sync.runWithSyncSuspended(task));
  const updateSettings = (changes: Partial<Settings>): Promise<void> =>
    database.runTransaction((transaction) => writeSettings(transaction, changes));
  const deleteDirectory = (uri: string): Promise<void> =>
    runCleanup(() => fileStore.deleteDirectory(uri));

  async function createBackup(options: BackupOptions): Promise<CreatedBackup> {
    const key = await keyring.findConfirmedKey();
    if (key === null) {
      throw new AppError('No backup key is confirmed.', 'Save your recovery code first.');
    }
    await editorSession.saveOpenDocument();
    await deleteDirectory(fileStore.getCacheUri(EXPORT_DIRECTORY));

    const fileName = formatBackupFileName(clock.getCurrentTime());
    const uri = fileStore.getCacheUri(`${EXPORT_DIRECTORY}/${fileName}`);
    try {
      const backup = await writeBackup(context, { ...options, uri, key, isAutomatic: false });
      const sizeBytes = await fileStore.getSizeBytes(uri);
      if (sizeBytes === null) throw new Error(`The system purged ${fileName} from the cache.`);
      return { ...backup, sizeBytes };
    } catch (error) {
      await deleteDirectory(fileStore.getCacheUri(EXPORT_DIRECTORY));
      throw error;
    }
  }

  async function restoreSource(
    source: BackupSource,
    options: BackupOptions,
  ): Promise<RestoreResult> {
    const openDocumentId = editorSession.getOpenDocumentId();
    if (openDocumentId !== null) await editorSession.closeDocument(openDocumentId);

    return readBackup(fileStore, keyring, source, async (backup) => {
      // The user evidently has a code that they typed, so it becomes the code of new backups.
      const isCodeEntered = source.recoveryCode !== undefined;
      const key = isCodeEntered ? backup.key : ((await keyring.findConfirmedKey()) ?? backup.key);
      await keyring.storeKey(key);
      return restoreBackup(context, backup, { ...options, key, sync });
    });
  }

  return {
    getRecoveryCode: keyring.getRecoveryCode,
    confirmRecoveryCode: keyring.confirmRecoveryCode,
    shareRecoveryCode: (recoveryCode) => shareRecoveryCode(device, recoveryCode),
    createBackup: (options) => runExclusiveTask(() => createBackup(options)),
    markBackupSaved: ({ manifest }) => updateSettings({ lastBackupAt: manifest.createdAt }),
    previewRestore: (source) =>
      readBackup(fileStore, keyring, source, ({ manifest, sizeBytes }) =>
        database.runQuery(async (orm) => ({
          manifest,
          sizeBytes,
          presentSummary: await readDataSummary(orm),
          newerDocumentCount: await countChangedDocuments(orm, manifest.createdAt),
        })),
      ),
    restoreBackup: (source, options) => runExclusiveTask(() => restoreSource(source, options)),
    listAutomaticBackups: () => listAutomaticBackups(fileStore),
    deleteAutomaticBackup: ({ uri }) => fileStore.deleteFile(uri),
    getStatus: () => database.runQuery(readBackupStatus),
    isReminderDue: () => database.runQuery((orm) => isReminderDue(orm, clock.getCurrentTime())),
    dismissReminder: () =>
      updateSettings({ backupReminderDismissedAt: clock.getCurrentTime().toISOString() }),
    deleteTemporaryFiles: () =>
      enqueueTask(async () => {
        await deleteDirectory(fileStore.getCacheUri(EXPORT_DIRECTORY));
        await deleteDirectory(fileStore.getCacheUri(RECOVERY_CODE_DIRECTORY));
        await deleteDirectory(fileStore.getCacheUri(PICKED_FILE_DIRECTORY));
        await deleteDirectory(fileStore.getDocumentUri(STAGING_DIRECTORY));
      }),
  };
}
