import { screen, waitFor } from '@testing-library/react-native';
import { buildPlan, buildRoom } from '@/test/builders/documentBuilders';
import { buildOpening } from '@/test/builders/planBuilders';
import {
  pressButton,
  renderIssuedDocument,
  selectOption,
  typeText,
} from '@/test/support/editorActions';
import { openPlanEditor, renderPlanEditor, selectElement } from '@/test/support/planActions';

test('resizes a rectangle from a typed length', async () => {
  await renderPlanEditor();

  await pressButton('Wall A, 4.00 m');
  await typeText('Wall A length', '4,5');

  expect(screen.getByText('13.5 m² · perimeter 15.0 m')).toBeOnTheScreen();
});

test('adds a chimney breast to a wall from its width and depth', async () => {
  await renderPlanEditor();
  await pressButton('Wall A, 4.00 m');

  await pressButton('Chimney breast');
  await typeText('Width', '1.5');
  await typeText('Depth', '0.4');
  await pressButton('Add to wall');

  expect(await screen.findByText('11.4 m² · perimeter 14.8 m')).toBeOnTheScreen();
});

test('undoes the keystrokes of one length in one step', async () => {
  await renderPlanEditor();
  await pressButton('Wall A, 4.00 m');
  await typeText('Wall A length', '1');
  await typeText('Wall A length', '12');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'Wall A, 4.00 m' })).toBeOnTheScreen();
});

test('does not move a door for a digit typed on the way to a longer length', async () => {
  await renderPlanEditor(buildPlan({ openings: [buildOpening({ offset: 3 })] }));
  await pressButton('Wall A, 4.00 m');

  await typeText('Wall A length', '1');
  await typeText('Wall A length', '12');
  await selectOption('Select');
  await selectElement(/Door in wall A/);

  expect(screen.getByLabelText('From left')).toHaveDisplayValue('3');
});

test.each([
  ['0', 'Enter a number from 0.05 to 100'],
  ['-3', 'Enter a number without a minus sign'],
  ['4200', 'Enter a number from 0.05 to 100'],
])('explains the length %s and leaves the wall as it was', async (text, expectedMessage) => {
  await renderPlanEditor();
  await pressButton('Wall A, 4.00 m');

  await typeText('Wall A length', '42');
  await typeText('Wall A length', text);
  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Wall A, 4.00 m' })).toBeOnTheScreen();
});

test('shows no area after a wall is deleted', async () => {
  await renderPlanEditor();

  await pressButton('Wall B, 3.00 m');
  await pressButton('Delete wall');

  expect(screen.getByText('Not closed · perimeter 11.0 m')).toBeOnTheScreen();
});

test('draws a closed room from typed lengths and directions', async () => {
  await renderPlanEditor(null);
  await pressButton('Draw walls');

  for (const [direction, length] of Object.entries({ right: '3', down: '2', left: '3', up: '2' })) {
    await typeText('New wall length', length);
    await pressButton(`Add wall going ${direction}`);
  }

  expect(screen.getByText('6.0 m² · perimeter 10.0 m')).toBeOnTheScreen();
});

test('moves a corner to a typed position', async () => {
  await renderPlanEditor();

  await selectElement(/Corner of walls A and B/);
  await typeText('From left', '8');

  expect(screen.getByRole('button', { name: 'Wall B, 5.00 m' })).toBeOnTheScreen();
});

test('adds a window to a wall chosen from a list', async () => {
  await renderPlanEditor();

  await selectOption('Window');
  await pressButton('Choose wall');
  await pressButton('Wall B');

  expect(await screen.findByLabelText('From top')).toHaveDisplayValue('0.9');
});

test('renames the room', async () => {
  await renderPlanEditor();

  await pressButton('Plan actions');
  await pressButton('Rename room');
  await typeText('Room name', 'Snug');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Snug' })).toBeOnTheScreen();
});

test('keeps an unsaved plan when the app is killed', async () => {
  const { device, relaunchApp } = await renderPlanEditor();
  await pressButton('Wall A, 4.00 m');
  const statements = [];
  device.onOperation = ({ target }) => void statements.push(target);

  await typeText('Wall A length', '6');
  await waitFor(() => expect(statements).toContainEqual(expect.stringMatching(/^commit/i)));
  await relaunchApp();
  await pressButton('Resume');
  await openPlanEditor();

  expect(screen.getByRole('button', { name: 'Wall A, 6.00 m' })).toBeOnTheScreen();
});

test('offers no tools for an issued document', async () => {
  await renderIssuedDocument({ rooms: [buildRoom({ plan: buildPlan() })] });

  await openPlanEditor();

  expect(screen.getByText('View only')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Wall' })).toBeNull();
});
