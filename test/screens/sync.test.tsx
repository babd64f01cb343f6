import { screen, waitFor } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { addConcurrentVersion } from '@/dev/fakes/concurrentVersion';
import { createFakeSyncStore } from '@/dev/fakes/fakeSyncStore';
import { SYNC_DELAY_MS } from '@/services/sync/syncService';
import { buildCompany } from '@/test/builders/catalogBuilders';
import { buildPhoto } from '@/test/builders/documentBuilders';
import { storeDraft } from '@/test/builders/storedDocuments';
import { createTestDevice } from '@/test/support/createTestDevice';
import { pressButton, selectTab, toggleSwitch } from '@/test/support/editorActions';
import { renderApp } from '@/test/support/renderApp';
import { setAppState } from '@/test/support/systemEvents';

// Lets the timer of the last save expire before Jest tears the environment down.
afterAll(() => delay(SYNC_DELAY_MS));

/** `buildOtherRecord` returns what a second device has put in the store in place of a record here. */
function renderWithSync({
  storeOverrides = {},
  isEnabled = true,
  buildOtherRecord = undefined,
} = {}) {
  const syncStore = Object.assign(createFakeSyncStore(), storeOverrides);
  return renderApp({
    device: createTestDevice({ syncStore }),
    async seedData(services) {
      const draft = await storeDraft(services, { propertyLine1: '14 Example Terrace' });
      await services.settings.updateSettings({ syncEnabled: isEnabled });
      if (buildOtherRecord) addConcurrentVersion(syncStore, buildOtherRecord(draft));
    },
  });
}

function renderWithDraftConflict() {
  return renderWithSync({
    buildOtherRecord: (draft) => ({
      kind: 'document',
      value: { ...draft, propertyLine1: '14a Example Terrace' },
    }),
  });
}

async function openProfileConflict() {
  await renderWithSync({
    buildOtherRecord: () => ({ kind: 'company', value: buildCompany({ name: 'Sample Surveys' }) }),
  });
  await openSyncScreen();
  await pressButton(/Company profile/);
}

async function openSyncScreen() {
  await selectTab('Settings');
  await pressButton(/iCloud sync/);
}

async function toggleSync() {
  await toggleSwitch('Sync with iCloud');
}

test('hides the Settings row on a device without iCloud', async () => {
  await renderApp({ seedData: (services) => storeDraft(services) });

  await selectTab('Settings');
  await screen.findByText('Backup and restore');

  expect(screen.queryByText('iCloud sync')).toBeNull();
});

test('is off by default', async () => {
  await renderApp({
    device: createTestDevice({ syncStore: createFakeSyncStore() }),
    seedData: (services) => storeDraft(services),
  });

  await openSyncScreen();

  expect(await screen.findByRole('switch', { name: 'Sync with iCloud' })).not.toBeChecked();
});

test('uploads the documents when the user turns sync on', async () => {
  const { device } = await renderWithSync({ isEnabled: false });
  await openSyncScreen();

  await toggleSync();

  await screen.findByRole('heading', { name: 'Up to date' });
  expect(JSON.stringify(device.syncStore.snapshot)).toContain('14 Example Terrace');
});

test('stops showing a pause when the user turns sync off', async () => {
  await renderWithSync({ storeOverrides: { fault: 'full' } });
  await openSyncScreen();
  await screen.findByRole('heading', { name: 'Sync paused' });

  await toggleSync();

  await waitFor(() =>
    expect(screen.queryAllByText('Sync paused', { includeHiddenElements: true })).toHaveLength(0),
  );
});

test.each([
  ['Can’t reach iCloud', { fault: 'unreachable' }],
  ['iCloud is full', { fault: 'full' }],
  ['Signed out of iCloud', { accountToken: null }],
])('shows "Sync paused" on Home with the reason "%s"', async (expectedReason, storeOverrides) => {
  await renderWithSync({ storeOverrides });

  expect(await screen.findByText('Sync paused')).toBeVisible();
  expect(screen.getByText(expectedReason)).toBeVisible();
});

test('shows "Sync paused" with its reason in Settings', async () => {
  await renderWithSync({ storeOverrides: { fault: 'full' } });

  await selectTab('Settings');

  expect(
    await screen.findByRole('button', { name: /iCloud sync.*iCloud is full.*Sync paused/ }),
  ).toBeVisible();
});

test('resumes when the user presses Sync now', async () => {
  const { device } = await renderWithSync({ storeOverrides: { fault: 'unreachable' } });
  await pressButton('Details');

  device.syncStore.fault = null;
  await pressButton('Sync now');

  expect(await screen.findByRole('heading', { name: 'Up to date' })).toBeVisible();
});

test('resumes when the app returns to the foreground', async () => {
  const { device } = await renderWithSync({ storeOverrides: { accountToken: null } });
  await pressButton('Details');

  device.syncStore.accountToken = 'account-1';
  await setAppState('active');

  expect(await screen.findByRole('heading', { name: 'Up to date' })).toBeVisible();
});

test('asks before syncing with another iCloud account', async () => {
  const { device } = await renderWithSync();
  await openSyncScreen();
  await screen.findByRole('heading', { name: 'Up to date' });
  device.syncStore.accountToken = 'account-2';
  await pressButton('Sync now');

  await pressButton('Sync with this account');

  expect(await screen.findByRole('heading', { name: 'Up to date' })).toBeVisible();
});

test('leads from the Home notice to the copy of a draft that two devices edited', async () => {
  await renderWithDraftConflict();

  await pressButton('Review');
  await pressButton(/Changed on two devices/);
  await pressButton(/DS-0002/);

  expect(await screen.findByLabelText('Address')).toHaveDisplayValue('14a Example Terrace');
});

test('removes a conflict that the user marks as checked', async () => {
  await renderWithDraftConflict();
  await pressButton('Review');
  await pressButton(/Changed on two devices/);

  await pressButton('Mark as checked');

  await waitFor(() =>
    expect(screen.queryAllByText(/to check/, { includeHiddenElements: true })).toHaveLength(0),
  );
});

test('shows only the fields in which two company profiles differ', async () => {
  await openProfileConflict();

  expect(await screen.findByText('Sample Surveys')).toBeOnTheScreen();
  expect(screen.getByText('Example Damp Ltd')).toBeOnTheScreen();
  expect(screen.queryByText('office@example.com')).toBeNull();
});

test('switches to the other company profile when the user chooses it', async () => {
  await openProfileConflict();

  await pressButton('Use the other version');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /Sample Surveys/ })).toBeVisible();
});

test('keeps what has arrived of a document when the user stops waiting for its photo', async () => {
  await renderWithSync({
    buildOtherRecord: (draft) => ({
      kind: 'document',
      value: { ...draft, photos: [buildPhoto()] },
    }),
  });
  await openSyncScreen();

  await pressButton(/Lost the other device/);
  await pressButton('Keep what has arrived');
  await screen.findByRole('heading', { name: 'Up to date' });
  await pressButton(/Recovered from an unfinished upload/);

  expect(await screen.findByText(/1 photo is missing/)).toBeOnTheScreen();
});
