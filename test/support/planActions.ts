import { act, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { buildPlan, buildRoom } from '@/test/builders/documentBuilders';
import { pressButton, renderDraft, selectTab } from './editorActions';

export async function openPlanEditor() {
  await selectTab('Rooms');
  await pressButton(/Living room/);
  await pressButton(/^(Edit|Draw|View) plan/);
  await screen.findByLabelText('Drawing of Living room');
}

/** Opens the plan editor on a living room with `plan`, which by default is 4 m by 3 m. */
export async function renderPlanEditor(plan = buildPlan(), content = {}) {
  const app = await renderDraft({ rooms: [buildRoom({ plan })], ...content });
  await openPlanEditor();
  return app;
}

export async function selectElement(name) {
  await pressButton('Select from a list');
  await pressButton(name);
}

/** Converts metres to canvas points, from the first edge of the floor, which must be 4 m long. */
function createTouchEvent([xM, yM]) {
  const { d } = screen.getAllByTestId('plan-layer-floor', { includeHiddenElements: true })[0].props;
  const [left, top, right] = d.match(/-?[\d.]+/g).map(Number);
  const scale = (right - left) / 4;
  return { x: left + xM * scale, y: top + yM * scale, numberOfPointers: 1 };
}

export async function tapPlan(point) {
  const event = createTouchEvent(point);
  const tap = createGestureController('plan-tap');
  await act(async () => {
    tap.begin(event);
    tap.activate(event);
    tap.end(event);
  });
}

/** Drags from `from` to `to` without ending the gesture. */
export async function startDrag(from, to) {
  const [fromEvent, toEvent] = [from, to].map(createTouchEvent);
  const pan = createGestureController('plan-pan');
  await act(async () => {
    pan.begin(fromEvent);
    pan.activate(fromEvent);
    pan.update(toEvent);
  });
  return {
    endDrag: () => act(async () => pan.end(toEvent)),
    cancelDrag: () => act(async () => pan.cancel(toEvent)),
  };
}

export async function dragOnPlan(from, to) {
  const { endDrag } = await startDrag(from, to);
  await endDrag();
}
