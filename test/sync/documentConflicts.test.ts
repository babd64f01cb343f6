import {
  deliverAllTransfers,
  expectConvergence,
  getOutcome,
  listConflictTypes,
  listDocuments,
  runSync,
  setTransferOutcome,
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

describe('when two devices edit one draft', () => {
  async function editOnBothDevices() {
    const apps = await createAppsWithDraft();
    await setFindings(apps.phone, apps.id, 'Rising damp in the hall');
    await setFindings(apps.tablet, apps.id, 'Mould');
    return apps;
  }

  test('keeps both edits, and gives the copy a new reference', async () => {
    const { phone, tablet } = await editOnBothDevices();

    expect(await expectConvergence(phone, tablet)).toMatchObject([
      { reference: 'DS-0001', findings: 'Rising damp in the hall' },
      { reference: 'DS-10001', findings: 'Mould' },
    ]);
  });

  test('reports both documents to the user', async () => {
    const { phone, tablet } = await editOnBothDevices();

    await syncUntilStable(phone, tablet);

    expect(await tablet.sync.listConflicts()).toMatchObject([
      {
        detail: { type: 'copied' },
        subjects: [{ value: { reference: 'DS-0001' } }, { value: { reference: 'DS-10001' } }],
      },
    ]);
  });

  test('tells the device whose edit became the copy, although the other resolved the conflict', async () => {
    const { phone, tablet } = await editOnBothDevices();

    await syncUntilStable(tablet, phone);

    expect(await listConflictTypes(tablet)).toContain('copied');
  });

  test('makes one copy when both resolve the conflict at once', async () => {
    const { phone, tablet } = await editOnBothDevices();
    for (const delayedType of ['listing', 'upload']) {
      for (const app of [phone, tablet]) {
        setTransferOutcome(app, delayedType, 'record.', 'delayed');
        await runSync(app);
      }
    }

    [phone, tablet].forEach(deliverAllTransfers);

    expect(await expectConvergence(phone, tablet)).toMatchObject([
      { findings: 'Rising damp in the hall' },
      { findings: 'Mould' },
    ]);
  });

  test('does not bring back a copy that the user deleted', async () => {
    const { phone, tablet } = await editOnBothDevices();
    await runSync(tablet);
    await runSync(phone);
    const [, copy] = await listDocuments(phone);

    await phone.documents.deleteDocument(copy.id);

    expect(await expectConvergence(phone, tablet)).toMatchObject([{ reference: 'DS-0001' }]);
    expect(await listConflictTypes(phone)).toEqual([]);
  });
});

test('keeps the edits of three devices, each with its photo', async () => {
  const { phone, tablet, sparePhone, id } = await createAppsWithDraft(3);
  const photos = [];
  for (const app of [phone, tablet, sparePhone]) photos.push(await addPhoto(app, id));

  const documents = await expectConvergence(phone, tablet, sparePhone);

  expect(documents).toHaveLength(3);
  expect(documents.flatMap((document) => document.photos)).toEqual(expect.arrayContaining(photos));
});

test('keeps a draft that one device edits while another deletes it', async () => {
  const { phone, tablet, id } = await createAppsWithDraft();
  const photo = await addPhoto(phone, id);
  await syncUntilStable(phone, tablet);

  await phone.documents.deleteDocument(id);
  await setFindings(tablet, id, 'Edited');

  expect(await expectConvergence(phone, tablet)).toMatchObject([
    { id, findings: 'Edited', photos: [photo] },
  ]);
  expect(await listConflictTypes(phone)).toEqual(['deletionReverted']);
});

test('keeps an edit as a new draft when another device issues the document', async () => {
  const { phone, tablet, id } = await createAppsWithDraft();

  const issuedDocument = await issueDocument(phone, id);
  await setFindings(tablet, id, 'Edited');

  expect(await expectConvergence(phone, tablet)).toMatchObject([
    issuedDocument,
    { status: 'draft', reference: 'DS-10001', findings: 'Edited' },
  ]);
});

test('keeps both PDFs under one reference when two devices issue one draft', async () => {
  const { phone, tablet, id } = await createAppsWithDraft();
  await setFindings(tablet, id, 'Second');

  const { issuedPdf: phonePdf } = await issueDocument(phone, id);
  const { issuedPdf: tabletPdf } = await issueDocument(tablet, id);

  expect(await expectConvergence(phone, tablet)).toMatchObject([
    { reference: 'DS-0001', issuedPdf: phonePdf },
    { reference: 'DS-0001', issuedPdf: tabletPdf },
  ]);
});

test('keeps one void document and reports the other reason when two devices void it', async () => {
  const { phone, tablet, id } = await createAppsWithDraft();
  await issueDocument(phone, id);
  await syncUntilStable(phone, tablet);

  await phone.issue.voidDocument(id, 'Issued to the wrong customer');
  await tablet.issue.voidDocument(id, 'Wrong date');

  expect(await expectConvergence(phone, tablet)).toMatchObject([
    { status: 'void', voidReason: 'Issued to the wrong customer' },
  ]);
  expect(await tablet.sync.listConflicts()).toMatchObject([
    { detail: { type: 'voidedTwice', otherReason: 'Wrong date' } },
  ]);
});

describe('while a document is open in the editor', () => {
  async function openOnTablet() {
    const apps = await createAppsWithDraft();
    await apps.tablet.editorSession.openDocument(apps.id);
    return apps;
  }

  test('defers an edit from another device until it is closed', async () => {
    const { phone, tablet, id } = await openOnTablet();
    await setFindings(phone, id, 'Edited');

    await syncUntilStable(phone, tablet);
    expect(await listDocuments(tablet)).toMatchObject([{ findings: 'Original' }]);

    await tablet.editorSession.closeDocument(id);
    expect(await expectConvergence(phone, tablet)).toMatchObject([{ findings: 'Edited' }]);
  });

  test('defers its deletion and still applies other records', async () => {
    const { phone, tablet, id } = await openOnTablet();
    await phone.documents.deleteDocument(id);
    await phone.drafts.createDraft('dampSurvey');

    await syncUntilStable(phone, tablet);

    expect(await listDocuments(tablet)).toMatchObject([{ id }, { reference: 'DS-0002' }]);
    expect(getOutcome(tablet).deferredRecordCount).toBe(1);
  });

  test('keeps unsaved typing beside an edit from another device', async () => {
    const { phone, tablet, id } = await openOnTablet();
    await setFindings(tablet, id, 'Still typing');
    await setFindings(phone, id, 'Edited');
    await syncUntilStable(phone, tablet);

    await tablet.editorSession.closeDocument(id);

    expect(await expectConvergence(phone, tablet)).toMatchObject([
      { findings: 'Still typing' },
      { findings: 'Edited' },
    ]);
  });
});
