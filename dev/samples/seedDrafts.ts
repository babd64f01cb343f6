import { LIMITS } from '@/constants/limits';
import type { Services } from '@/services/createServices';
import { cloneDeepWith, range } from 'es-toolkit';
import { HOUSE_CONDITION_REPORT } from './jobs/conditionReports';
import { buildDampCertificate } from './jobs/dampCertificate';
import { TERRACE_SURVEY } from './jobs/terraceSurvey';
import { HEAT_RECOVERY_CERTIFICATE } from './jobs/ventilationCertificates';
import { storeSamplePhoto } from './sampleImages';
import type { SampleJob } from './sampleJob';
import { setUpSampleCompany } from './setUpSampleCompany';
import { storeSampleDraft } from './storeSampleJob';

const TEXT_SUFFIX =
  ' at the far end of Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch, behind the old coach house';

const FREE_TEXT_KEYS: unknown[] = [
  'area',
  'caption',
  'customerName',
  'description',
  'location',
  'material',
  'model',
  'name',
  'product',
  'propertyLine1',
];

function lengthenText<Value>(value: Value): Value {
  return cloneDeepWith(value, (field, key) =>
    typeof field === 'string' && field !== '' && FREE_TEXT_KEYS.includes(key)
      ? field + TEXT_SUFFIX
      : undefined,
  );
}

function listJobs({ device }: Services): SampleJob[] {
  const dampCertificate = buildDampCertificate(device.clock.getCurrentTime());
  return [HOUSE_CONDITION_REPORT, HEAT_RECOVERY_CERTIFICATE, dampCertificate, TERRACE_SURVEY];
}

async function storeDrafts(services: Services, jobs: SampleJob[]): Promise<void> {
  for (const job of jobs) {
    await storeSampleDraft(services, job, (name) => storeSamplePhoto(services, name));
  }
}

/** Seeds the sample company with the drafts CR-0001, VC-0001, DC-0001 and DS-0001. */
export async function seedSampleDrafts(services: Services): Promise<void> {
  await setUpSampleCompany(services);
  await storeDrafts(services, listJobs(services));
}

/** Seeds the sample company with the draft VC-0001, which has no room for another photo. */
export async function seedDraftAtPhotoLimit(services: Services): Promise<void> {
  await setUpSampleCompany(services);
  const photo = await storeSamplePhoto(services, 'mouldyCorner');
  const photos = range(LIMITS.photoCount).map((index) => ({ imageName: `photo-${index}` }));
  await storeSampleDraft(services, { ...HEAT_RECOVERY_CERTIFICATE, photos }, async () => photo);
}

/** Seeds the same records as `seedSampleDrafts`, with every name lengthened. */
export async function seedLongTextDrafts(services: Services): Promise<void> {
  const { catalog, profile } = services;
  await setUpSampleCompany(services);

  const { company, engineer } = lengthenText(await profile.getProfile());
  await profile.saveCompany(company);
  await profile.saveEngineer(engineer);
  for (const value of lengthenText(await catalog.listItems('equipment'))) {
    await catalog.saveItem({ kind: 'equipment', value });
  }
  for (const value of lengthenText(await catalog.listItems('priceItem'))) {
    await catalog.saveItem({ kind: 'priceItem', value });
  }
  await storeDrafts(services, lengthenText(listJobs(services)));
}
