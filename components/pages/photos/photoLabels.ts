import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { Document } from '@/domain/document/schema';
import { formatDefectLocation } from '@/domain/findings/defectLocation';
import { CAUSE_LABELS, type Defect } from '@/domain/findings/schema';

export function formatDefectName({ cause, description }: Defect): string {
  return (cause ? CAUSE_LABELS[cause] : description.trim()) || 'No description';
}

/** The result keeps its identity while a finding's text is typed. */
export const selectLocationsByDefectId = createSelector(
  [({ defects }: Document) => defects, ({ rooms }: Document) => rooms],
  (defects, rooms) =>
    Object.fromEntries(defects.map((defect) => [defect.id, formatDefectLocation(defect, rooms)])),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/**
 * Shared by every tile, so that a keystroke does not search the lists once for each photo.
 * `location` is that of the photo's finding, or else the name of its room.
 */
export const selectLabelsByPhotoId = createSelector(
  [
    ({ photos }: Document) => photos,
    ({ rooms }: Document) => rooms,
    ({ coverPhotoId }: Document) => coverPhotoId,
    selectLocationsByDefectId,
  ],
  (photos, rooms, coverPhotoId, locationsByDefectId) =>
    new Map(
      photos.map(({ id, roomId, defectId }, index) => [
        id,
        {
          name: `Photo ${index + 1}`,
          isCover: id === coverPhotoId,
          location: defectId
            ? locationsByDefectId[defectId]
            : rooms.find((room) => room.id === roomId)?.name,
        },
      ]),
    ),
);
