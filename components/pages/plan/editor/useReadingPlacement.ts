import { useState } from 'react';
import { useReadingLocations } from '@/components/pages/readings/useReadingLocations';
import { listUnplacedLocations, type ReadingLocation } from '@/domain/moisture/locations';
import type { Point } from '@/domain/primitives';
import type { PlanEditor } from './usePlanEditor';

export interface ReadingPlacement {
  /** The locations of the room that have no marker. */
  unplacedLocations: ReadingLocation[];
  /** The location that the screen was opened to place, until it has been placed. */
  requestedLocation: ReadingLocation | undefined;
  /** The position that waits for the user to choose or enter its reading. */
  pendingPosition: Point | null;
  startPlacement(position: Point): void;
  placeReading(readingId: string, position: Point): void;
  finishPlacement(): void;
}

export function useReadingPlacement(
  { plan, submitEdit }: PlanEditor,
  roomId: string,
  readingIdToPlace: string | undefined,
): ReadingPlacement {
  const locations = useReadingLocations().filter((location) => location.roomId === roomId);
  const [requestedReadingId, setRequestedReadingId] = useState(readingIdToPlace);
  const [pendingPosition, setPendingPosition] = useState<Point | null>(null);
  const requestedLocation = locations.find(({ readings }) =>
    readings.some(({ id }) => id === requestedReadingId),
  );

  function placeReading(readingId: string, position: Point): void {
    submitEdit({ kind: 'addMarker', markerKind: 'reading', position, readingIds: [readingId] });
    setRequestedReadingId(undefined);
  }

  return {
    requestedLocation,
    pendingPosition,
    placeReading,
    unplacedLocations: listUnplacedLocations(locations, plan),
    startPlacement(position) {
      if (requestedLocation) placeReading(requestedLocation.readings[0].id, position);
      else setPendingPosition(position);
    },
    finishPlacement: () => setPendingPosition(null),
  };
}
