import { isEqual } from 'es-toolkit';
import {
  buildPhotoDocumentRecord,
  createInstall,
  createBackupSource,
  readUserData,
  restoreBackup,
} from '@/test/support/backupInstalls';
import { createTestServices } from '@/test/support/createTestServices';
import { runWithFault } from '@/test/support/runWithFault';

const TIMEOUT_MS = 600_000;

const INSTALL_FACTORIES = {
  'over present data': () => createInstall([buildPhotoDocumentRecord('present')]),
  'on a new install': () => createTestServices(),
};

let source;
let backedUpData;

beforeAll(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { services } = await createInstall([buildPhotoDocumentRecord('backed-up')]);
  source = await createBackupSource(services);
  backedUpData = await readUserData(services);
});

/** Relaunches `install`, and names the data that it holds after the launch tasks. */
async function describeData(install, presentData) {
  const services = await install.relaunch();
  await services.files.deleteReleasedFiles();
  await services.backup.deleteTemporaryFiles();
  const data = await readUserData(services);
  if (isEqual(data, presentData)) return 'unchanged';
  if (!isEqual(data, backedUpData)) return 'inconsistent';

  const [automaticBackup] = await services.backup.listAutomaticBackups();
  if (!automaticBackup) return 'restored';
  await restoreBackup(services, { uri: automaticBackup.uri });
  return isEqual(await readUserData(services), presentData)
    ? 'restored and reversible'
    : 'irreversible';
}

/** Injects a fault into each SQL and file operation in turn, and returns the distinct outcomes. */
async function listOutcomes(createTarget, faultKind) {
  const outcomes = new Set();
  for (let faultIndex = 0; ; faultIndex += 1) {
    const install = await createTarget();
    const presentData = await readUserData(install.services);
    const fault = { kind: faultKind, operationIndex: faultIndex };
    const outcome = await runWithFault(install.device, fault, () =>
      restoreBackup(install.services, source),
    );
    if (outcome === null) return [...outcomes];
    outcomes.add(`${outcome}: ${await describeData(install, presentData)}`);
    install.device.dispose();
  }
}

test.each([
  ['over present data', 'error', ['rejected: unchanged', 'resolved: restored and reversible']],
  ['over present data', 'kill', ['killed: unchanged', 'killed: restored and reversible']],
  ['on a new install', 'error', ['rejected: unchanged', 'resolved: restored']],
  ['on a new install', 'kill', ['killed: unchanged', 'killed: restored']],
])(
  'a restore %s is all or nothing when each operation in turn ends in an injected %s',
  async (installName, faultKind, expectedOutcomes) => {
    expect(await listOutcomes(INSTALL_FACTORIES[installName], faultKind)).toEqual(expectedOutcomes);
  },
  TIMEOUT_MS,
);

test('a restore replaces the partial file that a killed restore left', async () => {
  const { services, device, relaunch } = await createTestServices();
  await new Promise((resolve) => {
    device.onOperation = ({ name, target }) => {
      if (name === 'writeBytes' && target.includes('photos/')) resolve(device.killProcess());
    };
    void restoreBackup(services, source);
  });
  device.onOperation = null;
  const relaunchedServices = await relaunch();

  await restoreBackup(relaunchedServices, source);

  expect(await readUserData(relaunchedServices)).toEqual(backedUpData);
});
