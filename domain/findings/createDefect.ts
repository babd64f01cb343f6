import { isBlank } from '@/domain/format/text';
import type { Photo } from '@/domain/photos/schema';
import { GENERAL_LOCATION, type DefectLocation } from './defectLocation';
import type { Defect } from './schema';

export function createDefect(id: string, location: Partial<DefectLocation>): Defect {
  return {
    id,
    ...GENERAL_LOCATION,
    ...location,
    cause: null,
    description: '',
    action: '',
    severity: 'medium',
  };
}

/** Returns true when `defect` has no cause, no text and none of `photos`. */
export function isDefectEmpty(
  { id, cause, description, action }: Defect,
  photos: Photo[],
): boolean {
  return (
    cause === null &&
    isBlank(description) &&
    isBlank(action) &&
    !photos.some(({ defectId }) => defectId === id)
  );
}
