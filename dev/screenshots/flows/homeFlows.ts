import { waitForPdfPreview } from '@/dev/automation/appActions';
import type { Flows } from '../flowSteps';

const LONG_PRESS_MS = 1000;

export const HOME_FLOWS: Flows = {
  home: async (steps) => {
    await steps.captureText('14 Example Terrace', 'documents-filled', {
      isMain: true,
      isScrolled: true,
    });
    await steps.captureSheet('New', 'new-document-open', { isMain: true });
    await steps.getControl('button', /DS-0042/).click({ delay: LONG_PRESS_MS });
    await steps.captureScreen('document-menu-open');
    await steps.captureSheet('Duplicate', 'duplicate-document-open');
    await steps.pressButton('Type');
    await steps.captureScreen('type-filter-open');
    await steps.selectOption('Damp certificate');
    await steps.captureScreen('documents-filtered');
    await steps.getControl('searchbox', 'Search').fill('Nowhere');
    await steps.captureText('No matching documents', 'documents-no-match');
  },
  'issued-survey': async (steps) => {
    await steps.openDocument('DS-0041');
    await steps.captureScreen('property-read-only', { isMain: true });
    await steps.captureTabs(
      ['Readings', 'Findings', 'Costs', 'Signatures', 'Photos'],
      'read-only',
      { isScrolled: true },
    );
    await steps.captureRoute(/^Photo 1,/, 'photo-viewer-read-only');
    await steps.captureTabs(['Rooms'], 'read-only');
    await steps.captureRoute(/^View .* floor/, 'arrange-read-only');
    await steps.pressButton(/^Bathroom/);
    await steps.captureScreen('room-read-only');
    await steps.captureRoute('View plan', 'plan-editor-read-only');
  },
  'issued-menu': async (steps) => {
    await steps.openDocument('VC-0018', 'Ventilation');
    await steps.captureScreen('ventilation-read-only', { isScrolled: true });
    await steps.captureTabs(['Photos'], 'read-only-empty');
    await steps.pressButton('More actions');
    await steps.captureScreen('editor-menu-issued');
    await steps.captureSheet('Void', 'void-document-open');
    await steps.pressButton('More actions');
    await steps.captureSheet('Delete', 'delete-document-issued');
  },
  superseded: async (steps) => {
    await steps.openDocument('DC-0023');
    await steps.captureText('Superseded by', 'property-superseded');
  },
  void: async (steps) => {
    await steps.openDocument('CR-0009');
    await steps.captureScreen('property-void');
    await steps.pressButton('View PDF');
    await waitForPdfPreview(steps.page);
    await steps.captureScreen('preview-void');
  },
};
