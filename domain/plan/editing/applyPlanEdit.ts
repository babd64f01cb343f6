'worklet';

import type { Plan } from '@/domain/plan/schema';
import { addProjection } from './addProjection';
import { addDampSegment, setDampSpan } from './dampEdits';
import { addMarker, moveMarker } from './markerEdits';
import { addOpening, flipDoor, setOpeningSpan, updateOpening } from './openingEdits';
import type { PlanEdit, PlanElement, Refusal } from './planEdit';
import { setWallLength } from './setWallLength';
import { addWall, checkWallCount, moveCorner, moveWall, removeWall, splitWall } from './wallEdits';

function omitIndex<Item>(items: Item[], omittedIndex: number): Item[] {
  return items.filter((_item, index) => index !== omittedIndex);
}

function dispatchEdit(plan: Plan, edit: PlanEdit): Plan | Refusal {
  switch (edit.kind) {
    case 'replacePlan':
      return edit.plan;
    case 'addWall':
      return addWall(plan, edit.start, edit.end);
    case 'moveCorner':
      return moveCorner(plan, edit.index, edit.position);
    case 'moveWall':
      return moveWall(plan, edit.index, edit.distanceM);
    case 'setWallLength':
      return setWallLength(plan, edit.index, edit.lengthM);
    case 'splitWall':
      return splitWall(plan, edit.index);
    case 'addProjection':
      return addProjection(plan, edit.index, edit.projection);
    case 'removeWall':
      return removeWall(plan, edit.index);
    case 'addOpening':
      return addOpening(plan, edit.wallIndex, edit.type, edit.centerOffset);
    case 'setOpeningSpan':
      return setOpeningSpan(plan, edit.index, edit.changes);
    case 'setOpeningType':
      return updateOpening(plan, edit.index, { type: edit.type });
    case 'flipDoor':
      return flipDoor(plan, edit.index);
    case 'removeOpening':
      return { ...plan, openings: omitIndex(plan.openings, edit.index) };
    case 'addDampSegment':
      return addDampSegment(plan, edit.wallIndex, edit.span);
    case 'setDampSpan':
      return setDampSpan(plan, edit.index, edit.changes);
    case 'removeDampSegment':
      return { ...plan, dampSegments: omitIndex(plan.dampSegments, edit.index) };
    case 'addMarker':
      return addMarker(plan, edit.markerKind, edit.position, edit.readingIds);
    case 'moveMarker':
      return moveMarker(plan, edit.index, edit.position);
    case 'removeMarker':
      return { ...plan, markers: omitIndex(plan.markers, edit.index) };
  }
}

export function applyPlanEdit(plan: Plan, edit: PlanEdit): Plan | Refusal {
  const result = dispatchEdit(plan, edit);
  if ('refusal' in result || result.walls.length <= plan.walls.length) return result;
  return checkWallCount(result) ?? result;
}

/** Returns the element of `editedPlan` that `edit` added or changed, or null after a removal. */
export function getEditedElement(editedPlan: Plan, edit: PlanEdit): PlanElement | null {
  switch (edit.kind) {
    case 'addWall':
      return { kind: 'wall', index: editedPlan.walls.length - 1 };
    case 'moveCorner':
      return { kind: 'corner', index: edit.index };
    case 'moveWall':
    case 'setWallLength':
    case 'splitWall':
      return { kind: 'wall', index: edit.index };
    case 'addOpening':
      return { kind: 'opening', index: editedPlan.openings.length - 1 };
    case 'setOpeningSpan':
    case 'setOpeningType':
    case 'flipDoor':
      return { kind: 'opening', index: edit.index };
    case 'addDampSegment':
      return { kind: 'dampSegment', index: editedPlan.dampSegments.length - 1 };
    case 'setDampSpan':
      return { kind: 'dampSegment', index: edit.index };
    case 'addMarker':
      return { kind: 'marker', index: editedPlan.markers.length - 1 };
    case 'moveMarker':
      return { kind: 'marker', index: edit.index };
    default:
      return null;
  }
}
