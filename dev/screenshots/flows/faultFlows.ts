import { chooseFiles } from '@/dev/automation/appActions';
import { createPhotoFile } from '@/dev/automation/createPhotoFile';
import type { Flows, FlowSteps } from '../flowSteps';

/** Captures each screen that waits for a read, on a scenario that delays or fails the read. */
async function captureReads(steps: FlowSteps, state: string): Promise<void> {
  await steps.pressButton(/DS-0001/);
  await steps.captureScreen(`editor-${state}`);
  await steps.pressButton('Back');
  await steps.captureTabs(['Equipment'], state);
  await steps.openSetting(/^Saved phrases/);
  await steps.captureScreen(`phrases-${state}`);
  await steps.pressButton('Back');
  await steps.pressButton('Price list');
  await steps.captureScreen(`price-list-${state}`);
  await steps.pressButton('Back');
  await steps.pressButton('Wording and terms');
  await steps.pressButton(/^Damp survey/);
  await steps.captureScreen(`template-editor-${state}`);
}

export const FAULT_FLOWS: Flows = {
  saving: async (steps) => {
    await steps.relaunchApp('database-full');
    await steps.openDocument('DS-0001');
    await steps.fillFields({ Town: 'Selby' });
    await steps.pressButton('Save');
    await steps.captureText('aren’t saved yet', 'editor-save-error');
  },
  launch: async (steps) => {
    await steps.relaunchApp('database-corrupt');
    await steps.captureScreen('launch-error');
    await steps.relaunchApp('render-error');
    await steps.openSetting(/^Subscription/);
    await steps.captureText('couldn’t be shown', 'app-error');
  },
  loading: async (steps) => {
    await steps.relaunchApp('list-pending');
    await steps.captureScreen('documents-loading');
    await steps.relaunchApp('read-pending');
    await captureReads(steps, 'loading');
  },
  reads: async (steps) => {
    await steps.relaunchApp('list-failure');
    await steps.captureText('Try again', 'documents-error');
    await steps.relaunchApp('read-failure');
    await captureReads(steps, 'error');
  },
  denied: async (steps) => {
    await steps.relaunchApp('permission-denied');
    await steps.openDocument('DS-0001');
    await steps.pressButton('Use my location');
    await steps.captureText('Location off', 'property-denied');
    await steps.selectTab('Photos');
    await steps.pressButton('Take photo');
    await steps.captureText('Camera access is off', 'photos-camera-denied');
    await steps.pressButton('From library');
    await steps.captureText('access are off', 'photos-denied');
  },
  printing: async (steps) => {
    for (const [scenarioName, text, name] of [
      ['print-timeout', 'Making the PDF', 'preview-loading'],
      ['disk-full', 'Try again', 'preview-error'],
    ]) {
      await steps.relaunchApp(scenarioName);
      await steps.openDocument('VC-0001');
      await steps.pressButton('Preview PDF');
      await steps.captureText(text, name);
    }
  },
  'photo-import': async (steps) => {
    for (const [scenarioName, text, name] of [
      ['disk-full', 'Try again', 'photo-import-error'],
      ['slow-device', 'Photo 1 of 1', 'photo-import-loading'],
    ]) {
      await steps.relaunchApp(scenarioName);
      await steps.openDocument('VC-0001', 'Photos');
      await chooseFiles(steps.getControl('button', 'From library'), await createPhotoFile());
      await steps.captureText(text, name);
    }
  },

  location: async (steps) => {
    await steps.relaunchApp('no-signal');
    await steps.createDocument(/^Damp survey/);
    await steps.pressButton('Use my location');
    await steps.captureText('needs signal', 'property-no-signal');
    await steps.fillFields({ Postcode: 'YO10', Town: 'York' });
    await steps.captureScreen('property-error');
  },
  recovery: async (steps) => {
    await steps.openDocument('DC-0001', 'Photos');
    await chooseFiles(steps.getControl('button', 'From library'), await createPhotoFile());
    await steps.getControl('button', 'Photo 1').waitFor();
    await steps.relaunchApp('drafts');
    await steps.captureText('Unfinished draft recovered', 'documents-recovered', { isMain: true });
  },
};
