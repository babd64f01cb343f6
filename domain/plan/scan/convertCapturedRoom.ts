import { omit } from 'es-toolkit';
import { getSegmentBounds } from '@/domain/plan/geometry/bounds';
import { placeSegment } from '@/domain/plan/geometry/transforms';
import type { Opening, Placement, Plan } from '@/domain/plan/schema';
import { findGridAngleDeg, straightenWall } from './alignWalls';
import { attachOpenings, type ScannedOpening } from './attachOpenings';
import { capturedRoomSchema, getSurfaceSegment, type Surface } from './capturedRoom';
import { joinWalls } from './joinWalls';
import { orderWalls } from './orderWalls';

/** A narrower surface is noise. This is just above the shortest wall that the editor allows. */
const MIN_SURFACE_WIDTH_M = 0.06;

function hasWidth({ dimensions: [widthM] }: Surface): boolean {
  return widthM >= MIN_SURFACE_WIDTH_M;
}

function convertOpenings(
  surfaces: Surface[],
  type: Opening['type'],
  placement: Placement,
): ScannedOpening[] {
  return surfaces.filter(hasWidth).map((surface) => ({
    ...placeSegment(getSurfaceSegment(surface), placement),
    type,
    parentIdentifier: surface.parentIdentifier,
  }));
}

/**
 * Converts a decoded RoomPlan `CapturedRoom` to a plan that is square to the axes and starts at the
 * origin. An empty scan gives a plan with no walls. Throws a `ZodError` when `capturedRoom` is
 * malformed or exceeds `LIMITS`.
 */
export function convertCapturedRoom(capturedRoom: unknown): Plan {
  const room = capturedRoomSchema.parse(capturedRoom);
  const wallSurfaces = room.walls.filter(hasWidth);
  const worldWalls = wallSurfaces.map(getSurfaceSegment);

  const rotationDeg = -findGridAngleDeg(worldWalls);
  const rotatedWalls = worldWalls.map((wall) => placeSegment(wall, { x: 0, y: 0, rotationDeg }));
  const joinedWalls = joinWalls(rotatedWalls.map(straightenWall));

  const { left, top } = getSegmentBounds(joinedWalls);
  const walls = orderWalls(
    joinedWalls.map((wall, index) => ({
      ...placeSegment(wall, { x: -left, y: -top, rotationDeg: 0 }),
      identifier: wallSurfaces[index].identifier,
    })),
  );

  const worldToPlan = { x: -left, y: -top, rotationDeg };
  const openings = [
    ...convertOpenings(room.doors, 'door', worldToPlan),
    ...convertOpenings(room.openings, 'opening', worldToPlan),
    ...convertOpenings(room.windows, 'window', worldToPlan),
  ];
  return {
    walls: walls.map((wall) => omit(wall, ['identifier'])),
    openings: attachOpenings(openings, walls),
    markers: [],
    dampSegments: [],
  };
}
