import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PHOTO_COLORS } from '@/constants/photoColors';
import type { PhotoSize } from '@/domain/photos/annotationGeometry';
import type { Size } from '@/domain/plan/geometry/bounds';

export interface ViewportSizes {
  viewportSize: Size;
  /** The largest size at which the whole photo fits. */
  imageSize: Size;
}

interface PhotoViewportProps {
  photo: PhotoSize;
  children(sizes: ViewportSizes): ReactNode;
}

/** The dark area in which a photo is centred. */
export function PhotoViewport({ photo, children }: PhotoViewportProps): ReactElement {
  const { width } = useWindowDimensions();
  const [viewportSize, setViewportSize] = useState<Size>({ width, height: width });
  const scale = Math.min(viewportSize.width / photo.widthPx, viewportSize.height / photo.heightPx);
  const imageSize = { width: photo.widthPx * scale, height: photo.heightPx * scale };

  return (
    <View
      onLayout={({ nativeEvent }) => setViewportSize(nativeEvent.layout)}
      style={styles.viewport}
    >
      {children({ viewportSize, imageSize })}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: PHOTO_COLORS.backdrop,
  },
});
