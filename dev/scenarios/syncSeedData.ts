import { createDraft } from '@/domain/document/createDraft';
import type { Document } from '@/domain/document/schema';
import type { StoredRecord } from '@/domain/records/schema';
import { createServices, type Services } from '@/services/createServices';
import { EMPTY_DOCUMENT_FILTER } from '@/services/database/documentListRepository';
import { subHours } from 'date-fns';
import { addConcurrentVersion } from '@/dev/fakes/concurrentVersion';
import { buildFakePhoto } from '@/dev/fakes/fakePhoto';
import { createFakeSyncStore, type FakeSyncStore } from '@/dev/fakes/fakeSyncStore';
import { createPendingPromise } from '@/dev/fakes/pendingPromise';
import {
  HOUSE_CONDITION_REPORT,
  WORKSHOP_CONDITION_REPORT,
} from '@/dev/samples/jobs/conditionReports';
import { TERRACE_SURVEY } from '@/dev/samples/jobs/terraceSurvey';
import { HEAT_RECOVERY_CERTIFICATE } from '@/dev/samples/jobs/ventilationCertificates';
import { storeSamplePhoto } from '@/dev/samples/sampleImages';
import type { SampleJob } from '@/dev/samples/sampleJob';
import { setUpSampleCompany } from '@/dev/samples/setUpSampleCompany';
import { signAndIssue, storeSampleDraft } from '@/dev/samples/storeSampleJob';

function storeDraft(services: Services, job: SampleJob): Promise<Document> {
  const jobWithoutPhotos: SampleJob = {
    ...job,
    photos: [],
    content: { ...job.content, coverPhotoId: null },
  };
  return storeSampleDraft(services, jobWithoutPhotos, (name) => storeSamplePhoto(services, name));
}

/** Seeds the drafts CR-0001, VC-0001 and DS-0001. */
export async function seedDrafts(services: Services): Promise<void> {
  await setUpSampleCompany(services);
  for (const job of [HOUSE_CONDITION_REPORT, HEAT_RECOVERY_CERTIFICATE, TERRACE_SURVEY]) {
    await storeDraft(services, job);
  }
}

async function addDocumentConflicts(
  { device, documents }: Services,
  store: FakeSyncStore,
): Promise<void> {
  const updatedAt = subHours(device.clock.getCurrentTime(), 2).toISOString();

  async function editSample(reference: string, changes: Partial<Document>): Promise<StoredRecord> {
    const [{ id }] = await documents.listDocuments({ ...EMPTY_DOCUMENT_FILTER, query: reference });
    return {
      kind: 'document',
      value: { ...(await documents.getDocument(id)), ...changes, updatedAt },
    };
  }

  const records = [
    await editSample('CR-0002', { voidReason: 'The customer cancelled the job' }),
    await editSample('CR-0002', {
      status: 'issued',
      voidedAt: null,
      voidReason: '',
      id: 'mews',
      originalId: 'mews',
      propertyLine1: '5 Sample Mews',
    }),
    await editSample('VC-0001', {
      id: 'road',
      originalId: 'road',
      propertyLine1: '22 Example Road',
    }),
    await editSample('DS-0001', { findings: 'Typed on the iPad in the van.' }),
  ];
  addConcurrentVersion(store, await editSample('CR-0001', {}), { record: null });
  for (const record of records) addConcurrentVersion(store, record);
}

async function addSettingConflicts(
  { catalog, profile }: Services,
  store: FakeSyncStore,
): Promise<void> {
  const [meter] = await catalog.listItems('equipment');
  addConcurrentVersion(store, { kind: 'equipment', value: { ...meter, serial: '40471' } });

  const { wording, terms } = await catalog.getTemplate('dampSurvey');
  const id = 'dampSurvey';
  await catalog.saveItem({
    kind: 'template',
    value: { id, wording, terms: `${terms}\nPayment is due within 14 days.` },
  });
  addConcurrentVersion(store, {
    kind: 'template',
    value: { id, wording, terms: `${terms}\nPayment is due within 30 days.` },
  });

  const { company } = await profile.getProfile();
  const value = {
    ...company,
    name: 'Example Damp',
    phone: '07700 900123',
    logoPath: null,
    accreditations: [],
  };
  addConcurrentVersion(store, { kind: 'company', value });
}

/** Seeds documents, and syncs them once with a second device that disagrees in every way. */
export async function seedSyncConflicts(seedServices: Services): Promise<void> {
  await seedDrafts(seedServices);
  const { id } = await signAndIssue(
    seedServices,
    await storeDraft(seedServices, WORKSHOP_CONDITION_REPORT),
  );
  await seedServices.issue.voidDocument(id, 'Issued for the wrong unit');

  const syncStore = createFakeSyncStore();
  await addSettingConflicts(seedServices, syncStore);
  await addDocumentConflicts(seedServices, syncStore);

  const { sync } = await createServices({ ...seedServices.device, syncStore });
  await sync.setSyncEnabled(true);
  await sync.requestSync();
  // This service shares the app's database connection, so its timer must never start another run.
  void sync.runWithSyncSuspended(createPendingPromise);
}

/** Puts a survey in `store` without the files of its photo. */
export function addIncompleteDocument(store: FakeSyncStore): void {
  const id = 'lost-phone-survey';
  const draft = createDraft({
    id,
    saveToken: id,
    type: 'dampSurvey',
    sequenceNumber: 10_001,
    vatRatePercent: 20,
    currentTime: new Date(),
  });
  const value = { ...draft, propertyLine1: '9 Sample Close', photos: [buildFakePhoto(id)] };
  addConcurrentVersion(store, { kind: 'document', value });
}
