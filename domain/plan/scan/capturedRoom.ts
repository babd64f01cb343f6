import { z } from 'zod';
import { LIMITS } from '@/constants/limits';
import { createSegment, type Segment } from '@/domain/plan/geometry/segments';
import { translatePoint } from '@/domain/plan/geometry/vectors';
import { MAX_WALL_LENGTH_M } from '@/domain/plan/shapes';

const MAX_COORDINATE_M = 1_000;

const surfaceSchema = z.object({
  identifier: z.string(),
  /** The wall that holds a door, window or opening. Absent before iOS 17. */
  parentIdentifier: z.string().nullish(),
  /** Width, height and depth. */
  dimensions: z.array(z.number().min(0).max(MAX_WALL_LENGTH_M)).length(3),
  /** A column-major 4 × 4 matrix in world coordinates, with Y up. */
  transform: z.array(z.number().min(-MAX_COORDINATE_M).max(MAX_COORDINATE_M)).length(16),
});
export type Surface = z.infer<typeof surfaceSchema>;

const surfacesSchema = z.array(surfaceSchema).max(LIMITS.wallCount);

/** The part of RoomPlan's JSON-encoded `CapturedRoom` that a plan needs. */
export const capturedRoomSchema = z.object({
  walls: surfacesSchema,
  doors: surfacesSchema.default([]),
  windows: surfacesSchema.default([]),
  openings: surfacesSchema.default([]),
});

/** Returns `surface` as seen from above, where world Z is plan y. A curved wall becomes its chord. */
export function getSurfaceSegment({ transform, dimensions: [widthM] }: Surface): Segment {
  const center = { x: transform[12], y: transform[14] };
  const angle = Math.atan2(transform[2], transform[0]);
  const direction = { x: Math.cos(angle), y: Math.sin(angle) };
  return createSegment(
    translatePoint(center, direction, -widthM / 2),
    translatePoint(center, direction, widthM / 2),
  );
}
