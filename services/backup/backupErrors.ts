import { AppError } from '@/services/errors';

const REFUSAL_MESSAGES = {
  unreadable:
    'This file couldn’t be opened. If it’s in cloud storage, download it to this phone and choose it again.',
  wrongFormat:
    'This file isn’t a Tidemark backup. Look for one named “Tidemark backup” with a date.',
  newerVersion:
    'This backup was made by a newer version of Tidemark. Update the app to restore it.',
  recoveryCodeRequired: 'Enter the recovery code for this backup.',
  wrongRecoveryCode: 'This code belongs to a different backup. Try another code that you saved',
  truncated: 'This backup is incomplete: part of the file is missing. Download or copy it again.',
  corrupt: 'This backup is damaged. Try another copy of it, or an earlier backup.',
  unsafePath:
    'This backup tries to put a file outside Tidemark’s folders, so it isn’t safe to use.',
  oversized: 'This backup is damaged: it lists an item that is impossibly large. Try another copy.',
} as const;

export type RefusalReason = keyof typeof REFUSAL_MESSAGES;

/** The file cannot be restored as it is. */
export class BackupRefusedError extends AppError {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, message: string, options?: ErrorOptions) {
    super(message, REFUSAL_MESSAGES[reason], options);
    this.reason = reason;
  }
}

export function getRefusalReason(error: unknown): RefusalReason | null {
  return error instanceof BackupRefusedError ? error.reason : null;
}
