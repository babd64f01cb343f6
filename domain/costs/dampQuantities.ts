import type { Room } from '@/domain/document/schema';
import { listDampAreas, listDampWalls, sumDampLengths } from '@/domain/treatments/dampAreas';

export interface DampQuantity {
  label: string;
  lengthM: number;
}

/** Returns the damp length of the property, each room and each wall, omitting a sum of one part. */
export function listDampQuantities(rooms: Room[]): DampQuantity[] {
  const quantities = rooms
    .flatMap(listDampAreas)
    .map(({ area, lengthM }) => ({ label: area, lengthM }));
  const wallsByRoom = rooms.map(listDampWalls).filter((walls) => walls.length > 0);
  const total = { label: 'All rooms', lengthM: sumDampLengths(wallsByRoom.flat()) };
  return wallsByRoom.length > 1 ? [total, ...quantities] : quantities;
}
