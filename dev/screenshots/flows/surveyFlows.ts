import type { Flows } from '../flowSteps';

export const SURVEY_FLOWS: Flows = {
  property: async (steps) => {
    await steps.openDocument('DS-0001');
    await steps.captureScreen('property-filled', { isMain: true, isScrolled: true });
    await steps.captureSheet('More actions', 'editor-menu-draft');
    await steps.captureSheet('Inspection date', 'date-open');
    await steps.captureSheet('Use my location', 'replace-address-open');
  },
  rooms: async (steps) => {
    await steps.openDocument('DS-0001', 'Rooms');
    await steps.captureScreen('rooms-filled', { isMain: true, isScrolled: true });
    await steps.captureSheet('Draw/edit plan', 'room-picker-open');
    await steps.pressButton(/^Living room/);
    await steps.captureScreen('room-filled', { isMain: true, isScrolled: true });
    await steps.captureSheet('Add photo', 'photo-source-open');
    await steps.pressButton('Room actions');
    await steps.captureScreen('room-menu-open');
    await steps.captureSheet('Rename or change floor', 'edit-room-open');
    await steps.pressButton('Room actions');
    await steps.captureSheet('Reorder rooms', 'reorder-rooms-open');
    await steps.pressButton('Room actions');
    await steps.captureSheet('Delete room', 'delete-room-open');
  },
  readings: async (steps) => {
    await steps.openDocument('DS-0001', 'Readings');
    await steps.captureScreen('readings-filled', { isMain: true, isScrolled: true });
    await steps.captureSheet(/Pin meter/, 'equipment-picker-filled');
    await steps.captureSheet(/Front skirting/, 'reading-edit', { isMain: true });
    await steps.pressButton('Actions for Bay wall');
    await steps.captureScreen('location-menu-open');
    await steps.captureSheet('Rename location', 'rename-location-open');
    await steps.captureSheet('Edit air conditions in Kitchen', 'room-air-filled');
  },
  'reading-entry': async (steps) => {
    await steps.openDocument('DS-0001', 'Readings');
    await steps.pressButton('Add reading in Living room');
    await steps.captureSheet('Other height', 'other-height-open');
    await steps.pressButton('Choose a location');
    await steps.captureScreen('location-picker-open');
    await steps.selectOption('Front wall');
    await steps.pressButton('Save and next');
    await steps.captureScreen('reading-error');
    for (const key of ['2', '6', 'Decimal point', '5']) await steps.pressButton(key);
    await steps.captureScreen('reading-filled', { isMain: true });
    await steps.captureSheet('Other material', 'other-material-open');
    await steps.captureSheet('Close', 'discard-changes-open');
  },
  findings: async (steps) => {
    await steps.openDocument('DS-0001', 'Findings');
    await steps.captureScreen('findings-filled', { isMain: true, isScrolled: true });
    await steps.pressButton(/^Condensation, Kitchen/);
    await steps.captureScreen('finding-filled', { isMain: true });
    await steps.captureSheet('Where', 'finding-location-open');
    await steps.captureSheet('Cause', 'finding-cause-open');
    await steps.captureSheet('Insert phrase: Action', 'phrase-picker-filled');
  },
  defects: async (steps) => {
    await steps.openDocument('CR-0001', 'Findings');
    await steps.captureScreen('defects-filled');
    await steps.captureSheet('Add defect', 'defect-empty');
  },
  photos: async (steps) => {
    await steps.openDocument('DS-0001', 'Photos');
    await steps.captureScreen('photos-filled', { isMain: true });
    await steps.pressButton(/^Photo 3,/);
    await steps.captureScreen('photo-viewer-filled', { isMain: true });
    await steps.captureSheet(/^Edit photo details/, 'photo-details-open');
    await steps.captureSheet('Move', 'move-photo-open');
    await steps.captureRoute('Mark', 'photo-annotation-filled', { isMain: true });
  },
  costs: async (steps) => {
    await steps.openDocument('DS-0001', 'Costs');
    await steps.captureScreen('costs-filled', { isMain: true, isScrolled: true });
    await steps.captureSheet('From price list', 'price-picker-filled');
    await steps.captureSheet(/^Change the VAT rate/, 'vat-rate-open');
    await steps.pressButton(/^Lower the path/);
    await steps.captureScreen('cost-line-filled', { isMain: true });
    await steps.pressButton(/^Remove/);
    await steps.captureText('Undo', 'costs-undo');
  },
  certificate: async (steps) => {
    await steps.openDocument('DS-0001');
    await steps.pressButton('More actions');
    await steps.pressButton('Create certificate from this survey');
    await steps.captureTabs(['Treatments'], 'from-survey', { isScrolled: true });
  },
};
