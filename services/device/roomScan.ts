import type { Plan } from '@/domain/plan/schema';

export type RoomScanFailure =
  'cameraDenied' | 'deviceTooHot' | 'sceneTooLarge' | 'emptyScan' | 'unknown';

export type RoomScanResult =
  | { status: 'scanned'; plan: Plan }
  | { status: 'cancelled' }
  | { status: 'failed'; reason: RoomScanFailure };

export interface RoomScan {
  /** Presents the live capture screen and resolves when it closes. */
  scanRoom(): Promise<RoomScanResult>;
}
