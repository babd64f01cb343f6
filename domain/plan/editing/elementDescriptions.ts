import { isSameJoint, listEndpoints } from '@/domain/plan/geometry/segments';
import {
  formatLength,
  formatWallLetter,
  formatWallName,
  OPENING_LABELS,
} from '@/domain/plan/labels';
import { getWallLength } from '@/domain/plan/measurements';
import type { Plan } from '@/domain/plan/schema';
import type { PlanElement } from './planEdit';

export interface ElementDescription extends PlanElement {
  name: string;
  detail?: string;
}

export function formatCornerName({ walls }: Plan, endpointIndex: number): string {
  const endpoints = listEndpoints(walls);
  const letters = endpoints.flatMap((point, index) =>
    isSameJoint(point, endpoints[endpointIndex]) ? [formatWallLetter(Math.floor(index / 2))] : [],
  );
  if (letters.length > 1) return `Corner of walls ${letters.join(' and ')}`;
  return `${endpointIndex % 2 === 0 ? 'Start' : 'End'} of wall ${letters[0]}`;
}

export function formatMarkerName({ markers }: Plan, markerIndex: number): string {
  const marker = markers[markerIndex];
  if (marker.kind === 'reading') return `Pin ${marker.label}`;
  return `Damp spot ${markers.filter(({ kind }) => kind === 'damp').indexOf(marker) + 1}`;
}

/** Returns every selectable element of `plan`, with each corner once. */
export function listElements(plan: Plan): ElementDescription[] {
  const endpoints = listEndpoints(plan.walls);
  const cornerIndices = endpoints.flatMap((point, index) =>
    endpoints.findIndex((other) => isSameJoint(other, point)) === index ? [index] : [],
  );
  return [
    ...plan.walls.map((wall, index): ElementDescription => ({
      kind: 'wall',
      index,
      name: formatWallName(index),
      detail: formatLength(getWallLength(wall)),
    })),
    ...plan.openings.map(({ type, wallIndex, width }, index): ElementDescription => ({
      kind: 'opening',
      index,
      name: `${OPENING_LABELS[type]} in wall ${formatWallLetter(wallIndex)}`,
      detail: formatLength(width),
    })),
    ...plan.dampSegments.map(({ wallIndex, length }, index): ElementDescription => ({
      kind: 'dampSegment',
      index,
      name: `Damp on wall ${formatWallLetter(wallIndex)}`,
      detail: formatLength(length),
    })),
    ...plan.markers.map((_marker, index): ElementDescription => ({
      kind: 'marker',
      index,
      name: formatMarkerName(plan, index),
    })),
    ...cornerIndices.map((index): ElementDescription => ({
      kind: 'corner',
      index,
      name: formatCornerName(plan, index),
    })),
  ];
}
