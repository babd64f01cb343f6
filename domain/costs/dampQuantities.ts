import { round, sumBy } from 'es-toolkit';
import type { Room } from '@/domain/document/schema';
import { listDampWalls, type DampWall } from '@/domain/treatments/dampWalls';

export interface DampQuantity {
  label: string;
  lengthM: number;
}

function sumWallLengths(label: string, walls: DampWall[]): DampQuantity {
  const lengthM = sumBy(walls, (wall) => wall.lengthM);
  return { label, lengthM: round(lengthM, 2) };
}

/** Returns the damp length of the property, each room and each wall, omitting a sum of one part. */
export function listDampQuantities(rooms: Room[]): DampQuantity[] {
  const dampRooms = rooms
    .map((room) => ({ name: room.name, walls: listDampWalls([room]) }))
    .filter(({ walls }) => walls.length > 0);
  const allWalls = dampRooms.flatMap(({ walls }) => walls);
  return [
    ...(dampRooms.length > 1 ? [sumWallLengths('All rooms', allWalls)] : []),
    ...dampRooms
      .filter(({ walls }) => walls.length > 1)
      .map(({ name, walls }) => sumWallLengths(name, walls)),
    ...allWalls.map(({ area, lengthM }) => ({ label: area, lengthM })),
  ];
}
