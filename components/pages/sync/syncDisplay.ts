import { isSameDay } from 'date-fns';
import type { IconName } from '@/components/common/Icon';
import type { Tone } from '@/constants/theme';
import { formatShortDate, formatTime } from '@/domain/format/dates';
import { formatCount } from '@/domain/format/text';
import {
  isUpToDate,
  type SyncOutcome,
  type SyncPause,
  type SyncStatus,
} from '@/domain/sync/status';

export const PAUSED_TITLE = 'Sync paused';

interface PauseDisplay {
  icon: IconName;
  /** Fits a settings row or a banner. */
  summary: string;
  message: string;
}

interface SyncDisplay extends PauseDisplay {
  title: string;
  tone: Tone;
}

const PAUSE_DISPLAYS: Record<Exclude<SyncPause['reason'], 'error'>, PauseDisplay> = {
  unreachable: {
    icon: 'cloud-off-outline',
    summary: 'Can’t reach iCloud',
    message:
      'iCloud can’t be reached. Your work is saved on this device, and will sync when you have signal.',
  },
  full: {
    icon: 'cloud-alert-outline',
    summary: 'iCloud is full',
    message:
      'Your iCloud storage is full. Free up space in the Settings app, under your name, then iCloud. Your work is saved on this device.',
  },
  signedOut: {
    icon: 'account-off-outline',
    summary: 'Signed out of iCloud',
    message:
      'This device isn’t signed in to iCloud Drive. Sign in and turn it on in the Settings app. Your work is saved on this device.',
  },
  accountChanged: {
    icon: 'account-switch-outline',
    summary: 'iCloud account changed',
    message:
      'This device has signed in to a different iCloud account. Nothing is copied to it until you agree.',
  },
  updateRequired: {
    icon: 'cellphone-arrow-down',
    summary: 'Update Tidemark',
    message:
      'Some changes come from a newer version of Tidemark. Update it in the App Store to receive them. Everything else still syncs.',
  },
  invalidFile: {
    icon: 'file-alert-outline',
    summary: 'A change was unreadable',
    message:
      'A change in iCloud couldn’t be read. Open Tidemark on your other device to send it again.',
  },
};

export function getPauseDisplay(pause: SyncPause): PauseDisplay {
  if (pause.reason !== 'error') return PAUSE_DISPLAYS[pause.reason];
  return {
    icon: 'cloud-alert-outline',
    summary: 'Couldn’t finish syncing',
    message: pause.message,
  };
}

/** Returns why sync is paused, or null while it is off or working. */
export function getPause({ isEnabled, lastOutcome }: SyncStatus): SyncPause | null {
  return (isEnabled && lastOutcome?.pause) || null;
}

export function formatLastSync(lastSyncedAt: string | null, currentTime: Date): string {
  if (lastSyncedAt === null) return 'Not synced yet';
  const day = isSameDay(lastSyncedAt, currentTime) ? 'today' : formatShortDate(lastSyncedAt);
  return `Last synced ${day} at ${formatTime(lastSyncedAt)}`;
}

function describeWait({ deferredRecordCount }: SyncOutcome): string {
  if (deferredRecordCount === 0) {
    return 'iCloud is uploading your changes. It carries on after you leave the app.';
  }
  const changes = formatCount(deferredRecordCount, 'change is', 'changes are');
  return `${changes} on the way. If it takes a while, open Tidemark on your other device.`;
}

export function getSyncDisplay(status: SyncStatus, currentTime: Date): SyncDisplay {
  const { isEnabled, lastOutcome, lastSyncedAt, progress } = status;
  if (!isEnabled) {
    const message =
      'Start a job on your iPhone and finish it on your iPad, through your own iCloud account.';
    return {
      icon: 'cloud-outline',
      tone: 'accent',
      title: 'Work on any device',
      summary: 'Off',
      message,
    };
  }

  const pause = getPause(status);
  if (pause) return { ...getPauseDisplay(pause), tone: 'warning', title: PAUSED_TITLE };

  // A run that finds nothing to transfer reports no progress, and so leaves the display still.
  if (lastOutcome === null || progress !== null) {
    const message = 'You can carry on working while it runs.';
    return {
      icon: 'cloud-sync-outline',
      tone: 'accent',
      title: 'Syncing',
      summary: 'Syncing',
      message,
    };
  }

  if (!isUpToDate(lastOutcome)) {
    const title = 'Waiting for iCloud';
    return {
      icon: 'cloud-clock-outline',
      tone: 'accent',
      title,
      summary: title,
      message: describeWait(lastOutcome),
    };
  }

  return {
    icon: 'cloud-check-outline',
    tone: 'success',
    title: 'Up to date',
    summary: formatLastSync(lastSyncedAt, currentTime),
    message: 'Everything on this device is in iCloud.',
  };
}
