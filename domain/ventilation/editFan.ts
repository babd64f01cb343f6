import { round } from 'es-toolkit';
import { AIRFLOW_DECIMAL_PLACES, convertFromLps, convertToLps } from './airflowUnits';
import { getPresetRateLps, isMultiRoomSystem } from './requiredRates';
import type {
  AirflowDirection,
  AirflowReading,
  AirflowUnit,
  Fan,
  FanSystem,
  VentilationPurpose,
} from './schema';

/** Returns a terminal with no required rate, so that it cannot pass against the wrong room's. */
export function createTerminal(
  id: string,
  inputUnit: AirflowUnit = 'lps',
  direction: AirflowDirection = 'extract',
): AirflowReading {
  return {
    id,
    location: '',
    roomKind: 'other',
    direction,
    requiredLps: null,
    measuredLps: null,
    backgroundLps: null,
    inputUnit,
  };
}

/** The install type, the unit of measurement and a single-room system follow `previous`. */
export function createFan(
  createId: () => string,
  purpose: VentilationPurpose,
  previous?: Fan,
): Fan {
  return {
    id: createId(),
    roomId: null,
    equipmentId: null,
    make: '',
    model: '',
    location: '',
    installType: previous?.installType ?? (purpose === 'installation' ? 'new' : 'inspection'),
    system: previous && !isMultiRoomSystem(previous.system) ? previous.system : 'intermittent',
    airflowReadings: [createTerminal(createId(), previous?.airflowReadings[0]?.inputUnit)],
  };
}

function hasTypedRate(terminal: AirflowReading, system: FanSystem): boolean {
  return (
    terminal.requiredLps !== null && terminal.requiredLps !== getPresetRateLps(terminal, system)
  );
}

/** Fills in the preset rate of the new room or direction, unless the user typed a rate. */
export function changeTerminalRoom(
  terminal: AirflowReading,
  changes: Partial<Pick<AirflowReading, 'roomKind' | 'direction'>>,
  system: FanSystem,
): AirflowReading {
  const changedTerminal = { ...terminal, ...changes };
  if (hasTypedRate(terminal, system)) return changedTerminal;
  return { ...changedTerminal, requiredLps: getPresetRateLps(changedTerminal, system) };
}

/** Fills in the preset rates of `system`, except where the user typed a rate. */
export function changeFanSystem(fan: Fan, system: FanSystem): Fan {
  const airflowReadings = fan.airflowReadings.map((terminal) =>
    hasTypedRate(terminal, fan.system)
      ? terminal
      : { ...terminal, requiredLps: getPresetRateLps(terminal, system) },
  );
  return { ...fan, system, airflowReadings };
}

/** Keeps the digits that were read off the instrument, and takes them to be in `inputUnit`. */
export function changeInputUnit(terminal: AirflowReading, inputUnit: AirflowUnit): AirflowReading {
  function reinterpretRate(rateLps: number | null): number | null {
    if (rateLps === null) return null;
    const typedRate = round(convertFromLps(rateLps, terminal.inputUnit), AIRFLOW_DECIMAL_PLACES);
    return convertToLps(typedRate, inputUnit);
  }

  return {
    ...terminal,
    inputUnit,
    measuredLps: reinterpretRate(terminal.measuredLps),
    backgroundLps: reinterpretRate(terminal.backgroundLps),
  };
}
