import { isEqual } from 'es-toolkit';
import { isBlank } from '@/domain/format/text';
import { DEFAULT_WME_THRESHOLDS } from '@/domain/moisture/bands';
import type { Thresholds } from '@/domain/moisture/schema';
import type { Equipment, EquipmentKind } from './schema';

/** Thresholds as they are being typed, when either may be blank. */
export type ThresholdValues = Record<keyof Thresholds, number | null>;

export interface EquipmentValues extends Omit<Equipment, 'wmeThresholds' | 'relativeThresholds'> {
  wmeThresholds: ThresholdValues;
  relativeThresholds: ThresholdValues;
}

const BLANK_THRESHOLDS: ThresholdValues = { atRiskFrom: null, wetFrom: null };

export const RELATIVE_THRESHOLD_PRESETS: { label: string; thresholds: ThresholdValues }[] = [
  { label: 'None', thresholds: BLANK_THRESHOLDS },
  { label: 'Protimeter style', thresholds: { atRiskFrom: 170, wetFrom: 200 } },
  { label: 'Tramex style', thresholds: { atRiskFrom: 36, wetFrom: 52 } },
];

export function createEquipment(id: string, kind: EquipmentKind): Equipment {
  return {
    id,
    kind,
    make: '',
    model: '',
    serial: '',
    calibrationDate: null,
    calibrationCertRef: '',
    wmeThresholds: null,
    relativeThresholds: null,
    archived: false,
  };
}

export function needsCalibration(kind: EquipmentKind): boolean {
  return kind !== 'fan';
}

export function convertToFormValues(equipment: Equipment): EquipmentValues {
  return {
    ...equipment,
    wmeThresholds: equipment.wmeThresholds ?? DEFAULT_WME_THRESHOLDS,
    relativeThresholds: equipment.relativeThresholds ?? BLANK_THRESHOLDS,
  };
}

function convertToThresholds({ atRiskFrom, wetFrom }: ThresholdValues): Thresholds | null {
  return atRiskFrom === null || wetFrom === null ? null : { atRiskFrom, wetFrom };
}

/** Trims the text of `values` and clears the fields that its kind doesn't have. */
export function convertToEquipment(values: EquipmentValues): Equipment {
  const isMeter = values.kind === 'dampMeter';
  const isCalibrated = needsCalibration(values.kind);

  return {
    ...values,
    make: values.make.trim(),
    model: values.model.trim(),
    serial: values.serial.trim(),
    calibrationDate: isCalibrated ? values.calibrationDate : null,
    calibrationCertRef: isCalibrated ? values.calibrationCertRef.trim() : '',
    wmeThresholds: isMeter ? convertToThresholds(values.wmeThresholds) : null,
    relativeThresholds: isMeter ? convertToThresholds(values.relativeThresholds) : null,
  };
}

export function getEquipmentNameError({ make, model }: EquipmentValues): string | null {
  return isBlank(make) && isBlank(model) ? 'Enter the make or the model' : null;
}

/** Both thresholds are blank, or the wet one is the higher. */
export function getThresholdsError({ atRiskFrom, wetFrom }: ThresholdValues): string | null {
  if (atRiskFrom === null && wetFrom === null) return null;
  if (atRiskFrom === null || wetFrom === null) return 'Enter both thresholds';
  return wetFrom > atRiskFrom ? null : `Enter more than ${atRiskFrom}`;
}

/** Compares everything that the form shows, which excludes `archived`. */
export function hasSameDetails(first: Equipment, second: Equipment): boolean {
  return isEqual(
    convertToFormValues(first),
    convertToFormValues({ ...second, archived: first.archived }),
  );
}
