import { DEFAULT_PHRASES } from '@/domain/phrases/defaultPhrases';
import { storeDraft } from '@/test/builders/storedDocuments';
import { createBackupSource, restoreBackup } from '@/test/support/backupInstalls';
import {
  cloneApp,
  expectConvergence,
  listConflictTypes,
  syncUntilStable,
  setUpFakeTimers,
} from '@/test/support/sync/syncDevices';
import {
  addPhoto,
  createAppsWithDraft,
  issueDocument,
  setFindings,
} from '@/test/support/sync/userActions';

setUpFakeTimers();

describe('when one device restores an old backup', () => {
  test('an old tombstone does not delete the restored document again', async () => {
    const { phone, tablet, id } = await createAppsWithDraft();
    const photo = await addPhoto(phone, id);
    const backup = await createBackupSource(phone);
    await syncUntilStable(phone, tablet);
    await tablet.documents.deleteDocument(id);
    await syncUntilStable(tablet, phone);

    await restoreBackup(phone, backup);

    expect(await expectConvergence(phone, tablet)).toMatchObject([{ id, photos: [photo] }]);
  });

  test('an old tombstone does not delete a restored default phrase again', async () => {
    const { phone, tablet } = await createAppsWithDraft();
    const [phrase] = DEFAULT_PHRASES;
    await phone.catalog.saveItem({ kind: 'phrase', value: phrase });
    const backup = await createBackupSource(phone);
    await phone.catalog.deleteItem('phrase', phrase.id);
    await syncUntilStable(phone, tablet);

    await restoreBackup(phone, backup);
    await syncUntilStable(phone, tablet);

    expect(await tablet.catalog.listItems('phrase')).toEqual([phrase]);
  });

  test('a document made after the backup stays on the other device and comes back', async () => {
    const { phone, tablet } = await createAppsWithDraft();
    const backup = await createBackupSource(phone);
    const { id } = await storeDraft(phone);
    const photo = await addPhoto(phone, id);
    await syncUntilStable(phone, tablet);

    await restoreBackup(phone, backup);

    expect(await expectConvergence(phone, tablet)).toMatchObject([
      { findings: 'Original' },
      { id, photos: [photo] },
    ]);
    expect(await listConflictTypes(phone)).toEqual([]);
  });

  test('a restored draft does not overwrite the issued document', async () => {
    const { phone, tablet, id } = await createAppsWithDraft();
    const backup = await createBackupSource(phone);
    const issuedDocument = await issueDocument(phone, id);
    await syncUntilStable(phone, tablet);

    await restoreBackup(phone, backup);

    expect(await expectConvergence(phone, tablet)).toMatchObject([
      issuedDocument,
      { status: 'draft', reference: 'DS-0002' },
    ]);
  });

  test('void wins over the restored issued document', async () => {
    const { phone, tablet, id } = await createAppsWithDraft();
    await issueDocument(phone, id);
    const backup = await createBackupSource(phone);
    await phone.issue.voidDocument(id, 'Wrong address');
    await syncUntilStable(phone, tablet);

    await restoreBackup(phone, backup);

    expect(await expectConvergence(phone, tablet)).toMatchObject([{ status: 'void' }]);
  });

  test('it leaves the numbering block of the device that made the backup', async () => {
    const { phone, tablet } = await createAppsWithDraft();
    await restoreBackup(phone, await createBackupSource(tablet));
    await syncUntilStable(phone, tablet);

    expect([await storeDraft(tablet), await storeDraft(phone)]).toMatchObject([
      { reference: 'DS-10001' },
      { reference: 'DS-20001' },
    ]);
  });
});

describe('when a phone-to-phone transfer clones the database', () => {
  async function clonePhone() {
    const { phone, id } = await createAppsWithDraft(1);
    return { phone, newPhone: await cloneApp(phone), id };
  }

  test('the edits of both phones survive', async () => {
    const { phone, newPhone, id } = await clonePhone();
    for (const findings of ['First edit', 'Second edit on the old phone']) {
      await setFindings(phone, id, findings);
      await syncUntilStable(phone);
    }

    await setFindings(newPhone, id, 'New phone');

    expect(await expectConvergence(phone, newPhone)).toMatchObject([
      { findings: 'Second edit on the old phone' },
      { findings: 'New phone' },
    ]);
  });

  test('the new phone takes its own numbering block', async () => {
    const { phone, newPhone } = await clonePhone();

    await syncUntilStable(newPhone, phone);

    expect([await storeDraft(phone), await storeDraft(newPhone)]).toMatchObject([
      { reference: 'DS-0002' },
      { reference: 'DS-10001' },
    ]);
  });
});
