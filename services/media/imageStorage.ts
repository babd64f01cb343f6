import type { Photo } from '@/domain/photos/schema';
import type { PickedImage } from '@/services/device/imagePicker';
import type { ServiceContext } from '@/services/serviceContext';
import { assertImageStorable, encodeWithPreset, type ImagePreset } from './imageEncoding';
import { IMAGE_PRESETS } from './imagePresets';

export type BrandImageKind = 'logo' | 'badge';

export async function storePhoto(
  { device, files, createId }: ServiceContext,
  source: PickedImage,
): Promise<Photo> {
  async function storeSmallerCopy(path: string, preset: ImagePreset): Promise<string> {
    const { uri } = await encodeWithPreset(device, files.getUri(path), preset);
    return files.storeFile(uri, 'photos', 'jpg');
  }

  await assertImageStorable(device, source.uri);
  // Re-encoding also converts HEIC and removes GPS metadata.
  const { uri, widthPx, heightPx } = await encodeWithPreset(
    device,
    source.uri,
    IMAGE_PRESETS.photo,
  );
  const filePath = await files.storeFile(uri, 'photos', 'jpg');
  const printImagePath = await storeSmallerCopy(filePath, IMAGE_PRESETS.printImage);
  const thumbnailPath = await storeSmallerCopy(printImagePath, IMAGE_PRESETS.thumbnail);
  return {
    id: createId(),
    roomId: null,
    defectId: null,
    filePath,
    printImagePath,
    thumbnailPath,
    widthPx,
    heightPx,
    caption: '',
    annotations: [],
    takenAt: source.takenAt ?? device.clock.getCurrentTime().toISOString(),
  };
}

export async function storeBrandImage(
  { device, files }: ServiceContext,
  sourceUri: string,
  kind: BrandImageKind,
): Promise<string> {
  await assertImageStorable(device, sourceUri);
  const { uri } = await encodeWithPreset(device, sourceUri, IMAGE_PRESETS[kind]);
  return files.storeFile(uri, 'branding', 'png');
}
