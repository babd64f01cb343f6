import type { Room } from '@/domain/document/schema';

export function listRoomOptions(rooms: Room[]): { value: string; label: string }[] {
  return rooms.map(({ id, name }) => ({ value: id, label: name }));
}

/** A new room is on the storey of the last of `rooms`, or on the ground floor after a cellar. */
export function getDefaultStorey(rooms: Room[]): number {
  return Math.max(0, rooms.at(-1)?.storey ?? 0);
}
