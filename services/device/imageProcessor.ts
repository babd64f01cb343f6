export interface ImageEncoding {
  /** Upper bound of the long edge. A smaller image is not enlarged. */
  maxEdgePx: number;
  format: 'jpeg' | 'png';
  /** JPEG quality from 0 to 1. */
  quality: number;
}

export interface EncodedImage {
  /** A new file in the cache directory. */
  uri: string;
  widthPx: number;
  heightPx: number;
}

export interface ImageProcessor {
  /** Re-encodes the image upright and without metadata. Rejects when `sourceUri` is not an image. */
  encodeImage(sourceUri: string, encoding: ImageEncoding): Promise<EncodedImage>;
}
