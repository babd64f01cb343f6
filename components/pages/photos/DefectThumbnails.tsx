import type { ReactElement } from 'react';
import type { Photo } from '@/domain/photos/schema';
import { PhotoTile } from './PhotoTile';
import { TileGrid } from './TileGrid';
import { useOpenPhoto } from './useOpenPhoto';

/** Small tiles of a finding's `photos`, for a list row. */
export function DefectThumbnails({ photos }: { photos: Photo[] }): ReactElement {
  const openPhoto = useOpenPhoto();

  return (
    <TileGrid phoneColumnCount={4} tabletColumnCount={8}>
      {photos.map((photo) => (
        <PhotoTile key={photo.id} photo={photo} onPress={openPhoto} />
      ))}
    </TileGrid>
  );
}
