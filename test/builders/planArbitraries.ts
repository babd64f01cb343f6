import * as fc from 'fast-check';
import { resolveDrag } from '@/domain/plan/editing/resolveDrag';
import { listEndpoints } from '@/domain/plan/geometry/segments';
import { createBayPlan, createLShapePlan, EMPTY_PLAN } from '@/domain/plan/shapes';
import { buildPlan } from './documentBuilders';
import { buildOpening, buildWalls } from './planBuilders';

const FITTINGS = {
  openings: [
    buildOpening({ offset: 0.1, width: 0.6 }),
    buildOpening({ wallIndex: 2, offset: 0.2, type: 'window' }),
  ],
  dampSegments: [{ wallIndex: 2, offset: 0.1, length: 1 }],
};

export const planArbitrary = fc.constantFrom(
  buildPlan(FITTINGS),
  buildPlan({ ...FITTINGS, walls: buildPlan().walls.slice(1) }),
  buildPlan({ ...FITTINGS, walls: [...buildPlan().walls, ...buildWalls([2, 0], [2, 1.5])] }),
  {
    ...createLShapePlan({ widthM: 5, lengthM: 4, cutoutWidthM: 2, cutoutLengthM: 1 }),
    ...FITTINGS,
  },
  { ...createBayPlan({ widthM: 4, lengthM: 3, bayWidthM: 2.4, bayDepthM: 0.5 }), ...FITTINGS },
  EMPTY_PLAN,
);

/** Returns one edit of each kind that has an element of `plan` to act on. */
function listPossibleEdits(plan, { elementChoice, valueM, from, to }) {
  const createEdits = (items, createEditsAt) =>
    items.length > 0 ? createEditsAt(elementChoice % items.length) : [];
  const createDragEdit = (target) => resolveDrag(plan, target, { from, to, scale: 60 }).edit;
  return [
    { kind: 'addWall', start: from, end: to },
    { kind: 'addMarker', markerKind: 'damp', position: to, readingIds: [] },
    ...createEdits(listEndpoints(plan.walls), (index) => [
      { kind: 'moveCorner', index, position: to },
      createDragEdit({ kind: 'corner', index }),
      createDragEdit({ kind: 'newWall', start: listEndpoints(plan.walls)[index] }),
    ]),
    ...createEdits(plan.walls, (index) => [
      { kind: 'setWallLength', index, lengthM: valueM },
      { kind: 'splitWall', index },
      ...['chimneyBreast', 'bay'].map((type) => ({
        kind: 'addProjection',
        index,
        projection: { type, span: { offset: valueM / 2, length: 1.2 }, depthM: 0.4 },
      })),
      { kind: 'removeWall', index },
      { kind: 'addOpening', wallIndex: index, type: 'door', centerOffset: valueM },
      { kind: 'addOpening', wallIndex: index, type: 'window', centerOffset: valueM },
      createDragEdit({ kind: 'wall', index }),
      createDragEdit({ kind: 'newDampSegment' }),
    ]),
    ...createEdits(plan.openings, (index) => [
      { kind: 'setOpeningSpan', index, changes: { offset: valueM } },
      { kind: 'setOpeningSpan', index, changes: { length: valueM } },
      { kind: 'setOpeningType', index, type: 'opening' },
      { kind: 'flipDoor', index },
      { kind: 'removeOpening', index },
      createDragEdit({ kind: 'opening', index }),
    ]),
    ...createEdits(plan.dampSegments, (index) => [
      { kind: 'setDampSpan', index, changes: { offset: valueM } },
      { kind: 'setDampSpan', index, changes: { length: valueM } },
      { kind: 'removeDampSegment', index },
      ...['dampSegment', 'dampStart', 'dampEnd'].map((kind) => createDragEdit({ kind, index })),
    ]),
    ...createEdits(plan.markers, (index) => [
      { kind: 'removeMarker', index },
      createDragEdit({ kind: 'marker', index }),
    ]),
  ];
}

const metres = fc.integer({ min: -100, max: 600 }).map((centimetres) => centimetres / 100);
const point = fc.record({ x: metres, y: metres });

/** The random values from which `selectEdit` makes an edit for any plan. */
export const editChoiceArbitrary = fc.record({
  editChoice: fc.nat(),
  elementChoice: fc.nat(),
  valueM: metres,
  from: point,
  to: point,
});

export function selectEdit(plan, choice) {
  const edits = listPossibleEdits(plan, choice);
  return edits[choice.editChoice % edits.length];
}
