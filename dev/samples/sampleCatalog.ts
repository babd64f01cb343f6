import type { PriceItem } from '@/domain/costs/schema';
import { createEquipment } from '@/domain/equipment/equipmentForm';
import type { Equipment } from '@/domain/equipment/schema';
import { getCalendarDate } from '@/domain/format/dates';
import { subMonths } from 'date-fns';

export function buildSampleEquipment(currentTime: Date): Equipment[] {
  const getEarlierDate = (monthCount: number): string =>
    getCalendarDate(subMonths(currentTime, monthCount));
  return [
    {
      ...createEquipment('pin-meter', 'dampMeter'),
      make: 'Example',
      model: 'Pin meter P200',
      serial: '40417',
      calibrationDate: getEarlierDate(7),
      calibrationCertRef: 'CAL-4410',
      relativeThresholds: { atRiskFrom: 170, wetFrom: 200 },
    },
    {
      ...createEquipment('overdue-meter', 'dampMeter'),
      make: 'Example',
      model: 'Scanner S5',
      serial: '18062',
      calibrationDate: getEarlierDate(15),
      calibrationCertRef: 'CAL-2987',
    },
    {
      ...createEquipment('anemometer', 'anemometer'),
      make: 'Example',
      model: 'Vane anemometer with hood',
      serial: '77120',
      calibrationDate: getEarlierDate(4),
      calibrationCertRef: 'CAL-5521',
    },
    { ...createEquipment('fan', 'fan'), make: 'Example', model: 'Axial 100' },
  ];
}

function buildPriceItem(
  id: string,
  description: string,
  unit: string,
  unitPricePence: number,
): PriceItem {
  return { id, description, unit, unitPricePence, vatApplies: true };
}

export const PRICE_ITEMS = {
  lowerPath: buildPriceItem('lower-path', 'Lower the path and form a gravel margin', 'm', 6000),
  replaster: buildPriceItem('replaster', 'Remove plaster and replaster in lime', 'm²', 8500),
  injection: buildPriceItem('injection', 'Inject a chemical damp-proof course', 'm', 4800),
  membrane: buildPriceItem('membrane', 'Fit a meshed membrane and replaster', 'm²', 9500),
  skirting: buildPriceItem('skirting', 'Replace skirting in treated timber', 'm', 2800),
  fan: buildPriceItem('fan', 'Supply and fit an extractor fan', '', 34000),
  mould: buildPriceItem('mould', 'Clean and treat mould', '', 9000),
  gutter: buildPriceItem('gutter', 'Clear the gutter and reseal the outlet', '', 12000),
  permit: { ...buildPriceItem('permit', 'Skip permit', '', 4500), vatApplies: false },
};
