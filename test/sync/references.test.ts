import { EMPTY_DOCUMENT_FILTER } from '@/services/database/documentListRepository';
import { storeDraft } from '@/test/builders/storedDocuments';
import {
  createJoinedApps,
  createSyncApp,
  deliverAllTransfers,
  expectConvergence,
  listConflictTypes,
  listDocuments,
  runSync,
  syncUntilStable,
  setUpFakeTimers,
} from '@/test/support/sync/syncDevices';
import { createAppsWithDraft, issueDocument, setFindings } from '@/test/support/sync/userActions';

setUpFakeTimers();

const getNextNumber = async ({ settings }) => (await settings.getNextSequenceNumbers()).dampSurvey;

test('numbers the documents of three offline devices from separate blocks', async () => {
  const apps = await createJoinedApps(3);

  for (const app of apps) await storeDraft(app);

  expect(await expectConvergence(...apps)).toMatchObject([
    { reference: 'DS-0001' },
    { reference: 'DS-10001' },
    { reference: 'DS-20001' },
  ]);
});

test('settles two claims on one block by device id', async () => {
  const snapshot = {};
  const apps = [await createSyncApp(snapshot), await createSyncApp(snapshot)];
  for (const app of apps) {
    app.syncStore.fault = 'unreachable';
    await runSync(app);
    deliverAllTransfers(app);
  }
  const getDeviceId = ({ testDevice }) => testDevice.secureStore.entries.get('syncDeviceId');
  const [lowerIdApp, higherIdApp] =
    getDeviceId(apps[0]) < getDeviceId(apps[1]) ? apps : [apps[1], apps[0]];

  await syncUntilStable(...apps);

  expect([await getNextNumber(lowerIdApp), await getNextNumber(higherIdApp)]).toEqual([1, 10_001]);
});

test('moves a counter that the user raised into the block of another device', async () => {
  const [phone, tablet] = await createJoinedApps();
  await phone.settings.raiseNextSequenceNumber('dampSurvey', 10_001);

  await syncUntilStable(phone, tablet);

  expect([await getNextNumber(phone), await getNextNumber(tablet)]).toEqual([20_001, 10_001]);
});

describe('when two devices with existing documents join', () => {
  async function createSeparateApps() {
    const snapshot = {};
    const [phone, tablet] = [await createSyncApp(snapshot), await createSyncApp(snapshot)];
    tablet.testDevice.clock.advanceTime({ hours: 1 });
    const phoneDraft = await storeDraft(phone, { findings: 'Phone' });
    const tabletDraft = await storeDraft(tablet, { findings: 'Tablet' });
    return { phone, tablet, phoneId: phoneDraft.id, tabletId: tabletDraft.id };
  }

  test('renumbers the newer of two colliding drafts, and says so', async () => {
    const { phone, tablet } = await createSeparateApps();

    expect(await expectConvergence(phone, tablet)).toMatchObject([
      { reference: 'DS-0001', findings: 'Phone' },
      { reference: 'DS-10001', findings: 'Tablet' },
    ]);
    expect(await tablet.sync.listConflicts()).toMatchObject([
      { detail: { type: 'renumbered', previousReference: 'DS-0001' } },
    ]);
  });

  test('renumbers a draft that collides with an issued document', async () => {
    const { phone, tablet, tabletId } = await createSeparateApps();
    await issueDocument(tablet, tabletId);

    expect(await expectConvergence(phone, tablet)).toMatchObject([
      { reference: 'DS-0001', status: 'issued' },
      { reference: 'DS-10001', findings: 'Phone' },
    ]);
    expect(await listConflictTypes(phone)).toEqual(['renumbered']);
  });

  test('makes no copy of a draft that is edited while another device renumbers it', async () => {
    const { phone, tablet, tabletId } = await createSeparateApps();
    await runSync(tablet);
    await runSync(phone);

    await setFindings(tablet, tabletId, 'Edited');

    expect(await expectConvergence(tablet, phone)).toMatchObject([
      { reference: 'DS-0001', findings: 'Phone' },
      { reference: 'DS-0002', findings: 'Edited' },
    ]);
  });

  test('does not renumber the open draft', async () => {
    const { phone, tablet, tabletId } = await createSeparateApps();
    await tablet.editorSession.openDocument(tabletId);

    await syncUntilStable(phone, tablet);

    expect(await listDocuments(tablet)).toMatchObject([
      { reference: 'DS-0001' },
      { reference: 'DS-0001' },
    ]);
  });

  test('keeps and flags two issued documents that share a reference', async () => {
    const { phone, tablet, phoneId, tabletId } = await createSeparateApps();
    const issuedDocuments = [
      await issueDocument(phone, phoneId),
      await issueDocument(tablet, tabletId),
    ];

    expect(await expectConvergence(phone, tablet)).toEqual(issuedDocuments);
    expect(await phone.documents.listDocuments(EMPTY_DOCUMENT_FILTER)).toMatchObject([
      { hasDuplicateReference: true },
      { hasDuplicateReference: true },
    ]);
    expect(await listConflictTypes(phone)).toEqual(['duplicateReference']);
  });

  test('does not reuse the reference of a document that the joining device had deleted', async () => {
    const { phone, tablet } = await createSeparateApps();
    const { id } = await storeDraft(tablet);
    await tablet.documents.deleteDocument(id);

    await syncUntilStable(phone, tablet);

    expect(await getNextNumber(phone)).toBe(3);
  });
});

describe('when two devices revise one document offline', () => {
  async function reviseOnBothDevices() {
    const { phone, tablet, id } = await createAppsWithDraft();
    await issueDocument(phone, id);
    await syncUntilStable(phone, tablet);
    const phoneRevision = await phone.drafts.reviseDocument(id);
    const tabletRevision = await tablet.drafts.reviseDocument(id);
    return { phone, tablet, phoneId: phoneRevision.id, tabletId: tabletRevision.id };
  }

  test('gives one draft the next revision number', async () => {
    const { phone, tablet } = await reviseOnBothDevices();

    expect(await expectConvergence(phone, tablet)).toMatchObject([
      { reference: 'DS-0001' },
      { reference: 'DS-0001-R1' },
      { reference: 'DS-0001-R2' },
    ]);
  });

  test('changes neither reference once both are issued', async () => {
    const { phone, tablet, phoneId, tabletId } = await reviseOnBothDevices();
    await issueDocument(phone, phoneId);
    await issueDocument(tablet, tabletId);

    expect(await expectConvergence(phone, tablet)).toMatchObject([
      { reference: 'DS-0001' },
      { reference: 'DS-0001-R1' },
      { reference: 'DS-0001-R1' },
    ]);
  });
});
