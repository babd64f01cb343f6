import { groupBy, lowerFirst, round, sumBy } from 'es-toolkit';
import type { Room } from '@/domain/document/schema';
import { formatWallName } from '@/domain/plan/labels';
import type { Treatment } from './schema';

/** The damp segments of one wall or of a whole room, as the fields of a treatment. */
export interface DampArea {
  roomId: string;
  area: string;
  lengthM: number;
}

export function sumDampLengths(parts: { lengthM: number }[]): number {
  const totalM = sumBy(parts, ({ lengthM }) => lengthM);
  return round(totalM, 2);
}

export function listDampWalls(room: Room): DampArea[] {
  const segmentsByWall = groupBy(room.plan?.dampSegments ?? [], ({ wallIndex }) =>
    formatWallName(wallIndex),
  );
  return Object.entries(segmentsByWall).map(([wallName, segments]) => ({
    roomId: room.id,
    area: `${room.name}, ${lowerFirst(wallName)}`,
    lengthM: sumDampLengths(segments.map(({ length }) => ({ lengthM: Number(length.toFixed(2)) }))),
  }));
}

/** Returns the damp walls of `room`, preceded by their sum when there are several. */
export function listDampAreas(room: Room): DampArea[] {
  const walls = listDampWalls(room);
  const wholeRoom = { roomId: room.id, area: room.name, lengthM: sumDampLengths(walls) };
  return walls.length > 1 ? [wholeRoom, ...walls] : walls;
}

/**
 * Returns the damp areas of `room` that no treatment covers, even in part. A treatment covers the
 * area that has its name or, when it has been reworded, one that has its length.
 */
export function listUntreatedAreas(room: Room, treatments: Treatment[]): DampArea[] {
  const dampAreas = listDampAreas(room);
  let untreatedAreas = dampAreas;
  for (const treatment of treatments.filter(({ roomId }) => roomId === room.id)) {
    const treatedArea =
      dampAreas.find(({ area }) => area === treatment.area) ??
      untreatedAreas.find(({ lengthM }) => lengthM === treatment.lengthM);
    if (treatedArea?.area === room.name) return [];
    if (treatedArea)
      untreatedAreas = untreatedAreas.filter(
        ({ area }) => area !== treatedArea.area && area !== room.name,
      );
  }
  return untreatedAreas;
}
