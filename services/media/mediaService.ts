import type { PendingProfileForm } from '@/domain/company/profileForm';
import type { Photo } from '@/domain/photos/schema';
import { readSettings, writeSettings } from '@/services/database/settingsRepository';
import type { ImagePickResult, PickedImage } from '@/services/device/imagePicker';
import type { EditorSession } from '@/services/documents/editorSession';
import type { ServiceContext } from '@/services/serviceContext';
import { storeBrandImage, storePhoto, type BrandImageKind } from './imageStorage';
import { createPhotoImporter, type PhotoImporter, type PhotoTarget } from './photoImporter';
import { recoverProfileForm, type RecoveredProfileForm } from './profileFormRecovery';

export type ImageSource = 'camera' | 'library';

export interface PickOptions {
  /** Where the images belong if Android kills the app behind the picker. Null discards them. */
  target: PhotoTarget | null;
  /** The form to restore if Android kills the app behind the picker. */
  profileForm?: PendingProfileForm;
  /** At least 1. */
  selectionLimit: number;
}

export interface MediaService extends PhotoImporter {
  pickImages(source: ImageSource, options: PickOptions): Promise<ImagePickResult>;
  /** Writes the image, its print image and its thumbnail, without adding them to a document. */
  storePhoto(image: PickedImage): Promise<Photo>;
  /** Returns the path of the stored image. */
  storeBrandImage(sourceUri: string, kind: BrandImageKind): Promise<string>;
  /**
   * Imports the images of a pick during which Android killed the app, and returns their count.
   * Rejects when one fails. Another call retries it.
   */
  recoverPendingPhotos(): Promise<number>;
  /** Returns, once, the `profileForm` of a pick during which Android killed the app. */
  recoverProfileForm(): Promise<RecoveredProfileForm | null>;
}

export function createMediaService(
  context: ServiceContext,
  editorSession: EditorSession,
): MediaService {
  const { device, database } = context;
  const { importPhotos } = createPhotoImporter(context, editorSession);
  // The system returns pending images only once, so they are held here for a retry.
  let interruptedPick: { target: PhotoTarget; images: PickedImage[] } | null = null;

  function savePendingTarget(pendingPhotoTarget: PhotoTarget | null): Promise<void> {
    return database.runTransaction((transaction) =>
      writeSettings(transaction, { pendingPhotoTarget }),
    );
  }

  function savePendingForm(pendingProfileForm: PendingProfileForm | null): Promise<void> {
    return database.runTransaction((transaction) =>
      writeSettings(transaction, { pendingProfileForm }),
    );
  }

  async function readInterruptedPick(): Promise<typeof interruptedPick> {
    const { pendingPhotoTarget: target } = await database.runQuery(readSettings);
    return target && { target, images: await device.imagePicker.getPendingImages() };
  }

  return {
    importPhotos,
    storePhoto: (image) => storePhoto(context, image),
    storeBrandImage: (sourceUri, kind) => storeBrandImage(context, sourceUri, kind),
    async pickImages(source, { target, profileForm, selectionLimit }) {
      await editorSession.flushAutosave();
      // Every pick replaces the target, so pending images always belong to the stored one.
      await savePendingTarget(target);
      if (profileForm) await savePendingForm(profileForm);
      try {
        return source === 'camera'
          ? await device.imagePicker.takePhoto()
          : await device.imagePicker.pickImages(selectionLimit);
      } finally {
        if (profileForm) await savePendingForm(null);
      }
    },
    recoverProfileForm: () => recoverProfileForm(context),
    async recoverPendingPhotos() {
      if (!interruptedPick?.images.length) interruptedPick = await readInterruptedPick();
      if (interruptedPick === null) return 0;

      const images = interruptedPick.images.splice(0);
      const failures = await importPhotos(interruptedPick.target, images);
      interruptedPick.images.push(...failures.map(({ image }) => image));
      if (failures.length > 0) throw failures[0].error;
      return images.length;
    },
  };
}
