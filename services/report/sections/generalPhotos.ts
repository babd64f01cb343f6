import type { Document } from '@/domain/document/schema';
import { renderPhotoGrid } from '../html/photos';
import { renderSection, type Blocks } from '../html/section';

/** Prints the photos that the cover, the rooms and the defects do not. */
export function renderGeneralPhotos({ photos, coverPhotoId }: Document): Blocks {
  const generalPhotos = photos.filter(
    ({ id, roomId, defectId }) => id !== coverPhotoId && roomId === null && defectId === null,
  );
  return renderSection('Photographs', renderPhotoGrid(generalPhotos, coverPhotoId));
}
