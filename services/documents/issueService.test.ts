import { listRecordFilePaths } from '@/domain/records/filePaths';
import { buildCompany, buildEquipment } from '@/test/builders/catalogBuilders';
import { buildPhoto, buildSignature } from '@/test/builders/documentBuilders';
import {
  isFileStored,
  ISSUABLE_CONTENT,
  storeDraft,
  storeIssuedDocument,
} from '@/test/builders/storedDocuments';
import { createTestServices } from '@/test/support/createTestServices';

test('refuses to issue a draft with a missing requirement', async () => {
  const { services } = await createTestServices();
  const { id } = await storeDraft(services, { ...ISSUABLE_CONTENT, signatures: [] });

  await expect(services.issue.issueDocument(id)).rejects.toMatchObject({
    userMessage: 'Still needed: Engineer signature.',
  });
});

test('stores one PDF for repeated requests', async () => {
  const { services, device } = await createTestServices();
  const { id } = await storeDraft(services, ISSUABLE_CONTENT);

  await Promise.all([services.issue.issueDocument(id), services.issue.issueDocument(id)]);
  await services.issue.issueDocument(id);

  expect(await device.fileStore.listFileNames(services.files.getUri('reports'))).toHaveLength(1);
});

test('keeps the draft when printing fails', async () => {
  const { services, device } = await createTestServices();
  const draft = await storeDraft(services, ISSUABLE_CONTENT);
  device.printer.outcome = 'rejected';

  await expect(services.issue.issueDocument(draft.id)).rejects.toThrow();

  expect(await services.documents.getDocument(draft.id)).toEqual(draft);
});

test('keeps an edit that arrives during printing, and does not issue', async () => {
  const { services, device } = await createTestServices();
  const { id } = await storeDraft(services, ISSUABLE_CONTENT);
  const edit = { kind: 'updateFields', changes: { town: 'Ripon' } };
  device.onOperation = async ({ name }) => {
    if (name === 'printToPdf') await services.editorSession.editDocument(id, edit);
  };

  await expect(services.issue.issueDocument(id)).rejects.toThrow('during printing');

  expect(await services.documents.getDocument(id)).toMatchObject({
    status: 'draft',
    town: 'Ripon',
  });
});

test('issues with the terms that the customer signed', async () => {
  const { services } = await createTestServices();
  const customerSignature = buildSignature({
    role: 'customer',
    signedTemplate: { wording: '', terms: 'Signed terms' },
  });
  const { id } = await storeDraft(services, {
    ...ISSUABLE_CONTENT,
    signatures: [buildSignature(), customerSignature],
  });
  await services.catalog.saveItem({
    kind: 'template',
    value: { id: 'dampSurvey', wording: '', terms: 'Later terms' },
  });

  const { issuedBranding } = await services.issue.issueDocument(id);

  expect(issuedBranding.template.terms).toBe('Signed terms');
});

test('leaves an issued document and its PDF unchanged when the company, template and meter change', async () => {
  const { services, device } = await createTestServices();
  const document = await storeIssuedDocument(services, {
    meterId: 'meter-1',
    equipment: [buildEquipment()],
  });
  const readPdf = () => device.fileStore.readBase64(services.files.getUri(document.issuedPdf.path));
  const issuedPdfBase64 = await readPdf();

  await services.profile.saveCompany(buildCompany({ name: 'Renamed Ltd' }));
  await services.catalog.saveItem({
    kind: 'template',
    value: { id: 'dampSurvey', wording: 'New', terms: 'New' },
  });
  await services.catalog.saveItem({
    kind: 'equipment',
    value: buildEquipment({ serial: '99999' }),
  });

  expect(await services.documents.getDocument(document.id)).toEqual(document);
  expect(await readPdf()).toBe(issuedPdfBase64);
});

test('finds every file after the documents directory has moved', async () => {
  const { services, device, relaunch } = await createTestServices();
  const { id } = await storeIssuedDocument(services, { photos: [buildPhoto()] });

  device.moveContainer();
  const movedServices = await relaunch();

  const paths = listRecordFilePaths({
    kind: 'document',
    value: await movedServices.documents.getDocument(id),
  });
  expect(await Promise.all(paths.map((path) => isFileStored(movedServices, path)))).toEqual([
    true,
    true,
    true,
    true,
    true,
  ]);
});

test('keeps the PDF of a voided document', async () => {
  const { services } = await createTestServices();
  const { id, issuedPdf } = await storeIssuedDocument(services);

  expect(await services.issue.voidDocument(id, 'Wrong address')).toMatchObject({
    status: 'void',
    voidReason: 'Wrong address',
    issuedPdf,
  });
});

test('refuses to void without a reason', async () => {
  const { services } = await createTestServices();
  const { id } = await storeIssuedDocument(services);

  await expect(services.issue.voidDocument(id, ' ')).rejects.toThrow('The void reason is blank.');
});
