import { listKeys } from '@/domain/primitives';
import { SEVERITY_LABELS, type Defect, type Severity } from './schema';

export const DESCENDING_SEVERITIES = listKeys(SEVERITY_LABELS).reverse();

export interface SeverityGroup {
  severity: Severity;
  defects: Defect[];
}

/** Returns one group per severity, most severe first, including the empty groups. */
export function groupDefectsBySeverity(defects: Defect[]): SeverityGroup[] {
  return DESCENDING_SEVERITIES.map((severity) => ({
    severity,
    defects: defects.filter((defect) => defect.severity === severity),
  }));
}

/** Returns `defects` most severe first. Those of equal severity keep their order. */
export function sortDefectsBySeverity(defects: Defect[]): Defect[] {
  return groupDefectsBySeverity(defects).flatMap((group) => group.defects);
}
