import { DEFAULT_PHRASES } from '@/domain/phrases/defaultPhrases';
import { buildCompany, buildEquipment, buildProfile } from '@/test/builders/catalogBuilders';
import { isFileStored, storeDraft } from '@/test/builders/storedDocuments';
import {
  createJoinedApps,
  createSyncApp,
  expectConvergence,
  launchApp,
  listConflictTypes,
  syncUntilStable,
  setUpFakeTimers,
} from '@/test/support/sync/syncDevices';
import { storeFile } from '@/test/support/sync/userActions';

setUpFakeTimers();

const getCompany = async ({ profile }) => (await profile.getProfile()).company;

describe('when a newly set-up device joins', () => {
  async function setUpSecondDevice() {
    const phone = await createSyncApp({});
    await storeDraft(phone);
    const tablet = await createSyncApp(phone.syncStore.snapshot);
    const logoPath = await storeFile(tablet, 'branding', 'png');
    await tablet.profile.saveCompany(buildCompany({ name: 'Typed to get past setup', logoPath }));
    return { phone, tablet, logoPath };
  }

  test.each(['phone', 'tablet'])(
    'keeps the profile of the device in use when the %s syncs first',
    async (firstName) => {
      const apps = await setUpSecondDevice();
      await syncUntilStable(apps[firstName]);

      await expectConvergence(apps.phone, apps.tablet);

      expect(await getCompany(apps.tablet)).toEqual(buildCompany());
      expect(await apps.tablet.sync.listConflicts()).toMatchObject([
        {
          detail: {
            type: 'replaced',
            replacedRecord: { value: { name: 'Typed to get past setup' } },
          },
        },
      ]);
    },
  );

  test('lets the user choose the replaced profile, with its logo, after a relaunch', async () => {
    const { phone, tablet, logoPath } = await setUpSecondDevice();
    await syncUntilStable(phone, tablet);
    const relaunchedTablet = await launchApp(tablet.testDevice);
    await relaunchedTablet.files.deleteReleasedFiles();

    const [conflict] = await relaunchedTablet.sync.listConflicts();
    await relaunchedTablet.sync.restoreReplacedRecord(conflict);

    await expectConvergence(relaunchedTablet, phone);
    expect(await getCompany(phone)).toMatchObject({ name: 'Typed to get past setup', logoPath });
    expect(await listConflictTypes(relaunchedTablet)).toEqual([]);
  });

  test('deletes the replaced logo once the user keeps the current profile', async () => {
    const { phone, tablet, logoPath } = await setUpSecondDevice();
    await syncUntilStable(phone, tablet);

    await tablet.sync.dismissConflicts(await tablet.sync.listConflicts());

    expect(await isFileStored(tablet, logoPath)).toBe(false);
  });

  test('keeps the edits and deletions of default phrases', async () => {
    const [editedPhrase, deletedPhrase] = DEFAULT_PHRASES;
    const phone = await createSyncApp({});
    await phone.profile.completeSetup(buildProfile());
    await phone.catalog.saveItem({ kind: 'phrase', value: { ...editedPhrase, text: 'Edited' } });
    await phone.catalog.deleteItem('phrase', deletedPhrase.id);
    const tablet = await createSyncApp(phone.syncStore.snapshot);
    await tablet.profile.completeSetup(buildProfile());

    await expectConvergence(tablet, phone);

    expect(await tablet.catalog.listItems('phrase')).toEqual([
      { ...editedPhrase, text: 'Edited' },
      ...DEFAULT_PHRASES.slice(2),
    ]);
    expect(await listConflictTypes(tablet)).toEqual([]);
  });
});

test('keeps both versions of a meter that two devices edit', async () => {
  const [phone, tablet] = await createJoinedApps();
  const saveMeter = ({ catalog }, serial) =>
    catalog.saveItem({ kind: 'equipment', value: buildEquipment({ serial }) });
  await saveMeter(phone, '1');
  await syncUntilStable(phone, tablet);

  await saveMeter(phone, '222');
  await saveMeter(tablet, '33');
  await expectConvergence(phone, tablet);

  expect(await phone.catalog.listItems('equipment')).toMatchObject([
    { serial: '222' },
    { serial: '33' },
  ]);
  expect(await listConflictTypes(tablet)).toEqual(['copied']);
});

test('resets a template on the other device', async () => {
  const [phone, tablet] = await createJoinedApps();
  await phone.catalog.saveItem({
    kind: 'template',
    value: { id: 'dampCert', wording: 'Ours', terms: '' },
  });
  await syncUntilStable(phone, tablet);

  await tablet.catalog.deleteItem('template', 'dampCert');
  await syncUntilStable(tablet, phone);

  expect(await phone.catalog.listItems('template')).toEqual([]);
});
