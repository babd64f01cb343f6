import { randomBytes } from 'node:crypto';
import { createSampleBackup, SAMPLE_RECOVERY_CODE } from '@/dev/fakes/backupFiles';
import { seedSampleData } from '@/dev/samples/seedSampleData';
import { RECORD_KINDS } from '@/domain/records/schema';
import { buildDocument } from '@/test/builders/documentBuilders';
import {
  buildPhotoDocumentRecord,
  createInstall,
  createBackupSource,
  OTHER_RECOVERY_CODE,
  readUserData,
  restoreBackup,
} from '@/test/support/backupInstalls';
import { createTestServices } from '@/test/support/createTestServices';

const MEBIBYTE = 1_048_576;

/** Restores a backup of `sourceServices` on a new install with an empty secure store. */
async function restoreOnNewInstall(sourceServices) {
  const { services, relaunch } = await createTestServices();
  await restoreBackup(services, await createBackupSource(sourceServices));
  return relaunch();
}

describe('on a second install with an empty secure store', () => {
  test('restores every kind of record, and every file byte for byte', async () => {
    const { services } = await createTestServices();
    await seedSampleData(services);
    await services.catalog.saveItem({
      kind: 'template',
      value: { id: 'dampCert', wording: 'Wording', terms: 'Terms' },
    });
    const expectedData = await readUserData(services);

    const restoredData = await readUserData(await restoreOnNewInstall(services));

    expect(restoredData).toEqual(expectedData);
    expect(new Set(restoredData.records.map(({ kind }) => kind))).toEqual(new Set(RECORD_KINDS));
    expect(
      new Set(Object.keys(restoredData.fileDigests).map((path) => path.split('/')[0])),
    ).toEqual(new Set(['photos', 'signatures', 'branding', 'reports']));
  });

  test.each([0, 1, MEBIBYTE - 1, MEBIBYTE, 2 * MEBIBYTE + 1])(
    'restores a file of %i bytes',
    async (sizeBytes) => {
      const { services, device } = await createInstall([buildPhotoDocumentRecord('a')]);
      await device.fileStore.writeBytes(
        services.files.getUri('photos/a.jpg'),
        randomBytes(sizeBytes),
      );

      const restoredServices = await restoreOnNewInstall(services);

      expect(await readUserData(restoredServices)).toEqual(await readUserData(services));
    },
  );

  test('restores multi-byte text that spans several chunks', async () => {
    const findings = 'Tŷ Gwyn, Łukasz ≥ 🏠'.repeat(90_000);
    const { services } = await createInstall([
      { kind: 'document', value: buildDocument({ id: 'a', findings }) },
    ]);

    const { documents } = await restoreOnNewInstall(services);

    expect((await documents.getDocument('a')).findings === findings).toBe(true);
  });

  test('restores everything else when a file was missing at the time of the backup', async () => {
    const { services, device } = await createInstall([buildPhotoDocumentRecord('a')]);
    await device.fileStore.deleteFile(services.files.getUri('photos/a-print.jpg'));

    const restoredServices = await restoreOnNewInstall(services);

    expect(await readUserData(restoredServices)).toEqual(await readUserData(services));
  });

  test('adopts the entered code as the confirmed code', async () => {
    const { backup } = await restoreOnNewInstall((await createInstall()).services);

    expect(await backup.getRecoveryCode()).toEqual({
      recoveryCode: SAMPLE_RECOVERY_CODE,
      state: 'confirmed',
    });
  });

  test('makes no automatic backup', async () => {
    const { backup } = await restoreOnNewInstall((await createInstall()).services);

    expect(await backup.listAutomaticBackups()).toEqual([]);
  });

  test('counts the restored backup as the last backup', async () => {
    const { backup } = await restoreOnNewInstall((await createInstall()).services);

    expect((await backup.getStatus()).lastBackupAt).toBe('2027-01-08T09:00:00.000Z');
  });
});

describe('over present data', () => {
  let source;
  let target;

  beforeEach(async () => {
    source = (await createInstall([buildPhotoDocumentRecord('backed-up')])).services;
    target = (await createInstall([buildPhotoDocumentRecord('present')])).services;
  });

  const runRestore = async (options) =>
    restoreBackup(target, await createBackupSource(source), options);

  test('previews what the backup holds and what it replaces', async () => {
    await source.drafts.createDraft('dampCert');

    expect(await target.backup.previewRestore(await createBackupSource(source))).toMatchObject({
      manifest: { summary: { companyName: 'Example Damp Ltd', documentCount: 2, photoCount: 1 } },
      presentSummary: { documentCount: 1, photoCount: 1 },
      newerDocumentCount: 1,
    });
  });

  test('replaces the present records and deletes their files', async () => {
    await runRestore();

    expect(await readUserData(target)).toEqual(await readUserData(source));
  });

  test('brings the replaced data back from the automatic backup without a code', async () => {
    const expectedData = await readUserData(target);
    await runRestore();
    const [{ uri }] = await target.backup.listAutomaticBackups();

    await restoreBackup(target, { uri });

    expect(await readUserData(target)).toEqual(expectedData);
  });

  test('includes the unsaved edit of an open draft in the automatic backup', async () => {
    await target.editorSession.openDocument('present');
    target.editorSession.editOpenDocument('present', {
      kind: 'updateFields',
      changes: { town: 'Ripon' },
    });
    await runRestore();
    const [{ uri }] = await target.backup.listAutomaticBackups();

    await restoreBackup(target, { uri });

    expect((await target.documents.getDocument('present')).town).toBe('Ripon');
  });

  test('keeps two automatic backups that were made at the same instant', async () => {
    await runRestore();
    await runRestore();
    await target.backup.deleteTemporaryFiles();

    expect(await target.backup.listAutomaticBackups()).toMatchObject([
      { createdAt: '2027-01-08T09:00:00.000Z' },
      { createdAt: '2027-01-08T09:00:00.000Z' },
    ]);
  });

  test('still opens a backup under the previous code after adopting another', async () => {
    const { uri } = await createSampleBackup(target, OTHER_RECOVERY_CODE);
    await runRestore();

    await restoreBackup(target, { uri });

    expect((await target.documents.getDocument('present')).id).toBe('present');
  });

  test('keeps the higher of each reference counter', async () => {
    await source.settings.raiseNextSequenceNumber('dampCert', 40);
    await source.settings.raiseNextSequenceNumber('ventCert', 5);
    await target.settings.raiseNextSequenceNumber('ventCert', 90);

    await runRestore();

    expect(await target.settings.getNextSequenceNumbers()).toMatchObject({
      dampCert: 40,
      ventCert: 90,
    });
  });

  test.each([
    ['2026-12-01T09:00:00.000Z', '2026-12-01T09:00:00.000Z'],
    ['2027-01-07T09:00:00.000Z', '2027-01-01T09:00:00.000Z'],
  ])(
    'with a backed-up trial start of %s, keeps the earlier start %s',
    async (trialStartedAt, expected) => {
      await source.settings.updateSettings({ trialStartedAt });
      await target.settings.updateSettings({ trialStartedAt: '2027-01-01T09:00:00.000Z' });

      await runRestore();

      expect((await target.settings.getSettings()).trialStartedAt).toBe(expected);
    },
  );

  test('imports no entitlement', async () => {
    await source.subscription.purchaseSubscription();

    await runRestore();

    expect((await target.settings.getSettings()).entitlement).toBe('trial');
  });

  test('keeps the present entitlement', async () => {
    await target.subscription.purchaseSubscription();

    await runRestore();

    expect((await target.settings.getSettings()).entitlement).toBe('active');
  });

  test.each([
    ['missing', (fileStore, uri) => fileStore.deleteFile(uri)],
    ['truncated', (fileStore, uri) => fileStore.writeBytes(uri, new Uint8Array(10))],
  ])('repairs a present file that is %s', async (_description, damageFile) => {
    const expectedData = await readUserData(target);
    const ownSource = await createBackupSource(target);
    await damageFile(target.device.fileStore, target.files.getUri('photos/present.jpg'));

    await restoreBackup(target, ownSource);

    expect(await readUserData(target)).toEqual(expectedData);
  });

  test.each([
    ['backup', 1],
    ['restore', 2],
    ['restore', 6],
  ])('changes nothing when cancelled at %s item %i', async (operation, completedItemCount) => {
    const expectedData = await readUserData(target);
    const controller = new AbortController();
    const onProgress = (progress) => {
      if (progress.operation === operation && progress.completedItemCount === completedItemCount) {
        controller.abort();
      }
    };

    await expect(runRestore({ signal: controller.signal, onProgress })).rejects.toThrow('aborted');

    expect(await readUserData(target)).toEqual(expectedData);
  });
});
