import type { Flows } from '../flowSteps';

export const CERTIFICATE_FLOWS: Flows = {
  treatments: async (steps) => {
    await steps.openDocument('DC-0023-R2', 'Treatments');
    await steps.captureScreen('treatments-filled', { isMain: true, isScrolled: true });
    await steps.captureSheet(/^Hall, gable wall/, 'treatment-filled');
  },
  'issued-treatments': async (steps) => {
    await steps.openDocument('DC-0023-R1', 'Treatments');
    await steps.captureScreen('treatments-read-only', { isScrolled: true });
    await steps.captureTabs(['Rooms', 'Readings'], 'read-only-empty');
  },
  ventilation: async (steps) => {
    await steps.openDocument('VC-0017', 'Ventilation');
    await steps.captureScreen('ventilation-filled', { isMain: true, isScrolled: true });
    await steps.pressButton(/^Loft/);
    await steps.captureSheet('System', 'fan-system-open');
    await steps.captureSheet('From Equipment', 'equipment-picker-fans');
    await steps.pressButton('Close');
    await steps.captureSheet(/^Loft/, 'fan-filled', { isMain: true });
  },
};
