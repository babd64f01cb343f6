import { storeDraft } from '@/test/builders/storedDocuments';
import { createBackupSource, restoreBackup } from '@/test/support/backupInstalls';
import { createSyncApp, setUpFakeTimers, syncUntilStable } from '@/test/support/sync/syncDevices';
import { createAppsWithDraft } from '@/test/support/sync/userActions';

setUpFakeTimers();

test('deletes the cached PDF of a document that another device deleted', async () => {
  const { phone, tablet, id } = await createAppsWithDraft();
  const uri = await tablet.report.preparePdf(id);

  await phone.documents.deleteDocument(id);
  await syncUntilStable(phone, tablet);

  expect(await tablet.device.fileStore.getSizeBytes(uri)).toBeNull();
});

test('deletes the cached PDF of a document that a restore removed', async () => {
  const phone = await createSyncApp({});
  const source = await createBackupSource(phone);
  const uri = await phone.report.preparePdf((await storeDraft(phone)).id);

  await restoreBackup(phone, source);

  expect(await phone.device.fileStore.getSizeBytes(uri)).toBeNull();
});
