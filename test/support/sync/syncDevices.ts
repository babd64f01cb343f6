import { cpSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { sortBy } from 'es-toolkit';
import { createFakeSyncStore } from '@/dev/fakes/fakeSyncStore';
import { listRecordFilePaths } from '@/domain/records/filePaths';
import { RECORD_KINDS } from '@/domain/records/schema';
import { createServices } from '@/services/createServices';
import { listRecordIds, readRecord } from '@/services/database/recordRepository';
import { buildCompany, buildEngineer } from '@/test/builders/catalogBuilders';
import { isFileStored } from '@/test/builders/storedDocuments';
import { createTestDevice } from '@/test/support/createTestDevice';

const MAX_ROUND_COUNT = 12;

/** Stops the timer that syncs after a save, so that a test decides when each device syncs. */
export function setUpFakeTimers() {
  beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }),
  );
  afterEach(() => jest.useRealTimers());
}

/** Launches the app on `testDevice`. The result is its services, its device and its fake store. */
export async function launchApp(testDevice) {
  const services = await createServices(testDevice.startProcess());
  return { ...services, testDevice, syncStore: testDevice.syncStore };
}

/** Returns an app with a profile but no default phrases, whose sync is on and has not run. */
export async function createSyncApp(snapshot, overrides = {}) {
  const app = await launchApp(
    createTestDevice({ syncStore: createFakeSyncStore(snapshot), ...overrides }),
  );
  await app.profile.saveCompany(buildCompany());
  await app.profile.saveEngineer(buildEngineer());
  await app.settings.updateSettings({ syncEnabled: true, entitlement: 'active' });
  return app;
}

/** Returns apps that have joined one store in order, and so number from blocks 0, 1 and so on. */
export async function createJoinedApps(appCount = 2) {
  const snapshot = {};
  const apps = [];
  while (apps.length < appCount) apps.push(await createSyncApp(snapshot));
  await syncUntilStable(...apps);
  return apps;
}

/** Returns an app on a new device with a copy of the database and files, but an empty secure store. */
export function cloneApp(app, snapshot = app.syncStore.snapshot) {
  const testDevice = createTestDevice({ syncStore: createFakeSyncStore(snapshot) });
  const getDirectory = ({ fileStore }) => fileURLToPath(fileStore.getDocumentUri(''));
  cpSync(getDirectory(app.testDevice), getDirectory(testDevice), { recursive: true });
  return launchApp(testDevice);
}

/** Syncs each app in turn until a whole round leaves the store unchanged. */
export async function syncUntilStable(...apps) {
  const getStoreState = () =>
    JSON.stringify(
      apps.map(({ syncStore }) => [syncStore.writtenPaths.length, Object.keys(syncStore.snapshot)]),
    );

  for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT; roundIndex += 1) {
    const previousState = getStoreState();
    for (const app of apps) await runSync(app);
    if (getStoreState() === previousState) return;
  }
  throw new Error(`The store still changes after ${MAX_ROUND_COUNT} rounds.`);
}

/** Unlike `requestSync`, rejects when the run ends in an unexpected error. */
export async function runSync(app) {
  await app.sync.requestSync();
  const pause = getOutcome(app)?.pause;
  if (pause?.reason === 'error') throw new Error(pause.message);
}

export function getOutcome(app) {
  return app.sync.getActivity().lastOutcome;
}

export function listRecords(app, kinds = RECORD_KINDS) {
  return app.database.runQuery(async (orm) => {
    const records = [];
    for (const kind of kinds) {
      for (const id of (await listRecordIds(orm, kind)).sort()) {
        records.push(await readRecord(orm, { kind, id }));
      }
    }
    return records;
  });
}

/** Returns the documents in order of number. */
export async function listDocuments(app) {
  const documents = (await listRecords(app, ['document'])).map(({ value }) => value);
  return sortBy(documents, ['sequenceNumber', 'revision', 'findings']);
}

export async function listMissingFiles(app) {
  const missingPaths = [];
  for (const path of (await listRecords(app)).flatMap(listRecordFilePaths)) {
    if (!(await isFileStored(app, path))) missingPaths.push(path);
  }
  return missingPaths;
}

export function listStorePaths(app, prefix) {
  return Object.keys(app.syncStore.snapshot).filter((path) => path.startsWith(prefix));
}

export async function listConflictTypes(app) {
  return (await app.sync.listConflicts()).map(({ detail }) => detail.type);
}

/** Syncs until stable, asserts that the apps hold the same records with every file, and returns the documents. */
export async function expectConvergence(...apps) {
  await syncUntilStable(...apps);
  const expectedRecords = await listRecords(apps[0]);
  for (const app of apps) {
    expect(await listRecords(app)).toEqual(expectedRecords);
    expect(await listMissingFiles(app)).toEqual([]);
    expect(getOutcome(app)).toEqual({
      pause: null,
      deferredRecordCount: 0,
      incompleteVersionPaths: [],
      hasPendingUploads: false,
    });
  }
  return listDocuments(apps[0]);
}

/** Gives `outcome` to the transfers of `type` whose path starts with `prefix`, and delivers the rest. */
export function setTransferOutcome(app, type, prefix, outcome) {
  app.syncStore.getTransferOutcome = (transfer) =>
    transfer.type === type && transfer.path.startsWith(prefix) ? outcome : 'delivered';
}

export function deliverAllTransfers(app) {
  app.syncStore.getTransferOutcome = () => 'delivered';
  app.syncStore.fault = null;
}

export function clearStore({ syncStore: { snapshot } }) {
  for (const path of Object.keys(snapshot)) delete snapshot[path];
}
