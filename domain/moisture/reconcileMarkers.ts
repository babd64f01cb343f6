import { isEqual, maxBy } from 'es-toolkit';
import type { Document, Room } from '@/domain/document/schema';
import type { Marker } from '@/domain/plan/schema';
import { listReadingLocations, type ReadingLocation } from './locations';

/** Returns the location that holds most of the readings of `marker`. */
function findMarkerLocation(
  marker: Marker,
  locations: ReadingLocation[],
): ReadingLocation | undefined {
  const countSharedReadings = ({ readings }: ReadingLocation): number =>
    readings.filter(({ id }) => marker.readingIds.includes(id)).length;
  const candidates = locations.filter((location) => countSharedReadings(location) > 0);
  return maxBy(candidates, countSharedReadings);
}

function reconcileRoomMarkers(room: Room, locations: ReadingLocation[]): Room {
  if (room.plan === null) return room;
  let unmarkedLocations = locations.filter(({ roomId }) => roomId === room.id);
  const markers = room.plan.markers.flatMap((marker) => {
    if (marker.kind === 'damp') return [marker];
    const location = findMarkerLocation(marker, unmarkedLocations);
    if (location === undefined) return [];
    unmarkedLocations = unmarkedLocations.filter((candidate) => candidate !== location);
    return [
      {
        ...marker,
        label: String(location.number),
        readingIds: location.readings.map(({ id }) => id),
      },
    ];
  });
  return isEqual(markers, room.plan.markers) ? room : { ...room, plan: { ...room.plan, markers } };
}

/**
 * Gives each reading marker the number and the readings of its location, and removes a marker whose
 * location has no readings or already has a marker. Unchanged rooms keep their identity.
 */
export function reconcileMarkers(document: Document): Document {
  const locations = listReadingLocations(document);
  const rooms = document.rooms.map((room) => reconcileRoomMarkers(room, locations));
  return rooms.every((room, index) => room === document.rooms[index])
    ? document
    : { ...document, rooms };
}
