import { omit } from 'es-toolkit';
import { interceptOperations } from '@/dev/fakes/interceptOperations';
import { storeDraft } from '@/test/builders/storedDocuments';
import { runWithFault } from '@/test/support/runWithFault';
import {
  cloneApp,
  createSyncApp,
  expectConvergence,
  getOutcome,
  launchApp,
  listMissingFiles,
  runSync,
  syncUntilStable,
  setUpFakeTimers,
} from '@/test/support/sync/syncDevices';
import {
  addPhoto,
  createAppsWithDraft,
  issueDocument,
  setFindings,
} from '@/test/support/sync/userActions';

/** Every file and store operation fails in turn, and every nth SQL statement. Set 1 for them all. */
const SQL_STRIDE = Number(process.env.SYNC_FAULT_STRIDE ?? 37);
const SQL_OPERATION_NAMES = ['executeScript', 'queryRows'];
const TIMEOUT_MS = 1_800_000;

setUpFakeTimers();

// `deleteReleasedFiles` logs an injected fault instead of rejecting.
beforeAll(() => jest.spyOn(console, 'warn').mockImplementation());

/** Each one prepares the tablet for the sync that is to fail. */
const SCENARIOS = {
  'a first sync': {
    async prepareApps() {
      const phone = await createSyncApp({});
      await issueDocument(phone, (await storeDraft(phone, { findings: 'Phone' })).id);
      await syncUntilStable(phone);
      const tablet = await createSyncApp(phone.syncStore.snapshot);
      await addPhoto(tablet, (await storeDraft(tablet, { findings: 'Tablet' })).id);
      return { phone, tablet };
    },
    expectedDocuments: [
      { reference: 'DS-0001', status: 'issued', findings: 'Phone' },
      { reference: expect.stringMatching(/^DS-(0002|10001)$/), findings: 'Tablet', photos: [{}] },
    ],
  },
  'a sync with a conflict and a deletion': {
    async prepareApps() {
      const { phone, tablet, id } = await createAppsWithDraft();
      const { id: deletedId } = await issueDocument(phone, (await storeDraft(phone)).id);
      await syncUntilStable(phone, tablet);
      await phone.documents.deleteDocument(deletedId);
      await issueDocument(phone, id);
      await runSync(phone);
      await setFindings(tablet, id, 'Edited');
      return { phone, tablet };
    },
    expectedDocuments: [
      { reference: 'DS-0001', status: 'issued', findings: 'Original' },
      { reference: 'DS-10001', findings: 'Edited' },
    ],
  },
};

/** Returns copies of both apps on a copy of the store. `onOperation` of the tablet also sees its store calls. */
async function copyApps(apps) {
  const snapshot = { ...apps.phone.syncStore.snapshot };
  const copies = {
    phone: await cloneApp(apps.phone, snapshot),
    tablet: await cloneApp(apps.tablet, snapshot),
  };
  for (const [name, { testDevice }] of Object.entries(apps)) {
    for (const [key, value] of testDevice.secureStore.entries) {
      await copies[name].device.secureStore.setItem(key, value);
    }
  }

  const { testDevice, syncStore } = copies.tablet;
  const storeCalls = omit(syncStore, ['getTransferOutcome', 'subscribe']);
  Object.assign(
    syncStore,
    interceptOperations(storeCalls, (operation) => testDevice.onOperation?.(operation)),
  );
  return copies;
}

async function listOperations(apps) {
  const { tablet } = await copyApps(apps);
  const operations = [];
  tablet.testDevice.onOperation = (operation) => void operations.push(operation);
  await runSync(tablet);
  return operations;
}

describe.each(Object.entries(SCENARIOS))('%s', (_name, { prepareApps, expectedDocuments }) => {
  test.each(['error', 'kill'])(
    'loses nothing when any one operation ends in an injected %s',
    async (faultKind) => {
      const apps = await prepareApps();
      jest.clearAllTimers();

      for (const [faultIndex, { name }] of (await listOperations(apps)).entries()) {
        if (SQL_OPERATION_NAMES.includes(name) && faultIndex % SQL_STRIDE !== 0) continue;
        const { phone, tablet } = await copyApps(apps);

        const fault = { kind: faultKind, operationIndex: faultIndex };
        await runWithFault(tablet.testDevice, fault, tablet.sync.requestSync);
        const relaunchedTablet = await launchApp(tablet.testDevice);
        await relaunchedTablet.files.deleteReleasedFiles();

        expect(await listMissingFiles(relaunchedTablet)).toEqual([]);
        expect(await expectConvergence(phone, relaunchedTablet)).toMatchObject(expectedDocuments);
        [phone, tablet].forEach(({ testDevice }) => testDevice.dispose());
      }
    },
    TIMEOUT_MS,
  );
});

test('a first sync that fails halfway does not upload the same files again', async () => {
  const phone = await createSyncApp({});
  await addPhoto(phone, (await storeDraft(phone)).id);
  const { writeBytes } = phone.syncStore;
  jest
    .spyOn(phone.syncStore, 'writeBytes')
    .mockImplementationOnce(writeBytes)
    .mockRejectedValueOnce(new Error('Injected fault'));
  await phone.sync.requestSync();
  expect(getOutcome(phone).pause.reason).toBe('error');

  await expectConvergence(phone);

  expect(phone.syncStore.writtenPaths.filter((path) => path.startsWith('file.'))).toHaveLength(3);
});
