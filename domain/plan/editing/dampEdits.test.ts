import { buildPlan } from '@/test/builders/documentBuilders';
import { editPlan } from '@/test/builders/planBuilders';

const DAMP_PLAN = buildPlan({ dampSegments: [{ wallIndex: 0, offset: 1, length: 2 }] });

test('merges a new damp segment with one that it overlaps', () => {
  const { dampSegments } = editPlan(DAMP_PLAN, {
    kind: 'addDampSegment',
    wallIndex: 0,
    span: { offset: 2.5, length: 1 },
  });

  expect(dampSegments).toEqual([{ wallIndex: 0, offset: 1, length: 2.5 }]);
});

test('divides a damp segment between the parts of a split wall', () => {
  expect(editPlan(DAMP_PLAN, { kind: 'splitWall', index: 0 }).dampSegments).toEqual([
    { wallIndex: 0, offset: 1, length: 1 },
    { wallIndex: 4, offset: 0, length: 1 },
  ]);
});

test('shortens a damp segment to fit its wall', () => {
  expect(
    editPlan(DAMP_PLAN, { kind: 'setWallLength', index: 0, lengthM: 1.5 }).dampSegments,
  ).toEqual([{ wallIndex: 0, offset: 0, length: 1.5 }]);
});
