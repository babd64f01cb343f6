import { z } from 'zod';
import { idSchema } from '@/domain/primitives';

// Plan lengths and coordinates are in metres. x increases to the right and y downwards.

const wallSchema = z.object({
  x1: z.number(),
  y1: z.number(),
  x2: z.number(),
  y2: z.number(),
});
export type Wall = z.infer<typeof wallSchema>;

const doorSwingSchema = z.object({
  /** The edge of the opening that carries the hinge: the one nearer the wall's start or its end. */
  hinge: z.enum(['start', 'end']),
  /** The side that the door opens to, seen along the wall from its start. */
  side: z.enum(['left', 'right']),
});
export type DoorSwing = z.infer<typeof doorSwingSchema>;

const openingSchema = z.object({
  wallIndex: z.int().nonnegative(),
  type: z.enum(['door', 'window', 'opening']),
  /** The distance from the wall's start to the opening's near edge. */
  offset: z.number(),
  width: z.number(),
  swing: doorSwingSchema.optional(),
});
export type Opening = z.infer<typeof openingSchema>;

const markerSchema = z.object({
  x: z.number(),
  y: z.number(),
  /** For a reading marker, the number of its location. `reconcileMarkers` maintains it. */
  label: z.string(),
  kind: z.enum(['reading', 'damp']),
  /** Every reading at the marker's location. Empty for a damp marker. */
  readingIds: z.array(idSchema),
});
export type Marker = z.infer<typeof markerSchema>;

const dampSegmentSchema = z.object({
  wallIndex: z.int().nonnegative(),
  offset: z.number(),
  length: z.number(),
});

export const planSchema = z.object({
  walls: z.array(wallSchema),
  openings: z.array(openingSchema),
  markers: z.array(markerSchema),
  dampSegments: z.array(dampSegmentSchema),
});
export type Plan = z.infer<typeof planSchema>;

/** Maps a room's plan onto its storey: a clockwise rotation about the origin, then a translation. */
export const placementSchema = z.object({ x: z.number(), y: z.number(), rotationDeg: z.number() });
export type Placement = z.infer<typeof placementSchema>;
