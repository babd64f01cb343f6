import * as fc from 'fast-check';
import { buildRoom } from '@/test/builders/documentBuilders';
import { moveRoom, rotateRoom, setRoomPosition } from './arranging/arrangeRooms';
import { listPlannedStoreys, placeRooms } from './placement';
import { createLShapePlan, createRectanglePlan } from './shapes';

function buildRectangularRoom(widthM, lengthM, position = null) {
  return buildRoom({
    plan: createRectanglePlan({ widthM, lengthM }),
    placement: position && { ...position, rotationDeg: 0 },
  });
}

function listPositions(placedRooms) {
  return placedRooms.map(({ placement }) => [placement.x, placement.y]);
}

describe('placeRooms', () => {
  test('sets a new room against the wall of the first', () => {
    const rooms = [buildRectangularRoom(4, 3), buildRectangularRoom(3, 3)];

    expect(listPositions(placeRooms(rooms, 0))).toEqual([
      [0, 0],
      [4, 0],
    ]);
  });

  test('keeps an arranged room where it is when an earlier room is automatic', () => {
    const rooms = [buildRectangularRoom(3, 3), buildRectangularRoom(4, 3, { x: 0, y: 0 })];

    expect(listPositions(placeRooms(rooms, 0))).toEqual([
      [4, 0],
      [0, 0],
    ]);
  });

  test('pushes the neighbours of a room that has grown', () => {
    const rooms = [
      buildRectangularRoom(4.5, 3, { x: 0, y: 0 }),
      buildRectangularRoom(3, 3, { x: 4, y: 0 }),
      buildRectangularRoom(2, 3, { x: 7, y: 0 }),
    ];

    expect(listPositions(placeRooms(rooms, 0))).toEqual([
      [0, 0],
      [4.5, 0],
      [7.5, 0],
    ]);
  });

  test('lets a room occupy the cut-out of an L-shape', () => {
    const plan = createLShapePlan({ widthM: 5, lengthM: 4, cutoutWidthM: 2, cutoutLengthM: 2 });

    expect(listPositions(placeRooms([buildRoom({ plan }), buildRectangularRoom(2, 2)], 0))).toEqual(
      [
        [0, 0],
        [3, 0],
      ],
    );
  });

  test('never overlaps two rooms', () => {
    const metres = fc.integer({ min: 10, max: 200 }).map((stepCount) => stepCount / 20);
    const roomArguments = fc.tuple(
      metres,
      metres,
      fc.option(fc.record({ x: metres, y: metres }), { freq: 2 }),
    );

    fc.assert(
      fc.property(fc.array(roomArguments, { minLength: 2, maxLength: 8 }), (sizes) => {
        const positions = listPositions(
          placeRooms(
            sizes.map((size) => buildRectangularRoom(...size)),
            0,
          ),
        );
        const getOverlap = (first, second, axis) =>
          Math.min(...[first, second].map((index) => positions[index][axis] + sizes[index][axis])) -
          Math.max(positions[first][axis], positions[second][axis]);

        for (let first = 0; first < sizes.length; first++) {
          for (let second = 0; second < first; second++) {
            expect(
              Math.min(getOverlap(first, second, 0), getOverlap(first, second, 1)),
            ).toBeLessThan(0.001);
          }
        }
      }),
      { seed: 4, numRuns: 100 },
    );
  });
});

test('lists only the storeys that have a plan, lowest first', () => {
  const rooms = [
    { ...buildRectangularRoom(4, 3), storey: 1 },
    buildRoom({ storey: 0 }),
    { ...buildRectangularRoom(4, 3), storey: -1 },
  ];

  expect(listPlannedStoreys(rooms)).toEqual([-1, 1]);
});

describe('arranging', () => {
  const rooms = placeRooms([buildRectangularRoom(4, 3), buildRectangularRoom(3, 2)], 0);

  test('moves a room that is dropped on another to the nearest free position', () => {
    expect(listPositions(moveRoom(rooms, 1, { x: -4, y: 2.6 }))).toEqual([
      [0, 0],
      [0, 3],
    ]);
  });

  test('keeps a rotated room against its neighbour', () => {
    expect(rotateRoom(rooms, 1)[1].placement).toEqual({ x: 6, y: 0, rotationDeg: 90 });
  });

  test('names the room that a typed position would overlap', () => {
    expect(setRoomPosition(rooms, 1, { x: 2, y: 0 })).toEqual({
      refusal: 'This would overlap Living room',
    });
  });
});
