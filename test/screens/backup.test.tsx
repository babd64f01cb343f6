import { act, screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_RECOVERY_CODE } from '@/dev/fakes/backupFiles';
import { buildPhoto } from '@/test/builders/documentBuilders';
import { storeDraft } from '@/test/builders/storedDocuments';
import { pressButton, selectTab, toggleCheckbox } from '@/test/support/editorActions';
import { renderApp } from '@/test/support/renderApp';
import { setAppState } from '@/test/support/systemEvents';

async function renderBackupScreen({ isCodeConfirmed = true } = {}) {
  const app = await renderApp({
    async seedData(services) {
      await storeDraft(services, { photos: [buildPhoto()] });
      if (isCodeConfirmed) await services.backup.confirmRecoveryCode(SAMPLE_RECOVERY_CODE);
    },
  });
  await selectTab('Settings');
  await pressButton(/Backup and restore/);
  await screen.findByRole('heading', { name: 'No backup yet' });
  return app;
}

describe('the recovery code', () => {
  test('blocks the first backup until the user has saved it', async () => {
    await renderBackupScreen({ isCodeConfirmed: false });

    await pressButton('Backup now');

    expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('leads on to the backup once it is confirmed', async () => {
    await renderBackupScreen({ isCodeConfirmed: false });
    await pressButton('Backup now');

    await toggleCheckbox('I’ve saved this code');
    await pressButton('Continue');

    expect(await screen.findByText('1 document · 1 photo')).toBeOnTheScreen();
  });

  test('can be shown again', async () => {
    await renderBackupScreen();

    await pressButton(/Recovery code/);

    expect(await screen.findByText('C0DE')).toBeOnTheScreen();
  });

  test('is shown as new when the secure store has lost the confirmed one', async () => {
    const { device } = await renderBackupScreen();
    device.secureStore.entries.clear();

    await pressButton('Backup now');

    expect(await screen.findByText('This phone has a new code')).toBeOnTheScreen();
  });
});

describe('Backup now', () => {
  test('saves one file to the picked directory and shows its age', async () => {
    const { device } = await renderBackupScreen();

    await pressButton('Backup now');
    await pressButton('Save to a folder');

    expect(await screen.findByRole('heading', { name: 'Last backup today' })).toBeOnTheScreen();
    expect(device.filePicker.exportedUris).toEqual([expect.stringMatching(/\.tidemark$/)]);
  });

  test('counts a shared backup once the user confirms that it arrived', async () => {
    const { device } = await renderBackupScreen();
    await pressButton('Backup now');

    await pressButton('Share');
    await pressButton('Yes, it’s saved');

    expect(await screen.findByRole('heading', { name: 'Last backup today' })).toBeOnTheScreen();
    expect(device.shareSheet.sharedFiles).toMatchObject([{ kind: 'backup' }]);
  });

  test('does not count a backup whose share was abandoned', async () => {
    await renderBackupScreen();
    await pressButton('Backup now');
    await pressButton('Share');

    await pressButton('Not yet');
    await pressButton('Close');

    expect(await screen.findByText('Backup not saved')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'No backup yet' })).toBeOnTheScreen();
  });

  test('shows its progress and can be cancelled', async () => {
    const { device } = await renderBackupScreen();
    let resumeBackup;
    const pause = new Promise((resolve) => (resumeBackup = resolve));
    let openedFileCount = 0;
    device.onOperation = ({ name }) =>
      name === 'openReader' && ++openedFileCount === 2 ? pause : undefined;
    await pressButton('Backup now');
    await screen.findByText(/ 1 of \d+$/);

    await pressButton('Cancel');
    await act(async () => resumeBackup());

    expect(await screen.findByText('Backup cancelled')).toBeOnTheScreen();
  });

  test('names a lack of space and succeeds on a retry', async () => {
    const { device } = await renderBackupScreen();
    device.freeSpaceBytes = 0;
    await pressButton('Backup now');
    await screen.findByText(/too little free space/);
    device.freeSpaceBytes = 1e9;

    await pressButton('Try again');

    expect(await screen.findByText('Save your backup')).toBeOnTheScreen();
  });

  test('warns of a file that the phone no longer has', async () => {
    const { device } = await renderBackupScreen();
    await device.fileStore.deleteFile(device.fileStore.getDocumentUri('photos/photo-1.jpg'));

    await pressButton('Backup now');

    expect(await screen.findByText('1 file couldn’t be found on this phone')).toBeOnTheScreen();
  });
});

describe('the reminder on Home', () => {
  async function renderOverdueHome() {
    const { device } = await renderApp({ seedData: (services) => storeDraft(services) });
    await screen.findByRole('button', { name: /DS-0001/ });
    device.clock.advanceTime({ days: 14 });
    await setAppState('active');
  }

  test('opens the backup screen', async () => {
    await renderOverdueHome();

    await pressButton('Back up');

    expect(await screen.findByRole('button', { name: 'Backup now' })).toBeOnTheScreen();
  });

  test('can be dismissed', async () => {
    await renderOverdueHome();

    await pressButton('Dismiss: No backup yet');

    await waitFor(() => expect(screen.queryByText('No backup yet')).not.toBeOnTheScreen());
  });
});
