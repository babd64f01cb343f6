import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { useColors } from '@/components/theme/useColors';
import { LIMITS } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import { ImageSourceButtons } from './ImageSourceButtons';
import { PhotoImportSheet } from './PhotoImportSheet';
import { PhotoLimitBanner } from './PhotoLimitBanner';
import { PhotoTile } from './PhotoTile';
import { TileGrid } from './TileGrid';
import { useOpenPhoto } from './useOpenPhoto';
import { usePhotoImport } from './usePhotoImport';

export function PhotosTab(): ReactElement {
  const colors = useColors();
  const photos = useDocument((document) => document.photos);
  const isReadOnly = useIsReadOnly();
  const openPhoto = useOpenPhoto();
  const { state, isDocumentFull, pickOptions, importImages } = usePhotoImport(null, null);

  return (
    <>
      <ScrollContent>
        {photos.length === 0 ? (
          <EmptyState
            icon="camera-outline"
            tone={isReadOnly ? 'neutral' : 'accent'}
            title={isReadOnly ? 'No photos were added' : 'No photos yet'}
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
      {!isReadOnly && (
        <View style={[styles.dock, { borderColor: colors.border }]}>
          <View style={[layoutStyles.column, styles.actions]}>
            {isDocumentFull ? (
              <PhotoLimitBanner />
            ) : (
              <ImageSourceButtons {...pickOptions} onPicked={importImages} />
            )}
          </View>
        </View>
      )}
      <PhotoImportSheet state={state} />
    </>
  );
}

const styles = StyleSheet.create({
  dock: { borderTopWidth: 1 },
  actions: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
