import type { Services } from '@/services/createServices';
import type { SyncStore } from '@/services/device/syncStore';
import { writeSyncState } from '@/services/sync/stateRepository';
import { delay } from 'es-toolkit';
import {
  createFakeSyncStore,
  type FakeSyncStore,
  type SyncSnapshot,
} from '@/dev/fakes/fakeSyncStore';
import type { Scenario } from './scenario';
import { addIncompleteDocument, seedDrafts, seedSyncConflicts } from './syncSeedData';

const SLOW_WRITE_DELAY_MS = 300;

async function seedWithSyncEnabled(services: Services): Promise<void> {
  await seedDrafts(services);
  await services.settings.updateSettings({ syncEnabled: true });
  const { accountToken } = createFakeSyncStore();
  await services.database.runTransaction((transaction) =>
    writeSyncState(transaction, { accountToken }),
  );
}

function createStore(overrides: Partial<FakeSyncStore>, snapshot: SyncSnapshot = {}): SyncStore {
  return Object.assign(createFakeSyncStore(snapshot), overrides);
}

function createSlowStore(): SyncStore {
  const store = createFakeSyncStore();
  return {
    ...store,
    writeText: (path, text) => delay(SLOW_WRITE_DELAY_MS).then(() => store.writeText(path, text)),
  };
}

function createIncompleteStore(): SyncStore {
  const store = createFakeSyncStore();
  addIncompleteDocument(store);
  return store;
}

function defineScenario(
  name: string,
  description: string,
  createSyncStore: () => SyncStore | null,
  seedData = seedWithSyncEnabled,
): Scenario {
  return {
    name,
    description,
    seedData,
    overrideAdapters: () => ({ syncStore: createSyncStore() }),
  };
}

export const SYNC_SCENARIOS: Scenario[] = [
  defineScenario(
    'sync-off',
    'iCloud is available and sync is off.',
    createFakeSyncStore,
    seedDrafts,
  ),
  defineScenario(
    'sync-unavailable',
    'The device has no iCloud, as on Android.',
    () => null,
    seedDrafts,
  ),
  defineScenario('sync-on', 'Sync is on and up to date.', createFakeSyncStore),
  defineScenario('sync-slow', 'The first sync is under way.', createSlowStore),
  defineScenario(
    'sync-conflicts',
    'One sync conflict of every type.',
    createFakeSyncStore,
    seedSyncConflicts,
  ),
  defineScenario('sync-uploading', 'iCloud has not finished uploading.', () =>
    createStore({ getTransferOutcome: () => 'delayed' }),
  ),
  defineScenario('sync-downloading', 'A change from another device has not arrived.', () =>
    createStore(
      { getTransferOutcome: ({ type }) => (type === 'download' ? 'delayed' : 'delivered') },
      { 'record.v1.document.sample.sample.json': '{}' },
    ),
  ),
  defineScenario(
    'sync-incomplete',
    'Another device was lost before it uploaded a photo.',
    createIncompleteStore,
  ),
  defineScenario('sync-unreachable', 'iCloud cannot be reached.', () =>
    createStore({ fault: 'unreachable' }),
  ),
  defineScenario('sync-full', 'iCloud storage is full.', () => createStore({ fault: 'full' })),
  defineScenario('sync-signed-out', 'The device is signed out of iCloud.', () =>
    createStore({ accountToken: null }),
  ),
  defineScenario('sync-account-changed', 'Another iCloud account has signed in.', () =>
    createStore({ accountToken: 'account-2' }),
  ),
  defineScenario(
    'sync-newer-version',
    'iCloud holds a record from a newer version of the app.',
    () => createFakeSyncStore({ 'record.v99.document.sample.sample.json': '{}' }),
  ),
  defineScenario('sync-invalid-file', 'iCloud holds a truncated record.', () =>
    createFakeSyncStore({ 'record.v1.document.sample.sample.json': '{"kind":' }),
  ),
  defineScenario('sync-disk-full', 'The phone has no room for the files to upload.', () =>
    createStore({ writeText: () => Promise.reject(new Error('No space left on device')) }),
  ),
];
