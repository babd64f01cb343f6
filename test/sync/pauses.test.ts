import { createPendingPromise } from '@/dev/fakes/pendingPromise';
import { storeDraft } from '@/test/builders/storedDocuments';
import {
  createJoinedApps,
  createSyncApp,
  deliverAllTransfers,
  expectConvergence,
  getOutcome,
  listDocuments,
  listStorePaths,
  runSync,
  syncUntilStable,
  setUpFakeTimers,
} from '@/test/support/sync/syncDevices';
import { addPhoto, createAppsWithDraft, setFindings } from '@/test/support/sync/userActions';

setUpFakeTimers();

/** Makes the next listing hang. Resolves once a run is waiting for it. */
function stallNextListing(app) {
  return new Promise((resolve) => {
    jest.spyOn(app.syncStore, 'listFiles').mockImplementationOnce(() => {
      resolve(undefined);
      return createPendingPromise();
    });
  });
}

async function flushScheduledRuns(...apps) {
  jest.runOnlyPendingTimers();
  await syncUntilStable(...apps);
}

/** Resolves when a run that the test did not request has ended. */
function waitForRun({ sync }) {
  return new Promise((resolve) =>
    sync.subscribeToActivity(() => !sync.getActivity().isRunning && resolve(undefined)),
  );
}

test('does not touch the store while sync is off', async () => {
  const phone = await createSyncApp({});
  const openAccount = jest.spyOn(phone.syncStore, 'openAccount');
  await phone.sync.setSyncEnabled(false);

  await storeDraft(phone);
  await runSync(phone);

  expect(openAccount).not.toHaveBeenCalled();
  expect(phone.syncStore.snapshot).toEqual({});
});

test('syncs two seconds after a save', async () => {
  const [phone] = await createJoinedApps(1);
  await flushScheduledRuns(phone);
  await storeDraft(phone);

  jest.advanceTimersByTime(2_000);
  await waitForRun(phone);

  expect(listStorePaths(phone, 'record.v1.document.')).toHaveLength(1);
});

test('syncs two seconds after the store reports a change', async () => {
  const { phone, tablet, id } = await createAppsWithDraft();
  await flushScheduledRuns(phone, tablet);
  await setFindings(phone, id, 'Edited');
  await runSync(phone);

  tablet.syncStore.notifyListeners();
  jest.advanceTimersByTime(2_000);
  await waitForRun(tablet);

  expect(await listDocuments(tablet)).toMatchObject([{ findings: 'Edited' }]);
});

test.each(['unreachable', 'full'])(
  'pauses while the store is %s, and then catches up',
  async (fault) => {
    const { phone, tablet, id } = await createAppsWithDraft();
    phone.syncStore.fault = fault;
    await setFindings(phone, id, 'Edited');

    await runSync(phone);
    expect(getOutcome(phone).pause).toEqual({ reason: fault });

    deliverAllTransfers(phone);
    expect(await expectConvergence(phone, tablet)).toMatchObject([{ findings: 'Edited' }]);
  },
);

test('leaves the last uploaded version and its photo in a full store', async () => {
  const { phone, id } = await createAppsWithDraft(1);
  const photo = await addPhoto(phone, id);
  await syncUntilStable(phone);
  phone.syncStore.fault = 'full';
  await phone.editorSession.editDocument(id, { kind: 'removeItem', list: 'photos', id: photo.id });
  await syncUntilStable(phone);

  const newPhone = await createSyncApp(phone.syncStore.snapshot);

  expect(await expectConvergence(newPhone)).toMatchObject([{ photos: [photo] }]);
});

test('queues only the latest of several offline saves', async () => {
  const { phone, id } = await createAppsWithDraft(1);
  phone.syncStore.fault = 'unreachable';

  for (const findings of ['First', 'Second', 'Third']) {
    await setFindings(phone, id, findings);
    await runSync(phone);
  }

  expect((await phone.syncStore.listFiles()).pendingUploadPaths).toHaveLength(1);
});

test('pauses when the device is signed out', async () => {
  const [phone] = await createJoinedApps(1);
  phone.syncStore.accountToken = null;

  await runSync(phone);

  expect(getOutcome(phone).pause).toEqual({ reason: 'signedOut' });
});

test('writes nothing to another account until the user turns sync on for it', async () => {
  const [phone] = await createJoinedApps(1);
  phone.syncStore.accountToken = 'account-2';
  await storeDraft(phone);

  await runSync(phone);
  expect(getOutcome(phone).pause).toEqual({ reason: 'accountChanged' });
  expect(listStorePaths(phone, 'record.v1.document.')).toEqual([]);

  await phone.sync.setSyncEnabled(true);
  await runSync(phone);
  expect(listStorePaths(phone, 'record.v1.document.')).toHaveLength(1);
});

test('pauses as unreachable when the store does not answer for a minute', async () => {
  const [phone] = await createJoinedApps(1);
  await flushScheduledRuns(phone);
  const run = phone.sync.requestSync();
  await stallNextListing(phone);

  jest.advanceTimersByTime(60_000);
  await run;

  expect(getOutcome(phone).pause).toEqual({ reason: 'unreachable' });
});

test('saves a document while the store does not answer', async () => {
  const { phone, id } = await createAppsWithDraft(1);
  void phone.sync.requestSync();
  await stallNextListing(phone);

  await setFindings(phone, id, 'Edited');

  expect(await listDocuments(phone)).toMatchObject([{ findings: 'Edited' }]);
});

test('suspends a run that is waiting for the store', async () => {
  const [phone] = await createJoinedApps(1);
  void phone.sync.requestSync();
  await stallNextListing(phone);

  const activity = await phone.sync.runWithSyncSuspended(async () => phone.sync.getActivity());

  expect(activity).toEqual({ isRunning: false, progress: null, lastOutcome: null });
});

test('names a full phone as the cause of a pause', async () => {
  const { phone, tablet, id } = await createAppsWithDraft();
  await addPhoto(phone, id);
  await runSync(phone);
  tablet.testDevice.isDiskFull = true;

  await tablet.sync.requestSync();

  expect(getOutcome(tablet).pause).toEqual({
    reason: 'error',
    message: expect.stringContaining('storage is full'),
  });
});

test('leaves a record from a newer app version in the store, and syncs the rest', async () => {
  const { phone, tablet, id } = await createAppsWithDraft();
  const newerPath = `record.v2.document.${id}.version-1.json`;
  phone.syncStore.snapshot[newerPath] = '{"unknownField":true}';
  await storeDraft(tablet, { findings: 'Second job' });

  await syncUntilStable(tablet, phone);

  expect(getOutcome(phone).pause).toEqual({ reason: 'updateRequired' });
  expect(await listDocuments(phone)).toMatchObject([
    { findings: 'Original' },
    { findings: 'Second job' },
  ]);
  expect(listStorePaths(phone, 'record.v2.')).toEqual([newerPath]);
});

test.each([
  ['is truncated', (text) => text.slice(0, 100)],
  ['names a path outside the documents directory', (text) => text.replace('"photos/', '"../')],
  [
    'holds a different record than its name says',
    (text) => text.replace(/"value":\{"id":"/, '$&other-'),
  ],
])(
  'rejects a version file that %s, and has it uploaded again',
  async (_description, corruptText) => {
    const { phone, tablet, id } = await createAppsWithDraft();
    const photo = await addPhoto(phone, id);
    await syncUntilStable(phone);
    const [path] = listStorePaths(phone, 'record.v1.document.');
    phone.syncStore.snapshot[path] = corruptText(phone.syncStore.snapshot[path]);

    await runSync(tablet);
    expect(getOutcome(tablet).pause).toEqual({ reason: 'invalidFile' });
    expect(await listDocuments(tablet)).toMatchObject([{ photos: [] }]);

    expect(await expectConvergence(phone, tablet)).toMatchObject([{ photos: [photo] }]);
  },
);
