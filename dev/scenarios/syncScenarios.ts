import type { Scenario } from './scenario';

export const SYNC_SCENARIOS: Scenario[] = [];
