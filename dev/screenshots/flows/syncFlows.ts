import type { Flows } from '../flowSteps';

const PAUSE_REASONS = [
  'unreachable',
  'signed-out',
  'newer-version',
  'invalid-file',
  'account-changed',
];

export const SYNC_FLOWS: Flows = {
  running: async (steps) => {
    await steps.openSetting(/^iCloud sync/);
    await steps.captureText('Up to date', 'sync-filled', { isMain: true });
    await steps.relaunchApp('sync-slow');
    await steps.openSetting(/^iCloud sync/);
    await steps.captureScreen('sync-loading');
  },
  incomplete: async (steps) => {
    await steps.relaunchApp('sync-incomplete');
    await steps.openSetting(/^iCloud sync/);
    await steps.captureText('Lost the other device?', 'sync-waiting');
    await steps.captureSheet(/^Lost the other device/, 'stop-waiting-open');
  },
  paused: async (steps) => {
    for (const reason of PAUSE_REASONS) {
      await steps.relaunchApp(`sync-${reason}`);
      await steps.captureRoute('Details', `sync-${reason}`);
    }
    await steps.captureTabs(['Documents', 'Settings'], 'sync-paused');
  },
};

export const SYNC_CONFLICT_FLOWS: Flows = {
  review: async (steps) => {
    await steps.captureText('after syncing', 'documents-conflicts');
    await steps.pressButton('Review');
    await steps.captureText(/to check$/, 'sync-conflicts', { isScrolled: true });
    await steps.captureSheet(/^Company/, 'conflict-choice');
    await steps.captureSheet(/Reference used twice/, 'conflict-notice');
  },
};
