import type { RoomScan } from '@/services/device/roomScan';

export function createExpoRoomScan(): RoomScan | null {
  return null;
}
