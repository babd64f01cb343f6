import { buildEngineer } from '@/test/builders/catalogBuilders';
import { isFileStored, storeDraft } from '@/test/builders/storedDocuments';
import { createTestServices } from '@/test/support/createTestServices';
import { SIGNATURE_CAPTURE } from '@/test/support/testImages';

const TEMPLATE = { wording: 'Shown wording', terms: 'Shown terms' };
const CUSTOMER_REQUEST = {
  role: 'customer',
  signerName: ' J. Example ',
  capture: SIGNATURE_CAPTURE,
  template: TEMPLATE,
};

async function setUpDraft() {
  const app = await createTestServices();
  const { id: documentId } = await storeDraft(app.services);
  return { ...app, documentId };
}

async function listSignatures(services, documentId) {
  return (await services.documents.getDocument(documentId)).signatures;
}

test('stores the name, the time and the text that a customer was shown', async () => {
  const { services, documentId } = await setUpDraft();

  await services.signatures.signDocument(documentId, CUSTOMER_REQUEST);

  expect(await listSignatures(services, documentId)).toMatchObject([
    { signerName: 'J. Example', signedAt: '2027-01-08T09:00:00.000Z', signedTemplate: TEMPLATE },
  ]);
});

test('stores no template with an engineer signature', async () => {
  const { services, documentId } = await setUpDraft();

  await services.signatures.signDocument(documentId, { ...CUSTOMER_REQUEST, role: 'engineer' });

  expect(await listSignatures(services, documentId)).toMatchObject([{ signedTemplate: null }]);
});

test('keeps a signature and its image when the app is killed with the editor open', async () => {
  const { services, documentId, relaunch } = await setUpDraft();
  await services.editorSession.openDocument(documentId);
  await services.signatures.signDocument(documentId, CUSTOMER_REQUEST);

  const relaunchedServices = await relaunch();
  await relaunchedServices.files.deleteReleasedFiles();

  const [{ imagePath }] = await listSignatures(relaunchedServices, documentId);
  expect(await isFileStored(relaunchedServices, imagePath)).toBe(true);
});

test('adds no signature when its image cannot be written', async () => {
  const { services, device, documentId } = await setUpDraft();
  device.isDiskFull = true;

  await expect(services.signatures.signDocument(documentId, CUSTOMER_REQUEST)).rejects.toThrow();

  device.isDiskFull = false;
  expect(await listSignatures(services, documentId)).toEqual([]);
});

test('dates a saved signature from when it is applied', async () => {
  const { services, device, documentId } = await setUpDraft();
  await services.signatures.saveEngineerSignature(SIGNATURE_CAPTURE);
  device.clock.advanceTime({ days: 2 });

  await services.signatures.applySavedSignature(documentId);

  expect(await listSignatures(services, documentId)).toMatchObject([
    { role: 'engineer', signerName: 'S. Sample', signedAt: '2027-01-10T09:00:00.000Z' },
  ]);
});

test('keeps the image of an applied signature after the saved one is deleted', async () => {
  const { services, documentId } = await setUpDraft();
  await services.signatures.saveEngineerSignature(SIGNATURE_CAPTURE);
  await services.signatures.applySavedSignature(documentId);

  await services.signatures.deleteEngineerSignature();

  const [{ imagePath }] = await listSignatures(services, documentId);
  expect(await isFileStored(services, imagePath)).toBe(true);
});

test('refuses to apply a signature that was never saved', async () => {
  const { services, documentId } = await setUpDraft();

  await expect(services.signatures.applySavedSignature(documentId)).rejects.toMatchObject({
    userMessage: 'You have no saved signature yet.',
  });
});

test('keeps a concurrent change of the engineer when the saved signature is deleted', async () => {
  const { services } = await setUpDraft();

  await Promise.all([
    services.signatures.deleteEngineerSignature(),
    services.profile.saveEngineer(buildEngineer({ qualification: 'From another device' })),
  ]);

  expect((await services.profile.getProfile()).engineer.qualification).toBe('From another device');
});
