import { sortBy } from 'es-toolkit';
import { AppError } from '@/services/errors';
import { encodeWithPreset } from '@/services/media/imageEncoding';
import type { ServiceContext } from '@/services/serviceContext';

/** Android's WebView drops a page above about 14.8 MiB without reporting an error. */
const MAX_HTML_BYTES = 12_000_000;

const BYTES_PER_BASE64_CHARACTER = 3 / 4;
const DATA_URI_OVERHEAD_BYTES = 32;
/** Below this allowance an image would be too coarse to show anything. */
const MIN_IMAGE_BYTES = 10_000;
const SHRUNK_EDGES_PX = [800, 640, 480, 320, 200, 100, 48];
const SHRUNK_QUALITY = 0.5;

/** User text cannot match, because its quotation marks are escaped. */
export const IMAGE_SOURCE_PATTERN = /src="([^"]+)"/g;

/** By the directory of the image's path. */
const IMAGE_SUBJECTS: Record<string, string> = {
  photos: 'One of the photos',
  signatures: 'A signature',
  branding: 'Your logo or a badge',
};

interface StoredImage {
  path: string;
  sizeBytes: number;
}

async function measureImage({ device, files }: ServiceContext, path: string): Promise<StoredImage> {
  const sizeBytes = await device.fileStore.getSizeBytes(files.getUri(path));
  if (sizeBytes !== null) return { path, sizeBytes };
  const subject = IMAGE_SUBJECTS[path.split('/')[0]];
  throw new AppError(
    `No image exists at path ${path}.`,
    `${subject} is missing from this device. Remove it or add it again.`,
  );
}

async function readDataUri(
  { device, files }: ServiceContext,
  { path, sizeBytes }: StoredImage,
  maxSizeBytes: number,
): Promise<string> {
  const format = path.endsWith('.png') ? 'png' : 'jpeg';
  const prefix = `data:image/${format};base64,`;
  if (sizeBytes <= maxSizeBytes) {
    return prefix + (await device.fileStore.readBase64(files.getUri(path)));
  }

  const { uri } = await encodeWithPreset(device, files.getUri(path), {
    maxSizeBytes,
    encodings: SHRUNK_EDGES_PX.map((maxEdgePx) => ({ format, maxEdgePx, quality: SHRUNK_QUALITY })),
  });
  const base64 = await device.fileStore.readBase64(uri);
  await device.fileStore.deleteFile(uri);
  return prefix + base64;
}

/**
 * Replaces each image path in `html` with a data URI. When they would take the page above
 * `MAX_HTML_BYTES`, the largest images shrink. `onImageStart` is called before each is read.
 */
export async function inlineImages(
  context: ServiceContext,
  html: string,
  onImageStart?: (index: number, imageCount: number) => void,
): Promise<string> {
  const paths = Array.from(html.matchAll(IMAGE_SOURCE_PATTERN), ([, path]) => path);
  const images = await Promise.all(paths.map((path) => measureImage(context, path)));
  const textBytes = new TextEncoder().encode(html).length;
  let remainingBytes =
    (MAX_HTML_BYTES - textBytes - images.length * DATA_URI_OVERHEAD_BYTES) *
    BYTES_PER_BASE64_CHARACTER;
  if (remainingBytes < images.length * MIN_IMAGE_BYTES) {
    throw new AppError(
      `textBytes ${textBytes} leaves too little of ${MAX_HTML_BYTES} for ${images.length} images.`,
      'This document has too much text for one PDF. Shorten it, or split it in two.',
    );
  }

  // Smallest first, so that what an image leaves of its equal share goes to the larger ones.
  const dataUrisByPath = new Map<string, string>();
  for (const [index, image] of sortBy(images, ['sizeBytes']).entries()) {
    onImageStart?.(index, images.length);
    const dataUri = await readDataUri(context, image, remainingBytes / (images.length - index));
    dataUrisByPath.set(image.path, dataUri);
    remainingBytes -= dataUri.length * BYTES_PER_BASE64_CHARACTER;
  }
  return html.replace(
    IMAGE_SOURCE_PATTERN,
    (_match, path: string) => `src="${dataUrisByPath.get(path)}"`,
  );
}
