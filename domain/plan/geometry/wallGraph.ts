'worklet';

import type { Wall } from '@/domain/plan/schema';
import type { Point } from '@/domain/primitives';
import { doBoundsOverlap, getSegmentBounds } from './bounds';
import type { Polygon } from './polygons';
import {
  getOffsetOfPoint,
  intersectLines,
  isPointOnSegment,
  isSameJoint,
  JOINT_TOLERANCE_M,
  listEndpoints,
} from './segments';

interface GraphNode {
  point: Point;
  neighbors: GraphNode[];
  /** The neighbours whose edge from this node already belongs to a face. */
  visitedNeighbors: GraphNode[];
}

/** Returns the corners, T-joints and crossings on `wall`, from its start to its end. */
function listJoints(wall: Wall, nearbyWalls: Wall[]): Point[] {
  const crossings = nearbyWalls.flatMap((otherWall) => {
    const point = intersectLines(wall, otherWall);
    return point && isPointOnSegment(otherWall, point) ? [point] : [];
  });
  return [...listEndpoints(nearbyWalls), ...crossings]
    .filter((point) => isPointOnSegment(wall, point))
    .sort((first, second) => getOffsetOfPoint(wall, first) - getOffsetOfPoint(wall, second));
}

function buildGraph(walls: Wall[]): GraphNode[] {
  const nodes: GraphNode[] = [];
  const wallBounds = walls.map((wall) => getSegmentBounds([wall]));
  walls.forEach((wall, wallIndex) => {
    const nearbyWalls = walls.filter((_wall, index) =>
      doBoundsOverlap(wallBounds[index], wallBounds[wallIndex], JOINT_TOLERANCE_M),
    );
    let previousNode: GraphNode | undefined;
    for (const point of listJoints(wall, nearbyWalls)) {
      let node = nodes.find((candidate) => isSameJoint(candidate.point, point));
      if (!node) {
        node = { point, neighbors: [], visitedNeighbors: [] };
        nodes.push(node);
      }
      if (previousNode && previousNode !== node && !node.neighbors.includes(previousNode)) {
        node.neighbors.push(previousNode);
        previousNode.neighbors.push(node);
      }
      previousNode = node;
    }
  });
  return nodes;
}

function removeDeadEnds(nodes: GraphNode[]): void {
  for (const firstNode of nodes) {
    let node = firstNode;
    while (node.neighbors.length === 1) {
      const neighbor = node.neighbors[0];
      neighbor.neighbors.splice(neighbor.neighbors.indexOf(node), 1);
      node.neighbors = [];
      node = neighbor;
    }
  }
}

function sortNeighborsByAngle({ point: center, neighbors }: GraphNode): void {
  const getAngle = ({ point }: GraphNode): number =>
    Math.atan2(point.y - center.y, point.x - center.x);
  neighbors.sort((first, second) => getAngle(first) - getAngle(second));
}

/** Takes the leftmost turn at each node. Returns no points when the first edge was already visited. */
function traceFace(firstNode: GraphNode, secondNode: GraphNode): Polygon {
  const face: Polygon = [];
  let node = firstNode;
  let nextNode = secondNode;
  while (!node.visitedNeighbors.includes(nextNode)) {
    node.visitedNeighbors.push(nextNode);
    face.push(node.point);
    const exitIndex = (nextNode.neighbors.indexOf(node) + 1) % nextNode.neighbors.length;
    node = nextNode;
    nextNode = node.neighbors[exitIndex];
  }
  return face;
}

/** Returns the faces of the planar graph of `walls`: outer ones clockwise, inner ones anticlockwise. */
export function listFaces(walls: Wall[]): Polygon[] {
  const nodes = buildGraph(walls);
  removeDeadEnds(nodes);
  nodes.forEach(sortNeighborsByAngle);
  return nodes
    .flatMap((node) => node.neighbors.map((neighbor) => traceFace(node, neighbor)))
    .filter((face) => face.length > 0);
}
