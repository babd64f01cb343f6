import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { useDocument } from '@/components/pages/editor/useDocument';
import { PHOTO_COLORS } from '@/constants/photoColors';
import { MAX_BAR_FONT_SCALE, RADII, SPACING } from '@/constants/theme';
import { joinParts } from '@/domain/format/text';
import type { Photo } from '@/domain/photos/schema';
import { PhotoImage } from './PhotoImage';
import { selectLabelsByPhotoId } from './photoLabels';

interface PhotoTileProps {
  photo: Photo;
  /** Shows the caption and the room beneath a wider picture. */
  hasDetails?: boolean;
  onPress(photoId: string): void;
}

export const PhotoTile = memo(function PhotoTile({
  photo,
  hasDetails,
  onPress,
}: PhotoTileProps): ReactElement | null {
  const labels = useDocument((document) => selectLabelsByPhotoId(document).get(photo.id));
  if (!labels) return null;
  const { name, isCover, location } = labels;

  return (
    <Touchable
      aria-label={joinParts([name, photo.caption, location, isCover && 'cover'], ', ')}
      onPress={() => onPress(photo.id)}
    >
      <PhotoImage photo={photo} style={hasDetails ? styles.wideImage : styles.squareImage} />
      {isCover && (
        <View style={styles.badge}>
          <AppText
            variant="captionStrong"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.badgeText}
          >
            Cover
          </AppText>
        </View>
      )}
      {hasDetails && (
        <View style={styles.details}>
          <AppText variant="label" numberOfLines={2}>
            {photo.caption.trim() || name}
          </AppText>
          {!!location && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {location}
            </AppText>
          )}
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  squareImage: { aspectRatio: 1, borderRadius: RADII.tile },
  wideImage: { aspectRatio: 4 / 3, borderRadius: RADII.tile },
  badge: {
    position: 'absolute',
    top: 6,
    left: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.chip,
    backgroundColor: PHOTO_COLORS.scrim,
  },
  badgeText: { color: PHOTO_COLORS.onScrim },
  details: { paddingTop: 6, paddingRight: SPACING.xs, paddingBottom: SPACING.xs },
});
