import { act, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { createFailingScan, createFakeRoomScan } from '@/dev/fakes/fakeRoomScan';
import { buildPlan, buildRoom } from '@/test/builders/documentBuilders';
import { createTestDevice } from '@/test/support/createTestDevice';
import { pressButton, renderDraft, selectOption, selectTab } from '@/test/support/editorActions';
import { reopenServices } from '@/test/support/mainTabActions';

async function renderScan(roomScan = createFakeRoomScan(), rooms = []) {
  const app = await renderDraft({ rooms }, createTestDevice({ roomScan }));
  await selectTab('Rooms');
  await pressButton('Scan room');
  return app;
}

/** The test database is synchronous, so a write that has started ends before the next timer. */
function flushWrites() {
  return act(() => delay(0));
}

async function reviewAsKitchen() {
  await selectOption('Kitchen');
  await pressButton('Review plan');
  await screen.findByRole('heading', { name: 'Kitchen' });
}

test('adds a scanned room once its plan is reviewed and saved', async () => {
  await renderScan();

  await reviewAsKitchen();
  await pressButton('Save');

  expect(await screen.findByText('1 room · 14.3 m²')).toBeOnTheScreen();
});

test('adds no room when the review is discarded', async () => {
  await renderScan();

  await reviewAsKitchen();
  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByText('No rooms yet')).toBeOnTheScreen();
});

test('reopens a scan under review, with its edits, after a kill', async () => {
  const app = await renderScan();
  await reviewAsKitchen();
  await pressButton(/^Wall A/);
  await pressButton('Delete wall');

  await flushWrites();
  await app.relaunchApp();
  await pressButton('Resume');

  expect(await screen.findByText(/^Not closed/)).toBeOnTheScreen();
});

test('asks again for the room of a scan after a kill', async () => {
  const app = await renderScan();
  await screen.findByText('4 walls scanned');

  await app.relaunchApp();
  await pressButton('Resume');

  expect(await screen.findByText('4 walls scanned')).toBeOnTheScreen();
});

test.each([
  ['saved', ['Save']],
  ['discarded', ['Back', 'Discard']],
])('keeps no pending scan once it is %s', async (_outcome, buttonNames) => {
  const app = await renderScan();
  await reviewAsKitchen();

  for (const name of buttonNames) await pressButton(name);

  await flushWrites();
  const { settings } = await reopenServices(app);
  expect((await settings.getSettings()).pendingScans).toEqual({});
});

test('adds no room when the scan is cancelled', async () => {
  await renderScan(createFakeRoomScan({ status: 'cancelled' }));

  expect(await screen.findByText('No rooms yet')).toBeOnTheScreen();
});

test('asks before a scan replaces the plan of a room', async () => {
  await renderScan(createFakeRoomScan(), [buildRoom({ name: 'Study', plan: buildPlan() })]);

  await pressButton('Use the scan for');
  await selectOption(/Study/);
  await pressButton('Review plan');
  await screen.findByRole('heading', { name: 'Study' });
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Replace plan' })).toBeOnTheScreen();
});

test.each([
  ['deviceTooHot', 'Your phone is too hot to scan'],
  ['sceneTooLarge', 'That space is too large to scan'],
  ['emptyScan', 'No walls were found'],
  ['unknown', 'The scan didn’t finish'],
])('explains the failure %s', async (reason, expected) => {
  await renderScan(createFailingScan(reason));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('scans again after a failure', async () => {
  const roomScan = createFailingScan('emptyScan');
  await renderScan(roomScan);
  await screen.findByText('No walls were found');

  roomScan.result = { status: 'scanned', plan: buildPlan() };
  await pressButton('Scan again');

  expect(await screen.findByText('4 walls scanned')).toBeOnTheScreen();
});

test('leads to the system settings when the camera is denied', async () => {
  const { device } = await renderScan(createFailingScan('cameraDenied'));

  await pressButton('Open Settings');

  expect(device.systemLinks.openedUrls).toEqual(['app-settings:']);
});
