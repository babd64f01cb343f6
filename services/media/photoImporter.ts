import { attemptAsync } from 'es-toolkit';
import type { Photo } from '@/domain/photos/schema';
import type { Settings } from '@/domain/settings/schema';
import type { PickedImage } from '@/services/device/imagePicker';
import type { EditorSession } from '@/services/documents/editorSession';
import type { ServiceContext } from '@/services/serviceContext';
import { createTaskQueue } from '@/services/taskQueue';
import { storePhoto } from './imageStorage';

export type PhotoTarget = NonNullable<Settings['pendingPhotoTarget']>;

interface ImportFailure {
  image: PickedImage;
  error: unknown;
}

export interface PhotoImporter {
  /**
   * Adds `images` to the document of `target`, open or not, and returns those that failed.
   * `onProgress` receives the index of each image as its import starts.
   */
  importPhotos(
    target: PhotoTarget,
    images: PickedImage[],
    onProgress?: (index: number) => void,
  ): Promise<ImportFailure[]>;
}

export function createPhotoImporter(
  context: ServiceContext,
  editorSession: EditorSession,
): PhotoImporter {
  // Decoding several camera images at once can exhaust a phone's memory.
  const enqueueTask = createTaskQueue();
  // After a failed save the open draft already holds the photo, so a retry must reuse its id.
  const unsavedPhotosByUri = new Map<string, Photo>();

  async function importPhoto(
    { documentId, roomId, defectId }: PhotoTarget,
    image: PickedImage,
  ): Promise<void> {
    const photo = unsavedPhotosByUri.get(image.uri) ?? (await storePhoto(context, image));
    unsavedPhotosByUri.set(image.uri, photo);
    await editorSession.editDocument(documentId, {
      kind: 'saveItem',
      list: 'photos',
      item: { ...photo, roomId, defectId },
    });
    unsavedPhotosByUri.delete(image.uri);
    // The picker's copy is in the cache directory, which the system purges if this fails.
    await attemptAsync(() => context.device.fileStore.deleteFile(image.uri));
  }

  return {
    async importPhotos(target, images, onProgress) {
      const failures: ImportFailure[] = [];
      for (const [index, image] of images.entries()) {
        onProgress?.(index);
        try {
          await enqueueTask(() => importPhoto(target, image));
        } catch (error) {
          failures.push({ image, error });
        }
      }
      return failures;
    },
  };
}
