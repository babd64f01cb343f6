import { joinParts } from '@/domain/format/text';
import {
  type Bounds,
  createBounds,
  doBoundsOverlap,
  doesSegmentCrossBounds,
  getBounds,
  getCenter,
  getSize,
  listCorners,
} from '@/domain/plan/geometry/bounds';
import { isPointInside } from '@/domain/plan/geometry/polygons';
import { listEndpoints, type Segment } from '@/domain/plan/geometry/segments';
import type { Point } from '@/domain/primitives';
import { NOTE_STYLE } from './drawFooter';
import { listDoorBounds } from './drawScene';
import { listLabelAnchors } from './labelAnchor';
import { drawLeaderLine, isSpaceFree, type LabelSpace, reserveNearestSpace } from './labelSpace';
import { getWallWidthPx, listDampPolygons } from './layers';
import type { Primitive, TextStyle } from './primitives';
import type { RoomScene, Scene } from './scene';
import { drawTextBlock, measureTextBlock, type TextBlock } from './textBlock';
import { truncateText, wrapParts } from './textMetrics';
import { projectPoint, projectSegment, unprojectPoint, type Viewport } from './viewport';

const NAME_STYLE: TextStyle = { fontSize: 12, color: 'text', isBold: true };
const SMALL_NAME_STYLE: TextStyle = { ...NAME_STYLE, fontSize: 10 };
/** Below this many pixels per metre, every name takes the small style. */
const MIN_LARGE_NAME_SCALE = 32;
const MAX_NAME_LINE_COUNT = 3;
/** A name this short, such as "WC", serves as its own key. */
const MAX_KEY_LENGTH = 4;

export interface NamedRoom {
  name: string;
  /** Empty for an open plan. */
  areaText: string;
  scene: RoomScene;
}

/** Returns the ways to set the name and area of a room, best first. */
function listTextBlocks(
  { name, areaText }: NamedRoom,
  nameStyle: TextStyle,
  maxWidth: number,
): TextBlock[] {
  const createBlock = (nameLines: string[], style: TextStyle): TextBlock => ({
    lines: [
      ...nameLines.map((text) => ({ text, style })),
      ...(areaText ? [{ text: areaText, style: NOTE_STYLE }] : []),
    ],
  });
  const wrappedBlocks = [nameStyle, SMALL_NAME_STYLE].flatMap((style) =>
    [maxWidth, maxWidth / 2]
      .map((width) => wrapParts(name.split(/\s+/), ' ', width, style.fontSize))
      .filter((nameLines) => nameLines.length <= MAX_NAME_LINE_COUNT)
      .map((nameLines) => createBlock(nameLines, style)),
  );
  const singleLine = {
    lines: [{ text: joinParts([name, areaText], ' · '), style: SMALL_NAME_STYLE }],
  };
  return [
    ...wrappedBlocks,
    singleLine,
    { ...createBlock([name], SMALL_NAME_STYLE), isVertical: true },
    { ...singleLine, isVertical: true },
  ];
}

function findLabel(
  blocks: TextBlock[],
  anchors: Point[],
  isAllowed: (bounds: Bounds) => boolean,
): { block: TextBlock; center: Point } | undefined {
  for (const block of blocks) {
    const size = measureTextBlock(block);
    const center = anchors.find((anchor) => isAllowed(createBounds(anchor, size)));
    if (center) return { block, center };
  }
  return undefined;
}

function isClearOfWalls(
  { left, top, right, bottom }: Bounds,
  walls: Segment[],
  margin: number,
): boolean {
  const outerBounds = {
    left: left - margin,
    top: top - margin,
    right: right + margin,
    bottom: bottom + margin,
  };
  return !walls.some((wall) => doesSegmentCrossBounds(wall, outerBounds));
}

function isInOtherRoom(point: Point, room: RoomScene, storey: Scene): boolean {
  return !isPointInside(room.outlines, point) && isPointInside(storey.outlines, point);
}

/** Draws each room's name and area inside it. A room too small for them gets a key and a note. */
export function drawRoomNames(
  rooms: NamedRoom[],
  scene: Scene,
  viewport: Viewport,
  space: LabelSpace,
): { primitives: Primitive[]; notes: string[] } {
  const projectPoints = (points: Point[]): Point[] =>
    points.map((point) => projectPoint(point, viewport));
  const walls = scene.walls.map((wall) => projectSegment(wall, viewport));
  const wallMargin = getWallWidthPx(viewport.scale) / 2 + 1;
  const doorPolygons = listDoorBounds(scene).map(listCorners).map(projectPoints);
  const symbolBounds = [...doorPolygons, ...listDampPolygons(scene, viewport)].map(getBounds);
  const isLegible = (bounds: Bounds): boolean =>
    isSpaceFree(space, bounds) && isClearOfWalls(bounds, walls, wallMargin);
  const isUnobstructed = (bounds: Bounds): boolean =>
    !symbolBounds.some((symbol) => doBoundsOverlap(symbol, bounds)) && isLegible(bounds);
  const nameStyle = viewport.scale < MIN_LARGE_NAME_SCALE ? SMALL_NAME_STYLE : NAME_STYLE;

  const primitives: Primitive[] = [];
  const notes: string[] = [];
  let keyCount = 0;
  for (const room of rooms) {
    const anchors = projectPoints(listLabelAnchors(room.scene));
    const roomSize = getSize(getBounds(projectPoints(listEndpoints(room.scene.walls))));
    const blocks = listTextBlocks(room, nameStyle, roomSize.width - 2 * wallMargin).filter(
      (block) => {
        const { width, height } = measureTextBlock(block);
        return width <= roomSize.width && height <= roomSize.height;
      },
    );
    const label =
      findLabel(blocks, anchors, isUnobstructed) ?? findLabel(blocks, anchors, isLegible);
    if (label) {
      space.occupiedBounds.push(createBounds(label.center, measureTextBlock(label.block)));
      primitives.push(...drawTextBlock(label.block, label.center));
      continue;
    }
    const isOwnKey = room.name.length <= MAX_KEY_LENGTH;
    if (!isOwnKey) keyCount += 1;
    const key = isOwnKey ? room.name : `R${keyCount}`;
    const keyBlock = { lines: [{ text: key, style: SMALL_NAME_STYLE }] };
    const keySize = measureTextBlock(keyBlock);
    const center = reserveNearestSpace(space, anchors[0], keySize, [
      (bounds) =>
        isLegible(bounds) &&
        !isInOtherRoom(unprojectPoint(getCenter(bounds), viewport), room.scene, scene),
      isLegible,
    ]);
    primitives.push(
      ...drawLeaderLine(anchors[0], center, keySize.width / 2),
      ...drawTextBlock(keyBlock, center),
    );
    const shortName = truncateText(room.name, space.size.width * 0.6, NOTE_STYLE.fontSize);
    notes.push(joinParts([!isOwnKey && `${key}:`, shortName, room.areaText], ' '));
  }
  return { primitives, notes };
}
