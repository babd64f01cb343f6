import { act, screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_RECOVERY_CODE } from '@/dev/fakes/backupFiles';
import { storeDraft } from '@/test/builders/storedDocuments';
import {
  createBackupSource,
  OTHER_RECOVERY_CODE,
  restoreBackup,
} from '@/test/support/backupInstalls';
import { createTestServices } from '@/test/support/createTestServices';
import { pressButton, selectTab, typeText } from '@/test/support/editorActions';
import { renderApp } from '@/test/support/renderApp';

describe('on a new phone', () => {
  async function enterCode(text) {
    const { services } = await createTestServices();
    await storeDraft(services, { propertyLine1: '8 Sample Row' });
    await services.backup.confirmRecoveryCode(SAMPLE_RECOVERY_CODE);
    const { uri } = await services.backup.createBackup({ appearance: 'dark' });

    const { device } = await renderApp();
    device.filePicker.selectedUri = uri;
    await pressButton('Restore');
    await pressButton('Choose backup file');
    await typeText('Recovery code', text);
    await pressButton('Open backup');
  }

  async function completeRestore() {
    await enterCode('samp 1eoo code 2345 6789 abcd efgh jked');
    await pressButton('Restore this backup');
    await screen.findByText('Backup restored');
  }

  async function pressDone() {
    await screen.findByRole('button', { name: 'Done', disabled: false });
    await pressButton('Done');
  }

  test('says that a code is mistyped and keeps the text', async () => {
    await enterCode('SAMP-1E00-C0DE-2345-67B9-ABCD-EFGH-JKED');

    expect(await screen.findByText(/This code is mistyped/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('SAMP-1E00-C0DE-2345-67B9-ABCD-EFGH-JKED')).toBeOnTheScreen();
  });

  test('says that a valid code belongs to another backup', async () => {
    await enterCode(OTHER_RECOVERY_CODE);

    expect(await screen.findByText(/belongs to a different backup/)).toBeOnTheScreen();
  });

  test('ends with the next reference numbers', async () => {
    await completeRestore();

    expect(await screen.findByText('Next: DS-0002')).toBeOnTheScreen();
  });

  test('skips company setup and lists the restored documents', async () => {
    await completeRestore();

    await pressDone();

    expect(await screen.findByRole('button', { name: /8 Sample Row/ })).toBeOnTheScreen();
  });

  test('restores the appearance', async () => {
    await completeRestore();

    await pressDone();
    await selectTab('Settings');

    expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
  });
});

describe('on a phone with newer work', () => {
  async function renderBackupScreen({ isRestored = false } = {}) {
    const app = await renderApp({
      async seedData(services, { filePicker }) {
        await storeDraft(services, { propertyLine1: '8 Sample Row' });
        await filePicker.exportFile((await createBackupSource(services)).uri);
        [filePicker.selectedUri] = filePicker.exportedUris;
        services.device.clock.advanceTime({ days: 1 });
        await storeDraft(services, { propertyLine1: '9 Example Lane' });
        if (isRestored) await restoreBackup(services, { uri: filePicker.selectedUri });
      },
    });
    await selectTab('Settings');
    await pressButton(/Backup and restore/);
    return app;
  }

  async function pickBackup() {
    await pressButton(/Restore from a backup/);
    await pressButton('Choose backup file');
  }

  async function confirmRestore() {
    await pressButton('Restore this backup');
    await pressButton('Replace and restore');
  }

  test('shows what the file holds and what it will replace', async () => {
    await renderBackupScreen();

    await pickBackup();

    expect(await screen.findByLabelText('In this backup. Documents: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('On this phone. Documents: 2')).toBeOnTheScreen();
    expect(screen.getByText(/^1 document on this phone/)).toBeOnTheScreen();
  });

  test('replaces the documents after a confirmation', async () => {
    await renderBackupScreen();
    await pickBackup();

    await confirmRestore();
    await pressButton('Done');

    await screen.findByRole('button', { name: /8 Sample Row/ });
    await waitFor(() => expect(screen.queryByText('9 Example Lane')).not.toBeOnTheScreen());
  });

  test('can be cancelled while it runs', async () => {
    const { device } = await renderBackupScreen();
    await pickBackup();
    let resumeRestore;
    const pause = new Promise((resolve) => (resumeRestore = resolve));
    device.onOperation = ({ name }) => (name === 'openWriter' ? pause : undefined);
    await confirmRestore();
    await screen.findByText('Restoring your backup');

    await pressButton('Cancel');
    await act(async () => resumeRestore());

    expect(await screen.findByText('Restore cancelled. Nothing has changed.')).toBeOnTheScreen();
  });

  test('names the cause when the file is not a backup', async () => {
    const { device } = await renderBackupScreen();
    await device.fileStore.writeBytes(device.filePicker.selectedUri, Buffer.from('%PDF-1.7'));

    await pickBackup();

    expect(await screen.findByText(/isn’t a Tidemark backup/)).toBeOnTheScreen();
  });

  test('names a lack of space and succeeds on a retry', async () => {
    const { device } = await renderBackupScreen();
    device.freeSpaceBytes = 0;
    await pickBackup();
    await confirmRestore();
    await screen.findByText(/too little free space/);
    device.freeSpaceBytes = 1e9;

    await pressButton('Try again');
    await confirmRestore();

    expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  });

  test('brings the newer work back from the automatic backup', async () => {
    await renderBackupScreen({ isRestored: true });

    await pressButton(/On this phone ·/);
    await pressButton('Restore');
    await confirmRestore();
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: /9 Example Lane/ })).toBeOnTheScreen();
  });

  test('deletes an automatic backup after a confirmation', async () => {
    await renderBackupScreen({ isRestored: true });

    await pressButton(/On this phone ·/);
    await pressButton('Delete');
    await pressButton('Delete backup');

    await screen.findByRole('button', { name: 'Backup now' });
    await waitFor(() => expect(screen.queryByText('Automatic backups')).not.toBeOnTheScreen());
  });
});
