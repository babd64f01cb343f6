import { buildPlan } from '@/test/builders/documentBuilders';
import { buildWalls } from '@/test/builders/planBuilders';
import { snapRoom } from './snapRoom';

const SCALE = 50;
const { walls } = buildPlan();

test('snaps to the facing wall and lines up with the top wall', () => {
  expect(snapRoom(walls, walls, { x: 4.2, y: -0.15 }, SCALE).translation).toEqual({ x: 4, y: 0 });
});

test('slides along the facing wall on the grid', () => {
  expect(snapRoom(walls, walls, { x: 3.85, y: 1.23 }, SCALE).translation).toEqual({
    x: 4,
    y: 1.25,
  });
});

test('prefers a wall that the room touches to a nearer line', () => {
  const otherWalls = [...walls, ...buildWalls([4.2, 10], [4.2, 12])];

  expect(snapRoom(walls, otherWalls, { x: 4.2, y: 1 }, SCALE).translation).toEqual({ x: 4, y: 1 });
});
