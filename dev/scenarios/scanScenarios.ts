import type { RoomScan } from '@/services/device/roomScan';
import { createFailingScan, createFakeRoomScan } from '@/dev/fakes/fakeRoomScan';
import { seedSampleData } from '@/dev/samples/seedSampleData';
import type { Scenario } from './scenario';

function createScanScenario(
  name: string,
  description: string,
  roomScan: RoomScan | null,
): Scenario {
  return { name, description, seedData: seedSampleData, overrideAdapters: () => ({ roomScan }) };
}

export const SCAN_SCENARIOS: Scenario[] = [
  createScanScenario('scan-unsupported', 'The phone cannot scan rooms', null),
  createScanScenario(
    'scan-cancelled',
    'The user cancels each scan',
    createFakeRoomScan({ status: 'cancelled' }),
  ),
  createScanScenario(
    'scan-camera-denied',
    'A scan has no camera access',
    createFailingScan('cameraDenied'),
  ),
  createScanScenario(
    'scan-too-hot',
    'The phone is too hot to scan',
    createFailingScan('deviceTooHot'),
  ),
  createScanScenario(
    'scan-too-large',
    'The scanned space is too large',
    createFailingScan('sceneTooLarge'),
  ),
  createScanScenario('scan-empty', 'A scan finds no walls', createFailingScan('emptyScan')),
  createScanScenario(
    'scan-failed',
    'A scan fails for another reason',
    createFailingScan('unknown'),
  ),
];
