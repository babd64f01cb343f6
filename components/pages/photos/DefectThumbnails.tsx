import type { ReactElement } from 'react';
import { useDocument } from '@/components/pages/editor/useDocument';
import { PhotoTile } from './PhotoTile';
import { TileGrid } from './TileGrid';
import { useOpenPhoto } from './useOpenPhoto';

/** Small tiles of the photos of `defectId`, for a list row. */
export function DefectThumbnails({ defectId }: { defectId: string }): ReactElement | null {
  const photos = useDocument((document) =>
    document.photos.filter((photo) => photo.defectId === defectId),
  );
  const openPhoto = useOpenPhoto();

  if (photos.length === 0) return null;
  return (
    <TileGrid phoneColumnCount={4} tabletColumnCount={8}>
      {photos.map((photo) => (
        <PhotoTile key={photo.id} photo={photo} onPress={openPhoto} />
      ))}
    </TileGrid>
  );
}
