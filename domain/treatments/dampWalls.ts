import { groupBy, lowerFirst, round, sumBy } from 'es-toolkit';
import type { Room } from '@/domain/document/schema';
import { listDampSegments } from '@/domain/plan/dampSegments';
import type { Treatment } from './schema';

/** The damp segments of one wall, as the fields of a treatment. */
export interface DampWall {
  roomId: string;
  area: string;
  lengthM: number;
}

export function listDampWalls(rooms: Room[]): DampWall[] {
  const segmentsByWall = groupBy(
    listDampSegments(rooms),
    ({ roomId, wallName }) => `${roomId} ${wallName}`,
  );
  return Object.values(segmentsByWall).map((segments) => {
    const [{ roomId, roomName, wallName }] = segments;
    const lengthM = sumBy(segments, (segment) => segment.lengthM);
    return { roomId, area: `${roomName}, ${lowerFirst(wallName)}`, lengthM: round(lengthM, 2) };
  });
}

/**
 * Returns the damp walls that no treatment covers. A treatment covers the wall of its room that has
 * its `area` or, when the area has been reworded, one that has its `lengthM`.
 */
export function listUntreatedDampWalls(rooms: Room[], treatments: Treatment[]): DampWall[] {
  const dampWalls = listDampWalls(rooms);
  const untreatedWalls = new Set(dampWalls);
  for (const { roomId, area, lengthM } of treatments) {
    const roomWalls = dampWalls.filter((wall) => wall.roomId === roomId);
    const treatedWall =
      roomWalls.find((wall) => wall.area === area) ??
      roomWalls.find((wall) => wall.lengthM === lengthM && untreatedWalls.has(wall));
    if (treatedWall) untreatedWalls.delete(treatedWall);
  }
  return [...untreatedWalls];
}
