import { sumBy } from 'es-toolkit';
import { findOutlines, sumLengths } from './geometry/outlines';
import { getSignedArea, listEdges } from './geometry/polygons';
import { getLength } from './geometry/segments';
import { roundMetres } from './geometry/vectors';
import type { Plan, Wall } from './schema';

export function getWallLength(wall: Wall): number {
  return roundMetres(getLength(wall));
}

/** Returns the length of the outline of a closed plan, or of all the walls of an open one. */
export function calculatePerimeter({ walls }: Pick<Plan, 'walls'>): number {
  const edges = findOutlines(walls).flatMap(listEdges);
  return roundMetres(sumLengths(edges.length > 0 ? edges : walls));
}

/** Returns the floor area in square metres, or null when the walls do not close. */
export function calculateArea({ walls }: Pick<Plan, 'walls'>): number | null {
  const outlines = findOutlines(walls);
  return outlines.length > 0 ? roundMetres(sumBy(outlines, getSignedArea)) : null;
}

/** Adds `lengthsM` as they print, to the centimetre, so that the total agrees with its parts. */
export function sumPrintedLengths(lengthsM: number[]): number {
  return roundMetres(sumBy(lengthsM, (lengthM) => Number(lengthM.toFixed(2))));
}
