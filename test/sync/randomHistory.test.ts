import { difference } from 'es-toolkit';
import * as fc from 'fast-check';
import {
  closeEditor,
  listAllContentTokens,
  runHistory,
  stepArbitrary,
} from '@/test/support/sync/randomHistory';
import {
  createSyncApp,
  deliverAllTransfers,
  expectConvergence,
  getOutcome,
  syncUntilStable,
  setUpFakeTimers,
} from '@/test/support/sync/syncDevices';

const RUN_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 6);
const SEED = Number(process.env.SYNC_HISTORY_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 60_000;

setUpFakeTimers();

function listCollidingDrafts(documents) {
  return documents.filter(
    (draft) =>
      draft.status === 'draft' &&
      documents.some(({ id, reference }) => id !== draft.id && reference === draft.reference),
  );
}

async function checkHistory(seed, steps) {
  const { apps, expectedTokens } = await runHistory(seed, steps);
  for (const app of apps) {
    await closeEditor(app);
    deliverAllTransfers(app);
  }

  await syncUntilStable(...apps);
  const lostTokens = difference([...expectedTokens], await listAllContentTokens(apps[0]));
  // A restore can discard the only copy of a photo whose record was already uploaded.
  if (steps.some(({ name }) => name === 'restore')) {
    await apps[0].sync.recoverIncompleteVersions(getOutcome(apps[0]).incompleteVersionPaths);
  }
  const documents = await expectConvergence(...apps);
  const newApp = await createSyncApp(apps[0].syncStore.snapshot);

  expect(lostTokens).toEqual([]);
  expect(listCollidingDrafts(documents)).toEqual([]);
  expect(await expectConvergence(newApp)).toEqual(documents);

  [...apps, newApp].forEach(({ testDevice }) => testDevice.dispose());
  jest.clearAllTimers();
}

test(
  'three devices converge with nothing lost after any history',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.noShrink(fc.nat()),
        fc.array(stepArbitrary, { maxLength: 150, size: 'max' }),
        checkHistory,
      ),
      {
        seed: SEED,
        numRuns: RUN_COUNT,
        unbiased: true,
        endOnFailure: true,
      },
    ),
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
