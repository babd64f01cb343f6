import type { ImagePickResult } from '@/services/device/imagePicker';
import { getFileName } from '@/dev/fakes/fileUris';
import { readBlob } from './browserFileStore';

/** Opens the file chooser. Returns an empty list on cancel. */
export async function chooseFiles(
  mimeType: string,
  maxCount: number,
): Promise<{ uri: string; name: string }[]> {
  const input = document.body.appendChild(document.createElement('input'));
  Object.assign(input, { type: 'file', hidden: true, accept: mimeType, multiple: maxCount > 1 });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  const files = Array.from(input.files ?? []).slice(0, maxCount);
  return files.map((file) => ({ uri: URL.createObjectURL(file), name: file.name }));
}

export async function chooseImages(selectionLimit: number): Promise<ImagePickResult> {
  const files = await chooseFiles('image/*', selectionLimit);
  if (files.length === 0) return { status: 'cancelled' };
  return { status: 'picked', images: files.map(({ uri }) => ({ uri, takenAt: null })) };
}

export async function downloadFile(uri: string): Promise<void> {
  const link = document.createElement('a');
  // A download bypasses the service worker, so it needs an object URL.
  link.href = URL.createObjectURL(await readBlob(uri));
  link.download = getFileName(uri);
  link.click();
}
