import { fireEvent, screen } from '@testing-library/react-native';
import { buildMarker, buildPlan, buildReading, buildRoom } from '@/test/builders/documentBuilders';
import { buildOpening } from '@/test/builders/planBuilders';
import {
  pressButton,
  renderIssuedDocument,
  renderTab,
  selectOption,
} from '@/test/support/editorActions';
import {
  dragOnPlan,
  openPlanEditor,
  renderPlanEditor,
  selectElement,
  startDrag,
  tapPlan,
} from '@/test/support/planActions';

const INITIAL_SUMMARY = '12.0 m² · perimeter 14.0 m';

describe('dragging', () => {
  test('updates the area only when the drag ends', async () => {
    await renderPlanEditor();

    const { endDrag } = await startDrag([4, 1.5], [3, 1.5]);
    expect(screen.getByText(INITIAL_SUMMARY)).toBeOnTheScreen();
    await endDrag();

    expect(await screen.findByText('9.0 m² · perimeter 12.0 m')).toBeOnTheScreen();
  });

  test('changes nothing when the system cancels the drag', async () => {
    await renderPlanEditor();

    const { cancelDrag } = await startDrag([4, 1.5], [3, 1.5]);
    await cancelDrag();

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('plays a haptic when a corner snaps', async () => {
    const { device } = await renderPlanEditor();

    await startDrag([4, 0], [3, 0.03]);

    expect(device.haptics.playedEffects).toEqual(['snap']);
  });

  test('stops a door at the end of its wall', async () => {
    await renderPlanEditor(buildPlan({ openings: [buildOpening()] }));

    await dragOnPlan([1.4, 0], [9, 1]);

    expect(await screen.findByLabelText('From left')).toHaveDisplayValue('3.2');
  });

  test('measures damp that is drawn along a wall from a corner', async () => {
    await renderPlanEditor();
    await selectOption('Damp');

    await dragOnPlan([0, 0], [0.1, 1.8]);

    expect(await screen.findByLabelText('Damp length')).toHaveDisplayValue('1.8');
  });

  test('leaves the plan of an issued document unchanged', async () => {
    await renderIssuedDocument({ rooms: [buildRoom({ plan: buildPlan() })] });
    await openPlanEditor();

    await dragOnPlan([4, 1.5], [3, 1.5]);

    expect(screen.getByText(INITIAL_SUMMARY)).toBeOnTheScreen();
  });
});

describe('markers', () => {
  const renderMarkedPlan = () =>
    renderPlanEditor(buildPlan({ markers: [buildMarker()] }), { readings: [buildReading()] });

  test('creates a reading and its marker where the plan is tapped', async () => {
    await renderPlanEditor();
    await selectOption('Reading');

    await tapPlan([2.5, 1]);
    await pressButton('9');
    await pressButton('Done');
    await selectOption('Select');
    await selectElement(/Pin 1/);

    expect(screen.getByLabelText('From left')).toHaveDisplayValue('2.5');
  });

  test('places an existing reading', async () => {
    await renderPlanEditor(buildPlan(), { readings: [buildReading()] });
    await selectOption('Reading');

    await tapPlan([2.5, 1]);
    await pressButton(/Front wall/);
    await tapPlan([2.5, 1]);

    expect(await screen.findByRole('heading', { name: 'Pin 1' })).toBeOnTheScreen();
  });

  test('places the reading that the editor was opened for with one tap', async () => {
    await renderTab('Readings', {
      rooms: [buildRoom({ plan: buildPlan() })],
      readings: [buildReading()],
    });
    await pressButton(/Front wall/);
    await pressButton('Place on plan');

    await tapPlan([2.5, 1]);
    await selectOption('Select');
    await selectElement(/Pin 1/);

    expect(screen.getByLabelText('From left')).toHaveDisplayValue('2.5');
  });

  test('keeps the reading of a removed marker', async () => {
    await renderMarkedPlan();

    await tapPlan([1, 1]);
    await pressButton('Remove pin');
    await selectOption('Reading');

    expect(screen.getByText('1 location still to place.')).toBeOnTheScreen();
  });

  test('does not restore the marker of a removed reading on undo', async () => {
    await renderMarkedPlan();
    await dragOnPlan([1, 1], [2, 2]);
    await tapPlan([2, 2]);
    await pressButton(/Front wall/);
    await pressButton('Remove reading');

    await fireEvent.press(screen.getAllByRole('button', { name: 'Undo' })[0]);
    await pressButton('Select from a list');

    expect(screen.queryByText('Pin 1')).toBeNull();
  });
});

describe('arranging', () => {
  async function renderArrangeScreen() {
    await renderTab('Rooms', {
      rooms: [
        buildRoom({ plan: buildPlan() }),
        buildRoom({ id: 'room-2', name: 'Kitchen', plan: buildPlan() }),
      ],
    });
    await pressButton('Arrange Ground floor');
  }

  test('snaps a dragged room wall to wall', async () => {
    await renderArrangeScreen();

    await dragOnPlan([6, 1.5], [3, 4.6]);

    expect(await screen.findByLabelText('From top')).toHaveDisplayValue('3');
  });

  test('returns a room to its automatic position on undo', async () => {
    await renderArrangeScreen();
    await dragOnPlan([6, 1.5], [3, 4.6]);

    await pressButton('Undo');

    expect(screen.getByLabelText('From left')).toHaveDisplayValue('4');
  });
});
