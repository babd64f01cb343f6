import { attemptAsync } from 'es-toolkit';
import { applyPickedImage, type PendingProfileForm } from '@/domain/company/profileForm';
import { listCompanyFilePaths } from '@/domain/records/filePaths';
import type { Orm } from '@/services/database/database';
import { setFileState } from '@/services/database/fileRepository';
import { readSettings, writeSettings } from '@/services/database/settingsRepository';
import type { ServiceContext } from '@/services/serviceContext';
import { storeBrandImage } from './imageStorage';

export interface RecoveredProfileForm {
  form: PendingProfileForm;
  /** False when the system returned no image, or the image could not be stored. */
  hasPickedImage: boolean;
}

/** Protects the unsaved logo and badges of a pending form from the cleanup at launch. */
export async function reservePendingFormImages(orm: Orm): Promise<void> {
  const { pendingProfileForm } = await readSettings(orm);
  if (pendingProfileForm === null) return;
  await setFileState(orm, listCompanyFilePaths(pendingProfileForm.company), 'reserved');
}

async function storePendingImage(
  context: ServiceContext,
  { badgeIndex }: PendingProfileForm,
): Promise<string | null> {
  const [image] = await context.device.imagePicker.getPendingImages();
  return image ? storeBrandImage(context, image.uri, badgeIndex === null ? 'logo' : 'badge') : null;
}

export async function recoverProfileForm(
  context: ServiceContext,
): Promise<RecoveredProfileForm | null> {
  const { database } = context;
  const { pendingProfileForm: form } = await database.runQuery(readSettings);
  if (form === null) return null;

  const [, imagePath] = await attemptAsync(() => storePendingImage(context, form));
  await database.runTransaction((transaction) =>
    writeSettings(transaction, { pendingProfileForm: null }),
  );
  return imagePath === null
    ? { form, hasPickedImage: false }
    : { form: applyPickedImage(form, imagePath), hasPickedImage: true };
}
