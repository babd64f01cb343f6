import { addMonths, isAfter, parseISO } from 'date-fns';
import type { Equipment } from './schema';

const CALIBRATION_VALIDITY_MONTHS = 12;

/** Returns true when `calibrationDate` is more than 12 months before `date` (`YYYY-MM-DD`). */
export function isCalibrationOverdue({ calibrationDate }: Equipment, date: string): boolean {
  if (calibrationDate === null) return false;
  return isAfter(parseISO(date), addMonths(parseISO(calibrationDate), CALIBRATION_VALIDITY_MONTHS));
}
