import {
  deliverAllTransfers,
  expectConvergence,
  getOutcome,
  runSync,
  setTransferOutcome,
  setUpFakeTimers,
} from '@/test/support/sync/syncDevices';
import {
  addPhoto,
  createAppsWithDraft,
  issueDocument,
  setFindings,
} from '@/test/support/sync/userActions';

setUpFakeTimers();

/** Issues a document with two photos on the phone, which uploads all but one of its files. */
async function interruptUpload(selectMissingPath) {
  const { phone, tablet, id } = await createAppsWithDraft();
  await setFindings(phone, id, 'Finished');
  const photos = [await addPhoto(phone, id), await addPhoto(phone, id)];
  const document = await issueDocument(phone, id);
  setTransferOutcome(
    phone,
    'upload',
    `file.${selectMissingPath(document).replace('/', '.')}`,
    'delayed',
  );
  await runSync(phone);
  return { phone, tablet, document, photos };
}

const selectFirstPhoto = ({ photos }) => photos[0].filePath;

async function recoverIncompleteVersions(app) {
  await runSync(app);
  await app.sync.recoverIncompleteVersions(getOutcome(app).incompleteVersionPaths);
}

test('recovers an issued document without the photo that never arrived', async () => {
  const { tablet, document, photos } = await interruptUpload(selectFirstPhoto);

  await recoverIncompleteVersions(tablet);

  expect(await expectConvergence(tablet)).toMatchObject([
    { reference: 'DS-0001', issuedPdf: document.issuedPdf, photos: [photos[1]] },
    { reference: 'DS-10001', findings: 'Original' },
  ]);
});

test('recovers a document as a draft when its PDF never arrived', async () => {
  const { tablet, photos } = await interruptUpload(({ issuedPdf }) => issuedPdf.path);

  await recoverIncompleteVersions(tablet);

  expect(await expectConvergence(tablet)).toContainEqual(
    expect.objectContaining({ status: 'draft', findings: 'Finished', photos }),
  );
});

test('refuses to stop waiting while an uploaded photo is still downloading', async () => {
  const { tablet } = await interruptUpload(selectFirstPhoto);
  setTransferOutcome(tablet, 'download', 'file.', 'delayed');

  await expect(recoverIncompleteVersions(tablet)).rejects.toMatchObject({
    userMessage: expect.stringContaining('still downloading'),
  });
});

test('receives the whole document when the other device completes its upload later', async () => {
  const { phone, tablet, document } = await interruptUpload(selectFirstPhoto);
  await recoverIncompleteVersions(tablet);

  deliverAllTransfers(phone);

  expect(await expectConvergence(phone, tablet)).toContainEqual(document);
});

test('recovers a document once when a failed recovery is retried', async () => {
  const { tablet } = await interruptUpload(selectFirstPhoto);
  await runSync(tablet);
  const { incompleteVersionPaths } = getOutcome(tablet);
  jest.spyOn(tablet.syncStore, 'deleteFile').mockRejectedValueOnce(new Error('Injected fault'));
  await expect(tablet.sync.recoverIncompleteVersions(incompleteVersionPaths)).rejects.toThrow();

  await tablet.sync.recoverIncompleteVersions(incompleteVersionPaths);

  expect(await expectConvergence(tablet)).toMatchObject([
    { status: 'issued' },
    { status: 'draft' },
  ]);
});
