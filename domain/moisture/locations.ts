import { groupBy } from 'es-toolkit';
import type { Document } from '@/domain/document/schema';
import type { Plan } from '@/domain/plan/schema';
import { getWorstBand } from './bands';
import type { MoistureBand, Reading } from './schema';

/** The readings that share a room and a location name, and therefore a marker. */
export interface ReadingLocation {
  /** Starts at 1 and runs through the document in room order. */
  number: number;
  roomId: string;
  name: string;
  readings: Reading[];
  band: MoistureBand | null;
}

/** Ignores case and spacing. A reading with a blank location is a location of its own. */
function getLocationKey({ id, location }: Reading): string {
  const name = location.trim().toLowerCase().replace(/\s+/g, ' ');
  return name === '' ? `id:${id}` : `name:${name}`;
}

export function listReadingLocations({
  rooms,
  readings,
  equipment,
}: Pick<Document, 'rooms' | 'readings' | 'equipment'>): ReadingLocation[] {
  const readingsByRoomId = groupBy(readings, ({ roomId }) => roomId);
  return rooms
    .flatMap(({ id }) => Object.values(groupBy(readingsByRoomId[id] ?? [], getLocationKey)))
    .map((group, index) => ({
      number: index + 1,
      roomId: group[0].roomId,
      name: group[0].location.trim(),
      readings: group,
      band: getWorstBand(group, equipment),
    }));
}

/** Returns the `locations` that have no marker on `plan`. */
export function listUnplacedLocations(locations: ReadingLocation[], plan: Plan): ReadingLocation[] {
  const placedReadingIds = plan.markers.flatMap(({ readingIds }) => readingIds);
  return locations.filter(({ readings }) => !placedReadingIds.includes(readings[0].id));
}
