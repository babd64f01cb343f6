import { applyPlanEdit } from '@/domain/plan/editing/applyPlanEdit';
import { getWallLength } from '@/domain/plan/measurements';
import { buildPlan, buildRoom } from './documentBuilders';

/** Returns one wall between each consecutive pair of `[x, y]` points. */
export function buildWalls(...points) {
  return points
    .slice(1)
    .map(([x2, y2], index) => ({ x1: points[index][0], y1: points[index][1], x2, y2 }));
}

export function buildOpening(overrides = {}) {
  return { wallIndex: 0, type: 'door', offset: 1, width: 0.8, ...overrides };
}

/** Applies `edits` in order, and throws if one is refused. */
export function editPlan(plan, ...edits) {
  return edits.reduce((currentPlan, edit) => {
    const result = applyPlanEdit(currentPlan, edit);
    if ('refusal' in result) {
      throw new Error(`The ${edit.kind} edit was refused: ${result.refusal}`);
    }
    return result;
  }, plan);
}

export function listWallLengths({ walls }) {
  return walls.map((wall) => Number(getWallLength(wall).toFixed(3)));
}

/** Returns a room whose wall `n` has one damp segment of `lengthsM[n]`. */
export function buildDampRoom(lengthsM, overrides = {}) {
  const dampSegments = lengthsM.map((length, wallIndex) => ({ wallIndex, offset: 0, length }));
  return buildRoom({ plan: buildPlan({ dampSegments }), ...overrides });
}
