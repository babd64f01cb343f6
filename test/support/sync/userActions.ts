import { buildBranding } from '@/test/builders/catalogBuilders';
import { buildPhoto } from '@/test/builders/documentBuilders';
import { storeDraft } from '@/test/builders/storedDocuments';
import { createJoinedApps, syncUntilStable } from './syncDevices';

/** Returns joined apps that all hold the draft DS-0001. */
export async function createAppsWithDraft(appCount = 2) {
  const apps = await createJoinedApps(appCount);
  const { id } = await storeDraft(apps[0], { findings: 'Original' });
  await syncUntilStable(...apps);
  const [phone, tablet, sparePhone] = apps;
  return { phone, tablet, sparePhone, id };
}

export function setFindings(app, documentId, findings) {
  return app.editorSession.editDocument(documentId, {
    kind: 'updateFields',
    changes: { findings },
  });
}

/** Stores a file whose content is its own path, and returns that path. */
export async function storeFile(app, directory, extension) {
  const path = await app.files.reservePath(directory, extension);
  await app.device.fileStore.writeBytes(app.files.getUri(path), new TextEncoder().encode(path));
  return path;
}

export async function addPhoto(app, documentId) {
  const item = buildPhoto({
    id: app.createId(),
    filePath: await storeFile(app, 'photos', 'jpg'),
    printImagePath: await storeFile(app, 'photos', 'jpg'),
    thumbnailPath: await storeFile(app, 'photos', 'jpg'),
  });
  await app.editorSession.editDocument(documentId, { kind: 'saveItem', list: 'photos', item });
  return item;
}

/** Writes what the issue service writes, without printing. */
export async function issueDocument(app, documentId) {
  const path = await storeFile(app, 'reports', 'pdf');
  return app.editorSession.updateDocument(documentId, (draft) => ({
    ...draft,
    status: 'issued',
    issuedAt: app.device.clock.getCurrentTime().toISOString(),
    issuedBranding: buildBranding(),
    issuedPdf: { path, pageCount: 1, sizeBytes: path.length },
  }));
}
