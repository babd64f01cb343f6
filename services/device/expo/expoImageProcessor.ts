import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { ImageProcessor } from '@/services/device/imageProcessor';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

export function createExpoImageProcessor(): ImageProcessor {
  return {
    async encodeImage(sourceUri, { maxEdgePx, format, quality }) {
      // These bounds downsample while decoding and, unlike `resize`, never enlarge.
      const context = ImageManipulator.manipulate(sourceUri, {
        maxWidth: maxEdgePx,
        maxHeight: maxEdgePx,
      });
      let image: ImageRef | undefined;
      try {
        image = await context.renderAsync();
        const { uri, width, height } = await image.saveAsync({
          format: SAVE_FORMATS[format],
          compress: quality,
        });
        return { uri, widthPx: width, heightPx: height };
      } finally {
        image?.release();
        context.release();
      }
    },
  };
}
