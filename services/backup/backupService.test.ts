import { createSampleBackup, SAMPLE_RECOVERY_CODE } from '@/dev/fakes/backupFiles';
import { storeDraft } from '@/test/builders/storedDocuments';
import { buildPhotoDocumentRecord, createInstall } from '@/test/support/backupInstalls';

const OPTIONS = { appearance: 'system' };

function listExportedFiles({ fileStore }) {
  return fileStore.listFileNames(fileStore.getCacheUri('backup'));
}

describe('the recovery code', () => {
  test('must be confirmed before its first use', async () => {
    const { services } = await createInstall();
    await services.backup.getRecoveryCode();

    await expect(services.backup.createBackup(OPTIONS)).rejects.toThrow(
      'No backup key is confirmed.',
    );
  });

  test('stays the same across a relaunch before it is confirmed', async () => {
    const { services, relaunch } = await createInstall();
    const { recoveryCode } = await services.backup.getRecoveryCode();

    expect(await (await relaunch()).backup.getRecoveryCode()).toEqual({
      recoveryCode,
      state: 'new',
    });
  });

  test('is replaced by an unconfirmed one when the data moves without the secure store', async () => {
    const { services, device } = await createInstall();
    const { recoveryCode } = await services.backup.getRecoveryCode();
    await services.backup.confirmRecoveryCode(recoveryCode);
    device.secureStore.entries.clear();

    expect(await services.backup.getRecoveryCode()).toEqual({
      recoveryCode: expect.not.stringContaining(recoveryCode),
      state: 'replaced',
    });
  });

  test('is shared as a text file', async () => {
    const { services, device } = await createInstall();

    await services.backup.shareRecoveryCode(SAMPLE_RECOVERY_CODE);

    const bytes = await device.fileStore.readBytes(device.shareSheet.sharedFiles[0].uri);
    expect(new TextDecoder().decode(bytes)).toContain('SAMP-1E00-C0DE-2345-6789-ABCD-EFGH-JK');
  });

  test('is deleted from the cache at the next launch', async () => {
    const { services, device } = await createInstall();
    await services.backup.shareRecoveryCode(SAMPLE_RECOVERY_CODE);

    await services.backup.deleteTemporaryFiles();

    expect(await device.fileStore.getSizeBytes(device.shareSheet.sharedFiles[0].uri)).toBeNull();
  });
});

test('deletes the copy of a picked backup at the next launch', async () => {
  const { services, device } = await createInstall();
  const uri = device.fileStore.getCacheUri('picked/January.tidemark');
  await device.fileStore.writeBytes(uri, new Uint8Array(1));

  await services.backup.deleteTemporaryFiles();

  expect(await device.fileStore.getSizeBytes(uri)).toBeNull();
});

describe('createBackup', () => {
  let services;
  let device;

  beforeEach(async () => {
    ({ services, device } = await createInstall([buildPhotoDocumentRecord('a')]));
    await services.backup.confirmRecoveryCode(SAMPLE_RECOVERY_CODE);
  });

  test('reports progress through every file and record', async () => {
    const onProgress = jest.fn();

    await services.backup.createBackup({ ...OPTIONS, onProgress });

    expect(onProgress).toHaveBeenLastCalledWith({
      operation: 'backup',
      completedItemCount: 6,
      itemCount: 6,
    });
  });

  test('leaves no file when it is cancelled', async () => {
    const controller = new AbortController();
    const options = { ...OPTIONS, signal: controller.signal, onProgress: () => controller.abort() };

    await expect(services.backup.createBackup(options)).rejects.toThrow('aborted');

    expect(await listExportedFiles(device)).toEqual([]);
  });

  test('leaves no file when the disk fills', async () => {
    const options = { ...OPTIONS, onProgress: () => (device.isDiskFull = true) };

    await expect(services.backup.createBackup(options)).rejects.toThrow('ENOSPC');

    expect(await listExportedFiles(device)).toEqual([]);
  });

  test('refuses to start with too little free space', async () => {
    device.freeSpaceBytes = 1_000_000;

    await expect(services.backup.createBackup(OPTIONS)).rejects.toMatchObject({
      userMessage: 'This phone has too little free space. Free up 19.1 MB and try again.',
    });
  });

  test('keeps only the latest file in the cache', async () => {
    await services.backup.createBackup(OPTIONS);
    device.clock.setCurrentTime(new Date(2027, 1, 3, 16, 5, 9));

    await services.backup.createBackup(OPTIONS);

    expect(await listExportedFiles(device)).toEqual([
      'Tidemark backup 2027-02-03 16.05.09.tidemark',
    ]);
  });

  test('counts a file that a record names but the device lacks', async () => {
    await device.fileStore.deleteFile(services.files.getUri('photos/a.jpg'));

    expect((await services.backup.createBackup(OPTIONS)).missingFileCount).toBe(1);
  });

  test('does not become the last backup until it is marked as saved', async () => {
    await services.backup.createBackup(OPTIONS);

    expect((await services.backup.getStatus()).lastBackupAt).toBeNull();
  });
});

describe('the reminder', () => {
  let services;
  let clock;

  beforeEach(async () => {
    const install = await createInstall();
    services = install.services;
    clock = install.device.clock;
  });

  const saveBackup = async () =>
    services.backup.markBackupSaved(await createSampleBackup(services));

  function isReminderDueAfter(days) {
    clock.advanceTime({ days });
    return services.backup.isReminderDue();
  }

  test('is not due without any document', async () => {
    expect(await isReminderDueAfter(100)).toBe(false);
  });

  test.each([
    [13, false],
    [14, true],
  ])('for work that has gone %i days without a backup is %s', async (days, expected) => {
    await storeDraft(services);

    expect(await isReminderDueAfter(days)).toBe(expected);
  });

  test('is not due when nothing has changed since an old backup', async () => {
    await storeDraft(services);
    await saveBackup();

    expect(await isReminderDueAfter(100)).toBe(false);
  });

  test('is not due for new work that follows an old backup', async () => {
    await saveBackup();
    clock.advanceTime({ days: 100 });
    await storeDraft(services);

    expect(await isReminderDueAfter(1)).toBe(false);
  });

  test('is not postponed by further edits to the same draft', async () => {
    const { id } = await storeDraft(services);
    clock.advanceTime({ days: 13 });
    await services.editorSession.editDocument(id, {
      kind: 'updateFields',
      changes: { town: 'York' },
    });

    expect(await isReminderDueAfter(1)).toBe(true);
  });

  test.each([
    [13, false],
    [14, true],
  ])('%i days after a dismissal is %s', async (days, expected) => {
    await storeDraft(services);
    clock.advanceTime({ days: 20 });
    await services.backup.dismissReminder();

    expect(await isReminderDueAfter(days)).toBe(expected);
  });
});
