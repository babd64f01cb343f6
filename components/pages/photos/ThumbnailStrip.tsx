import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Touchable } from '@/components/common/Touchable';
import { PHOTO_COLORS } from '@/constants/photoColors';
import { RADII, SPACING } from '@/constants/theme';
import type { Photo } from '@/domain/photos/schema';
import { PhotoImage } from './PhotoImage';

const ITEM_SIZE_PT = 56;

interface ThumbnailStripProps {
  photos: Photo[];
  selectedIndex: number;
  onSelect(index: number): void;
}

export function ThumbnailStrip({
  photos,
  selectedIndex,
  onSelect,
}: ThumbnailStripProps): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const centeredOffset = Math.max(
    0,
    SPACING.md + (selectedIndex + 0.5) * ITEM_SIZE_PT - useWindowDimensions().width / 2,
  );

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: centeredOffset });
  }, [centeredOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() =>
        scrollRef.current?.scrollTo({ x: centeredOffset, animated: false })
      }
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={`Show photo ${index + 1}`}
          aria-selected={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={[styles.item, index === selectedIndex && styles.selectedItem]}
        >
          <PhotoImage photo={photo} style={styles.image} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, backgroundColor: PHOTO_COLORS.backdrop },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  item: {
    width: ITEM_SIZE_PT,
    height: ITEM_SIZE_PT,
    padding: 2,
    borderWidth: 2,
    borderRadius: RADII.tile,
    borderColor: PHOTO_COLORS.backdrop,
  },
  selectedItem: { borderColor: PHOTO_COLORS.onScrim },
  image: { flex: 1, borderRadius: RADII.chip },
});
