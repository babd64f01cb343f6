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
}

export const DEFAULT_SETTINGS: Settings = {
  trialStartedAt: null,
  entitlement: 'trial',
  syncEnabled: false,
  lastBackupAt: null,
  backupReminderDismissedAt: null,
  confirmedKeyFingerprint: null,
  pendingPhotoTarget: null,
};
