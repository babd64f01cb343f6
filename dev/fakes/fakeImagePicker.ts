import type { ImagePicker, ImagePickResult, PickedImage } from '@/services/device/imagePicker';
import { createPendingPromise } from './pendingPromise';

interface ImagePickerState {
  isCameraDenied: boolean;
  isLibraryDenied: boolean;
  /** Each pick takes its images from the front. An empty queue cancels the pick. */
  queuedImages: PickedImage[];
  /**
   * Simulates Android killing the app behind the picker: the next pick never settles, and
   * `getPendingImages` returns its images once.
   */
  isNextPickInterrupted: boolean;
}

export type FakeImagePicker = ImagePicker & ImagePickerState;

export function createFakeImagePicker(state: Partial<ImagePickerState> = {}): FakeImagePicker {
  const pendingImages: PickedImage[] = [];

  async function dequeueImages(maximumCount: number): Promise<ImagePickResult> {
    const images = picker.queuedImages.splice(0, maximumCount);
    if (picker.isNextPickInterrupted) {
      picker.isNextPickInterrupted = false;
      pendingImages.push(...images);
      return createPendingPromise();
    }
    return images.length > 0 ? { status: 'picked', images } : { status: 'cancelled' };
  }

  const picker: FakeImagePicker = {
    isCameraDenied: false,
    isLibraryDenied: false,
    queuedImages: [],
    isNextPickInterrupted: false,
    ...state,
    async takePhoto() {
      return picker.isCameraDenied ? { status: 'denied' } : dequeueImages(1);
    },
    async pickImages(selectionLimit) {
      // The system picker reads 0 as no limit.
      return picker.isLibraryDenied
        ? { status: 'denied' }
        : dequeueImages(selectionLimit || Infinity);
    },
    getPendingImages: async () => pendingImages.splice(0),
  };
  return picker;
}
