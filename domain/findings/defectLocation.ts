import type { Room } from '@/domain/document/schema';
import { EXTERIOR_ELEMENT_LABELS, type Defect } from './schema';

/** A room, an outside element, or neither for the property as a whole. */
export type DefectLocation = Pick<Defect, 'roomId' | 'exteriorElement'>;

export const GENERAL_LOCATION: DefectLocation = { roomId: null, exteriorElement: null };

export function formatDefectLocation(
  { roomId, exteriorElement }: DefectLocation,
  rooms: Room[],
): string {
  if (exteriorElement !== null) return EXTERIOR_ELEMENT_LABELS[exteriorElement];
  return rooms.find(({ id }) => id === roomId)?.name ?? 'General';
}
