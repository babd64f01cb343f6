'worklet';

import {
  createSegment,
  getDistanceToSegment,
  getLength,
  getMidpoint,
  getOffsetOfPoint,
  getRightNormal,
  getSignedDistance,
  isSameJoint,
  listEndpoints,
  type Segment,
} from '@/domain/plan/geometry/segments';
import { createSpan, getSpanEnd, type Span } from '@/domain/plan/geometry/spans';
import {
  clampNumber,
  findNearestIndex,
  getVector,
  translatePoint,
} from '@/domain/plan/geometry/vectors';
import type { Plan, Wall } from '@/domain/plan/schema';
import type { Point } from '@/domain/primitives';
import type { DragTarget } from './dragTarget';
import type { PlanEdit } from './planEdit';
import {
  SNAP_DISTANCE_PX,
  snapNewWallPoint,
  snapPoint,
  snapPointToGrid,
  snapToGrid,
} from './snapping';
import {
  findFreeOffset,
  getEnclosingGap,
  getOpeningSpan,
  listSiblingSpans,
  type WallSpan,
} from './wallSpans';

/** The path of a pointer in metres, at `scale` pixels per metre. */
export interface Drag {
  from: Point;
  to: Point;
  scale: number;
}

export interface DragResult {
  edit: PlanEdit;
  /** The alignments that the drag has snapped to. */
  guides?: Segment[];
}

function getDistanceAlong(wall: Wall, { from, to }: Drag): number {
  return getOffsetOfPoint(wall, to) - getOffsetOfPoint(wall, from);
}

/** Snaps `offset` to an end of `range`, else to the grid inside it. */
function snapOffset(offset: number, range: Span, scale: number): number {
  const ends = [range.offset, getSpanEnd(range)];
  const endIndex = findNearestIndex(
    ends.map((end) => Math.abs(end - offset)),
    SNAP_DISTANCE_PX / scale,
  );
  return ends[endIndex] ?? clampNumber(snapToGrid(offset), ends[0], ends[1]);
}

function dragCorner(walls: Wall[], index: number, { from, to, scale }: Drag): DragResult {
  const endpoints = listEndpoints(walls);
  const isFixed = (point: Point): boolean => !isSameJoint(point, endpoints[index]);
  const { point, guides } = snapPoint(
    translatePoint(endpoints[index], getVector(from, to)),
    endpoints.filter(isFixed),
    walls.filter((wall) => listEndpoints([wall]).every(isFixed)),
    scale,
  );
  return { edit: { kind: 'moveCorner', index, position: point }, guides };
}

function dragWall(walls: Wall[], index: number, { from, to, scale }: Drag): DragResult {
  const wall = walls[index];
  const dragDistance = getSignedDistance(wall, to) - getSignedDistance(wall, from);
  const ownEndpoints = listEndpoints([wall]);
  const corners = listEndpoints(walls).filter(
    (corner) => !ownEndpoints.some((end) => isSameJoint(end, corner)),
  );
  const misalignments = corners.map((corner) =>
    Math.abs(getSignedDistance(wall, corner) - dragDistance),
  );
  const cornerIndex = findNearestIndex(misalignments, SNAP_DISTANCE_PX / scale);
  if (cornerIndex < 0) {
    return { edit: { kind: 'moveWall', index, distanceM: snapToGrid(dragDistance) } };
  }
  const distanceM = getSignedDistance(wall, corners[cornerIndex]);
  const midpoint = translatePoint(getMidpoint(wall), getRightNormal(wall), distanceM);
  return {
    edit: { kind: 'moveWall', index, distanceM },
    guides: [createSegment(corners[cornerIndex], midpoint)],
  };
}

function slideSpan(walls: Wall[], spans: WallSpan[], index: number, drag: Drag): Partial<Span> {
  const { wallIndex, offset, length } = spans[index];
  const draggedSpan = {
    offset: snapToGrid(offset + getDistanceAlong(walls[wallIndex], drag)),
    length,
  };
  return {
    offset:
      findFreeOffset(draggedSpan, listSiblingSpans(spans, index), getLength(walls[wallIndex])) ??
      offset,
  };
}

function stretchDampSegment(
  { walls, dampSegments }: Plan,
  index: number,
  isStart: boolean,
  drag: Drag,
): Span {
  const segment = dampSegments[index];
  const wall = walls[segment.wallIndex];
  const gap = getEnclosingGap(segment, listSiblingSpans(dampSegments, index), getLength(wall));
  const fixedOffset = isStart ? getSpanEnd(segment) : segment.offset;
  const draggedOffset = isStart ? segment.offset : getSpanEnd(segment);
  return createSpan(
    fixedOffset,
    snapOffset(draggedOffset + getDistanceAlong(wall, drag), gap, drag.scale),
  );
}

/** Both ends of the drag choose the wall, because one that starts in a corner touches two. */
function drawDampSegment(walls: Wall[], { from, to, scale }: Drag): PlanEdit {
  const distances = walls.map(
    (wall) => getDistanceToSegment(wall, from) + getDistanceToSegment(wall, to),
  );
  const wallIndex = findNearestIndex(distances, Infinity);
  const wall = walls[wallIndex];
  const getOffset = (point: Point): number =>
    snapOffset(getOffsetOfPoint(wall, point), { offset: 0, length: getLength(wall) }, scale);
  return { kind: 'addDampSegment', wallIndex, span: createSpan(getOffset(from), getOffset(to)) };
}

/** Returns the edit that `drag` of `target` makes to `plan`, after snapping. */
export function resolveDrag(plan: Plan, target: DragTarget, drag: Drag): DragResult {
  const { walls, openings, dampSegments, markers } = plan;
  if (target.kind === 'newDampSegment') return { edit: drawDampSegment(walls, drag) };
  if (target.kind === 'newWall') {
    const { point, guides } = snapNewWallPoint(drag.to, target.start, walls, drag.scale);
    return { edit: { kind: 'addWall', start: target.start, end: point }, guides };
  }
  const { index } = target;
  switch (target.kind) {
    case 'corner':
      return dragCorner(walls, index, drag);
    case 'wall':
      return dragWall(walls, index, drag);
    case 'opening': {
      const changes = slideSpan(walls, openings.map(getOpeningSpan), index, drag);
      return { edit: { kind: 'setOpeningSpan', index, changes } };
    }
    case 'dampSegment': {
      const changes = slideSpan(walls, dampSegments, index, drag);
      return { edit: { kind: 'setDampSpan', index, changes } };
    }
    case 'dampStart':
    case 'dampEnd': {
      const changes = stretchDampSegment(plan, index, target.kind === 'dampStart', drag);
      return { edit: { kind: 'setDampSpan', index, changes } };
    }
    case 'marker': {
      const position = snapPointToGrid(
        translatePoint(markers[index], getVector(drag.from, drag.to)),
      );
      return { edit: { kind: 'moveMarker', index, position } };
    }
  }
}
