import { round } from 'es-toolkit';
import { ZodError } from 'zod';
import { calculateArea, getWallLength } from '@/domain/plan/measurements';
import { buildCapturedRoom, RECTANGLE_LINES } from '@/test/builders/scanBuilders';
import { convertCapturedRoom } from './convertCapturedRoom';

const [TOP, RIGHT, BOTTOM, LEFT] = RECTANGLE_LINES;

function convertScan(scan) {
  return convertCapturedRoom(buildCapturedRoom(scan));
}

function listLines({ walls }) {
  return walls.map(({ x1, y1, x2, y2 }) => [x1, y1, x2, y2].map((value) => round(value, 3)));
}

function listSortedLengths({ walls }) {
  return walls.map((wall) => round(getWallLength(wall), 3)).sort();
}

function listOpenings({ openings }) {
  return openings.map((opening) => ({
    ...opening,
    offset: round(opening.offset, 3),
    width: round(opening.width, 3),
  }));
}

describe('walls', () => {
  test.each([0, 8, 45, 47, 90, 181, -133])(
    'squares a room scanned at %d° to the axes',
    (rotationDeg) => {
      expect(listLines(convertScan({ rotationDeg }))).toEqual(RECTANGLE_LINES);
    },
  );

  test('orders shuffled and reversed walls clockwise from the top left', () => {
    const reversedRight = [4, 3, 4, 0];

    expect(listLines(convertScan({ walls: [LEFT, TOP, reversedRight, BOTTOM] }))).toEqual(
      RECTANGLE_LINES,
    );
  });

  test('does not mirror the room', () => {
    expect(listLines(convertScan({ walls: [TOP, RIGHT] }))).toEqual([TOP, RIGHT]);
  });

  test('squares the main walls when a diagonal wall is the longest', () => {
    const walls = [TOP, RIGHT, [4, 3, 0, 0]];

    expect(listLines(convertScan({ walls }))).toEqual(walls);
  });

  test('straightens a wall that is off square by scanning noise', () => {
    const lines = listLines(convertScan({ walls: [TOP, [3.98, 0, 4.02, 3], BOTTOM, LEFT] }));

    expect(lines.filter(([x1, y1, x2, y2]) => x1 !== x2 && y1 !== y2)).toEqual([]);
  });

  test('joins a corner whose walls stop short of it', () => {
    const walls = [[0, 0, 3.95, 0], [4, 0.08, 4, 3], BOTTOM, LEFT];

    expect(listLines(convertScan({ walls }))).toEqual(RECTANGLE_LINES);
  });

  test('trims a wall that overshoots a corner', () => {
    expect(listLines(convertScan({ walls: [[0, 0, 4.06, 0], RIGHT, BOTTOM, LEFT] }))).toEqual(
      RECTANGLE_LINES,
    );
  });

  test('closes a small gap between two parts of a straight wall', () => {
    const walls = [[0, 0, 1.9, 0], [2, 0, 4, 0], RIGHT, BOTTOM, LEFT];

    expect(calculateArea(convertScan({ walls }))).toBeCloseTo(12);
  });

  test('leaves an unscanned part of the room open', () => {
    expect(calculateArea(convertScan({ walls: [TOP, [4, 0, 4, 1], BOTTOM, LEFT] }))).toBeNull();
  });

  test('extends a wall to a T-junction without changing the wall that it meets', () => {
    const plan = convertScan({ walls: [...RECTANGLE_LINES, [2, 0.05, 2, 1]] });

    expect(listSortedLengths(plan)).toEqual([1, 3, 3, 4, 4]);
  });

  test('keeps a step that is shorter than the gaps it closes', () => {
    const steppedTop = [
      [0, 0, 1, 0],
      [1, 0, 1, 0.1],
      [1, 0.1, 4, 0.1],
    ];

    const plan = convertScan({ walls: [...steppedTop, [4, 0.1, 4, 3], BOTTOM, LEFT] });

    expect(listSortedLengths(plan)).toEqual([0.1, 1, 2.9, 3, 3, 4]);
  });

  test('drops a wall with no length', () => {
    expect(convertScan({ walls: [...RECTANGLE_LINES, [1, 1, 1, 1]] }).walls).toHaveLength(4);
  });
});

describe('openings', () => {
  const walls = [TOP, RIGHT];

  test.each([
    ['doors', 'door'],
    ['windows', 'window'],
    ['openings', 'opening'],
  ])('puts %s on their parent wall', (listName, type) => {
    const plan = convertScan({ walls, [listName]: [[4, 0.5, 4, 1.3, 1]] });

    expect(listOpenings(plan)).toEqual([{ wallIndex: 1, type, offset: 0.5, width: 0.8 }]);
  });

  test('measures a door that points against its wall from the start of the wall', () => {
    expect(listOpenings(convertScan({ walls, doors: [[1.3, 0, 0.5, 0, 0]] }))).toMatchObject([
      { offset: 0.5 },
    ]);
  });

  test('puts a door with no parent on the nearest parallel wall', () => {
    const plan = convertScan({ walls, doors: [[3.5, 0.4, 4, 0.4]] });

    expect(listOpenings(plan)).toMatchObject([{ wallIndex: 0, offset: 3.5 }]);
  });

  test('drops a door that is near no wall', () => {
    expect(convertScan({ walls, doors: [[1, 2, 1.8, 2]] }).openings).toEqual([]);
  });

  test('slides a window that overhangs its wall back inside', () => {
    expect(listOpenings(convertScan({ walls, windows: [[3.1, 0, 4.1, 0, 0]] }))).toMatchObject([
      { offset: 3, width: 1 },
    ]);
  });

  test('keeps a door instead of the fanlight above it', () => {
    const plan = convertScan({ walls, doors: [[1, 0, 1.8, 0, 0]], windows: [[1, 0, 1.8, 0, 0]] });

    expect(listOpenings(plan)).toEqual([{ wallIndex: 0, type: 'door', offset: 1, width: 0.8 }]);
  });
});

describe('validation', () => {
  test('returns no walls for an empty scan', () => {
    expect(convertScan({ walls: [] }).walls).toEqual([]);
  });

  test.each([
    ['a value that is no room', 'room'],
    [
      'a short transform',
      { walls: [{ identifier: 'a', dimensions: [1, 2, 0], transform: [1, 0] }] },
    ],
    ['a coordinate that is not a number', buildCapturedRoom({ walls: [[0, 0, NaN, 0]] })],
    ['a wall of 101 m', buildCapturedRoom({ walls: [[0, 0, 101, 0]] })],
    ['201 walls', buildCapturedRoom({ walls: Array(201).fill(TOP) })],
  ])('refuses %s', (_description, capturedRoom) => {
    expect(() => convertCapturedRoom(capturedRoom)).toThrow(ZodError);
  });
});
