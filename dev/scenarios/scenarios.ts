import { BACKUP_SCENARIOS } from './backupScenarios';
import { DEVICE_SCENARIOS } from './deviceScenarios';
import { SCAN_SCENARIOS } from './scanScenarios';
import type { Scenario } from './scenario';
import { STATE_SCENARIOS } from './stateScenarios';
import { SUBSCRIPTION_SCENARIOS } from './subscriptionScenarios';
import { SYNC_SCENARIOS } from './syncScenarios';

export const SCENARIOS: Scenario[] = [
  ...DEVICE_SCENARIOS,
  ...STATE_SCENARIOS,
  ...SCAN_SCENARIOS,
  ...BACKUP_SCENARIOS,
  ...SUBSCRIPTION_SCENARIOS,
  ...SYNC_SCENARIOS,
];

export function findScenario(scenarioName: string): Scenario {
  if (scenarioName === '') throw new Error('Choose a value for the scenario parameter.');
  const scenario = SCENARIOS.find(({ name }) => name === scenarioName);
  if (!scenario) throw new Error(`No scenario has the name "${scenarioName}".`);
  return scenario;
}
