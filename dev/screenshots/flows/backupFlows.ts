import { downloadFile } from '@/dev/automation/appActions';
import type { Flows, FlowSteps } from '../flowSteps';

async function chooseBackupFile(steps: FlowSteps): Promise<void> {
  await steps.openSetting(/^Backup and restore/);
  await steps.pressButton(/^Restore from a backup/);
  await steps.pressButton('Choose backup file');
}

export const BACKUP_FLOWS: Flows = {
  create: async (steps) => {
    await steps.openSetting(/^Backup and restore/);
    await steps.captureText('Recovery code', 'backup-filled', { isMain: true });
    await steps.captureSheet(/^Recovery code/, 'recovery-code-confirmed');
    await steps.pressButton('Backup now');
    await steps.captureText('Save your backup', 'save-backup-open');
    await downloadFile(steps.getControl('button', 'Share'));
    await steps.captureText('Was the backup saved?', 'save-backup-shared');
  },
  progress: async (steps) => {
    await steps.relaunchApp('backup-slow');
    await steps.openSetting(/^Backup and restore/);
    await steps.pressButton('Backup now');
    await steps.captureText('Backing up this phone', 'backup-loading');
  },
  'low-space': async (steps) => {
    await steps.relaunchApp('backup-low-space');
    await steps.openSetting(/^Backup and restore/);
    await steps.captureSheet('Backup now', 'backup-error');
  },
  restore: async (steps) => {
    await steps.relaunchApp('backup-slow');
    await chooseBackupFile(steps);
    await steps.captureText('In this backup', 'restore-preview', { isMain: true });
    await steps.pressButton('Restore this backup');
    await steps.captureScreen('restore-confirm');
    await steps.pressButton('Replace and restore');
    await steps.captureText('Restoring your backup', 'restore-loading');
    await steps.captureText('Backup restored', 'restore-complete');
    await steps.pressButton('Done');
    await steps.openSetting(/^Backup and restore/);
    await steps.captureText('Automatic backups', 'backup-restored');
    await steps.pressButton(/On this phone/);
    await steps.captureScreen('automatic-backup-open');
    await steps.captureSheet('Delete', 'delete-backup-open');
  },
};

export const NEW_PHONE_FLOWS: Flows = {
  restore: async (steps) => {
    await steps.pressButton('Restore');
    await steps.captureScreen('restore-empty');
    await steps.pressButton('Choose backup file');
    await steps.captureText('Enter your code', 'restore-code-empty');
    await steps.fillFields({ 'Recovery code': 'SAMP 1E00 C0DE' });
    await steps.pressButton('Open backup');
    await steps.captureScreen('restore-code-error');
  },
};

export const REFUSED_BACKUP_FLOWS: Flows = {
  restore: async (steps) => {
    await chooseBackupFile(steps);
    await steps.captureText('can’t be restored', 'restore-error');
  },
};

export const OVERDUE_BACKUP_FLOWS: Flows = {
  home: (steps) => steps.captureText(/^Back up$/, 'documents-backup-overdue'),
};
