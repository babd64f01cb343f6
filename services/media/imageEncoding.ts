import { LIMITS } from '@/constants/limits';
import type { DeviceAdapters } from '@/services/device/deviceAdapters';
import type { EncodedImage, ImageEncoding } from '@/services/device/imageProcessor';
import { AppError } from '@/services/errors';

/** Android's encoder leaves a truncated file on a full disk and reports no error. */
const MIN_FREE_SPACE_BYTES = 10_000_000;

/** `encodings` are tried in order until one fits `maxSizeBytes`. The last is used in any case. */
export interface ImagePreset {
  encodings: ImageEncoding[];
  maxSizeBytes: number;
}

/** Rejects before any decoding when `sourceUri` is too large or the disk is nearly full. */
export async function assertImageStorable(
  { fileStore }: DeviceAdapters,
  sourceUri: string,
): Promise<void> {
  const sizeBytes = (await fileStore.getSizeBytes(sourceUri)) ?? 0;
  if (sizeBytes > LIMITS.imageFileBytes) {
    throw new AppError(
      `The image has sizeBytes ${sizeBytes}, above the limit of ${LIMITS.imageFileBytes}.`,
      `The picture is larger than ${LIMITS.imageFileBytes / 1e6} MB. Choose a smaller one.`,
    );
  }
  const freeSpaceBytes = await fileStore.getFreeSpaceBytes();
  if (freeSpaceBytes < MIN_FREE_SPACE_BYTES) {
    throw new Error(
      `Not enough space: freeSpaceBytes ${freeSpaceBytes} is below ${MIN_FREE_SPACE_BYTES}.`,
    );
  }
}

/** Returns a new file in the cache directory. */
export async function encodeWithPreset(
  device: DeviceAdapters,
  sourceUri: string,
  { encodings: [encoding, ...smallerEncodings], maxSizeBytes }: ImagePreset,
): Promise<EncodedImage> {
  const image = await device.imageProcessor
    .encodeImage(sourceUri, encoding)
    .catch((cause: unknown) => {
      throw new AppError(
        `Encoding sourceUri ${sourceUri} failed.`,
        'The picture couldn’t be read. It may be damaged or in an unsupported format.',
        { cause },
      );
    });
  const sizeBytes = (await device.fileStore.getSizeBytes(image.uri)) ?? 0;
  if (sizeBytes <= maxSizeBytes || smallerEncodings.length === 0) return image;

  await device.fileStore.deleteFile(image.uri);
  return encodeWithPreset(device, sourceUri, { encodings: smallerEncodings, maxSizeBytes });
}
