import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { buildDefect, buildPhoto, buildRoom } from '@/test/builders/documentBuilders';
import {
  openDocument,
  pressButton,
  renderIssuedDocument,
  renderTab,
  selectOption,
  selectTab,
  toggleCheckbox,
  typeText,
} from '@/test/support/editorActions';
import { queuePhoto } from '@/test/support/testImages';

const FINDING_WITH_PHOTO = {
  rooms: [buildRoom()],
  defects: [buildDefect()],
  photos: [buildPhoto({ defectId: 'defect-1' })],
};

async function findGutterResult(name) {
  return within(await screen.findByLabelText('Gutters')).getByRole('radio', { name });
}

test.each([
  [
    'dampSurvey',
    ['Findings', 'Type of damp', 'Summary', 'Outside checklist', 'Inspection details'],
  ],
  ['conditionReport', ['Defects', 'Summary', 'Outside checklist', 'Inspection details']],
  ['ventCert', ['Summary']],
])('shows the sections of a %s', async (type, expected) => {
  await renderTab('Findings', { type });

  const [, ...cardHeadings] = await screen.findAllByRole('heading');
  expect(cardHeadings.map(({ props }) => props.children)).toEqual(expected);
});

test('ticks a damp type', async () => {
  await renderTab('Findings');

  await toggleCheckbox('Condensation');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Condensation');
});

test('records a finding with its room, cause, action and priority', async () => {
  await renderTab('Findings', { rooms: [buildRoom()] });

  await pressButton('Add finding');
  await pressButton('Where');
  await selectOption(/Living room/);
  await pressButton('Cause');
  await selectOption('Leak');
  await typeText('What was seen', 'Wet floor');
  await typeText('Action', 'Repair the valve');
  await selectOption('Urgent');
  await pressButton('Done');

  expect(
    await screen.findByRole('button', {
      name: 'Leak, Living room, Urgent, Wet floor, Repair the valve',
    }),
  ).toBeOnTheScreen();
});

test('leaves no finding behind when its sheet is closed empty', async () => {
  await renderTab('Findings');

  await pressButton('Add finding');
  await pressButton('Close');

  expect(await screen.findByText('No findings yet')).toBeOnTheScreen();
});

test('keeps the text and the photo of a finding when the app is killed behind the camera', async () => {
  const { device, relaunchApp } = await renderTab('Findings');
  await queuePhoto(device);
  device.imagePicker.isNextPickInterrupted = true;
  await pressButton('Add finding');
  await typeText('What was seen', 'Tide mark');
  await pressButton('Add photo');
  await pressButton('Take photo');
  await waitFor(() => expect(device.imagePicker.queuedImages).toEqual([]));

  await relaunchApp();
  await openDocument('DS-0001');
  await selectTab('Findings');

  expect(await screen.findByText('Tide mark')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Photo 1/ })).toBeOnTheScreen();
});

test('moves the photos of a finding to its new room', async () => {
  await renderTab('Findings', FINDING_WITH_PHOTO);

  await pressButton(/Blown plaster/);
  await pressButton('Where');
  await selectOption(/Living room/);
  await pressButton('Done');
  await selectTab('Rooms');

  expect(await screen.findByText('1 finding · 1 photo')).toBeOnTheScreen();
});

test('hides the sheet of a finding while its photo is viewed', async () => {
  await renderTab('Findings', FINDING_WITH_PHOTO);
  await pressButton(/Blown plaster/);

  await pressButton(/^Photo 1/);

  expect(screen.queryByLabelText('What was seen')).toBeNull();
});

test('restores a removed finding and its photo with Undo', async () => {
  await renderTab('Findings', FINDING_WITH_PHOTO);
  await pressButton(/Blown plaster/);
  await pressButton('Remove finding');
  await screen.findByText('No findings yet');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: /^Photo 1/ })).toBeOnTheScreen();
});

test('counts the defects of a condition report by severity', async () => {
  const defects = ['high', 'low', 'high'].map((severity, index) =>
    buildDefect({ id: `defect-${index}`, severity }),
  );
  await renderTab('Findings', { type: 'conditionReport', defects });

  const tiles = await screen.findAllByLabelText(/: \d$/);
  expect(tiles.map(({ props }) => props['aria-label'])).toEqual(['High: 2', 'Medium: 0', 'Low: 1']);
});

test('turns a defective outside element into a finding', async () => {
  await renderTab('Findings');

  await fireEvent.press(await findGutterResult('Defective'));
  await pressButton('Add as a finding: Gutters');
  await typeText('What was seen', 'Cracked joint');
  await pressButton('Done');

  expect(
    await screen.findByRole('button', { name: 'Gutters, Soon, Cracked joint' }),
  ).toBeOnTheScreen();
});

test('clears an outside result that is pressed again', async () => {
  await renderTab('Findings', { exteriorChecklist: { gutters: 'satisfactory' } });

  await fireEvent.press(await findGutterResult('Satisfactory'));

  expect(await findGutterResult('Satisfactory')).not.toBeChecked();
});

test('adds a weather chip to the typed text', async () => {
  await renderTab('Findings');

  await typeText('Weather', 'Windy');
  await toggleCheckbox('Showers');

  expect(screen.getByLabelText('Weather')).toHaveDisplayValue('Windy, showers');
});

test('shows the findings of an issued document as text', async () => {
  await renderTab('Findings', { findings: 'The front wall is wet.' }, renderIssuedDocument);

  expect(await screen.findByText('The front wall is wet.')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});
