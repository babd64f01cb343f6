import { rotatePoint } from '@/domain/plan/geometry/vectors';

/** Each line is `[x1, y1, x2, y2]`, in metres. */
export const RECTANGLE_LINES = [
  [0, 0, 4, 0],
  [4, 0, 4, 3],
  [4, 3, 0, 3],
  [0, 3, 0, 0],
];

function buildSurface([x1, y1, x2, y2, parentIndex], identifier, rotationDeg) {
  const center = rotatePoint({ x: (x1 + x2) / 2 - 7, y: (y1 + y2) / 2 + 2 }, rotationDeg);
  const angle = Math.atan2(y2 - y1, x2 - x1) + (rotationDeg * Math.PI) / 180;
  const columns = [
    [Math.cos(angle), 0, Math.sin(angle), 0],
    [0, 1, 0, 0],
    [-Math.sin(angle), 0, Math.cos(angle), 0],
    [center.x, -0.2, center.y, 1],
  ];
  return {
    identifier,
    parentIdentifier: parentIndex === undefined ? null : `wall-${parentIndex}`,
    dimensions: [Math.hypot(x2 - x1, y2 - y1), 2.4, 0],
    transform: columns.flat(),
  };
}

/**
 * Returns a decoded `CapturedRoom`, moved off the origin and rotated as a real scan is. A fifth
 * number in the line of a door, window or opening is the index of its parent wall.
 */
export function buildCapturedRoom({
  walls = RECTANGLE_LINES,
  doors = [],
  windows = [],
  openings = [],
  rotationDeg = 47,
} = {}) {
  const buildSurfaces = (lines, kind) =>
    lines.map((line, index) => buildSurface(line, `${kind}-${index}`, rotationDeg));
  return {
    version: 2,
    walls: buildSurfaces(walls, 'wall'),
    doors: buildSurfaces(doors, 'door'),
    windows: buildSurfaces(windows, 'window'),
    openings: buildSurfaces(openings, 'opening'),
  };
}
