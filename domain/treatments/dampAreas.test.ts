import { buildPlan, buildRoom, buildTreatment } from '@/test/builders/documentBuilders';
import { buildDampRoom } from '@/test/builders/planBuilders';
import { listDampAreas, listUntreatedAreas } from './dampAreas';

function listOfferedNames(wallLengthsM, treatment) {
  const treatments = [buildTreatment({ roomId: 'room-1', ...treatment })];
  return listUntreatedAreas(buildDampRoom(wallLengthsM), treatments).map(({ area }) => area);
}

test('adds up the damp segments of one wall', () => {
  const dampSegments = [
    { wallIndex: 1, offset: 0, length: 0.7 },
    { wallIndex: 1, offset: 2, length: 0.6 },
  ];

  expect(listDampAreas(buildRoom({ plan: buildPlan({ dampSegments }) }))).toEqual([
    { roomId: 'room-1', area: 'Living room, wall B', lengthM: 1.3 },
  ]);
});

test('offers the sum of the damp walls first, and names them', () => {
  expect(listDampAreas(buildDampRoom([1.1, 2.2]))[0]).toEqual({
    roomId: 'room-1',
    area: 'Living room, walls A, B',
    lengthM: 3.3,
  });
});

test('stops offering a wall that was treated over a different length', () => {
  expect(listOfferedNames([2, 3], { area: 'Living room, wall A', lengthM: 3 })).toEqual([
    'Living room, wall B',
  ]);
});

test('stops offering one wall of equal length when a treatment was renamed', () => {
  expect(listOfferedNames([2, 2], { area: 'Front wall', lengthM: 2 })).toEqual([
    'Living room, wall B',
  ]);
});

test('stops offering every wall once the whole room is treated', () => {
  expect(listOfferedNames([2, 3], { area: 'Bay window', lengthM: 5 })).toEqual([]);
});

test('ignores a treatment in another room', () => {
  expect(listOfferedNames([2], { roomId: 'room-2', lengthM: 2 })).toEqual(['Living room, wall A']);
});
