import { subHours } from 'date-fns';
import { addConcurrentVersion } from '@/dev/fakes/concurrentVersion';
import { createFakeSyncStore, type FakeSyncStore } from '@/dev/fakes/fakeSyncStore';
import { createPendingPromise } from '@/dev/fakes/pendingPromise';
import { seedSampleData } from '@/dev/samples/seedSampleData';
import type { Document } from '@/domain/document/schema';
import type { StoredRecord } from '@/domain/records/schema';
import { createServices, type Services } from '@/services/createServices';

async function addDocumentConflicts(
  { device, documents }: Services,
  store: FakeSyncStore,
): Promise<void> {
  const updatedAt = subHours(device.clock.getCurrentTime(), 2).toISOString();

  async function editSample(reference: string, changes: Partial<Document>): Promise<StoredRecord> {
    const [{ id }] = await documents.listDocuments({ query: reference, type: null, status: null });
    return {
      kind: 'document',
      value: { ...(await documents.getDocument(id)), ...changes, updatedAt },
    };
  }

  const records = [
    await editSample('CR-0009', { voidReason: 'The customer cancelled the job' }),
    await editSample('CR-0011', { id: 'mews', originalId: 'mews', propertyLine1: '5 Sample Mews' }),
    await editSample('VC-0017', {
      id: 'road',
      originalId: 'road',
      propertyLine1: '22 Example Road',
    }),
    await editSample('DS-0042', { findings: 'Typed on the iPad in the van.' }),
  ];
  addConcurrentVersion(store, await editSample('CR-0010', {}), { record: null });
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

/** Seeds the sample data, and syncs it once with a second device that disagrees in every way. */
export async function seedSyncConflicts(seedServices: Services): Promise<void> {
  await seedSampleData(seedServices);
  const syncStore = createFakeSyncStore();
  await addSettingConflicts(seedServices, syncStore);
  await addDocumentConflicts(seedServices, syncStore);

  const { sync } = await createServices({ ...seedServices.device, syncStore });
  await sync.setSyncEnabled(true);
  await sync.requestSync();
  // This service shares the app's database connection, so its timer must never start another run.
  void sync.runWithSyncSuspended(createPendingPromise);
}
