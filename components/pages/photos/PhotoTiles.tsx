import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Sheet } from '@/components/common/Sheet';
import { Touchable } from '@/components/common/Touchable';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { useColors } from '@/components/theme/useColors';
import { MAX_BAR_FONT_SCALE, RADII, SPACING } from '@/constants/theme';
import type { PickedImage } from '@/services/device/imagePicker';
import { ImageSourceButtons } from './ImageSourceButtons';
import { PhotoImportSheet } from './PhotoImportSheet';
import { PhotoLimitBanner } from './PhotoLimitBanner';
import { PhotoTile } from './PhotoTile';
import { TileGrid } from './TileGrid';
import { useOpenPhoto } from './useOpenPhoto';
import { usePhotoImport } from './usePhotoImport';

interface PhotoTilesProps {
  roomId?: string | null;
  defectId?: string | null;
}

/**
 * Shows the photos of `defectId`, or without it the photos of `roomId` that belong to no finding, as
 * the PDF groups them. A new photo gets both links.
 */
export function PhotoTiles({
  roomId = null,
  defectId = null,
}: PhotoTilesProps): ReactElement | null {
  const colors = useColors();
  const photos = useDocument((document) =>
    document.photos.filter(
      (photo) => photo.defectId === defectId && (defectId !== null || photo.roomId === roomId),
    ),
  );
  const isReadOnly = useIsReadOnly();
  const openPhoto = useOpenPhoto();
  const { state, isDocumentFull, pickOptions, importImages } = usePhotoImport(roomId, defectId);
  const [isChoosingSource, setIsChoosingSource] = useState(false);

  function addPhotos(images: PickedImage[]): Promise<void> {
    setIsChoosingSource(false);
    return importImages(images);
  }

  if (isReadOnly && photos.length === 0) return null;
  return (
    <>
      <TileGrid phoneColumnCount={3} tabletColumnCount={5}>
        {photos.map((photo) => (
          <PhotoTile key={photo.id} photo={photo} onPress={openPhoto} />
        ))}
        {!isReadOnly && (
          <Touchable
            aria-label="Add photo"
            onPress={() => setIsChoosingSource(true)}
            style={[styles.addTile, { backgroundColor: colors.accentContainer }]}
          >
            <Icon name="camera-plus-outline" color="accent" />
            <AppText
              variant="captionStrong"
              color="accent"
              align="center"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              Add photo
            </AppText>
          </Touchable>
        )}
      </TileGrid>
      <Sheet
        isOpen={isChoosingSource}
        onClose={() => setIsChoosingSource(false)}
        title="Add photos"
      >
        {isDocumentFull ? (
          <PhotoLimitBanner />
        ) : (
          <ImageSourceButtons {...pickOptions} onPicked={addPhotos} />
        )}
      </Sheet>
      <PhotoImportSheet state={state} />
    </>
  );
}

const styles = StyleSheet.create({
  addTile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.tile,
  },
});
