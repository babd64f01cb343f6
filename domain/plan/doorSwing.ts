'worklet';

import type { Point } from '@/domain/primitives';
import { getRightNormal } from './geometry/segments';
import { getDotProduct } from './geometry/vectors';
import type { DoorSwing, Wall } from './schema';

/** Returns the swing of a door that stores none: into the room. */
export function getInwardSwing(wall: Wall, inwardNormal: Point): DoorSwing {
  return {
    hinge: 'start',
    side: getDotProduct(getRightNormal(wall), inwardNormal) > 0 ? 'right' : 'left',
  };
}

/** Four calls visit both hinges on both sides and return to the first swing. */
export function getNextSwing({ hinge, side }: DoorSwing): DoorSwing {
  if (hinge === 'start') return { hinge: 'end', side };
  return { hinge: 'start', side: side === 'left' ? 'right' : 'left' };
}
