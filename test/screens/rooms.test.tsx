import { screen } from '@testing-library/react-native';
import { buildDefect, buildPlan, buildReading, buildRoom } from '@/test/builders/documentBuilders';
import {
  pressButton,
  renderIssuedDocument,
  renderTab,
  selectOption,
  typeText,
} from '@/test/support/editorActions';

const LIVING_ROOM = buildRoom({ plan: buildPlan() });
const KITCHEN = buildRoom({ id: 'room-2', name: 'Kitchen' });

async function renderLivingRoom(content = {}, renderDocument = undefined) {
  await renderTab('Rooms', { rooms: [LIVING_ROOM, KITCHEN], ...content }, renderDocument);
  await pressButton(/^Living room/);
}

describe('the Rooms tab', () => {
  test('gives a room typed as width and length a rectangular plan', async () => {
    await renderTab('Rooms');

    await pressButton('Add room');
    await selectOption('Living room');
    await typeText('Width', '4,2');
    await typeText('Length', '3.4');
    await pressButton('Save room');

    expect(await screen.findByText('1 room · 14.3 m²')).toBeOnTheScreen();
  });

  test('shows the plan of the selected floor', async () => {
    await renderTab('Rooms', {
      rooms: [LIVING_ROOM, { ...KITCHEN, storey: 1, plan: buildPlan() }],
    });

    await selectOption('First floor');

    expect(await screen.findByLabelText('First floor plan')).toBeOnTheScreen();
  });

  test('shows the lowest plan when the ground floor has none', async () => {
    await renderTab('Rooms', { rooms: [{ ...LIVING_ROOM, storey: 1 }] });

    expect(await screen.findByLabelText('First floor plan')).toBeOnTheScreen();
  });

  test('numbers a second room of the same name', async () => {
    await renderTab('Rooms', { rooms: [buildRoom({ name: 'Bedroom' })] });

    await pressButton('Add room');
    await selectOption('Bedroom');
    await pressButton('Save room');

    expect(await screen.findByRole('button', { name: /Bedroom 2/ })).toBeOnTheScreen();
  });

  test('asks for a name before it saves a room', async () => {
    await renderTab('Rooms');

    await pressButton('Add room');
    await pressButton('Save room');

    expect(await screen.findByText('Choose or type a name')).toBeOnTheScreen();
  });

  test('shows the worst band of a room', async () => {
    const readings = [buildReading({ value: 12 }), buildReading({ id: 'reading-2', value: 18 })];
    await renderTab('Rooms', { rooms: [LIVING_ROOM], readings });

    expect(await screen.findByRole('button', { name: /^Living room/ })).toHaveTextContent(
      /At risk/,
    );
  });
});

describe('the room screen', () => {
  test('shows the findings of its own room only', async () => {
    await renderLivingRoom({
      defects: [
        buildDefect({ roomId: 'room-1', description: 'Tide mark' }),
        buildDefect({ id: 'defect-2', roomId: 'room-2', description: 'Mould' }),
      ],
    });

    expect(await screen.findByText('Tide mark')).toBeOnTheScreen();
    expect(screen.queryByText('Mould')).toBeNull();
  });

  test('moves to the next room', async () => {
    await renderLivingRoom();

    await pressButton('Next room');

    expect(await screen.findByRole('heading', { name: 'Kitchen' })).toBeOnTheScreen();
  });

  test('opens a room that is added after the last one', async () => {
    await renderLivingRoom({ rooms: [LIVING_ROOM] });

    await pressButton('Add next room');
    await selectOption('Cellar');
    await pressButton('Save room');

    expect(await screen.findByText('Cellar · Room 2 of 2')).toBeOnTheScreen();
  });

  test('renames the room', async () => {
    await renderLivingRoom();

    await pressButton('Room actions');
    await pressButton('Rename or change floor');
    await typeText('Room name', 'Front parlour');
    await pressButton('Save room');

    expect(await screen.findByRole('heading', { name: 'Front parlour' })).toBeOnTheScreen();
  });

  test('moves the room to another storey', async () => {
    await renderLivingRoom();

    await pressButton('Room actions');
    await pressButton('Rename or change floor');
    await pressButton('Floor');
    await selectOption('First floor');
    await pressButton('Save room');

    expect(await screen.findByText('First floor · Room 1 of 2')).toBeOnTheScreen();
  });

  test('moves the room down the order', async () => {
    await renderLivingRoom();

    await pressButton('Room actions');
    await pressButton('Reorder rooms');
    await pressButton('Move Living room down');
    await pressButton('Done');

    expect(await screen.findByText('Ground floor · Room 2 of 2')).toBeOnTheScreen();
  });

  test('says what goes with the room before deleting it', async () => {
    await renderLivingRoom({ readings: [buildReading()] });

    await pressButton('Room actions');
    await pressButton('Delete room');

    expect(await screen.findByText(/Its plan and 1 reading will be deleted too/)).toBeOnTheScreen();
  });

  test('returns to the list once the room is deleted', async () => {
    await renderLivingRoom();

    await pressButton('Room actions');
    await pressButton('Delete room');
    await pressButton('Delete room');

    expect(await screen.findByRole('button', { name: /Kitchen/ })).toBeOnTheScreen();
    expect(screen.queryByText('Living room')).toBeNull();
  });

  test.each([
    [
      'dampSurvey',
      [
        'Add reading in Living room',
        'Add air conditions in Living room',
        'Add finding',
        'Add photo',
      ],
    ],
    ['dampCert', ['Add reading in Living room', 'Add air conditions in Living room', 'Add photo']],
    ['conditionReport', ['Add defect', 'Add photo']],
  ])('offers only what a %s records', async (type, expected) => {
    await renderLivingRoom({ type });

    const buttons = await screen.findAllByRole('button', { name: /^Add / });
    expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual(expected);
  });

  test('offers no edit in an issued document', async () => {
    await renderLivingRoom({ readings: [buildReading()] }, renderIssuedDocument);

    expect(await screen.findByText('Front wall')).toBeOnTheScreen();
    expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Back',
      'View plan',
      'Next room',
    ]);
  });
});
