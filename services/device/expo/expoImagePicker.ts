import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { ImagePicker, ImagePickResult, PickedImage } from '@/services/device/imagePicker';
import { hasErrorCode } from './hasErrorCode';
import { parseExifTime } from './parseExifTime';

// Full quality, because every image is re-encoded afterwards.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 1, exif: true };

export function createExpoImagePicker(): ImagePicker {
  return {
    async takePhoto() {
      const { granted } = await requestCameraPermissionsAsync();
      return granted ? readPickResult(launchCameraAsync(PICKER_OPTIONS)) : { status: 'denied' };
    },
    // The system's library picker needs no permission, so none is requested.
    pickImages: (selectionLimit) =>
      readPickResult(
        launchImageLibraryAsync({
          ...PICKER_OPTIONS,
          allowsMultipleSelection: selectionLimit > 1,
          orderedSelection: true,
          selectionLimit,
        }),
      ),
    async getPendingImages() {
      const result = await getPendingResultAsync();
      const assets = result && 'assets' in result ? result.assets : null;
      return assets?.map(convertAsset) ?? [];
    },
  };
}

function convertAsset({ uri, exif }: ImagePickerAsset): PickedImage {
  return { uri, takenAt: parseExifTime(exif?.DateTimeOriginal) };
}

async function readPickResult(pick: Promise<ImagePickerResult>): Promise<ImagePickResult> {
  try {
    const { canceled, assets } = await pick;
    return canceled
      ? { status: 'cancelled' }
      : { status: 'picked', images: assets.map(convertAsset) };
  } catch (error) {
    if (hasErrorCode(error, /_PERMISSIONS?$/)) return { status: 'denied' };
    throw error;
  }
}
