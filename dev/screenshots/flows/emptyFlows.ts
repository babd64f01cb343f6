import type { Flows } from '../flowSteps';

export const EMPTY_FLOWS: Flows = {
  home: async (steps) => {
    await steps.captureText('No documents yet', 'documents-empty', { isMain: true });
    await steps.selectTab('Equipment');
    await steps.captureText('No equipment yet', 'equipment-empty');
    await steps.captureRoute(/^Add/, 'equipment-form-empty');
    await steps.selectTab('Settings');
    await steps.captureRoute(/^Sam Sample/, 'engineer-empty');
    await steps.captureRoute('Price list', 'price-list-empty');
    await steps.pressButton(/^Backup and restore/);
    await steps.captureText('Recovery code', 'backup-empty');
    await steps.captureSheet('Backup now', 'recovery-code-new', { isMain: true });
  },
  survey: async (steps) => {
    await steps.createDocument(/^Damp survey/);
    await steps.captureTabs(['Property', 'Rooms', 'Photos', 'Signatures', 'Findings'], 'empty');
    await steps.captureSheet('Add finding', 'finding-empty');
    await steps.captureTabs(['Costs'], 'empty');
    await steps.captureSheet('Add line', 'cost-line-empty');
    await steps.captureSheet('From price list', 'price-picker-empty');
    await steps.captureSheet('Issue', 'requirements-open', { isMain: true });
    await steps.captureTabs(['Readings'], 'empty');
    await steps.captureSheet('Outside air', 'outside-air-empty');
    await steps.pressButton(/^Choose a damp meter/);
    await steps.captureText('No damp meters yet', 'equipment-picker-empty');
    await steps.captureSheet('Add damp meter', 'add-equipment-empty');
  },
  room: async (steps) => {
    await steps.createDocument(/^Damp survey/);
    await steps.selectTab('Rooms');
    await steps.pressButton('Add room');
    await steps.captureScreen('add-room-empty', { isMain: true });
    await steps.captureSheet('Floor', 'floor-picker-open');
    await steps.selectOption('Cellar');
    await steps.pressButton('Save room');
    await steps.pressButton(/^Cellar/);
    await steps.captureScreen('room-empty');
    await steps.pressButton('Add reading in Cellar');
    await steps.captureScreen('reading-empty');
    await steps.pressButton('Done');
    await steps.pressButton('Draw plan');
    await steps.captureScreen('plan-editor-empty');
    await steps.pressButton('L-shape');
    await steps.fillFields({
      Width: '5',
      Length: '4',
      'Cut-out width': '2',
      'Cut-out length': '1.5',
    });
    await steps.captureScreen('room-size-filled');
  },
  treatments: async (steps) => {
    await steps.createDocument(/^Damp certificate/);
    await steps.captureTabs(['Treatments'], 'empty', { isScrolled: true });
    await steps.pressButton('Add treatment');
    await steps.pressButton('Save treatment');
    await steps.captureScreen('treatment-error');
  },
  ventilation: async (steps) => {
    await steps.createDocument(/^Ventilation certificate/);
    await steps.captureTabs(['Ventilation'], 'empty');
    await steps.captureSheet('Add fan', 'fan-empty');
  },
};
