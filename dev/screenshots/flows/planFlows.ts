import { measureWalls, selectTool } from '@/dev/automation/planActions';
import type { Flows, FlowSteps } from '../flowSteps';

const ELEMENT_NAMES = {
  wall: /^Wall A/,
  door: /^Door/,
  damp: /^Damp/,
  corner: /^Corner/,
  pin: /^Pin 1/,
};
const SCAN_FAILURES = ['camera-denied', 'too-hot', 'too-large', 'empty', 'failed'];

async function openPlanEditor(steps: FlowSteps): Promise<void> {
  await steps.openDocument('DS-0001', 'Rooms');
  await steps.pressButton('Draw/edit plan');
  await steps.pressButton(/^Living room/);
}

export const PLAN_FLOWS: Flows = {
  selection: async (steps) => {
    await openPlanEditor(steps);
    await steps.captureScreen('plan-editor-filled', { isMain: true });
    await steps.pressButton('Plan actions');
    await steps.captureScreen('plan-menu-open');
    await steps.captureSheet('Rename room', 'rename-room-open');
    await steps.captureSheet('Select from a list', 'plan-elements-open');
    for (const [kind, name] of Object.entries(ELEMENT_NAMES)) {
      await steps.pressButton('Select from a list');
      await steps.getControl('button', name).first().click();
      await steps.captureScreen(`plan-editor-${kind}-selected`, {
        isMain: kind === 'wall' || kind === 'door',
      });
      await selectTool(steps.page, 'Select');
    }
  },
  tools: async (steps) => {
    await openPlanEditor(steps);
    for (const toolName of ['Wall', 'Door', 'Window', 'Reading', 'Damp']) {
      await selectTool(steps.page, toolName);
      await steps.captureScreen(`plan-editor-${toolName.toLowerCase()}-tool`);
    }
    await steps.captureSheet('Choose wall', 'wall-picker-open');
  },
  projection: async (steps) => {
    await openPlanEditor(steps);
    await steps.pressButton(/^Wall B,/);
    await steps.captureSheet('Chimney breast', 'chimney-breast-open');
  },
  arrange: async (steps) => {
    await steps.openDocument('DS-0001', 'Rooms');
    await steps.pressButton('Arrange Ground floor');
    await steps.captureScreen('arrange-filled', { isMain: true });
    await steps.selectOption('Kitchen');
    await steps.captureScreen('arrange-selected');
  },
  scan: async (steps) => {
    await steps.openDocument('DS-0001', 'Rooms');
    await steps.pressButton('Scan room');
    await steps.captureText('Which room is this?', 'scanned-room-open');
    await steps.pressButton('Use the scan for');
    await steps.selectOption(/^Kitchen/);
    await steps.pressButton('Review plan');
    await steps.captureScreen('plan-editor-scanned');
    await steps.captureSheet('Save', 'replace-plan-open');
    // An unfinished scan would reopen with the document in the next flow.
    await steps.pressButton('Back');
    await steps.pressButton('Discard');
    await steps.selectTab('Rooms');
  },
  'scan-failures': async (steps) => {
    for (const failure of SCAN_FAILURES) {
      await steps.relaunchApp(`scan-${failure}`);
      await steps.openDocument('DS-0001', 'Rooms');
      await steps.captureSheet('Scan room', `scan-${failure}`);
    }
    await steps.relaunchApp('scan-unsupported');
    await steps.openDocument('CR-0001', 'Rooms');
    await steps.captureScreen('rooms-scan-unsupported');
  },
  markers: async (steps) => {
    const { page } = steps;
    await openPlanEditor(steps);
    await measureWalls(page);
    // The label takes no touches, so the tap reaches the marker on the canvas beneath it.
    await page.getByText('3', { exact: true }).filter({ visible: true }).tap({ force: true });
    await steps.captureText('Pin 3', 'pin-open');
    await steps.pressButton('Remove pin');
    await selectTool(page, 'Reading');
    await steps.captureSheet('Add in centre', 'place-reading-open');
  },
};
