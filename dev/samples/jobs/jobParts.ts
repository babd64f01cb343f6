import type { CostLine, PriceItem } from '@/domain/costs/schema';
import type { Defect } from '@/domain/findings/schema';
import type { Reading } from '@/domain/moisture/schema';
import type { Marker, Opening, Placement, Plan } from '@/domain/plan/schema';
import { createPolygonPlan, createRectanglePlan } from '@/domain/plan/shapes';
import { getPresetRateLps } from '@/domain/ventilation/requiredRates';
import type { AirflowReading, Fan } from '@/domain/ventilation/schema';

const TAKEN_AT = '2027-01-08T09:30:00.000Z';

export function buildRectangle(widthM: number, lengthM: number, features: Partial<Plan>): Plan {
  return { ...createRectanglePlan({ widthM, lengthM }), ...features };
}

/** `corners` is a clockwise list in the format of an SVG polygon: "0,0 4,0 4,3". */
export function buildPolygon(corners: string, features: Partial<Plan>): Plan {
  const points = corners.split(' ').map((corner) => corner.split(',').map(Number));
  return { ...createPolygonPlan(points.map(([x, y]) => ({ x, y }))), ...features };
}

export function buildPlacement(x: number, y: number): Placement {
  return { x, y, rotationDeg: 0 };
}

export function buildDoor(
  wallIndex: number,
  offset: number,
  hinge: 'start' | 'end' = 'start',
): Opening {
  return { type: 'door', wallIndex, offset, width: 0.76, swing: { hinge, side: 'right' } };
}

export function buildWindow(wallIndex: number, offset: number, width: number): Opening {
  return { type: 'window', wallIndex, offset, width };
}

/** Returns the marker of the readings that `buildReadings` made for `locationId`. */
export function buildMarker(locationId: string, x: number, y: number): Marker {
  return { kind: 'reading', x, y, label: '', readingIds: [`${locationId}-0`] };
}

export function buildReadings(
  locationId: string,
  details: Pick<Reading, 'roomId' | 'location'> & Partial<Reading>,
  valuesByHeightMm: Record<number, number>,
): Reading[] {
  return Object.entries(valuesByHeightMm).map(([heightMm, value], index) => ({
    id: `${locationId}-${index}`,
    equipmentId: null,
    scale: 'percentWME',
    material: 'Plaster',
    takenAt: TAKEN_AT,
    heightMm: Number(heightMm),
    value,
    ...details,
  }));
}

export function buildDefect(
  fields: Pick<Defect, 'id' | 'severity' | 'description' | 'action'> & Partial<Defect>,
): Defect {
  return { roomId: null, exteriorElement: null, cause: null, ...fields };
}

export function buildCostLine(priceItem: PriceItem, quantity: number): CostLine {
  return { ...priceItem, quantityThousandths: Math.round(quantity * 1000) };
}

/** Gives each of `terminals` the preset required rate for its room. */
export function buildFan(
  fields: Pick<Fan, 'id' | 'location' | 'model'> & Partial<Fan>,
  terminals: (Pick<AirflowReading, 'roomKind' | 'measuredLps'> & Partial<AirflowReading>)[],
): Fan {
  const { system = 'intermittent' } = fields;
  const airflowReadings = terminals.map(
    ({ direction = 'extract', ...terminal }, index): AirflowReading => ({
      id: `${fields.id}-${index}`,
      location: '',
      direction,
      requiredLps: getPresetRateLps({ ...terminal, direction }, system),
      backgroundLps: null,
      inputUnit: 'lps',
      ...terminal,
    }),
  );
  return {
    roomId: null,
    equipmentId: null,
    make: 'Example',
    installType: 'inspection',
    system,
    airflowReadings,
    ...fields,
  };
}
