import { uniq } from 'es-toolkit';
import type { Room } from '@/domain/document/schema';
import { formatWallLetter } from '@/domain/plan/labels';
import { sumPrintedLengths } from '@/domain/plan/measurements';
import type { Treatment } from './schema';

/** The damp segments of one wall or of a whole room, as the fields of a treatment. */
export interface DampArea {
  roomId: string;
  area: string;
  lengthM: number;
}

export function sumDampLengths(parts: { lengthM: number }[]): number {
  return sumPrintedLengths(parts.map(({ lengthM }) => lengthM));
}

function listDampWallIndices({ plan }: Room): number[] {
  const wallIndices = uniq(plan?.dampSegments.map(({ wallIndex }) => wallIndex) ?? []);
  return wallIndices.sort((first, second) => first - second);
}

/** The name lists the walls, because a guarantee for "Living room" would cover all of them. */
function createDampArea({ id, name, plan }: Room, wallIndices: number[]): DampArea {
  const dampSegments =
    plan?.dampSegments.filter(({ wallIndex }) => wallIndices.includes(wallIndex)) ?? [];
  const noun = wallIndices.length === 1 ? 'wall' : 'walls';
  return {
    roomId: id,
    area: `${name}, ${noun} ${wallIndices.map(formatWallLetter).join(', ')}`,
    lengthM: sumPrintedLengths(dampSegments.map(({ length }) => length)),
  };
}

export function listDampWalls(room: Room): DampArea[] {
  return listDampWallIndices(room).map((wallIndex) => createDampArea(room, [wallIndex]));
}

/** Returns the damp walls of `room`, preceded by their sum when there are several. */
export function listDampAreas(room: Room): DampArea[] {
  const walls = listDampWalls(room);
  return walls.length > 1 ? [createDampArea(room, listDampWallIndices(room)), ...walls] : walls;
}

/**
 * Returns the damp areas of `room` that no treatment covers, even in part. A treatment covers the
 * area that has its name or, when it has been reworded, one that has its length.
 */
export function listUntreatedAreas(room: Room, treatments: Treatment[]): DampArea[] {
  const dampAreas = listDampAreas(room);
  const [allWalls] = dampAreas;
  let untreatedAreas = dampAreas;
  for (const treatment of treatments.filter(({ roomId }) => roomId === room.id)) {
    const treatedArea =
      dampAreas.find(({ area }) => area === treatment.area) ??
      untreatedAreas.find(({ lengthM }) => lengthM === treatment.lengthM);
    if (treatedArea === allWalls) return [];
    if (treatedArea) {
      untreatedAreas = untreatedAreas.filter((area) => area !== treatedArea && area !== allWalls);
    }
  }
  return untreatedAreas;
}
