import { randomUUID } from 'node:crypto';
import type { FileStore } from '@/services/device/fileStore';
import type { ImageProcessor } from '@/services/device/imageProcessor';
import sharp from 'sharp';

export function createSharpImageProcessor(fileStore: FileStore): ImageProcessor {
  return {
    async encodeImage(sourceUri, { maxEdgePx, format, quality }) {
      const image = sharp(await fileStore.readBytes(sourceUri))
        .autoOrient()
        .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true });
      const encoder =
        format === 'png' ? image.png() : image.jpeg({ quality: Math.round(quality * 100) });
      const { data, info } = await encoder.toBuffer({ resolveWithObject: true });

      const uri = fileStore.getCacheUri(`ImageManipulator/${randomUUID()}.${format}`);
      await fileStore.writeBytes(uri, data);
      return { uri, widthPx: info.width, heightPx: info.height };
    },
  };
}
