import { xor } from 'es-toolkit';
import { listRecordFilePaths } from '@/domain/records/filePaths';
import { createInstall, readUserData } from '@/test/support/backupInstalls';
import { runWithFault } from '@/test/support/runWithFault';

/** Returns one line per document, and one per file that is missing or that no record names. */
async function describeArchive(services) {
  await services.files.deleteReleasedFiles();
  const { records, fileDigests } = await readUserData(services);
  const documentLines = records
    .filter(({ kind }) => kind === 'document')
    .map(
      ({ value: { reference, status, photos, issuedPdf } }) =>
        `${reference} ${status} photos=${photos.length}${issuedPdf ? ' pdf' : ''}`,
    );
  const unmatchedPaths = xor(records.flatMap(listRecordFilePaths), Object.keys(fileDigests));
  return [...documentLines, ...unmatchedPaths].sort();
}

async function forEachFault(prepareAction, kind, verifyResult) {
  expect.hasAssertions();
  for (let operationIndex = 0; ; operationIndex += 1) {
    const app = await createInstall();
    const runAction = await prepareAction(app);
    const outcome = await runWithFault(app.device, { kind, operationIndex }, runAction);
    if (outcome === null) return;
    await verifyResult({ outcome, runAction, relaunch: app.relaunch });
    app.device.dispose();
  }
}

/**
 * Defines the tests that inject a fault into each operation of one action in turn. `prepareAction`
 * stores DS-0001 and returns the action. `before` and `after` are results of `describeArchive`.
 */
export function describeFaults(name, { prepareAction, before, after }) {
  describe(name, () => {
    beforeAll(() => jest.spyOn(console, 'warn').mockImplementation());

    test.each(['error', 'kill'])('is all or nothing after an injected %s', (kind) =>
      forEachFault(prepareAction, kind, async ({ outcome, relaunch }) => {
        const services = await relaunch();

        const expectedStates = outcome === 'resolved' ? [after] : [before, after];
        expect(expectedStates).toContainEqual(await describeArchive(services));
        expect((await services.drafts.createDraft('dampSurvey')).reference).toBe('DS-0002');
      }),
    );

    test('takes effect once when it is retried after an injected error', () =>
      forEachFault(prepareAction, 'error', async ({ outcome, runAction, relaunch }) => {
        if (outcome === 'rejected') await runAction();

        expect(await describeArchive(await relaunch())).toEqual(after);
      }));
  });
}
