import { PHOTO_COLORS } from '@/constants/photoColors';
import type { Point } from '@/domain/primitives';
import type { Annotation, Photo } from './schema';

export type PhotoSize = Pick<Photo, 'widthPx' | 'heightPx'>;

/** One unfilled SVG path with round caps and joins, in the view box `0 0 widthPx heightPx`. */
export interface AnnotationLayer {
  pathData: string;
  color: string;
  strokeWidth: number;
}

// Fractions of the photo's long edge, so that an annotation looks the same at every size.
const STROKE_WIDTH_RATIO = 0.009;
const OUTLINE_WIDTH_RATIO = 0.016;
const ARROW_HEAD_RATIO = 0.05;

const ARROW_HEAD_ANGLE_RAD = Math.PI / 6;

function formatPoint(x: number, y: number): string {
  return `${Math.round(x)} ${Math.round(y)}`;
}

function buildArrowPath(tail: Point, tip: Point, maxHeadLengthPx: number): string {
  const angleRad = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const headLengthPx = Math.min(maxHeadLengthPx, Math.hypot(tail.x - tip.x, tail.y - tip.y) / 2);
  const [headStart, headEnd] = [
    angleRad - ARROW_HEAD_ANGLE_RAD,
    angleRad + ARROW_HEAD_ANGLE_RAD,
  ].map((sideRad) =>
    formatPoint(tip.x + headLengthPx * Math.cos(sideRad), tip.y + headLengthPx * Math.sin(sideRad)),
  );
  const tipText = formatPoint(tip.x, tip.y);
  return `M${formatPoint(tail.x, tail.y)}L${tipText}M${headStart}L${tipText}L${headEnd}`;
}

/** The circle's diameter runs from `start` to `end`. */
function buildCirclePath(start: Point, end: Point): string {
  const radiusPx = Math.round(Math.hypot(end.x - start.x, end.y - start.y) / 2);
  const leftPoint = formatPoint((start.x + end.x) / 2 - radiusPx, (start.y + end.y) / 2);
  const arc = `a${radiusPx} ${radiusPx} 0 1 0`;
  return `M${leftPoint}${arc} ${2 * radiusPx} 0${arc} ${-2 * radiusPx} 0Z`;
}

/** Returns SVG path data in the photo's pixels. An arrow points at `end`. */
function buildAnnotationPath(
  { shape, start, end }: Annotation,
  { widthPx, heightPx }: PhotoSize,
): string {
  const [startPx, endPx] = [start, end].map(({ x, y }) => ({ x: x * widthPx, y: y * heightPx }));
  return shape === 'arrow'
    ? buildArrowPath(startPx, endPx, Math.max(widthPx, heightPx) * ARROW_HEAD_RATIO)
    : buildCirclePath(startPx, endPx);
}

/**
 * Returns what the screen and the PDF draw over `photo`, in drawing order. The outline keeps an
 * annotation visible on red brick.
 */
export function buildAnnotationLayers(
  photo: PhotoSize & Pick<Photo, 'annotations'>,
): AnnotationLayer[] {
  if (photo.annotations.length === 0) return [];
  const pathData = photo.annotations
    .map((annotation) => buildAnnotationPath(annotation, photo))
    .join('');
  const longEdgePx = Math.max(photo.widthPx, photo.heightPx);
  return [
    {
      pathData,
      color: PHOTO_COLORS.annotationOutline,
      strokeWidth: longEdgePx * OUTLINE_WIDTH_RATIO,
    },
    { pathData, color: PHOTO_COLORS.annotation, strokeWidth: longEdgePx * STROKE_WIDTH_RATIO },
  ];
}
