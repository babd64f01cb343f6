import type { PendingProfileForm } from '@/domain/company/profileForm';
import type { Room } from '@/domain/document/schema';
import type { Plan } from '@/domain/plan/schema';

/** A room as a scan under review would save it. The document may not have it yet. */
export type ScannedRoom = Pick<Room, 'id' | 'name' | 'storey' | 'plan'>;

/** A scan that is neither saved nor discarded. `room` is null until the user has chosen one. */
export type PendingScan = { room: ScannedRoom } | { room: null; plan: Plan };

/** State that belongs to this device. Sync does not carry it. */
export interface Settings {
  /** Null until company setup is complete. */
  trialStartedAt: string | null;
  /** The last entitlement that the store confirmed. */
  entitlement: 'trial' | 'active' | 'expired';
  syncEnabled: boolean;
  lastBackupAt: string | null;
  backupReminderDismissedAt: string | null;
  /** The fingerprint of the backup key whose recovery code the user has confirmed. */
  confirmedKeyFingerprint: string | null;
  /** Where the images of an open camera or library picker belong. */
  pendingPhotoTarget: { documentId: string; roomId: string | null; defectId: string | null } | null;
  /** The unsaved company form behind an open logo or badge picker. */
  pendingProfileForm: PendingProfileForm | null;
  /** By document id. */
  pendingScans: Partial<Record<string, PendingScan>>;
}

export const DEFAULT_SETTINGS: Settings = {
  trialStartedAt: null,
  entitlement: 'trial',
  syncEnabled: false,
  lastBackupAt: null,
  backupReminderDismissedAt: null,
  confirmedKeyFingerprint: null,
  pendingPhotoTarget: null,
  pendingProfileForm: null,
  pendingScans: {},
};
