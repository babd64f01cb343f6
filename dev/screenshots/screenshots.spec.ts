import path from 'node:path';
import { test } from '@playwright/test';
import { openApp } from '@/dev/automation/appActions';
import {
  BACKUP_FLOWS,
  NEW_PHONE_FLOWS,
  OVERDUE_BACKUP_FLOWS,
  REFUSED_BACKUP_FLOWS,
} from './flows/backupFlows';
import { CERTIFICATE_FLOWS } from './flows/certificateFlows';
import { EMPTY_FLOWS } from './flows/emptyFlows';
import { FAULT_FLOWS } from './flows/faultFlows';
import { HOME_FLOWS } from './flows/homeFlows';
import { ISSUE_FLOWS } from './flows/issueFlows';
import { LONG_TEXT_FLOWS, PHOTO_LIMIT_FLOWS } from './flows/longTextFlows';
import { PLAN_FLOWS } from './flows/planFlows';
import { SETTINGS_FLOWS, SETUP_FLOWS } from './flows/settingsFlows';
import { SUBSCRIPTION_FLOWS, TRIAL_FLOWS } from './flows/subscriptionFlows';
import { SURVEY_FLOWS } from './flows/surveyFlows';
import { SYNC_CONFLICT_FLOWS, SYNC_FLOWS } from './flows/syncFlows';
import { createFlowSteps, type Flows } from './flowSteps';
import { createScreenshotWriter } from './screenshotWriter';

const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? 'test-results/screenshots';
const flowPattern = new RegExp(process.env.SCREENSHOT_FILTER ?? '');

/** A group seeds its scenario once. Each of its flows starts from a relaunch on that data. */
const GROUPS: Record<string, { scenarioName: string; flows: Flows }> = {
  documents: { scenarioName: 'sample-data', flows: { ...HOME_FLOWS, ...CERTIFICATE_FLOWS } },
  survey: { scenarioName: 'drafts', flows: SURVEY_FLOWS },
  plan: { scenarioName: 'drafts', flows: PLAN_FLOWS },
  issue: { scenarioName: 'drafts', flows: ISSUE_FLOWS },
  settings: { scenarioName: 'drafts', flows: SETTINGS_FLOWS },
  faults: { scenarioName: 'drafts', flows: FAULT_FLOWS },
  empty: { scenarioName: 'no-documents', flows: EMPTY_FLOWS },
  'long-text': { scenarioName: 'long-text', flows: LONG_TEXT_FLOWS },
  backup: { scenarioName: 'restore-older', flows: BACKUP_FLOWS },
  'new-phone': { scenarioName: 'restore-new-phone', flows: NEW_PHONE_FLOWS },
  'refused-backup': { scenarioName: 'restore-wrong-format', flows: REFUSED_BACKUP_FLOWS },
  'overdue-backup': { scenarioName: 'backup-overdue', flows: OVERDUE_BACKUP_FLOWS },
  trial: { scenarioName: 'trial-ending', flows: TRIAL_FLOWS },
  subscription: { scenarioName: 'purchase-restorable', flows: SUBSCRIPTION_FLOWS },
  sync: { scenarioName: 'sync-on', flows: SYNC_FLOWS },
  conflicts: { scenarioName: 'sync-conflicts', flows: SYNC_CONFLICT_FLOWS },
  'photo-limit': { scenarioName: 'photo-limit', flows: PHOTO_LIMIT_FLOWS },
  setup: { scenarioName: 'first-run', flows: SETUP_FLOWS },
};

for (const [groupName, { scenarioName, flows }] of Object.entries(GROUPS)) {
  const selectedFlows = Object.entries(flows).filter(([flowName]) =>
    flowPattern.test(`${groupName}/${flowName}`),
  );
  if (selectedFlows.length === 0) continue;

  test(groupName, async ({ page }) => {
    const writer = await createScreenshotWriter(page, outputDirectory);
    const steps = createFlowSteps(page, writer);
    const failures = [];
    await openApp(page, scenarioName);

    for (const [index, [flowName, runFlow]] of selectedFlows.entries()) {
      if (index > 0) await steps.relaunchApp(scenarioName);
      try {
        await runFlow(steps);
      } catch (error) {
        const fileName = `failed-${groupName}-${flowName}.png`;
        await page.screenshot({ path: path.join(outputDirectory, fileName) });
        failures.push(`${fileName}: ${error}`);
      }
    }

    const problems = [...writer.listProblems(), ...failures];
    if (problems.length > 0) throw new Error(problems.join('\n'));
  });
}
