import { EMPTY_DOCUMENT_FILTER } from '@/services/database/documentListRepository';
import { buildCompany, buildProfile } from '@/test/builders/catalogBuilders';
import {
  ISSUABLE_CONTENT,
  storeDraft,
  storeIssuedDocument,
  storeIssuedRevision,
} from '@/test/builders/storedDocuments';
import { createTestServices } from '@/test/support/createTestServices';

let services;

beforeEach(async () => {
  ({ services } = await createTestServices());
  await services.profile.completeSetup(buildProfile());
});

test('numbers each document type separately', async () => {
  const references = [];
  for (const type of ['dampSurvey', 'ventCert', 'dampSurvey']) {
    references.push((await services.drafts.createDraft(type)).reference);
  }

  expect(references).toEqual(['DS-0001', 'VC-0001', 'DS-0002']);
});

test('does not reuse the reference of a deleted document', async () => {
  await services.documents.deleteDocument((await storeDraft(services)).id);

  expect((await services.drafts.createDraft('dampSurvey')).reference).toBe('DS-0002');
});

test('does not lower the next sequence number', async () => {
  await services.settings.raiseNextSequenceNumber('dampSurvey', 50);
  await services.settings.raiseNextSequenceNumber('dampSurvey', 10);

  expect((await services.drafts.createDraft('dampSurvey')).reference).toBe('DS-0050');
});

test('creates one draft for two concurrent requests', async () => {
  await Promise.all([
    services.drafts.createDraft('dampSurvey'),
    services.drafts.createDraft('dampSurvey'),
  ]);

  expect(await services.documents.listDocuments(EMPTY_DOCUMENT_FILTER)).toHaveLength(1);
});

test('gives a new draft the default VAT rate of the company', async () => {
  await services.profile.saveCompany(buildCompany({ defaultVatRatePercent: 5 }));

  expect((await services.drafts.createDraft('dampSurvey')).vatRatePercent).toBe(5);
});

test('duplicates the unsaved changes of the open document', async () => {
  const { id } = await storeDraft(services);
  await services.editorSession.openDocument(id);
  services.editorSession.editOpenDocument(id, { kind: 'updateFields', changes: { town: 'Ripon' } });

  expect((await services.drafts.duplicateDocument(id)).town).toBe('Ripon');
});

test('leaves the signatures out of a revision', async () => {
  const original = await storeIssuedDocument(services);

  expect((await services.drafts.reviseDocument(original.id)).signatures).toEqual([]);
});

test('returns the existing draft for a second Revise', async () => {
  const original = await storeIssuedDocument(services);
  const revision = await services.drafts.reviseDocument(original.id);

  expect((await services.drafts.reviseDocument(original.id)).id).toBe(revision.id);
});

test('numbers the revision of a revision R2', async () => {
  const revision = await services.drafts.reviseDocument((await storeIssuedDocument(services)).id);
  await services.editorSession.editDocument(revision.id, {
    kind: 'addSignature',
    signature: ISSUABLE_CONTENT.signatures[0],
  });
  await services.issue.issueDocument(revision.id);

  expect((await services.drafts.reviseDocument(revision.id)).reference).toBe('DS-0001-R2');
});

test('revises the revision in force when its source is superseded', async () => {
  const original = await storeIssuedDocument(services, { findings: 'Original' });
  await storeIssuedRevision(services, original.id, { findings: 'Corrected' });

  expect((await services.drafts.reviseDocument(original.id)).findings).toBe('Corrected');
});

test('revises its source when the later revision is void', async () => {
  const original = await storeIssuedDocument(services, { findings: 'Original' });
  const revision = await storeIssuedRevision(services, original.id, { findings: 'Mistaken' });
  await services.issue.voidDocument(revision.id, 'Issued in error');

  expect((await services.drafts.reviseDocument(original.id)).findings).toBe('Original');
});

test('does not reuse the number of a deleted revision', async () => {
  const original = await storeIssuedDocument(services);
  await services.documents.deleteDocument((await services.drafts.reviseDocument(original.id)).id);

  expect((await services.drafts.reviseDocument(original.id)).reference).toBe('DS-0001-R2');
});
