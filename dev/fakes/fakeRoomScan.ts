import type { Plan } from '@/domain/plan/schema';
import type { RoomScan, RoomScanFailure, RoomScanResult } from '@/services/device/roomScan';

const FOUR_WALL_PLAN: Plan = {
  walls: [
    { x1: 0, y1: 0, x2: 4.2, y2: 0 },
    { x1: 4.2, y1: 0, x2: 4.2, y2: 3.4 },
    { x1: 4.2, y1: 3.4, x2: 0, y2: 3.4 },
    { x1: 0, y1: 3.4, x2: 0, y2: 0 },
  ],
  openings: [
    { wallIndex: 0, type: 'window', offset: 1.35, width: 1.5 },
    {
      wallIndex: 2,
      type: 'door',
      offset: 0.3,
      width: 0.8,
      swing: { hinge: 'start', side: 'right' },
    },
  ],
  markers: [],
  dampSegments: [],
};

export interface FakeRoomScan extends RoomScan {
  /** What each later scan resolves to. */
  result: RoomScanResult;
}

export function createFakeRoomScan(
  result: RoomScanResult = { status: 'scanned', plan: FOUR_WALL_PLAN },
): FakeRoomScan {
  const roomScan: FakeRoomScan = { result, scanRoom: async () => roomScan.result };
  return roomScan;
}

export function createFailingScan(reason: RoomScanFailure): FakeRoomScan {
  return createFakeRoomScan({ status: 'failed', reason });
}
