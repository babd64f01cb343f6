import type { ListName } from './edits';
import type { Document, Room } from './schema';

/** Sets `key` to null in each item where it names no member of `targets`. */
function clearDanglingIds<Key extends string, Item extends Record<Key, string | null>>(
  items: Item[],
  key: Key,
  targets: { id: string }[],
): Item[] {
  const targetIds = new Set<string | null>([null, ...targets.map(({ id }) => id)]);
  if (items.every((item) => targetIds.has(item[key]))) return items;
  return items.map((item) => (targetIds.has(item[key]) ? item : { ...item, [key]: null }));
}

/** Removes the readings of missing rooms, and clears every other link to a missing item. */
export function removeDanglingLinks(document: Document): Document {
  const { rooms, readings, defects, fans, treatments, photos, coverPhotoId } = document;
  const roomIds = new Set(rooms.map(({ id }) => id));
  const linkedReadings = readings.filter(({ roomId }) => roomIds.has(roomId));
  return {
    ...document,
    readings: linkedReadings.length === readings.length ? readings : linkedReadings,
    defects: clearDanglingIds(defects, 'roomId', rooms),
    fans: clearDanglingIds(fans, 'roomId', rooms),
    treatments: clearDanglingIds(treatments, 'roomId', rooms),
    photos: clearDanglingIds(clearDanglingIds(photos, 'roomId', rooms), 'defectId', defects),
    coverPhotoId: photos.some(({ id }) => id === coverPhotoId) ? coverPhotoId : null,
  };
}

/** Removes the copies of equipment that is neither selected nor used by a reading. */
export function removeUnusedEquipment(document: Document): Document {
  const usedIds = new Set([
    document.meterId,
    document.instrumentId,
    ...document.readings.map(({ equipmentId }) => equipmentId),
  ]);
  const equipment = document.equipment.filter(({ id }) => usedIds.has(id));
  return equipment.length === document.equipment.length ? document : { ...document, equipment };
}

function restoreReadingMarker(room: Room, readingId: string, source: Document): Room {
  const sourcePlan = source.rooms.find(({ id }) => id === room.id)?.plan;
  const marker = sourcePlan?.markers.find(({ readingIds }) => readingIds.includes(readingId));
  if (!marker || !room.plan) return room;
  return { ...room, plan: { ...room.plan, markers: [...room.plan.markers, marker] } };
}

/** Restores the links that the item `itemId` of `list` had in `source`. */
export function restoreLinks(
  document: Document,
  list: ListName,
  itemId: string,
  source: Document,
): Document {
  if (list === 'photos' && source.coverPhotoId === itemId) {
    return { ...document, coverPhotoId: document.coverPhotoId ?? itemId };
  }
  if (list === 'defects') {
    const photoIds = source.photos
      .filter(({ defectId }) => defectId === itemId)
      .map(({ id }) => id);
    const photos = document.photos.map((photo) =>
      photoIds.includes(photo.id) ? { ...photo, defectId: photo.defectId ?? itemId } : photo,
    );
    return { ...document, photos };
  }
  if (list === 'readings') {
    const removedEquipment = source.equipment.filter(
      (item) => !document.equipment.some(({ id }) => id === item.id),
    );
    return {
      ...document,
      rooms: document.rooms.map((room) => restoreReadingMarker(room, itemId, source)),
      equipment: [...document.equipment, ...removedEquipment],
    };
  }
  return document;
}
