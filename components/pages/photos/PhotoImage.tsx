import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useServices } from '@/components/hooks/useServices';
import { useColors } from '@/components/theme/useColors';
import { buildAnnotationLayers } from '@/domain/photos/annotationGeometry';
import { getCropAlignment } from '@/domain/photos/cropAlignment';
import type { Photo } from '@/domain/photos/schema';

const CONTENT_POSITIONS = { Min: '0%', Mid: '50%', Max: '100%' };

interface PhotoImageProps {
  photo: Photo;
  isFullSize?: boolean;
  style: StyleProp<ViewStyle>;
}

/** Fills the box that `style` gives it with the photo and its annotations, cropped alike. */
export function PhotoImage({ photo, isFullSize, style }: PhotoImageProps): ReactElement {
  const { files } = useServices();
  const colors = useColors();
  const layers = buildAnnotationLayers(photo);
  const xAlignment = getCropAlignment(photo.annotations, 'x');
  const yAlignment = getCropAlignment(photo.annotations, 'y');
  // The thumbnail shows until the photo loads. As a `placeholder`, iOS would cache it on disk.
  const imagePaths = isFullSize ? [photo.thumbnailPath, photo.filePath] : [photo.thumbnailPath];

  return (
    <View
      aria-hidden
      style={[styles.frame, !isFullSize && { backgroundColor: colors.surfaceVariant }, style]}
    >
      {imagePaths.map((path, index) => (
        <Image
          key={index}
          source={{ uri: files.getUri(path) }}
          contentPosition={{
            left: CONTENT_POSITIONS[xAlignment],
            top: CONTENT_POSITIONS[yAlignment],
          }}
          // An image decoded at the size of its view would blur when zoomed.
          allowDownscaling={!isFullSize}
          // The disk cache would keep a copy of a photo after its document is deleted.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ))}
      {layers.length > 0 && (
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${photo.widthPx} ${photo.heightPx}`}
          preserveAspectRatio={`x${xAlignment}Y${yAlignment} slice`}
          style={StyleSheet.absoluteFill}
        >
          {layers.map(({ pathData, color, strokeWidth }) => (
            <Path
              key={color}
              d={pathData}
              fill="none"
              stroke={color}
              strokeWidth={strokeWidth}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
