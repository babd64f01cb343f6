import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { LIMITS } from '@/constants/limits';
import { ImageSourceButtons } from './ImageSourceButtons';
import { PhotoImportSheet } from './PhotoImportSheet';
import { PhotoLimitBanner } from './PhotoLimitBanner';
import { PhotoTile } from './PhotoTile';
import { TileGrid } from './TileGrid';
import { useOpenPhoto } from './useOpenPhoto';
import { usePhotoImport } from './usePhotoImport';

export function PhotosTab(): ReactElement {
  const photos = useDocument((document) => document.photos);
  const isReadOnly = useIsReadOnly();
  const openPhoto = useOpenPhoto();
  const { state, isDocumentFull, pickOptions, importImages } = usePhotoImport(null, null);

  return (
    <>
      <ScrollContent>
        {!isReadOnly && isDocumentFull && <PhotoLimitBanner />}
        {!isReadOnly && !isDocumentFull && (
          <ImageSourceButtons {...pickOptions} onPicked={importImages} />
        )}
        {photos.length === 0 ? (
          <EmptyState
            icon="camera-outline"
            title={isReadOnly ? 'No photos' : 'No photos yet'}
            message={
              isReadOnly
                ? undefined
                : 'Photograph what you find. Each photo prints in the PDF with its caption, arrows and circles.'
            }
          />
        ) : (
          <Card
            title="Photos"
            action={
              <AppText variant="detail" color="textSecondary">
                {isReadOnly ? photos.length : `${photos.length} of ${LIMITS.photoCount}`}
              </AppText>
            }
          >
            <TileGrid phoneColumnCount={2} tabletColumnCount={3}>
              {photos.map((photo) => (
                <PhotoTile key={photo.id} photo={photo} hasDetails onPress={openPhoto} />
              ))}
            </TileGrid>
          </Card>
        )}
      </ScrollContent>
      <PhotoImportSheet state={state} />
    </>
  );
}
