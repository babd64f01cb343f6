import { isEqual, partition, sortBy, uniq, uniqWith } from 'es-toolkit';
import type { Room } from '@/domain/document/schema';
import type { Point } from '@/domain/primitives';
import {
  calculateSharedWallLength,
  type Footprint,
  getFootprint,
  isTranslationFree,
  translateFootprint,
} from './footprints';
import { getBounds, listCorners, translateBounds } from './geometry/bounds';
import { translatePlacement } from './geometry/transforms';
import { getDistance, getVector, ORIGIN, roundPoint, sortByCost } from './geometry/vectors';
import type { Placement, Plan } from './schema';

export const IDENTITY_PLACEMENT: Placement = { x: 0, y: 0, rotationDeg: 0 };

/** The width ÷ height at which a storey best fills a card or a page. */
const PREFERRED_ASPECT_RATIO = 1.5;

export interface PlacedRoom {
  room: Room;
  /** In the room's own coordinates. */
  plan: Plan;
  placement: Placement;
}

function hasWalls(room: Room): room is Room & { plan: Plan } {
  return room.plan !== null && room.plan.walls.length > 0;
}

/**
 * Returns the translations that put a corner of `footprint` on a corner of an obstacle. At least one
 * is free: the one that puts its left side on the rightmost corner.
 */
function listCornerAlignments(footprint: Footprint, obstacles: Footprint[]): Point[] {
  const targets = obstacles.flatMap(({ polygons }) => polygons.flat());
  const corners = uniqWith(
    [...listCorners(footprint.bounds), ...listSideVertices(footprint)],
    isEqual,
  );
  return corners.flatMap((corner) =>
    targets.map((target) => roundPoint(getVector(corner, target))),
  );
}

/** Returns the vertices on the bounding rectangle, such as the corners on each side of a bay. */
function listSideVertices({ polygons, bounds }: Footprint): Point[] {
  return polygons
    .flat()
    .filter(
      ({ x, y }) =>
        x === bounds.left || x === bounds.right || y === bounds.top || y === bounds.bottom,
    );
}

/** Returns the shortest of the candidate translations that take `footprint` clear of `obstacles`. */
export function findSeparation(footprint: Footprint, obstacles: Footprint[]): Point {
  if (isTranslationFree(footprint, ORIGIN, obstacles)) return ORIGIN;
  const translations = listCornerAlignments(footprint, obstacles).flatMap(({ x, y }) => [
    { x, y: 0 },
    { x: 0, y },
    { x, y },
  ]);
  const separation = sortByCost(translations, (translation) =>
    getDistance(ORIGIN, translation),
  ).find((translation) => isTranslationFree(footprint, translation, obstacles));
  return separation ?? ORIGIN;
}

/** Returns the cheapest translation that sets `footprint` wall to wall with an obstacle. */
function findCheapestContact(
  footprint: Footprint,
  obstacles: Footprint[],
  getCost: (translation: Point) => number,
): Point {
  let firstFreeTranslation: Point | undefined;
  for (const translation of sortByCost(listCornerAlignments(footprint, obstacles), getCost)) {
    if (!isTranslationFree(footprint, translation, obstacles)) continue;
    const candidate = translateFootprint(footprint, translation);
    if (obstacles.some((obstacle) => calculateSharedWallLength(candidate, obstacle) > 0)) {
      return translation;
    }
    firstFreeTranslation ??= translation;
  }
  return firstFreeTranslation ?? ORIGIN;
}

/** Returns the shortest translation that sets `footprint` corner to corner along a shared wall. */
export function findContact(footprint: Footprint, obstacles: Footprint[]): Point {
  return findCheapestContact(footprint, obstacles, (translation) =>
    getDistance(ORIGIN, translation),
  );
}

/** Returns the translation that sets `footprint` wall to wall and keeps the storey most compact. */
function findAutomaticTranslation(footprint: Footprint, obstacles: Footprint[]): Point {
  const storey = getBounds(obstacles.flatMap(({ bounds }) => listCorners(bounds)));
  return findCheapestContact(footprint, obstacles, (translation) => {
    const { left, top, right, bottom } = translateBounds(footprint.bounds, translation);
    const width = Math.max(right, storey.right) - Math.min(left, storey.left);
    const height = Math.max(bottom, storey.bottom) - Math.min(top, storey.top);
    return Math.hypot(width, height * PREFERRED_ASPECT_RATIO);
  });
}

/**
 * Returns the rooms of `storey` that have a plan, in document order, with placements that do not
 * overlap. A stored placement is kept unless it overlaps an earlier room.
 */
export function placeRooms(rooms: Room[], storey: number): PlacedRoom[] {
  const storeyRooms = rooms.filter(hasWalls).filter((room) => room.storey === storey);
  const [arrangedRooms, otherRooms] = partition(storeyRooms, (room) => room.placement !== null);
  const obstacles: Footprint[] = [];
  const placedRooms = [...arrangedRooms, ...otherRooms].map((room) => {
    const placement = room.placement ?? IDENTITY_PLACEMENT;
    const footprint = getFootprint(room.plan, placement);
    const translation = room.placement
      ? findSeparation(footprint, obstacles)
      : findAutomaticTranslation(footprint, obstacles);
    obstacles.push(translateFootprint(footprint, translation));
    return { room, plan: room.plan, placement: translatePlacement(placement, translation) };
  });
  return sortBy(placedRooms, [({ room }) => storeyRooms.indexOf(room)]);
}

/** Returns the storeys that have at least one plan, lowest first. */
export function listPlannedStoreys(rooms: Room[]): number[] {
  return uniq(rooms.filter(hasWalls).map(({ storey }) => storey)).sort(
    (lower, upper) => lower - upper,
  );
}
