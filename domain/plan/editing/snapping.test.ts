import { buildWalls } from '@/test/builders/planBuilders';
import { snapNewWallPoint } from './snapping';

const SCALE = 100;
const WALLS = buildWalls([0.02, 0.02], [4.13, 0.02], [4.13, 3.07]);

test.each([
  ['an endpoint', { x: 0.15, y: -0.05 }, { x: 0.02, y: 0.02 }],
  ['a right angle', { x: 2.01, y: 3.15 }, { x: 2, y: 3.07 }],
  ['the corner that completes a rectangle', { x: 0.1, y: 3 }, { x: 0.02, y: 3.07 }],
  ['the 5 cm grid', { x: 1.52, y: 1.48 }, { x: 1.5, y: 1.5 }],
])('snaps to %s', (_description, point, expectedPoint) => {
  expect(snapNewWallPoint(point, null, WALLS, SCALE).point).toEqual(expectedPoint);
});

test('snaps to a right angle with an oblique wall', () => {
  expect(
    snapNewWallPoint({ x: 1.05, y: 7 }, null, buildWalls([0, 0], [4, 3]), SCALE).point,
  ).toEqual({ x: 1.018, y: 6.976 });
});
