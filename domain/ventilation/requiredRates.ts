import type { AirflowReading, Fan, FanSystem, RoomKind } from './schema';

// The rates of Approved Document F, volume 1 (England, 2021), in l/s.

const EXTRACT_RATES_LPS: Record<RoomKind, { intermittent: number; continuous: number } | null> = {
  kitchenWithHood: { intermittent: 30, continuous: 13 },
  kitchen: { intermittent: 60, continuous: 13 },
  utility: { intermittent: 30, continuous: 8 },
  bathroom: { intermittent: 15, continuous: 8 },
  wc: { intermittent: 6, continuous: 6 },
  other: null,
};

const ONE_HABITABLE_ROOM_RATE_LPS = 13;
const RATE_PER_BEDROOM_LPS = 6;
const RATE_PER_M2_LPS = 0.3;

export function isContinuousSystem(system: FanSystem): boolean {
  return system !== 'intermittent';
}

/** Returns whether one unit of `system` can serve several rooms, through a terminal in each. */
export function isMultiRoomSystem(system: FanSystem): boolean {
  return system === 'centralExtract' || system === 'heatRecovery';
}

/** Returns whether the terminals of `fan` are listed by name, instead of being the fan itself. */
export function hasTerminalList({ system, airflowReadings }: Fan): boolean {
  return isMultiRoomSystem(system) || airflowReadings.length !== 1;
}

/** Returns the intermittent or boost rate, or null for a terminal that has no preset rate. */
export function getPresetRateLps(
  { roomKind, direction }: Pick<AirflowReading, 'roomKind' | 'direction'>,
  system: FanSystem,
): number | null {
  const rates = EXTRACT_RATES_LPS[roomKind];
  if (rates === null || direction === 'supply') return null;
  return isContinuousSystem(system) ? rates.continuous : rates.intermittent;
}

/** Returns the rate in l/s. A `bedroomCount` of 0 is a dwelling with one habitable room. */
export function calculateWholeDwellingRate({
  bedroomCount,
  floorAreaM2,
}: {
  bedroomCount: number;
  floorAreaM2: number;
}): number {
  const bedroomRateLps = ONE_HABITABLE_ROOM_RATE_LPS + RATE_PER_BEDROOM_LPS * bedroomCount;
  const areaRateThousandths = Math.round(RATE_PER_M2_LPS * floorAreaM2 * 1000);
  // Rounding up to the 0.01 l/s that a field holds keeps the result at or above the minimum.
  return Math.max(bedroomRateLps, Math.ceil(areaRateThousandths / 10) / 100);
}
