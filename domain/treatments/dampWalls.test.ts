import { buildDampRoom } from '@/test/builders/dampRoom';
import { buildPlan, buildRoom, buildTreatment } from '@/test/builders/documentBuilders';
import { listDampWalls, listUntreatedDampWalls } from './dampWalls';

function listUntreatedAreas(room, treatment) {
  return listUntreatedDampWalls([room], [buildTreatment(treatment)]).map(({ area }) => area);
}

test('adds up the damp segments of one wall', () => {
  const dampSegments = [
    { wallIndex: 1, offset: 0, length: 0.7 },
    { wallIndex: 1, offset: 2, length: 0.6 },
  ];

  expect(listDampWalls([buildRoom({ plan: buildPlan({ dampSegments }) })])).toEqual([
    { roomId: 'room-1', area: 'Living room, wall B', lengthM: 1.3 },
  ]);
});

test('stops offering a wall that was treated over a different length', () => {
  const treatment = { roomId: 'room-1', area: 'Living room, wall A', lengthM: 3 };

  expect(listUntreatedAreas(buildDampRoom([2, 3]), treatment)).toEqual(['Living room, wall B']);
});

test('stops offering one wall of equal length when a treatment was renamed', () => {
  const treatment = { roomId: 'room-1', area: 'Front wall', lengthM: 2 };

  expect(listUntreatedAreas(buildDampRoom([2, 2]), treatment)).toEqual(['Living room, wall B']);
});

test('ignores a treatment in another room', () => {
  const treatment = { roomId: 'room-2', lengthM: 2 };

  expect(listUntreatedAreas(buildDampRoom([2]), treatment)).toEqual(['Living room, wall A']);
});
