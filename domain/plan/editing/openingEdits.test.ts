import { buildPlan } from '@/test/builders/documentBuilders';
import { buildOpening, editPlan, listWallLengths } from '@/test/builders/planBuilders';
import { applyPlanEdit } from './applyPlanEdit';

function buildPlanWithOpenings(...overrides) {
  return buildPlan({ openings: overrides.map((override) => buildOpening(override)) });
}

test('adds an opening beside one that is already at the tapped point', () => {
  const { openings } = editPlan(buildPlanWithOpenings({ offset: 1 }), {
    kind: 'addOpening',
    wallIndex: 0,
    type: 'window',
    centerOffset: 1.5,
  });

  expect(openings[1]).toEqual({ wallIndex: 0, type: 'window', offset: 1.8, width: 1.2 });
});

test('refuses an opening in a full wall', () => {
  const result = applyPlanEdit(buildPlanWithOpenings({ offset: 0, width: 3.9 }), {
    kind: 'addOpening',
    wallIndex: 0,
    type: 'door',
    centerOffset: 2,
  });

  expect(result).toEqual({ refusal: 'Wall A has no space left' });
});

test('slides a widened opening back into its wall', () => {
  const { openings } = editPlan(buildPlanWithOpenings({ offset: 3 }), {
    kind: 'setOpeningSpan',
    index: 0,
    changes: { length: 1.5 },
  });

  expect(openings).toMatchObject([{ offset: 2.5, width: 1.5 }]);
});

test.each([
  [{ length: 3.5 }, 'Only 3.00 m is free here'],
  [{ offset: 3.5 }, 'Enter 0 to 3.20 m'],
  [{ offset: 2.5 }, 'This part of the wall is taken'],
])('refuses the change %j', (changes, refusal) => {
  expect(
    applyPlanEdit(buildPlanWithOpenings({}, { offset: 3 }), {
      kind: 'setOpeningSpan',
      index: 0,
      changes,
    }),
  ).toEqual({ refusal });
});

test.each([
  [1, { hinge: 'end', side: 'right' }],
  [2, { hinge: 'start', side: 'left' }],
  [3, { hinge: 'end', side: 'left' }],
  [4, { hinge: 'start', side: 'right' }],
])('flips an inward door %i times to %j', (flipCount, expectedSwing) => {
  const { openings } = editPlan(
    buildPlanWithOpenings({}),
    ...Array(flipCount).fill({ kind: 'flipDoor', index: 0 }),
  );

  expect(openings[0].swing).toEqual(expectedSwing);
});

test('keeps openings apart and inside a shortened wall', () => {
  const { openings } = editPlan(buildPlanWithOpenings({ offset: 1 }, { offset: 3 }), {
    kind: 'setWallLength',
    index: 0,
    lengthM: 2,
  });

  expect(openings).toMatchObject([
    { offset: 0.4, width: 0.8 },
    { offset: 1.2, width: 0.8 },
  ]);
});

test('leaves an opening where it is when the start of its wall moves', () => {
  const { openings } = editPlan(buildPlanWithOpenings({ offset: 1 }), {
    kind: 'moveCorner',
    index: 0,
    position: { x: -1, y: 0 },
  });

  expect(openings[0].offset).toBe(2);
});

test('moves an opening to the second part of a split wall', () => {
  const { openings } = editPlan(buildPlanWithOpenings({ offset: 3 }), {
    kind: 'splitWall',
    index: 0,
  });

  expect(openings).toMatchObject([{ wallIndex: 4, offset: 1 }]);
});

test('splits a wall beside an opening that covers its middle', () => {
  const plan = editPlan(buildPlanWithOpenings({ offset: 1.8 }), { kind: 'splitWall', index: 0 });

  expect(listWallLengths(plan)).toEqual([1.8, 3, 4, 3, 2.2]);
});

test('removes the openings of a deleted wall and keeps the others on theirs', () => {
  const { openings } = editPlan(
    buildPlanWithOpenings({ wallIndex: 0 }, { wallIndex: 2, type: 'window' }),
    { kind: 'removeWall', index: 0 },
  );

  expect(openings).toMatchObject([{ wallIndex: 1, type: 'window' }]);
});
