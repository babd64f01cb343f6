import type { Room } from '@/domain/document/schema';
import { formatWallName } from './labels';

export interface RoomDampSegment {
  roomId: string;
  roomName: string;
  wallName: string;
  lengthM: number;
}

export function listDampSegments(rooms: Room[]): RoomDampSegment[] {
  return rooms.flatMap(({ id, name, plan }) =>
    (plan?.dampSegments ?? []).map(({ wallIndex, length }) => ({
      roomId: id,
      roomName: name,
      wallName: formatWallName(wallIndex),
      lengthM: Number(length.toFixed(2)),
    })),
  );
}
