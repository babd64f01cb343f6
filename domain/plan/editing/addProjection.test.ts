import { calculateArea } from '@/domain/plan/measurements';
import { buildPlan } from '@/test/builders/documentBuilders';
import { buildOpening, buildWalls, editPlan, listWallLengths } from '@/test/builders/planBuilders';
import { applyPlanEdit } from './applyPlanEdit';

function buildEdit({ type = 'chimneyBreast', offset = 1, length = 1.5, depthM = 0.4 } = {}) {
  return {
    kind: 'addProjection',
    index: 0,
    projection: { type, span: { offset, length }, depthM },
  };
}

test('leaves an alcove on each side of a chimney breast', () => {
  const plan = editPlan(buildPlan(), buildEdit());

  expect(listWallLengths(plan)).toEqual([1, 3, 4, 3, 1.5, 1.5, 0.4, 0.4]);
});

test('subtracts a chimney breast from the floor area', () => {
  expect(calculateArea(editPlan(buildPlan(), buildEdit()))).toBe(11.4);
});

test('projects a chimney breast into a room that was drawn anticlockwise', () => {
  const walls = buildWalls([4, 0], [0, 0], [0, 3], [4, 3], [4, 0]);

  expect(calculateArea(editPlan(buildPlan({ walls }), buildEdit()))).toBe(11.4);
});

test('adds a splayed bay to the floor area', () => {
  const plan = editPlan(buildPlan(), buildEdit({ type: 'bay', length: 2, depthM: 0.5 }));

  expect(calculateArea(plan)).toBe(12.75);
});

test('keeps a door beyond the projection at its position', () => {
  const plan = editPlan(buildPlan({ openings: [buildOpening({ offset: 3 })] }), buildEdit());

  expect(plan.openings).toMatchObject([{ wallIndex: 5, offset: 0.5 }]);
});

test('refuses a projection that covers a door', () => {
  const plan = buildPlan({ openings: [buildOpening({ offset: 2 })] });

  expect(applyPlanEdit(plan, buildEdit())).toEqual({ refusal: 'A door or window is in the way' });
});

test.each([
  [{ length: 4 }, 'This wall takes a width of 3.90 m or less'],
  [{ offset: 3 }, 'Start it 0.05 to 2.45 m along the wall'],
])('refuses the span %j on a wall of 4 m', (span, expected) => {
  expect(applyPlanEdit(buildPlan(), buildEdit(span))).toEqual({ refusal: expected });
});
