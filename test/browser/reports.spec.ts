import { expect, test as baseTest } from '@playwright/test';
import { createChromiumPrinter } from '@/dev/node/chromiumPrinter';
import { createNodeDevice } from '@/dev/node/createNodeDevice';
import { createNodeFileStore } from '@/dev/node/nodeFileStore';
import { buildDampCertificate } from '@/dev/samples/jobs/dampCertificate';
import { FLAT_SURVEY } from '@/dev/samples/jobs/flatSurvey';
import { TERRACE_SURVEY } from '@/dev/samples/jobs/terraceSurvey';
import { storeSamplePhoto } from '@/dev/samples/sampleImages';
import { setUpSampleCompany } from '@/dev/samples/setUpSampleCompany';
import { storeLargeSurvey } from '@/dev/samples/storeLargeSurvey';
import { signAndIssue, storeSampleDraft } from '@/dev/samples/storeSampleJob';
import { createServices } from '@/services/createServices';
import { readPdfPages } from '@/test/support/browser/readPdfText';

const DAMP_CERTIFICATE = buildDampCertificate(new Date(2027, 0, 8));

/** These tests print through the app's services and Chromium, without its screens. */
const test = baseTest.extend({
  services: async ({ browser }, provideFixture, testInfo) => {
    const fileStore = createNodeFileStore(testInfo.outputPath());
    const services = await createServices({
      ...createNodeDevice(fileStore),
      printer: createChromiumPrinter(browser, fileStore),
    });
    await setUpSampleCompany(services);
    await provideFixture(services);
  },
});

function storeDraft(services, job) {
  return storeSampleDraft(services, job, (name) => storeSamplePhoto(services, name));
}

async function issueJob(services, job) {
  return signAndIssue(services, await storeDraft(services, job));
}

async function readPages({ device, report }, { id }) {
  return readPdfPages(await device.fileStore.readBytes(await report.preparePdf(id)));
}

test('ends each page of an issued PDF with its reference and page number', async ({ services }) => {
  expect(await readPages(services, await issueJob(services, DAMP_CERTIFICATE))).toEqual([
    expect.stringMatching(/Damp proofing certificate · DC-0001 Page 1 of 2$/),
    expect.stringMatching(/Damp proofing certificate · DC-0001 Page 2 of 2$/),
  ]);
});

test('fits a usual damp certificate on one page, plus terms', async ({ services }) => {
  const [, termsPage] = await readPages(services, await issueJob(services, DAMP_CERTIFICATE));

  expect(termsPage).toMatch(/^Terms and conditions/);
});

test('marks each page of a draft', async ({ services }) => {
  expect(await readPages(services, await storeDraft(services, DAMP_CERTIFICATE))).toEqual([
    expect.stringContaining('DRAFT'),
    expect.stringContaining('DRAFT'),
  ]);
});

test('marks each page of a void document', async ({ services }) => {
  const document = await issueJob(services, DAMP_CERTIFICATE);

  await services.issue.voidDocument(document.id, 'Issued to Łukasz in error');

  expect(await readPages(services, document)).toEqual([
    expect.stringContaining('VOID since 8 January 2027'),
    expect.stringContaining('VOID since 8 January 2027'),
  ]);
});

test('says on the first page what is wrong, where, how urgent and at what cost', async ({
  services,
}) => {
  const [firstPage] = await readPages(services, await issueJob(services, TERRACE_SURVEY));

  expect(firstPage).toMatch(
    /£1,943\.88.*Living room Bridged damp-proof course Urgent.*Dining room Salt contamination Routine/,
  );
});

test('prints characters that the stamping font cannot encode', async ({ services }) => {
  const [firstPage] = await readPages(services, await issueJob(services, FLAT_SURVEY));

  expect(firstPage).toMatch(/Tŷ Gwyn.*Łukasz/);
});

test('leaves no page of a large survey blank', async ({ services }) => {
  const pages = await readPages(services, await storeLargeSurvey(services, { photoCount: 6 }));

  expect(pages.length).toBeGreaterThan(20);
  expect(pages.filter((text) => text.startsWith('Damp survey report · DS-0001'))).toEqual([]);
});
