import { buildRoom } from '@/test/builders/documentBuilders';
import { buildDampRoom } from '@/test/builders/planBuilders';
import { listDampQuantities } from './dampQuantities';

test('offers nothing when no damp is marked', () => {
  expect(listDampQuantities([buildRoom()])).toEqual([]);
});

test('offers a single damp wall once', () => {
  expect(listDampQuantities([buildDampRoom([2.5])])).toEqual([
    { label: 'Living room, wall A', lengthM: 2.5 },
  ]);
});

test('offers the sums of the property and of a room before their walls', () => {
  const rooms = [buildDampRoom([1.1, 2.2]), buildDampRoom([0.5], { id: 'room-2', name: 'Hall' })];

  expect(listDampQuantities(rooms)).toEqual([
    { label: 'All rooms', lengthM: 3.8 },
    { label: 'Living room, walls A, B', lengthM: 3.3 },
    { label: 'Living room, wall A', lengthM: 1.1 },
    { label: 'Living room, wall B', lengthM: 2.2 },
    { label: 'Hall, wall A', lengthM: 0.5 },
  ]);
});
