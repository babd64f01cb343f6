// Issues the sample jobs through the app's services and writes their PDFs: npm run samples -- DIR
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Document } from '@/domain/document/schema';
import { formatFileSize } from '@/domain/format/numbers';
import { DEFAULT_TEMPLATES } from '@/domain/templates/defaultTemplates';
import { createServices, type Services } from '@/services/createServices';
import { range } from 'es-toolkit';
import { createChromiumPrinter, launchChromium } from '@/dev/node/chromiumPrinter';
import { createNodeDevice } from '@/dev/node/createNodeDevice';
import { createNodeFileStore } from '@/dev/node/nodeFileStore';
import { HOUSE_CONDITION_REPORT } from '@/dev/samples/jobs/conditionReports';
import { buildDampCertificate } from '@/dev/samples/jobs/dampCertificate';
import { FLAT_SURVEY } from '@/dev/samples/jobs/flatSurvey';
import { TERRACE_SURVEY } from '@/dev/samples/jobs/terraceSurvey';
import {
  EXTRACT_FAN_CERTIFICATE,
  HEAT_RECOVERY_CERTIFICATE,
} from '@/dev/samples/jobs/ventilationCertificates';
import { storeBrandGraphic, storeSamplePhoto } from '@/dev/samples/sampleImages';
import { setUpSampleCompany } from '@/dev/samples/setUpSampleCompany';
import { storeLargeSurvey } from '@/dev/samples/storeLargeSurvey';
import { signAndIssue, storeSampleDraft } from '@/dev/samples/storeSampleJob';

/** This many copies of the default terms fill five pages. */
const LONG_TERMS_PART_COUNT = 21;

async function applyExtremeBranding(services: Services): Promise<void> {
  const { company } = await services.profile.getProfile();
  await services.profile.saveCompany({
    ...company,
    logoPath: await storeBrandGraphic(services, 'wideLogo'),
  });
  const { wording, terms } = DEFAULT_TEMPLATES.dampSurvey;
  const longTerms = range(LONG_TERMS_PART_COUNT)
    .map((index) => `Part ${index + 1}\n${terms}`)
    .join('\n\n');
  await services.catalog.saveItem({
    kind: 'template',
    value: { id: 'dampSurvey', wording, terms: longTerms },
  });
}

async function writeSamplePdfs(services: Services, outputDirectory: string): Promise<void> {
  const { device, report } = services;

  async function writeIssuedPdf(fileName: string, draft: Document): Promise<void> {
    await signAndIssue(services, draft);
    const bytes = await device.fileStore.readBytes(await report.preparePdf(draft.id));
    const outputPath = path.join(outputDirectory, fileName);
    await writeFile(outputPath, bytes);
    console.log(`${outputPath} (${formatFileSize(bytes.length)})`);
  }

  await setUpSampleCompany(services);
  const jobsByFileName = {
    'damp-survey.pdf': TERRACE_SURVEY,
    'damp-survey-flat.pdf': FLAT_SURVEY,
    'damp-certificate.pdf': buildDampCertificate(device.clock.getCurrentTime()),
    'ventilation-certificate.pdf': EXTRACT_FAN_CERTIFICATE,
    'ventilation-certificate-mvhr.pdf': HEAT_RECOVERY_CERTIFICATE,
    'condition-report.pdf': HOUSE_CONDITION_REPORT,
  };
  for (const [fileName, job] of Object.entries(jobsByFileName)) {
    await writeIssuedPdf(
      fileName,
      await storeSampleDraft(services, job, (name) => storeSamplePhoto(services, name)),
    );
  }
  await applyExtremeBranding(services);
  await writeIssuedPdf('damp-survey-large.pdf', await storeLargeSurvey(services));
}

async function writeSamples(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  const browser = await launchChromium();
  const containerDirectory = await mkdtemp(path.join(tmpdir(), 'tidemark-samples-'));
  try {
    const fileStore = createNodeFileStore(containerDirectory);
    const printer = createChromiumPrinter(browser, fileStore);
    await writeSamplePdfs(
      await createServices({ ...createNodeDevice(fileStore), printer }),
      outputDirectory,
    );
  } finally {
    await browser.close();
    await rm(containerDirectory, { recursive: true });
  }
}

const [outputDirectory] = process.argv.slice(2);
if (outputDirectory) {
  void writeSamples(outputDirectory);
} else {
  console.error('Usage: npm run samples -- OUTPUT_DIRECTORY');
  process.exitCode = 2;
}
