import type { Page } from '@playwright/test';
import { openApp } from '@/dev/automation/appActions';
import {
  createControlSteps,
  type ControlName,
  type ControlSteps,
} from '@/dev/automation/controlSteps';
import { SEEDED_NAME_KEY } from '@/dev/scenarios/scenario';
import type { CaptureOptions, ScreenshotWriter } from './screenshotWriter';

export interface FlowSteps extends ControlSteps {
  page: Page;
  captureScreen: ScreenshotWriter['captureScreen'];
  /** Presses a button, captures the sheet that it opens, and closes the sheet. */
  captureSheet(buttonName: ControlName, name: string, options?: CaptureOptions): Promise<void>;
  /** Presses a button, captures the screen that it pushes, and goes back. */
  captureRoute(buttonName: ControlName, name: string, options?: CaptureOptions): Promise<void>;
  /** Captures each tab as `<tab>-<state>`. */
  captureTabs(tabNames: string[], state: string, options?: CaptureOptions): Promise<void>;
  /** Waits until `text` is on screen, then captures. */
  captureText(text: ControlName, name: string, options?: CaptureOptions): Promise<void>;
  openDocument(reference: string, tabName?: string): Promise<void>;
  createDocument(typeName: RegExp): Promise<void>;
  openSetting(rowName: RegExp): Promise<void>;
  /** Relaunches with the adapters of a scenario, but keeps the present data instead of seeding. */
  relaunchApp(scenarioName: string): Promise<void>;
}

export type Flows = Record<string, (steps: FlowSteps) => Promise<void>>;

export function createFlowSteps(page: Page, { captureScreen }: ScreenshotWriter): FlowSteps {
  const steps = createControlSteps(page);
  const { getControl, pressButton } = steps;

  /** A press during the transition would make Playwright scroll the pager sideways. */
  async function selectTab(name: ControlName): Promise<void> {
    await steps.selectTab(name);
    await page.evaluate(() => window.pageTools.waitUntilStable());
  }

  return {
    ...steps,
    page,
    captureScreen,
    selectTab,
    async fillFields(textsByLabel) {
      // Focusing a field in a sheet that is still opening would scroll the whole sheet.
      await page.evaluate(() => window.pageTools.waitUntilStable());
      await steps.fillFields(textsByLabel);
    },
    async captureSheet(buttonName, name, options) {
      await pressButton(buttonName);
      await getControl('button', 'Close').waitFor();
      await captureScreen(name, options);
      await pressButton('Close');
    },
    async captureRoute(buttonName, name, options) {
      await pressButton(buttonName);
      await getControl('progressbar', 'Loading').waitFor({ state: 'hidden' });
      await captureScreen(name, options);
      await pressButton('Back');
    },
    async captureTabs(tabNames, state, options) {
      for (const tabName of tabNames) {
        await selectTab(tabName);
        await captureScreen(`${tabName.toLowerCase()}-${state}`, options);
      }
    },
    async captureText(text, name, options) {
      await page.getByText(text).filter({ visible: true }).first().waitFor();
      await captureScreen(name, options);
    },
    async openDocument(reference, tabName = 'Property') {
      await getControl('searchbox', 'Search').fill(reference);
      await pressButton(new RegExp(`${reference}(?!-R)`));
      await selectTab(tabName);
    },
    async createDocument(typeName) {
      await pressButton('New');
      await pressButton(typeName);
    },
    async openSetting(rowName) {
      await selectTab('Settings');
      await pressButton(rowName);
    },
    async relaunchApp(scenarioName) {
      await page.evaluate(
        ([key, value]) => localStorage.setItem(key, value),
        [SEEDED_NAME_KEY, scenarioName],
      );
      await openApp(page, scenarioName);
    },
  };
}
