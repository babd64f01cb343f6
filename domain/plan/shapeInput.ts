import { mapValues } from 'es-toolkit';
import { roundMetres } from './geometry/vectors';
import { formatLength } from './labels';
import type { Plan } from './schema';
import { createBayPlan, createLShapePlan, createRectanglePlan, MIN_WALL_LENGTH_M } from './shapes';

export const SHAPE_LABELS = { rectangle: 'Rectangle', lShape: 'L-shape', bay: 'With bay' } as const;
export type ShapeKind = keyof typeof SHAPE_LABELS;

export const SHAPE_FIELD_LABELS = {
  widthM: 'Width',
  lengthM: 'Length',
  cutoutWidthM: 'Cut-out width',
  cutoutLengthM: 'Cut-out length',
  bayWidthM: 'Bay width',
  bayDepthM: 'Bay depth',
} as const;
export type ShapeField = keyof typeof SHAPE_FIELD_LABELS;

export const SHAPE_FIELDS: Record<ShapeKind, ShapeField[]> = {
  rectangle: ['widthM', 'lengthM'],
  lShape: ['widthM', 'lengthM', 'cutoutWidthM', 'cutoutLengthM'],
  bay: ['widthM', 'lengthM', 'bayWidthM', 'bayDepthM'],
};

export type ShapeLengths = Partial<Record<ShapeField, number | null>>;

const PLAN_FACTORIES = {
  rectangle: createRectanglePlan,
  lShape: createLShapePlan,
  bay: createBayPlan,
};

/** The room dimension that each of these lengths must fit inside. */
const ENCLOSING_FIELDS: Partial<Record<ShapeField, ShapeField>> = {
  cutoutWidthM: 'widthM',
  cutoutLengthM: 'lengthM',
  bayWidthM: 'widthM',
};

/** Returns the message for a cut-out or a bay that does not fit its room. */
export function getShapeFieldError(field: ShapeField, lengths: ShapeLengths): string | null {
  const enclosingField = ENCLOSING_FIELDS[field];
  const lengthM = lengths[field];
  const enclosingLengthM = enclosingField && lengths[enclosingField];
  if (!lengthM || !enclosingLengthM) return null;
  const maxLengthM = roundMetres(Math.max(0, enclosingLengthM - 2 * MIN_WALL_LENGTH_M));
  return lengthM > maxLengthM ? `Enter ${formatLength(maxLengthM)} or less to fit the room` : null;
}

/** Returns null until every length of `shape` is present and fits. */
export function createShapePlan(shape: ShapeKind, lengths: ShapeLengths): Plan | null {
  const isComplete = SHAPE_FIELDS[shape].every(
    (field) => lengths[field] && getShapeFieldError(field, lengths) === null,
  );
  if (!isComplete) return null;
  return PLAN_FACTORIES[shape](
    mapValues(SHAPE_FIELD_LABELS, (_label, field) => lengths[field] ?? 0),
  );
}
