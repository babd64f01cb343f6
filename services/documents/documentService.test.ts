import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { EMPTY_DOCUMENT_FILTER } from '@/services/database/documentListRepository';
import { buildPhoto } from '@/test/builders/documentBuilders';
import {
  isFileStored,
  ISSUABLE_CONTENT,
  storeDraft,
  storeIssuedDocument,
} from '@/test/builders/storedDocuments';
import { createTestServices } from '@/test/support/createTestServices';

describe('search', () => {
  let services;

  beforeAll(async () => {
    ({ services } = await createTestServices());
    await services.settings.raiseNextSequenceNumber('dampSurvey', 42);
    await storeDraft(services, {
      customerName: "Seán O'Brien",
      propertyLine1: '1 Sample Street',
      postcode: 'SW1A 1AA',
    });
    await storeDraft(services, {
      type: 'dampCert',
      customerName: 'Łukasz Example',
      propertyLine1: 'Tŷ Gwyn',
      postcode: 'LL57 2DG',
    });
    await storeIssuedDocument(services, { type: 'ventCert', customerName: '100% Lettings' });
  });

  async function listReferences(filter) {
    const summaries = await services.documents.listDocuments({
      ...EMPTY_DOCUMENT_FILTER,
      ...filter,
    });
    return summaries.map(({ reference }) => reference);
  }

  test.each([
    ['sw1a1aa', ['DS-0042']],
    ['SW1A  1AA', ['DS-0042']],
    ['W1', ['DS-0042']],
    ['o’brien', ['DS-0042']],
    ['obrien sean', ['DS-0042']],
    ['ds-42', ['DS-0042']],
    ['DS-0042', ['DS-0042']],
    ['gwyn, lukasz', ['DC-0001']],
    ['%', ['VC-0001']],
    ['_', []],
    ['\\', []],
    ['gwyn sean', []],
  ])('finds %j in %j', async (query, expectedReferences) => {
    expect(await listReferences({ query })).toEqual(expectedReferences);
  });

  test('filters by type', async () => {
    expect(await listReferences({ type: 'dampCert' })).toEqual(['DC-0001']);
  });

  test('filters by status', async () => {
    expect(await listReferences({ status: 'issued' })).toEqual(['VC-0001']);
  });

  test('suggests customers by name and not by address', async () => {
    const customers = await services.documents.findCustomers('ample', 'none');

    expect(customers.map(({ customerName }) => customerName)).toEqual(['Łukasz Example']);
  });
});

test('lists the most recently edited document first', async () => {
  const { services, device } = await createTestServices();
  const firstDraft = await storeDraft(services);
  device.clock.advanceTime({ minutes: 1 });
  await storeDraft(services);
  device.clock.advanceTime({ minutes: 1 });

  await services.editorSession.editDocument(firstDraft.id, {
    kind: 'updateFields',
    changes: { town: 'York' },
  });

  expect(await services.documents.listDocuments(EMPTY_DOCUMENT_FILTER)).toMatchObject([
    { reference: 'DS-0001' },
    { reference: 'DS-0002' },
  ]);
});

test('pages through documents with equal edit times without repeating one', async () => {
  const { services } = await createTestServices();
  for (let index = 0; index < 35; index += 1) await storeDraft(services);

  const firstPage = await services.documents.listDocuments(EMPTY_DOCUMENT_FILTER);
  const secondPage = await services.documents.listDocuments(
    EMPTY_DOCUMENT_FILTER,
    firstPage.at(-1),
  );

  expect(secondPage).toHaveLength(5);
  expect(new Set([...firstPage, ...secondPage].map(({ id }) => id)).size).toBe(35);
});

test('marks a document superseded once its revision is issued', async () => {
  const { services, device } = await createTestServices();
  const original = await storeIssuedDocument(services);
  device.clock.advanceTime({ minutes: 1 });
  const revision = await services.drafts.reviseDocument(original.id);
  await services.editorSession.editDocument(revision.id, {
    kind: 'addSignature',
    signature: ISSUABLE_CONTENT.signatures[0],
  });

  await services.issue.issueDocument(revision.id);

  expect(await services.documents.listDocuments(EMPTY_DOCUMENT_FILTER)).toMatchObject([
    { reference: 'DS-0001-R1', isSuperseded: false, hasDuplicateReference: false },
    { reference: 'DS-0001', isSuperseded: true, hasDuplicateReference: false },
  ]);
});

test('deletes the files of a deleted document', async () => {
  const { services } = await createTestServices();
  const document = await storeIssuedDocument(services, { photos: [buildPhoto()] });

  await services.documents.deleteDocument(document.id);

  for (const path of ['photos/photo-1.jpg', 'signatures/engineer.png', document.issuedPdf.path]) {
    expect(await isFileStored(services, path)).toBe(false);
  }
});

test('keeps a photo that another revision uses', async () => {
  const { services } = await createTestServices();
  const original = await storeIssuedDocument(services, { photos: [buildPhoto()] });
  await services.drafts.reviseDocument(original.id);

  await services.documents.deleteDocument(original.id);

  expect(await isFileStored(services, 'photos/photo-1.jpg')).toBe(true);
});

test('does not recover a draft that was deleted from the editor', async () => {
  const { services, relaunch } = await createTestServices();
  const { id } = await storeDraft(services);
  await services.editorSession.openDocument(id);
  await services.editorSession.editDocument(id, {
    kind: 'updateFields',
    changes: { town: 'York' },
  });

  await services.documents.deleteDocument(id);

  expect(await (await relaunch()).documents.listDocuments(EMPTY_DOCUMENT_FILTER)).toEqual([]);
});

test('keeps the draft open for editing after a failed delete', async () => {
  const { services, device } = await createTestServices();
  const { id } = await storeDraft(services);
  await services.editorSession.openDocument(id);
  device.onOperation = ({ target }) => {
    if (target.startsWith('delete from "documents"')) throw new Error('disk I/O error');
  };

  await expect(services.documents.deleteDocument(id)).rejects.toThrow();

  expect(services.editorSession.getOpenDocument()).toMatchObject({ id });
});

describe('after a delete', () => {
  function listFilePaths(directoryUri) {
    return readdirSync(fileURLToPath(directoryUri), { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map(({ parentPath, name }) => join(parentPath, name));
  }

  test('the cache holds no PDF that an earlier launch shared', async () => {
    const { services, device, relaunch } = await createTestServices();
    const { id } = await storeDraft(services);
    await services.report.sharePdf(id);

    await (await relaunch()).documents.deleteDocument(id);

    expect(listFilePaths(device.fileStore.getCacheUri(''))).toEqual([]);
  });

  test('no database file holds the name of the customer', async () => {
    const { services } = await createTestServices();
    const { id } = await storeDraft(services, { customerName: 'Mrs Q. Deleted' });

    await services.documents.deleteDocument(id);

    const databasePaths = listFilePaths(services.files.getUri('SQLite'));
    expect(databasePaths.filter((path) => readFileSync(path).includes('Q. Deleted'))).toEqual([]);
  });
});
