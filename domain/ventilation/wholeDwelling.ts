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

/** `measuredLps` is the sum of the background rates, or null while one of them is blank. */
export interface WholeDwellingTest extends AirflowTest {
  direction: AirflowDirection;
}

/**
 * Returns one test for each direction that has a continuous terminal. Supply and extract are the
 * same air, so each total must reach the rate and the two are never added together.
 */
export function listWholeDwellingTests({
  fans,
  ventilation,
}: {
  fans: Fan[];
  ventilation: Pick<Ventilation, 'wholeDwellingRateLps'>;
}): WholeDwellingTest[] {
  const readings = fans
    .filter(({ system }) => isContinuousSystem(system))
    .flatMap(({ airflowReadings }) => airflowReadings);

  return listKeys(AIRFLOW_DIRECTION_LABELS).flatMap((direction) => {
    const ratesLps = readings
      .filter((reading) => reading.direction === direction)
      .map(({ backgroundLps }) => backgroundLps);
    if (ratesLps.length === 0) return [];
    return {
      direction,
      measuredLps: ratesLps.every((rateLps) => rateLps !== null) ? sum(ratesLps) : null,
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
  if (rateLps !== null && rateLps !== getPresetWholeDwellingRate(ventilation))
    return changedVentilation;
  return {
    ...changedVentilation,
    wholeDwellingRateLps: getPresetWholeDwellingRate(changedVentilation),
  };
}
