import { buildPlan } from '@/test/builders/documentBuilders';
import { buildWalls } from '@/test/builders/planBuilders';
import { describePlan, formatArea, formatWallName } from './labels';
import { calculateArea, calculatePerimeter, sumPrintedLengths } from './measurements';

const RECTANGLE_WALLS = buildPlan().walls;

describe('calculateArea', () => {
  test('ignores the order and direction of the walls', () => {
    const walls = [
      ...buildWalls([4, 3], [4, 0]),
      ...buildWalls([4, 0], [0, 0], [0, 3]),
      RECTANGLE_WALLS[2],
    ];

    expect(calculateArea({ walls })).toBe(12);
  });

  test('returns null for an open plan', () => {
    expect(calculateArea({ walls: RECTANGLE_WALLS.slice(1) })).toBeNull();
  });

  test('closes a room through a T-joint', () => {
    const walls = [...buildWalls([-1, 0], [4, 0]), ...RECTANGLE_WALLS.slice(1)];

    expect(calculateArea({ walls })).toBe(12);
  });

  test('counts both sides of a partition once', () => {
    expect(calculateArea({ walls: [...RECTANGLE_WALLS, ...buildWalls([1, 0], [1, 3])] })).toBe(12);
  });

  test('does not add a loop that stands inside the room', () => {
    const pillar = buildWalls([1, 1], [2, 1], [2, 2], [1, 2], [1, 1]);

    expect(calculateArea({ walls: [...RECTANGLE_WALLS, ...pillar] })).toBe(12);
  });

  test('does not report a closed cupboard as the area of an open room', () => {
    const walls = [...RECTANGLE_WALLS.slice(0, 3), ...buildWalls([3, 0], [3, 1], [4, 1])];

    expect(calculateArea({ walls })).toBeNull();
  });

  test('adds both lobes when walls cross', () => {
    expect(calculateArea({ walls: buildWalls([0, 0], [4, 3], [4, 0], [0, 3], [0, 0]) })).toBe(6);
  });
});

test('leaves a partition out of the perimeter', () => {
  expect(calculatePerimeter({ walls: [...RECTANGLE_WALLS, ...buildWalls([1, 0], [1, 2])] })).toBe(
    14,
  );
});

test('describes an open plan without an area', () => {
  expect(describePlan(buildPlan({ walls: RECTANGLE_WALLS.slice(1) }))).toBe(
    'Not closed · perimeter 10.0 m',
  );
});

test('rounds half a tenth of a square metre up', () => {
  expect(formatArea(14.35)).toBe('14.4 m²');
});

test('names the walls after Z with two letters', () => {
  expect([0, 25, 26, 52].map(formatWallName)).toEqual(['Wall A', 'Wall Z', 'Wall AA', 'Wall BA']);
});

test('totals lengths as they print, to the centimetre', () => {
  expect(sumPrintedLengths([0.707, 0.707])).toBe(1.42);
});
