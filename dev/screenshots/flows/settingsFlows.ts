import { waitForPdfPreview } from '@/dev/automation/appActions';
import type { Flows } from '../flowSteps';

export const SETUP_FLOWS: Flows = {
  form: async (steps) => {
    await steps.captureScreen('setup-empty', { isMain: true, isScrolled: true });
    await steps.pressButton('Save and start');
    await steps.captureScreen('setup-error');
    await steps.captureSheet('Add logo', 'logo-source-open');
    await steps.captureSheet('Add accreditation', 'accreditation-empty');
  },
};

export const SETTINGS_FLOWS: Flows = {
  equipment: async (steps) => {
    await steps.selectTab('Equipment');
    await steps.captureText('Damp meters', 'equipment-filled', { isMain: true });
    await steps.pressButton(/Scanner S5/);
    await steps.captureScreen('equipment-form-filled', { isMain: true, isScrolled: true });
    await steps.pressButton('Archive');
    await steps.captureRoute(/Scanner S5/, 'equipment-form-archived');
  },
  profiles: async (steps) => {
    await steps.captureTabs(['Settings'], 'filled', { isMain: true, isScrolled: true });
    await steps.captureRoute(/^Privacy/, 'privacy-filled');
    await steps.captureRoute(/^iCloud sync/, 'sync-off');
    await steps.captureRoute(/^Subscription/, 'subscription-trial');
    await steps.pressButton(/^Example Damp/);
    await steps.captureScreen('company-filled', { isMain: true, isScrolled: true });
    await steps.captureSheet(/Guild/, 'accreditation-filled');
    await steps.pressButton('Back');
    await steps.pressButton(/^Sam Sample/);
    await steps.captureScreen('engineer-filled');
    await steps.pressButton(/^Sign again/);
    await steps.captureScreen('saved-signature-empty');
  },
  lists: async (steps) => {
    await steps.openSetting(/^Saved phrases/);
    await steps.captureScreen('phrases-filled');
    await steps.captureSheet('Add phrase', 'phrase-empty');
    await steps.captureSheet(/^A tide mark/, 'phrase-filled');
    await steps.getControl('searchbox', /^Search/).fill('Nowhere');
    await steps.captureScreen('phrases-no-match');
    await steps.pressButton('Back');
    await steps.pressButton('Price list');
    await steps.captureText('Skip permit', 'price-list-filled');
    await steps.captureSheet(/^Skip permit/, 'price-filled');
    await steps.getControl('searchbox', /^Search/).fill('Nowhere');
    await steps.captureScreen('price-list-no-match');
    await steps.pressButton('Back');
    await steps.pressButton('Reference numbers');
    await steps.captureText(/^Next:/, 'reference-numbers-filled');
    await steps.pressButton(/^Damp survey/);
    await steps.fillFields({ 'Next number': '120' });
    await steps.captureScreen('raise-reference-filled');
  },
  templates: async (steps) => {
    await steps.openSetting(/^Wording and terms/);
    await steps.captureText('Standard wording', 'templates-filled');
    await steps.pressButton(/^Damp certificate/);
    await steps.captureScreen('template-editor-filled');
    await steps.pressButton('Preview');
    await waitForPdfPreview(steps.page);
    await steps.captureScreen('template-preview-filled');
  },
};
