import type { NumberRules } from '@/domain/input/validateNumberText';
import type { Point } from '@/domain/primitives';
import { listCorners } from './geometry/bounds';
import { listEdges } from './geometry/polygons';
import { roundPoint } from './geometry/vectors';
import type { Plan } from './schema';

export const MIN_WALL_LENGTH_M = 0.05;
export const MAX_WALL_LENGTH_M = 100;

/** The rules of a length field. A laser measure shows millimetres, hence three decimal places. */
export const LENGTH_RULES: NumberRules = {
  decimalPlaces: 3,
  min: MIN_WALL_LENGTH_M,
  max: MAX_WALL_LENGTH_M,
};

export const EMPTY_PLAN: Plan = { walls: [], openings: [], markers: [], dampSegments: [] };

/** `widthM` runs across the page and `lengthM` down it. */
interface RectangleSize {
  widthM: number;
  lengthM: number;
}

export function createPolygonPlan(corners: Point[]): Plan {
  return { ...EMPTY_PLAN, walls: listEdges(corners.map(roundPoint)) };
}

/** The walls of each shape run clockwise from the top left corner, which is the origin. */
export function createRectanglePlan({ widthM, lengthM }: RectangleSize): Plan {
  return createPolygonPlan(listCorners({ left: 0, top: 0, right: widthM, bottom: lengthM }));
}

/** The cut-out is taken from the top right corner. */
export function createLShapePlan({
  widthM,
  lengthM,
  cutoutWidthM,
  cutoutLengthM,
}: RectangleSize & { cutoutWidthM: number; cutoutLengthM: number }): Plan {
  return createPolygonPlan([
    { x: 0, y: 0 },
    { x: widthM - cutoutWidthM, y: 0 },
    { x: widthM - cutoutWidthM, y: cutoutLengthM },
    { x: widthM, y: cutoutLengthM },
    { x: widthM, y: lengthM },
    { x: 0, y: lengthM },
  ]);
}

/** Returns the distance along the wall that each angled side of a bay takes. */
export function calculateBaySplay(widthM: number, depthM: number): number {
  'worklet';
  return Math.min(depthM, widthM / 4);
}

/** The bay projects from the middle of the top wall, and `lengthM` excludes it. */
export function createBayPlan({
  widthM,
  lengthM,
  bayWidthM,
  bayDepthM,
}: RectangleSize & { bayWidthM: number; bayDepthM: number }): Plan {
  const bayLeft = (widthM - bayWidthM) / 2;
  const bayRight = bayLeft + bayWidthM;
  const splayM = calculateBaySplay(bayWidthM, bayDepthM);
  return createPolygonPlan([
    { x: 0, y: 0 },
    { x: bayLeft, y: 0 },
    { x: bayLeft + splayM, y: -bayDepthM },
    { x: bayRight - splayM, y: -bayDepthM },
    { x: bayRight, y: 0 },
    { x: widthM, y: 0 },
    { x: widthM, y: lengthM },
    { x: 0, y: lengthM },
  ]);
}
