import { sum } from 'es-toolkit';
import { listKeys } from '@/domain/primitives';
import { calculateWholeDwellingRate, isContinuousSystem } from './requiredRates';
import type { AirflowTest } from './results';
import {
  AIRFLOW_DIRECTION_LABELS,
  type AirflowDirection,
  type Fan,
  type Ventilation,
} from './schema';

/** `measuredLps` is the sum of the background rates, or null while one of them is missing. */
export interface WholeDwellingTest extends AirflowTest {
  direction: AirflowDirection;
}

/**
 * Returns one test for each direction that has a continuous terminal, and both for heat recovery.
 * Supply and extract are the same air, so each total must reach the rate and they are never added.
 */
export function listWholeDwellingTests({
  fans,
  ventilation,
}: {
  fans: Fan[];
  ventilation: Pick<Ventilation, 'wholeDwellingRateLps'>;
}): WholeDwellingTest[] {
  const hasHeatRecovery = fans.some(({ system }) => system === 'heatRecovery');
  const readings = fans
    .filter(({ system }) => isContinuousSystem(system))
    .flatMap(({ airflowReadings }) => airflowReadings);

  return listKeys(AIRFLOW_DIRECTION_LABELS).flatMap((direction) => {
    const ratesLps = readings
      .filter((reading) => reading.direction === direction)
      .map(({ backgroundLps }) => backgroundLps);
    if (ratesLps.length === 0 && !hasHeatRecovery) return [];
    const isMeasured = ratesLps.length > 0 && ratesLps.every((rateLps) => rateLps !== null);
    return {
      direction,
      measuredLps: isMeasured ? sum(ratesLps) : null,
      requiredLps: ventilation.wholeDwellingRateLps,
    };
  });
}

type DwellingSize = Pick<Ventilation, 'bedroomCount' | 'floorAreaM2'>;

/** Returns null until both values are known, because either one alone can understate the rate. */
export function getPresetWholeDwellingRate({
  bedroomCount,
  floorAreaM2,
}: DwellingSize): number | null {
  if (bedroomCount === null || floorAreaM2 === null) return null;
  return calculateWholeDwellingRate({ bedroomCount, floorAreaM2 });
}

/** Fills in the preset rate of the new size, unless the user typed a rate. */
export function changeDwellingSize(
  ventilation: Ventilation,
  changes: Partial<DwellingSize>,
): Ventilation {
  const changedVentilation = { ...ventilation, ...changes };
  const rateLps = ventilation.wholeDwellingRateLps;
  if (rateLps !== null && rateLps !== getPresetWholeDwellingRate(ventilation)) {
    return changedVentilation;
  }
  return {
    ...changedVentilation,
    wholeDwellingRateLps: getPresetWholeDwellingRate(changedVentilation),
  };
}
