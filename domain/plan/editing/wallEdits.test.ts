import { range } from 'es-toolkit';
import { createBayPlan, createLShapePlan } from '@/domain/plan/shapes';
import { buildMarker, buildPlan } from '@/test/builders/documentBuilders';
import { buildWalls, editPlan, listWallLengths } from '@/test/builders/planBuilders';
import { applyPlanEdit } from './applyPlanEdit';

const L_SHAPE = createLShapePlan({ widthM: 5, lengthM: 4, cutoutWidthM: 2, cutoutLengthM: 1 });

describe('setWallLength', () => {
  test.each([
    [0, [5, 3, 5, 3]],
    [1, [4, 5, 4, 5]],
    [2, [5, 3, 5, 3]],
    [3, [4, 5, 4, 5]],
  ])('keeps a rectangle a rectangle from wall %i', (index, expectedLengths) => {
    expect(
      listWallLengths(editPlan(buildPlan(), { kind: 'setWallLength', index, lengthM: 5 })),
    ).toEqual(expectedLengths);
  });

  test('changes only the opposite wall of an L-shape', () => {
    expect(
      listWallLengths(editPlan(L_SHAPE, { kind: 'setWallLength', index: 0, lengthM: 3.5 })),
    ).toEqual([3.5, 1, 2, 3, 5.5, 4]);
  });

  test('keeps the size of the room when both sides of a bay are lengthened', () => {
    const plan = editPlan(
      createBayPlan({ widthM: 4, lengthM: 3, bayWidthM: 2.4, bayDepthM: 0.5 }),
      { kind: 'setWallLength', index: 1, lengthM: 0.9 },
      { kind: 'setWallLength', index: 3, lengthM: 0.9 },
    );

    expect(listWallLengths(plan).slice(5)).toEqual([3, 4, 3]);
  });

  test('moves the free end of a partition', () => {
    const plan = buildPlan({ walls: [...buildPlan().walls, ...buildWalls([2, 2], [2, 3])] });

    expect(editPlan(plan, { kind: 'setWallLength', index: 4, lengthM: 1.5 }).walls[4]).toEqual({
      x1: 2,
      y1: 1.5,
      x2: 2,
      y2: 3,
    });
  });

  test.each([
    [0, 'Wall A would be shorter than 0.05 m'],
    [-2, 'Wall A would be shorter than 0.05 m'],
    [4200, 'Wall A would be longer than 100 m'],
  ])('refuses %d m', (lengthM, refusal) => {
    expect(applyPlanEdit(buildPlan(), { kind: 'setWallLength', index: 0, lengthM })).toEqual({
      refusal,
    });
  });

  test('refuses a length that would reverse another wall', () => {
    expect(applyPlanEdit(L_SHAPE, { kind: 'setWallLength', index: 4, lengthM: 1 })).toEqual({
      refusal: 'Wall A would be shorter than 0.05 m',
    });
  });
});

test('moves both walls of a corner', () => {
  const { walls } = editPlan(buildPlan(), {
    kind: 'moveCorner',
    index: 1,
    position: { x: 5, y: -1 },
  });

  expect(walls.slice(0, 2)).toEqual(buildWalls([0, 0], [5, -1], [4, 3]));
});

test('keeps a T-joint on a wall that moves', () => {
  const plan = buildPlan({ walls: [...buildPlan().walls, ...buildWalls([2, 0], [2, 1])] });

  expect(editPlan(plan, { kind: 'moveWall', index: 0, distanceM: -1 }).walls[4]).toEqual({
    x1: 2,
    y1: -1,
    x2: 2,
    y2: 1,
  });
});

test('adds a return wall when half of a split wall moves', () => {
  const plan = editPlan(
    buildPlan(),
    { kind: 'splitWall', index: 0 },
    { kind: 'moveWall', index: 0, distanceM: 0.4 },
  );

  expect(listWallLengths(plan)).toEqual([2, 3, 4, 2.6, 2, 0.4]);
});

test('refuses a wall on top of another', () => {
  expect(
    applyPlanEdit(buildPlan(), { kind: 'addWall', start: { x: 1, y: 0 }, end: { x: 6, y: 0 } }),
  ).toEqual({ refusal: 'There is already a wall there' });
});

test('refuses the 201st wall', () => {
  const plan = buildPlan({ walls: buildWalls(...range(201).map((x) => [x, 0])) });

  expect(applyPlanEdit(plan, { kind: 'splitWall', index: 0 })).toEqual({
    refusal: 'A plan can hold up to 200 walls',
  });
});

test('moves a marker with the wall beside it', () => {
  const plan = buildPlan({ markers: [buildMarker({ x: 3.7, y: 1.5 })] });

  expect(editPlan(plan, { kind: 'setWallLength', index: 0, lengthM: 6 }).markers).toMatchObject([
    { x: 5.7, y: 1.5 },
  ]);
});

test('keeps a marker inside a room that shrinks', () => {
  const plan = buildPlan({ markers: [buildMarker({ x: 3, y: 1.5 })] });

  expect(editPlan(plan, { kind: 'setWallLength', index: 0, lengthM: 2 }).markers).toMatchObject([
    { x: 1.75, y: 1.5 },
  ]);
});
