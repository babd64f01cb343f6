import type { Flows } from '../flowSteps';

export const LONG_TEXT_FLOWS: Flows = {
  home: async (steps) => {
    await steps.captureText('DS-0001', 'documents-long-text');
    await steps.captureTabs(['Equipment', 'Settings'], 'long-text');
    await steps.captureRoute(/^Example Damp/, 'company-long-text');
    await steps.captureRoute('Price list', 'price-list-long-text');
  },
  survey: async (steps) => {
    await steps.openDocument('DS-0001');
    await steps.captureTabs(['Property', 'Findings', 'Costs', 'Photos'], 'long-text');
    await steps.captureRoute(/^Photo 3,/, 'photo-viewer-long-text');
    await steps.captureTabs(['Readings'], 'long-text');
    await steps.captureSheet(/^Add reading in Living room/, 'reading-long-text');
    await steps.captureTabs(['Signatures'], 'long-text');
    await steps.pressButton('Sign as engineer');
    await steps.captureText('Your name', 'signature-long-text');
  },
  rooms: async (steps) => {
    await steps.openDocument('DS-0001', 'Rooms');
    await steps.captureScreen('rooms-long-text', { isScrolled: true });
    await steps.captureRoute('Arrange Ground floor', 'arrange-long-text');
    await steps.pressButton(/^Living room/);
    await steps.captureScreen('room-long-text');
    await steps.captureRoute('Edit plan', 'plan-editor-long-text');
    await steps.pressButton('Room actions');
    await steps.captureSheet('Delete room', 'delete-room-long-text');
  },
  certificates: async (steps) => {
    await steps.openDocument('DC-0001', 'Treatments');
    await steps.captureScreen('treatments-long-text');
    await steps.pressButton('Back');
    await steps.openDocument('VC-0001', 'Ventilation');
    await steps.captureScreen('ventilation-long-text');
    await steps.selectTab('Property');
    await steps.fillFields({ 'Customer name': 'Mrs' });
    await steps.captureText(/^Mrs J/, 'property-suggestions');
  },
};

export const PHOTO_LIMIT_FLOWS: Flows = {
  photos: async (steps) => {
    await steps.openDocument('VC-0001', 'Photos');
    await steps.captureScreen('photos-full');
  },
};
