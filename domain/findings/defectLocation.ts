import type { Room } from '@/domain/document/schema';
import { listKeys } from '@/domain/primitives';
import { EXTERIOR_ELEMENT_LABELS, type Defect } from './schema';

/** A room, an outside element, or neither for the property as a whole. */
export type DefectLocation = Pick<Defect, 'roomId' | 'exteriorElement'>;

export function formatDefectLocation(
  { roomId, exteriorElement }: DefectLocation,
  rooms: Room[],
): string {
  if (exteriorElement !== null) return EXTERIOR_ELEMENT_LABELS[exteriorElement];
  return rooms.find(({ id }) => id === roomId)?.name ?? 'General';
}

export function listDefectLocations(rooms: Room[]): DefectLocation[] {
  return [
    ...rooms.map(({ id }) => ({ roomId: id, exteriorElement: null })),
    ...listKeys(EXTERIOR_ELEMENT_LABELS).map((exteriorElement) => ({
      roomId: null,
      exteriorElement,
    })),
    { roomId: null, exteriorElement: null },
  ];
}
