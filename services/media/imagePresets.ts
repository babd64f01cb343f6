import { LIMITS } from '@/constants/limits';
import type { ImageEncoding } from '@/services/device/imageProcessor';
import type { ImagePreset } from './imageEncoding';

/** PNG keeps the transparent background of a logo. */
function createPngEncoding(maxEdgePx: number): ImageEncoding {
  return { format: 'png', maxEdgePx, quality: 1 };
}

/** The last encoding of each preset is small enough to fit even an image of pure noise. */
export const IMAGE_PRESETS = {
  photo: {
    maxSizeBytes: Infinity,
    encodings: [{ format: 'jpeg', maxEdgePx: LIMITS.photoEdgePx, quality: 0.8 }],
  },
  // A photo prints at most about 100 mm wide, unless it is a panorama. That is 230 pixels an inch.
  printImage: {
    maxSizeBytes: 140_000,
    encodings: [
      { format: 'jpeg', maxEdgePx: 900, quality: 0.7 },
      { format: 'jpeg', maxEdgePx: 900, quality: 0.45 },
      { format: 'jpeg', maxEdgePx: 800, quality: 0.4 },
      { format: 'jpeg', maxEdgePx: 640, quality: 0.35 },
      { format: 'jpeg', maxEdgePx: 440, quality: 0.3 },
    ],
  },
  thumbnail: {
    maxSizeBytes: Infinity,
    encodings: [{ format: 'jpeg', maxEdgePx: 480, quality: 0.7 }],
  },
  logo: { maxSizeBytes: 300_000, encodings: [800, 560, 400, 260].map(createPngEncoding) },
  badge: { maxSizeBytes: 80_000, encodings: [320, 220, 130].map(createPngEncoding) },
} satisfies Record<string, ImagePreset>;
