import type { Scenario } from './scenario';

export const SUBSCRIPTION_SCENARIOS: Scenario[] = [];
