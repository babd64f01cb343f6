import { buildPlan } from '@/test/builders/documentBuilders';
import { buildOpening } from '@/test/builders/planBuilders';
import { createMode } from './editorMode';
import { resolveTap } from './resolveTap';

const SCALE = 100;
const PLAN = buildPlan({
  openings: [buildOpening({ offset: 1 })],
  dampSegments: [{ wallIndex: 0, offset: 0, length: 4 }],
});

test.each([
  ['corner', { x: 0.1, y: 0 }],
  ['opening', { x: 1.4, y: 0 }],
  ['wall', { x: 3, y: 0 }],
  ['dampSegment', { x: 1.4, y: 0.15 }],
])('selects the %s on a wall that has a door and damp', (kind, point) => {
  expect(resolveTap(PLAN, createMode('select'), point, SCALE).mode.selection).toEqual({
    kind,
    index: 0,
  });
});

test('edits the length of a wall when a tap just misses its label', () => {
  expect(resolveTap(PLAN, createMode('select'), { x: 4.5, y: 1.5 }, SCALE)).toEqual({
    kind: 'editWallLength',
    index: 1,
  });
});

test('marks the whole of a tapped wall as damp', () => {
  expect(resolveTap(PLAN, createMode('damp'), { x: 4, y: 1.5 }, SCALE).edit).toEqual({
    kind: 'addDampSegment',
    wallIndex: 1,
    span: { offset: 0, length: 3 },
  });
});

test('adds a damp marker where the floor is tapped', () => {
  expect(resolveTap(PLAN, createMode('damp'), { x: 2.01, y: 1.49 }, SCALE).edit).toMatchObject({
    markerKind: 'damp',
    position: { x: 2, y: 1.5 },
  });
});
