import { buildPlan, buildRoom } from './documentBuilders';

/** Returns a room whose wall `n` has one damp segment of `lengthsM[n]`. */
export function buildDampRoom(lengthsM, overrides = {}) {
  const dampSegments = lengthsM.map((length, wallIndex) => ({ wallIndex, offset: 0, length }));
  return buildRoom({ plan: buildPlan({ dampSegments }), ...overrides });
}
