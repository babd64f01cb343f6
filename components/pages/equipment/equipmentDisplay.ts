import { sortBy, upperFirst } from 'es-toolkit';
import type { IconName } from '@/components/common/Icon';
import { needsCalibration } from '@/domain/equipment/equipmentForm';
import { formatEquipmentName } from '@/domain/equipment/formatEquipmentName';
import type { Equipment, EquipmentKind } from '@/domain/equipment/schema';
import { formatShortDate } from '@/domain/format/dates';
import { joinParts, preventLineBreaks } from '@/domain/format/text';

export const EQUIPMENT_ICONS: Record<EquipmentKind, IconName> = {
  dampMeter: 'gauge',
  fan: 'fan',
  anemometer: 'weather-windy',
  other: 'thermometer',
};

/** Returns, for example, "Serial 40417 · calibrated 3 Jun 2026". */
export function describeEquipment({ kind, serial, calibrationDate }: Equipment): string {
  const calibration = calibrationDate
    ? `calibrated ${preventLineBreaks(formatShortDate(calibrationDate))}`
    : 'no calibration date';
  return upperFirst(
    joinParts([serial && `Serial ${serial}`, needsCalibration(kind) && calibration], ' · '),
  );
}

export function sortEquipment(items: Equipment[]): Equipment[] {
  return sortBy(items, [(item) => formatEquipmentName(item).toLowerCase(), 'serial']);
}
