'worklet';

import {
  type Bounds,
  createBounds,
  doBoundsOverlap,
  doesSegmentCrossBounds,
  type Size,
} from '@/domain/plan/geometry/bounds';
import { listEdges } from '@/domain/plan/geometry/polygons';
import {
  getDirection,
  getLength,
  getMidpoint,
  type Segment,
} from '@/domain/plan/geometry/segments';
import { ORIGIN, translatePoint } from '@/domain/plan/geometry/vectors';
import type { Point } from '@/domain/primitives';
import { getDampDepthPx, listDampPolygons } from './layers';
import type { Scene } from './scene';
import { projectSegment, type Viewport } from './viewport';

export interface DimensionLayout {
  center: Point;
  bounds: Bounds;
  /** The unit vector from the measured line to the label. */
  normal: Point;
  isVertical: boolean;
  isCompact?: boolean;
}

/** One entry for each wall and each damp segment, which is null where no label fits. */
export type DimensionLayouts = Record<'walls' | 'dampSegments', (DimensionLayout | null)[]>;

interface DimensionOptions {
  wallLabelSize: Size;
  /** The size of the shorter label that a wall gets when the full one does not fit. */
  compactLabelSize: Size;
  dampLabelSize: Size;
  /** The distance from a wall's centre line to its label. */
  wallGapPx: number;
  obstacles: Bounds[];
  /** The wall whose label is positioned first. */
  priorityWallIndex?: number;
}

const LABEL_SPACING_PX = 2;

/** Positions along a line, as fractions of its length from its middle. */
const SHIFT_FRACTIONS = [0, 0.15, -0.15, 0.3, -0.3];

/** Returns the positions for a label on the `normal` side of `line`, best first. */
function listCandidates(
  line: Segment,
  normal: Point,
  { width, height }: Size,
  gapPx: number,
): DimensionLayout[] {
  const isVertical = Math.abs(normal.x) > 0.9 && width > height;
  const size = isVertical ? { width: height, height: width } : { width, height };
  const distance = gapPx + (Math.abs(normal.x) * size.width + Math.abs(normal.y) * size.height) / 2;
  return SHIFT_FRACTIONS.map((fraction) => {
    const anchor = translatePoint(
      getMidpoint(line),
      getDirection(line),
      fraction * getLength(line),
    );
    const center = translatePoint(anchor, normal, distance);
    return { center, normal, isVertical, bounds: createBounds(center, size) };
  });
}

/** Prefers a full label to a compact one, and either of them outside the room to one inside. */
function listWallCandidates(
  wall: Segment,
  inwardNormal: Point,
  options: DimensionOptions,
): DimensionLayout[] {
  const { wallLabelSize, compactLabelSize, wallGapPx } = options;
  // A label longer than its wall would seem to belong to the next one.
  const fitsFullLabel = wallLabelSize.width <= getLength(wall);
  return [translatePoint(ORIGIN, inwardNormal, -1), inwardNormal].flatMap((normal) => [
    ...(fitsFullLabel ? listCandidates(wall, normal, wallLabelSize, wallGapPx) : []),
    ...listCandidates(wall, normal, compactLabelSize, wallGapPx).map((layout) => ({
      ...layout,
      isCompact: true,
    })),
  ]);
}

/** Positions the length labels clear of each other, the walls and the hatching. Longer walls go first. */
export function layOutDimensions(
  scene: Scene,
  viewport: Viewport,
  options: DimensionOptions,
): DimensionLayouts {
  const walls = scene.walls.map((wall) => projectSegment(wall, viewport));
  const lines = [...walls, ...listDampPolygons(scene, viewport).flatMap(listEdges)];
  const obstacles = [...options.obstacles];
  const reserveFirstFree = (candidates: DimensionLayout[]): DimensionLayout | null => {
    const layout = candidates.find(
      ({ bounds }) =>
        !obstacles.some((obstacle) => doBoundsOverlap(obstacle, bounds, LABEL_SPACING_PX)) &&
        !lines.some((line) => doesSegmentCrossBounds(line, bounds)),
    );
    if (layout) obstacles.push(layout.bounds);
    return layout ?? null;
  };

  const getPriority = (index: number): number =>
    index === options.priorityWallIndex ? Number.MAX_VALUE : getLength(scene.walls[index]);
  const wallIndices = walls
    .map((_wall, index) => index)
    .sort((first, second) => getPriority(second) - getPriority(first));
  const wallLayouts: DimensionLayouts['walls'] = walls.map(() => null);
  for (const index of wallIndices) {
    wallLayouts[index] = reserveFirstFree(
      listWallCandidates(walls[index], scene.inwardNormals[index], options),
    );
  }

  const dampGapPx = getDampDepthPx(viewport.scale) + LABEL_SPACING_PX + 1;
  const dampLayouts = scene.dampSegments.map(({ segment, inwardNormal }) =>
    reserveFirstFree(
      listCandidates(
        projectSegment(segment, viewport),
        inwardNormal,
        options.dampLabelSize,
        dampGapPx,
      ),
    ),
  );
  return { walls: wallLayouts, dampSegments: dampLayouts };
}
