import { requireOptionalNativeModule } from 'expo';
import { ZodError } from 'zod';
import { convertCapturedRoom } from '@/domain/plan/scan/convertCapturedRoom';
import type { RoomScan, RoomScanResult } from '@/services/device/roomScan';

type CaptureResult =
  { status: 'captured'; capturedRoomJson: string } | Exclude<RoomScanResult, { status: 'scanned' }>;

/** The interface of modules/room-scan. */
interface RoomScanModule {
  isSupported: boolean;
  captureRoom(): Promise<CaptureResult>;
}

function convertCapture(capturedRoomJson: string): RoomScanResult {
  try {
    const plan = convertCapturedRoom(JSON.parse(capturedRoomJson));
    return plan.walls.length > 0
      ? { status: 'scanned', plan }
      : { status: 'failed', reason: 'emptyScan' };
  } catch (error) {
    console.warn('Converting capturedRoomJson failed.', error);
    const exceedsLimit =
      error instanceof ZodError && error.issues.some(({ code }) => code === 'too_big');
    return { status: 'failed', reason: exceedsLimit ? 'sceneTooLarge' : 'unknown' };
  }
}

/** Returns null on Android, where the module does not exist, and on an iPhone without LiDAR. */
export function createExpoRoomScan(): RoomScan | null {
  const nativeModule = requireOptionalNativeModule<RoomScanModule>('RoomScan');
  if (!nativeModule?.isSupported) return null;

  return {
    async scanRoom() {
      const result = await nativeModule.captureRoom();
      return result.status === 'captured' ? convertCapture(result.capturedRoomJson) : result;
    },
  };
}
