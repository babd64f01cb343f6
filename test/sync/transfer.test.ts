import { RECORD_KINDS } from '@/domain/records/schema';
import { buildCompany, buildEngineer, buildEquipment } from '@/test/builders/catalogBuilders';
import { buildFan, buildPhoto, buildReading } from '@/test/builders/documentBuilders';
import { ISSUABLE_CONTENT, isFileStored, storeDraft } from '@/test/builders/storedDocuments';
import {
  clearStore,
  createJoinedApps,
  createSyncApp,
  deliverAllTransfers,
  expectConvergence,
  getOutcome,
  listConflictTypes,
  listDocuments,
  listRecords,
  listStorePaths,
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
  storeFile,
} from '@/test/support/sync/userActions';

setUpFakeTimers();

test('copies every kind of record to the other device', async () => {
  const [phone, tablet] = await createJoinedApps();
  const savedSignature = { imagePath: await storeFile(phone, 'signatures', 'png'), strokes: [] };
  await phone.profile.saveCompany(
    buildCompany({ logoPath: await storeFile(phone, 'branding', 'png') }),
  );
  await phone.profile.saveEngineer(buildEngineer({ savedSignature }));
  await phone.catalog.saveItem({ kind: 'equipment', value: buildEquipment() });
  await phone.catalog.saveItem({
    kind: 'template',
    value: { id: 'dampCert', wording: 'Tŷ Gwyn', terms: '<b>' },
  });
  await phone.catalog.saveItem({
    kind: 'phrase',
    value: { id: 'phrase-1', category: 'finding', text: 'Salts' },
  });
  await phone.catalog.saveItem({
    kind: 'priceItem',
    value: {
      id: 'price-1',
      description: 'Skip',
      unit: '',
      unitPricePence: 4500,
      vatApplies: false,
    },
  });
  const { id } = await storeDraft(phone, {
    ...ISSUABLE_CONTENT,
    readings: [buildReading()],
    fans: [buildFan()],
    photos: [buildPhoto()],
  });
  await issueDocument(phone, id);
  const expectedRecords = await listRecords(phone);

  await expectConvergence(phone, tablet);

  expect(expectedRecords.map(({ kind }) => kind)).toEqual(RECORD_KINDS);
  expect(await listRecords(tablet)).toEqual(expectedRecords);
});

test('copies a photo byte for byte', async () => {
  const [phone, tablet] = await createJoinedApps();
  await storeDraft(phone, { photos: [buildPhoto()] });
  const readPhoto = ({ device, files }) =>
    device.fileStore.readBase64(files.getUri('photos/photo-1.jpg'));

  await syncUntilStable(phone, tablet);

  expect(await readPhoto(tablet)).toBe(await readPhoto(phone));
});

test('uploads one record and no unchanged file after an edit', async () => {
  const { phone, tablet, id } = await createAppsWithDraft();
  await addPhoto(phone, id);
  await storeDraft(phone, { photos: [buildPhoto()] });
  await syncUntilStable(phone, tablet);
  phone.syncStore.writtenPaths = [];
  tablet.syncStore.writtenPaths = [];

  await setFindings(phone, id, 'Edited');
  await syncUntilStable(phone, tablet);

  expect(phone.syncStore.writtenPaths).toEqual([
    expect.stringContaining(`record.v1.document.${id}.`),
  ]);
  expect(tablet.syncStore.writtenPaths).toEqual([]);
});

test('reports no conflict when the devices edit in turn', async () => {
  const { phone, tablet, id } = await createAppsWithDraft();
  await setFindings(tablet, id, 'Second');
  await syncUntilStable(tablet, phone);
  await setFindings(phone, id, 'Third');

  expect(await expectConvergence(phone, tablet)).toMatchObject([{ findings: 'Third' }]);
  expect([...(await listConflictTypes(phone)), ...(await listConflictTypes(tablet))]).toEqual([]);
});

test('deletes a document and its files from the other device and the store', async () => {
  const { phone, tablet, id } = await createAppsWithDraft();
  const { filePath } = await addPhoto(phone, id);
  await syncUntilStable(phone, tablet);

  await phone.documents.deleteDocument(id);

  expect(await expectConvergence(phone, tablet)).toEqual([]);
  expect(await isFileStored(tablet, filePath)).toBe(false);
  expect(listStorePaths(phone, 'file.')).toEqual([]);
  expect(JSON.stringify(phone.syncStore.snapshot)).not.toContain('Original');
});

test('keeps the photo of a deleted document that an offline revision uses', async () => {
  const { phone, tablet, id } = await createAppsWithDraft();
  const photo = await addPhoto(phone, id);
  await issueDocument(phone, id);
  await syncUntilStable(phone, tablet);

  await tablet.drafts.reviseDocument(id);
  await phone.documents.deleteDocument(id);
  await syncUntilStable(phone);

  expect(await expectConvergence(phone, tablet)).toMatchObject([
    { reference: 'DS-0001-R1', photos: [photo] },
  ]);
});

describe('when a record arrives before its photo', () => {
  async function deliverRecordWithoutPhoto() {
    const { phone, tablet, id } = await createAppsWithDraft();
    const photo = await addPhoto(phone, id);
    setTransferOutcome(phone, 'upload', 'file.', 'delayed');
    tablet.syncStore.writtenPaths = [];
    await syncUntilStable(phone, tablet);
    return { phone, tablet, photo };
  }

  test('keeps the previous version and reports that it is waiting', async () => {
    const { tablet } = await deliverRecordWithoutPhoto();

    expect(await listDocuments(tablet)).toMatchObject([{ photos: [] }]);
    expect(getOutcome(tablet)).toMatchObject({ pause: null, deferredRecordCount: 1 });
  });

  test('does not upload the previous version again', async () => {
    const { tablet } = await deliverRecordWithoutPhoto();

    expect(tablet.syncStore.writtenPaths).toEqual([]);
  });

  test('applies the record once the photo has arrived', async () => {
    const { phone, tablet, photo } = await deliverRecordWithoutPhoto();

    deliverAllTransfers(phone);

    expect(await expectConvergence(phone, tablet)).toMatchObject([{ photos: [photo] }]);
  });
});

test('ignores an old version that arrives after a newer one', async () => {
  const { phone, tablet, id } = await createAppsWithDraft();
  const oldFiles = { ...phone.syncStore.snapshot };
  await setFindings(phone, id, 'Newer');
  await syncUntilStable(phone, tablet);

  Object.assign(phone.syncStore.snapshot, oldFiles);

  expect(await expectConvergence(tablet, phone)).toMatchObject([{ findings: 'Newer' }]);
});

test.each(['record.', 'file.'])('uploads a dropped %s* file again', async (prefix) => {
  const { phone, tablet, id } = await createAppsWithDraft();
  const photo = await addPhoto(phone, id);
  setTransferOutcome(phone, 'upload', prefix, 'dropped');
  await runSync(phone);
  await runSync(tablet);

  deliverAllTransfers(phone);

  expect(await expectConvergence(phone, tablet)).toMatchObject([{ photos: [photo] }]);
});

test('deletes nothing when the store comes back empty, and fills it again', async () => {
  const { phone, tablet, id } = await createAppsWithDraft();
  const photo = await addPhoto(phone, id);
  await syncUntilStable(phone, tablet);

  clearStore(phone);
  await runSync(tablet);
  const newPhone = await createSyncApp(phone.syncStore.snapshot);

  expect(await expectConvergence(newPhone, tablet)).toMatchObject([{ id, photos: [photo] }]);
});

test.each([1, -1])('orders edits correctly when a clock is wrong by %i year', async (years) => {
  const { phone, tablet, id } = await createAppsWithDraft();
  tablet.testDevice.clock.advanceTime({ years });
  await setFindings(tablet, id, 'Second');
  expect(await expectConvergence(tablet, phone)).toMatchObject([{ findings: 'Second' }]);

  await setFindings(phone, id, 'Third');

  expect(await expectConvergence(phone, tablet)).toMatchObject([{ findings: 'Third' }]);
});

test('syncs other records when this device has lost a file', async () => {
  const { phone, tablet, id } = await createAppsWithDraft();
  const { filePath } = await addPhoto(phone, id);
  await phone.device.fileStore.deleteFile(phone.files.getUri(filePath));
  await storeDraft(phone, { findings: 'Second job' });

  await syncUntilStable(phone, tablet);

  expect(await listDocuments(tablet)).toMatchObject([{ photos: [] }, { findings: 'Second job' }]);
});

test('uploads an edit that is saved while the previous version is uploading', async () => {
  const { phone, tablet, id } = await createAppsWithDraft();
  await setFindings(phone, id, 'First');
  const { writeText } = phone.syncStore;
  jest.spyOn(phone.syncStore, 'writeText').mockImplementationOnce(async (path, text) => {
    await setFindings(phone, id, 'Second');
    await writeText(path, text);
  });

  expect(await expectConvergence(phone, tablet)).toMatchObject([{ findings: 'Second' }]);
});

test('keeps an edit that is saved while the photo of another edit is downloading', async () => {
  const { phone, tablet, id } = await createAppsWithDraft();
  const photo = await addPhoto(phone, id);
  const { readBytes } = tablet.syncStore;
  jest.spyOn(tablet.syncStore, 'readBytes').mockImplementationOnce(async (path) => {
    await setFindings(tablet, id, 'Edited');
    return readBytes(path);
  });

  expect(await expectConvergence(phone, tablet)).toMatchObject([
    { photos: [photo] },
    { findings: 'Edited' },
  ]);
});
