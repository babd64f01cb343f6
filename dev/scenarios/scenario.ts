import type { Services } from '@/services/createServices';
import type { DeviceAdapters } from '@/services/device/deviceAdapters';

/** The storage key for the name of the scenario whose data the database holds. */
export const SEEDED_NAME_KEY = 'dev.seededScenarioName';

/** A named starting state. It runs on a separate database and directory. */
export interface Scenario {
  /** Kebab-case value of the `?scenario=` parameter. */
  name: string;
  description: string;
  /** Returns the adapters that replace those of `device`. Runs on every launch. */
  overrideAdapters?(device: DeviceAdapters): Partial<DeviceAdapters>;
  /**
   * Fills the empty database on the scenario's first launch. `services` uses `device`, which has no
   * overrides, so a simulated fault or an expired trial cannot block it.
   */
  seedData?(services: Services, device: DeviceAdapters): Promise<unknown>;
}
