import { drawSignature, waitForPdfPreview } from '@/dev/automation/appActions';
import type { Flows } from '../flowSteps';

export const ISSUE_FLOWS: Flows = {
  preview: async (steps) => {
    await steps.relaunchApp('no-mail-account');
    await steps.openDocument('DS-0001');
    await steps.pressButton('Preview PDF');
    await waitForPdfPreview(steps.page);
    await steps.captureScreen('preview-filled', { isMain: true });
    await steps.pressButton('Email');
    await steps.captureText('No mail account', 'preview-no-mail-account');
  },
  signatures: async (steps) => {
    await steps.openDocument('CR-0001', 'Signatures');
    await steps.captureScreen('signatures-unsigned');
    await steps.captureSheet('Ask customer to sign', 'requirements-before-signing');
    await steps.pressButton('Sign as engineer');
    await steps.pressButton('Accept');
    await steps.captureText('Sign in the box first', 'signature-error');
    await drawSignature(steps.page);
    await steps.pressButton('Accept');
    await steps.pressButton('Ask customer to sign');
    await steps.captureText('Your name', 'signature-empty', { isMain: true });
    await drawSignature(steps.page);
    await steps.captureScreen('signature-filled');
    await steps.pressButton('Accept');
    await steps.captureText('Thank you', 'signature-accepted');
    await steps.pressButton('Done');
    await steps.captureScreen('signatures-filled', { isMain: true });
    await steps.captureSheet('Edit', 'unlock-document-open');
    await steps.captureSheet('Remove customer signature', 'remove-signature-open');
  },
  issue: async (steps) => {
    await steps.openDocument('VC-0001', 'Signatures');
    await steps.pressButton('Use my saved signature');
    await steps.page.getByText(/^Signed on/).waitFor();
    await steps.captureSheet('Issue', 'issue-open');

    for (const [scenarioName, text, name] of [
      ['print-timeout', 'Issue VC-0001?', 'issue-loading'],
      ['disk-full', 'Not issued', 'issue-error'],
      ['drafts', 'VC-0001 issued', 'issued-filled'],
    ]) {
      await steps.relaunchApp(scenarioName);
      await steps.openDocument('VC-0001');
      await steps.pressButton('Issue');
      await steps.pressButton('Issue now');
      await steps.captureText(text, name, { isMain: scenarioName === 'drafts' });
    }
  },
};
