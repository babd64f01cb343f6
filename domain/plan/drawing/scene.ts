'worklet';

import { getInwardSwing } from '@/domain/plan/doorSwing';
import { doBoundsOverlap, getSegmentBounds } from '@/domain/plan/geometry/bounds';
import { findOutlines, listInwardNormals } from '@/domain/plan/geometry/outlines';
import type { Polygon } from '@/domain/plan/geometry/polygons';
import {
  getLength,
  getMidpoint,
  getSubsegment,
  listEndpoints,
  type Segment,
} from '@/domain/plan/geometry/segments';
import { findCoincidentSpan, listGaps } from '@/domain/plan/geometry/spans';
import { placePoint, placeSegment } from '@/domain/plan/geometry/transforms';
import { getDistance, rotatePoint, roundPoint } from '@/domain/plan/geometry/vectors';
import type { DoorSwing, Marker, Opening, Placement, Plan, Wall } from '@/domain/plan/schema';
import type { Point } from '@/domain/primitives';
import { formatPoint } from './pathData';

/** An opening also cuts a parallel wall within this distance, which is the other face of its own. */
const SHARED_WALL_DISTANCE_M = 0.12;
const DAMP_JOINT_DISTANCE_M = 0.03;

export interface SceneOpening {
  type: Opening['type'];
  segment: Segment;
  swing: DoorSwing;
}

/** A plan with every element resolved to coordinates in metres. */
export interface RoomScene {
  walls: Wall[];
  inwardNormals: Point[];
  outlines: Polygon[];
  openings: SceneOpening[];
  dampSegments: { segment: Segment; inwardNormal: Point }[];
  markers: Marker[];
}

/** One or more rooms, ready to be drawn through any viewport. */
export interface Scene extends RoomScene {
  /** The centre lines of the walls between their openings. */
  wallPolylines: Point[][];
  /** The corners that damp continues round, with the inward normal of each of the two walls. */
  dampJoints: { corner: Point; normals: Point[] }[];
}

export function buildRoomScene({ walls, openings, dampSegments, markers }: Plan): RoomScene {
  const outlines = findOutlines(walls);
  const inwardNormals = listInwardNormals(walls, outlines);
  return {
    walls,
    inwardNormals,
    outlines,
    markers,
    openings: openings.map(({ type, wallIndex, offset, width, swing }) => ({
      type,
      segment: getSubsegment(walls[wallIndex], offset, width),
      swing: swing ?? getInwardSwing(walls[wallIndex], inwardNormals[wallIndex]),
    })),
    dampSegments: dampSegments.map(({ wallIndex, offset, length }) => ({
      segment: getSubsegment(walls[wallIndex], offset, length),
      inwardNormal: inwardNormals[wallIndex],
    })),
  };
}

export function placeRoomScene(room: RoomScene, placement: Placement): RoomScene {
  return {
    walls: room.walls.map((wall) => placeSegment(wall, placement)),
    inwardNormals: room.inwardNormals.map((normal) => rotatePoint(normal, placement.rotationDeg)),
    outlines: room.outlines.map((outline) => outline.map((point) => placePoint(point, placement))),
    markers: room.markers.map((marker) => ({ ...marker, ...placePoint(marker, placement) })),
    openings: room.openings.map((opening) => ({
      ...opening,
      segment: placeSegment(opening.segment, placement),
    })),
    dampSegments: room.dampSegments.map(({ segment, inwardNormal }) => ({
      segment: placeSegment(segment, placement),
      inwardNormal: rotatePoint(inwardNormal, placement.rotationDeg),
    })),
  };
}

/** Returns the solid pieces of `walls`. */
export function cutOpenings(walls: Wall[], openings: SceneOpening[]): Segment[] {
  const openingBounds = openings.map(({ segment }) => getSegmentBounds([segment]));
  return walls.flatMap((wall) => {
    const wallBounds = getSegmentBounds([wall]);
    const spans = openings
      .filter((_opening, index) =>
        doBoundsOverlap(openingBounds[index], wallBounds, SHARED_WALL_DISTANCE_M),
      )
      .flatMap(({ segment }) => findCoincidentSpan(wall, segment, SHARED_WALL_DISTANCE_M) ?? []);
    return listGaps(spans, getLength(wall)).map(({ offset, length }) =>
      getSubsegment(wall, offset, length),
    );
  });
}

/** Returns each piece as a line, and a bent line through each joint so that its corner is mitred. */
function listWallPolylines(pieces: Segment[]): Point[][] {
  const polylines = pieces.map((piece) => listEndpoints([piece]));
  const midpointsByJoint: Record<string, Point | undefined> = {};
  for (const piece of pieces) {
    for (const endpoint of listEndpoints([piece])) {
      const jointKey = formatPoint(roundPoint(endpoint));
      const otherMidpoint = midpointsByJoint[jointKey];
      if (otherMidpoint) polylines.push([otherMidpoint, endpoint, getMidpoint(piece)]);
      midpointsByJoint[jointKey] = getMidpoint(piece);
    }
  }
  return polylines;
}

function listDampJoints(dampSegments: RoomScene['dampSegments']): Scene['dampJoints'] {
  const ends = dampSegments.flatMap(({ segment, inwardNormal }) =>
    listEndpoints([segment]).map((point) => ({ point, inwardNormal })),
  );
  return ends.flatMap((end, index) =>
    ends
      .slice(index + 1)
      .filter((otherEnd) => getDistance(end.point, otherEnd.point) < DAMP_JOINT_DISTANCE_M)
      .map((otherEnd) => ({
        corner: end.point,
        normals: [end.inwardNormal, otherEnd.inwardNormal],
      })),
  );
}

export function buildScene(rooms: RoomScene[]): Scene {
  const walls = rooms.flatMap((room) => room.walls);
  const openings = rooms.flatMap((room) => room.openings);
  return {
    walls,
    openings,
    inwardNormals: rooms.flatMap((room) => room.inwardNormals),
    outlines: rooms.flatMap((room) => room.outlines),
    dampSegments: rooms.flatMap((room) => room.dampSegments),
    markers: rooms.flatMap((room) => room.markers),
    dampJoints: rooms.flatMap((room) => listDampJoints(room.dampSegments)),
    wallPolylines: listWallPolylines(cutOpenings(walls, openings)),
  };
}
