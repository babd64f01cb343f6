import { sum } from 'es-toolkit';
import { formatCount, joinParts } from '@/domain/format/text';
import type { Projection } from './editing/planEdit';
import { getDirection } from './geometry/segments';
import { calculateArea, calculatePerimeter } from './measurements';
import type { Opening, Plan, Wall } from './schema';

export const OPENING_LABELS: Record<Opening['type'], string> = {
  door: 'Door',
  window: 'Window',
  opening: 'Opening',
};

export const PROJECTION_LABELS: Record<Projection['type'], string> = {
  chimneyBreast: 'Chimney breast',
  bay: 'Bay',
};

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export function formatLength(lengthM: number): string {
  'worklet';
  return `${lengthM.toFixed(2)} m`;
}

/** Rounds half up, which `toFixed` alone does not do for a value such as 14.35. */
function formatTenths(value: number): string {
  return (Math.round(value * 10 + 1e-9) / 10).toFixed(1);
}

export function formatArea(areaM2: number): string {
  return `${formatTenths(areaM2)} m²`;
}

/** Returns A to Z, then AA, AB and so on. */
export function formatWallLetter(wallIndex: number): string {
  'worklet';
  const prefix = LETTERS.charAt(Math.floor(wallIndex / LETTERS.length) - 1);
  return prefix + LETTERS.charAt(wallIndex % LETTERS.length);
}

export function formatWallName(wallIndex: number): string {
  'worklet';
  return `Wall ${formatWallLetter(wallIndex)}`;
}

/** Names the start of `wall` as it appears on the screen. */
export function getOffsetLabel(wall: Wall): string {
  const { x, y } = getDirection(wall);
  if (Math.abs(x) >= Math.abs(y)) return x > 0 ? 'From left' : 'From right';
  return y > 0 ? 'From top' : 'From bottom';
}

/** Returns, for example, "14.3 m² · perimeter 15.2 m". An open plan has no area. */
export function describePlan(plan: Plan | null): string {
  if (plan === null) return 'No walls yet';
  const areaM2 = calculateArea(plan);
  const areaText = areaM2 === null ? 'Not closed' : formatArea(areaM2);
  return `${areaText} · perimeter ${formatTenths(calculatePerimeter(plan))} m`;
}

/** Includes the total area only when every room has one, since a partial total would mislead. */
export function describeRooms(rooms: { plan: Plan | null }[]): string {
  const areasM2 = rooms.map(({ plan }) => plan && calculateArea(plan));
  const totalArea = areasM2.every((areaM2) => areaM2 !== null) && formatArea(sum(areasM2));
  return joinParts([formatCount(rooms.length, 'room'), totalArea], ' · ');
}
