import type { Document } from '@/domain/document/schema';
import { formatDefectLocation } from '@/domain/findings/defectLocation';
import { CAUSE_LABELS, type Defect } from '@/domain/findings/schema';
import type { Photo } from '@/domain/photos/schema';

export function formatDefectName({ cause, description }: Defect): string {
  return (cause ? CAUSE_LABELS[cause] : description.trim()) || 'No description';
}

/** Returns the location of the photo's finding, or else the name of its room. */
export function formatPhotoLocation(
  { roomId, defectId }: Photo,
  { rooms, defects }: Document,
): string | undefined {
  const defect = defects.find(({ id }) => id === defectId);
  return defect ? formatDefectLocation(defect, rooms) : rooms.find(({ id }) => id === roomId)?.name;
}
