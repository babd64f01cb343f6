'worklet';

import { roundPoint } from '@/domain/plan/geometry/vectors';
import type { Marker, Plan } from '@/domain/plan/schema';
import type { Point } from '@/domain/primitives';

/** The label stays blank until `reconcileMarkers` numbers the marker. */
export function addMarker(
  plan: Plan,
  kind: Marker['kind'],
  position: Point,
  readingIds: string[],
): Plan {
  const otherMarkers = plan.markers.filter(
    (marker) => !marker.readingIds.some((id) => readingIds.includes(id)),
  );
  return {
    ...plan,
    markers: [...otherMarkers, { ...roundPoint(position), label: '', kind, readingIds }],
  };
}

export function moveMarker(plan: Plan, markerIndex: number, position: Point): Plan {
  return {
    ...plan,
    markers: plan.markers.map((marker, index) =>
      index === markerIndex ? { ...marker, ...roundPoint(position) } : marker,
    ),
  };
}
