import { compact, initial, last } from 'es-toolkit';
import { hasAirMeasurement } from '@/domain/condensation/assessRoomAir';
import { hasTab } from '@/domain/document/documentTypes';
import type { Document, Room } from '@/domain/document/schema';
import { getDefectTerms } from '@/domain/findings/defectTerms';
import type { Defect } from '@/domain/findings/schema';
import { formatCount, joinParts, preventLineBreaks } from '@/domain/format/text';

export interface RoomContents extends Pick<Document, 'type' | 'readings' | 'photos'> {
  defects: Pick<Defect, 'roomId'>[];
}

export function selectRoomContents(
  { type, readings, defects, photos }: RoomContents,
  roomId: string,
): RoomContents {
  const isInRoom = (item: { roomId: string | null }): boolean => item.roomId === roomId;
  return {
    type,
    readings: readings.filter(isInRoom),
    defects: defects.filter(isInRoom),
    photos: photos.filter(isInRoom),
  };
}

function formatItemCount(items: unknown[], noun: string): string | null {
  return items.length === 0 ? null : formatCount(items.length, noun);
}

/** Returns, for example, "3 readings · 4 photos", with a no-break space inside each count. */
export function describeRoomContents(
  room: Room,
  { type, readings, defects, photos }: RoomContents,
): string {
  const { noun } = getDefectTerms(type);
  const counts = compact([
    formatItemCount(readings, 'reading'),
    formatItemCount(defects, noun),
    formatItemCount(photos, 'photo'),
  ]);
  if (counts.length > 0) return counts.map(preventLineBreaks).join(' · ');
  if (hasAirMeasurement(room.air)) return 'Air conditions only';
  return hasTab(type, 'Readings') ? 'No readings' : `No ${noun}s`;
}

/** Joins the present `parts` as "a, b and c". */
function formatList(parts: (string | null | false)[]): string {
  const items = compact(parts);
  return joinParts([initial(items).join(', '), last(items)], ' and ');
}

/** Says what deleting `room` removes, and what it only unlinks. */
export function describeRoomDeletion(
  room: Room,
  { type, readings, defects, photos }: RoomContents,
): string {
  const deletedItems = formatList([
    room.plan !== null && 'plan',
    formatItemCount(readings, 'reading'),
    hasAirMeasurement(room.air) && 'air conditions',
  ]);
  const keptItems = formatList([
    formatItemCount(defects, getDefectTerms(type).noun),
    formatItemCount(photos, 'photo'),
  ]);
  return joinParts(
    [
      deletedItems && `Its ${deletedItems} will be deleted too.`,
      keptItems && `Its ${keptItems} will stay in the document, with no room.`,
      'This can’t be undone.',
    ],
    ' ',
  );
}
