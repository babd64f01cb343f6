import { describeError } from '@/services/errors';
import { buildCompany } from '@/test/builders/catalogBuilders';
import { buildPhoto } from '@/test/builders/documentBuilders';
import { storeDraft, storeIssuedDocument } from '@/test/builders/storedDocuments';
import { createTestServices } from '@/test/support/createTestServices';

let services;
let device;
let relaunch;

beforeEach(async () => {
  ({ services, device, relaunch } = await createTestServices());
});

function readStoredPdf({ issuedPdf }) {
  return device.fileStore.readBase64(services.files.getUri(issuedPdf.path));
}

async function readSharedPdf({ id }) {
  await services.report.sharePdf(id);
  return device.fileStore.readBase64(device.shareSheet.sharedFiles.at(-1).uri);
}

function listCacheFiles(directoryName) {
  return device.fileStore.listFileNames(device.fileStore.getCacheUri(directoryName));
}

async function typeFindings({ id }, findings) {
  await services.editorSession.openDocument(id);
  services.editorSession.editOpenDocument(id, { kind: 'updateFields', changes: { findings } });
}

describe('a draft', () => {
  afterEach(() => services.editorSession.flushAutosave());

  test('is previewed with its unsaved changes', async () => {
    const draft = await storeDraft(services);
    await services.report.preparePdf(draft.id);
    await typeFindings(draft, 'Just typed');

    await services.report.preparePdf(draft.id);

    expect(device.printer.jobs[1].html).toContain('Just typed');
  });

  test('is printed once while it is unchanged', async () => {
    const { id } = await storeDraft(services);

    await Promise.all([services.report.preparePdf(id), services.report.preparePdf(id)]);
    await services.report.sharePdf(id);

    expect(device.printer.jobs).toHaveLength(1);
  });

  test('is printed again after the company changes', async () => {
    const { id } = await storeDraft(services);
    await services.report.preparePdf(id);
    await services.profile.saveCompany(buildCompany({ name: 'Renamed Ltd' }));

    await services.report.preparePdf(id);

    expect(device.printer.jobs[1].html).toContain('Renamed Ltd');
  });

  test('is printed again after the system purges the cache', async () => {
    const { id } = await storeDraft(services);
    await device.fileStore.deleteFile(await services.report.preparePdf(id));

    const uri = await services.report.preparePdf(id);

    expect(await device.fileStore.getSizeBytes(uri)).toBeGreaterThan(0);
  });

  test('reports each step of printing', async () => {
    const { id } = await storeDraft(services, {
      photos: [buildPhoto({ id: 'a' }), buildPhoto({ id: 'b' })],
    });
    const labels = [];

    await services.report.preparePdf(id, ({ label }) => labels.push(label));

    expect(labels).toEqual([
      'Picture 1 of 2',
      'Picture 2 of 2',
      'Laying out the pages',
      'Numbering the pages',
    ]);
  });

  test('is shared under a name that says it is a draft', async () => {
    await services.report.sharePdf((await storeDraft(services)).id);

    expect(device.shareSheet.sharedFiles).toMatchObject([
      { name: 'Damp survey DS-0001 (draft).pdf', kind: 'pdf' },
    ]);
  });

  test('leaves only its latest preview in the cache', async () => {
    const draft = await storeDraft(services);
    await services.report.preparePdf(draft.id);
    await typeFindings(draft, 'Changed');

    await services.report.preparePdf(draft.id);

    expect([
      ...(await listCacheFiles(`reports/${draft.id}`)),
      ...(await listCacheFiles('Print')),
    ]).toHaveLength(1);
  });
});

describe('an issued document', () => {
  test('records the page count of its PDF', async () => {
    device.printer.pageCount = 3;

    expect((await storeIssuedDocument(services)).issuedPdf.pageCount).toBe(3);
  });

  test('is shared byte for byte after the company and the template change', async () => {
    const document = await storeIssuedDocument(services);
    const issuedBytes = await readStoredPdf(document);
    await services.profile.saveCompany(buildCompany({ name: 'Renamed Ltd' }));
    await services.catalog.saveItem({
      kind: 'template',
      value: { id: 'dampSurvey', wording: 'New', terms: 'New' },
    });

    expect(await readSharedPdf(document)).toBe(issuedBytes);
  });

  test('is not printed again when its file is missing', async () => {
    const { id, issuedPdf } = await storeIssuedDocument(services);
    await device.fileStore.deleteFile(services.files.getUri(issuedPdf.path));

    expect(await services.report.preparePdf(id).catch(describeError)).toMatch(
      /issued PDF is missing/,
    );
  });

  test('is emailed to the customer with its title as the subject', async () => {
    const { id } = await storeIssuedDocument(services, { customerEmail: ' j@example.com ' });

    await services.report.emailPdf(id);

    expect(device.mailComposer.messages).toEqual([
      {
        recipients: ['j@example.com'],
        subject: 'Damp survey DS-0001',
        body: expect.stringContaining('DS-0001 for 14 Albion Terrace, York YO10 4AB.'),
        attachmentUri: expect.stringMatching(/\/Damp%20survey%20DS-0001\.pdf$/),
      },
    ]);
  });

  test('is emailed with no recipient when the customer has no address', async () => {
    await services.report.emailPdf((await storeIssuedDocument(services)).id);

    expect(device.mailComposer.messages[0].recipients).toEqual([]);
  });
});

test('shares a void document as a stamped copy and keeps the original', async () => {
  const document = await storeIssuedDocument(services);
  const issuedBytes = await readStoredPdf(document);
  await services.issue.voidDocument(document.id, 'Wrong address');

  expect(await readSharedPdf(document)).not.toBe(issuedBytes);
  expect(await readStoredPdf(document)).toBe(issuedBytes);
});

test('deletes the shared copies of an earlier launch', async () => {
  const [first, second] = [
    await storeIssuedDocument(services),
    await storeIssuedDocument(services),
  ];
  await services.report.sharePdf(first.id);

  await (await relaunch()).report.sharePdf(second.id);

  expect(await listCacheFiles(`reports/${first.id}`)).toEqual([]);
  expect(await listCacheFiles(`reports/${second.id}`)).toEqual(['Damp survey DS-0002.pdf']);
});

test('previews a template without using a reference', async () => {
  await storeDraft(services);

  await services.report.prepareTemplatePdf('dampCert', { wording: 'Wording', terms: 'Terms' });

  expect((await services.settings.getNextSequenceNumbers()).dampCert).toBe(1);
});

test('keeps a shared copy when another document with its reference is shared', async () => {
  const first = await storeIssuedDocument(services);
  device.printer.pageCount = 2;
  const second = await storeIssuedDocument(services);
  await services.editorSession.updateDocument(second.id, () => ({
    ...second,
    reference: 'DS-0001',
  }));

  await services.report.sharePdf(first.id);
  await services.report.sharePdf(second.id);

  const [{ uri }] = device.shareSheet.sharedFiles;
  expect(await device.fileStore.readBase64(uri)).toBe(await readStoredPdf(first));
});
