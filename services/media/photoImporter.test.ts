import { range } from 'es-toolkit';
import { EMPTY_DOCUMENT_FILTER } from '@/services/database/documentListRepository';
import { describeError } from '@/services/errors';
import {
  buildDefect,
  buildPhoto,
  buildRoom,
  buildSignature,
} from '@/test/builders/documentBuilders';
import { isFileStored, ISSUABLE_CONTENT, storeDraft } from '@/test/builders/storedDocuments';
import { createTestServices } from '@/test/support/createTestServices';
import { queuePhoto, queueUnreadablePhoto } from '@/test/support/testImages';

async function openDraft(content = {}) {
  const { services, device, relaunch } = await createTestServices();
  const { id: documentId } = await storeDraft(services, content);
  await services.editorSession.openDocument(documentId);
  const target = { documentId, roomId: null, defectId: null };

  async function listSavedPhotos(id = documentId) {
    return (await (await relaunch()).documents.getDocument(id)).photos;
  }

  return { services, media: services.media, device, relaunch, target, listSavedPhotos };
}

test('adds photos in the order in which they were picked', async () => {
  const { media, device, target, listSavedPhotos } = await openDraft();

  await media.importPhotos(target, [
    await queuePhoto(device, { widthPx: 900 }),
    await queuePhoto(device, { widthPx: 100 }),
  ]);

  expect(await listSavedPhotos()).toMatchObject([{ widthPx: 900 }, { widthPx: 100 }]);
});

test('links a photo to the room and the finding of its target', async () => {
  const { media, device, target, listSavedPhotos } = await openDraft({
    rooms: [buildRoom()],
    defects: [buildDefect()],
  });

  await media.importPhotos({ ...target, roomId: 'room-1', defectId: 'defect-1' }, [
    await queuePhoto(device),
  ]);

  expect(await listSavedPhotos()).toMatchObject([{ roomId: 'room-1', defectId: 'defect-1' }]);
});

test('keeps a photo whose room was deleted during the import', async () => {
  const { media, device, target, listSavedPhotos } = await openDraft();

  await media.importPhotos({ ...target, roomId: 'deleted-room' }, [await queuePhoto(device)]);

  expect(await listSavedPhotos()).toMatchObject([{ roomId: null }]);
});

test('finishes each photo before it reports the start of the next', async () => {
  const { services, media, device, target } = await openDraft();
  const progress = [];

  await media.importPhotos(target, [await queuePhoto(device), await queuePhoto(device)], (index) =>
    progress.push({ index, photoCount: services.store.getState().editor.document.photos.length }),
  );

  expect(progress).toEqual([
    { index: 0, photoCount: 0 },
    { index: 1, photoCount: 1 },
  ]);
});

test('never adds a photo to the next document opened', async () => {
  const { services, media, device, target, listSavedPhotos } = await openDraft();
  const nextDraft = await storeDraft(services);
  const image = await queuePhoto(device);

  await Promise.all([
    media.importPhotos(target, [image]),
    services.editorSession.openDocument(nextDraft.id),
  ]);

  expect(await listSavedPhotos(nextDraft.id)).toHaveLength(0);
  expect(await listSavedPhotos()).toHaveLength(1);
});

test('refuses the 51st photo', async () => {
  const { media, device, target } = await openDraft({
    photos: range(49).map((index) => buildPhoto({ id: `photo-${index}` })),
  });

  const failures = await media.importPhotos(target, [
    await queuePhoto(device),
    await queuePhoto(device),
  ]);

  expect(failures.map(({ error }) => describeError(error))).toEqual([
    'A document can hold up to 50 photos.',
  ]);
});

test('continues after an unreadable image', async () => {
  const { media, device, target, listSavedPhotos } = await openDraft();
  const unreadableImage = await queueUnreadablePhoto(device);

  const failures = await media.importPhotos(target, [unreadableImage, await queuePhoto(device)]);

  expect(failures).toMatchObject([{ image: unreadableImage }]);
  expect(await listSavedPhotos()).toHaveLength(1);
});

test('names a disk that fills during encoding as the cause, and not the image', async () => {
  const { media, device, target } = await openDraft();
  device.onOperation = ({ name }) => {
    if (name === 'encodeImage') throw new Error('ENOSPC');
  };

  const [failure] = await media.importPhotos(target, [await queuePhoto(device)]);

  expect(describeError(failure.error)).toContain('storage is full');
});

test('adds a photo once when a retry follows a failed save', async () => {
  const { media, device, target, listSavedPhotos } = await openDraft();
  device.onOperation = (operation) => {
    if (/^insert into "autosave/.test(operation.target)) throw new Error('disk I/O error');
  };
  const [failure] = await media.importPhotos(target, [await queuePhoto(device)]);
  device.onOperation = null;

  await media.importPhotos(target, [failure.image]);

  expect(await listSavedPhotos()).toHaveLength(1);
});

test('deletes the picked copy once the photo is saved', async () => {
  const { media, device, target } = await openDraft();
  const image = await queuePhoto(device);

  await media.importPhotos(target, [image]);

  expect(await device.fileStore.getSizeBytes(image.uri)).toBeNull();
});

test('leaves no file behind after a kill between writing the files and the row', async () => {
  const { media, device, relaunch } = await openDraft();
  await media.storePhoto(await queuePhoto(device));

  const { files } = await relaunch();
  await files.deleteReleasedFiles();

  expect(await device.fileStore.listFileNames(files.getUri('photos'))).toEqual([]);
});

test('finds a photo after the documents directory has moved', async () => {
  const { services, media, device, target, listSavedPhotos } = await openDraft();
  await media.importPhotos(target, [await queuePhoto(device)]);

  device.moveContainer();

  const [photo] = await listSavedPhotos();
  expect(await isFileStored({ ...services, device }, photo.filePath)).toBe(true);
});

describe('an import that is still encoding', () => {
  /** Runs `runAction` before the first encoding, and returns the messages of the failures. */
  async function importDuringAction({ media, device, target }, runAction) {
    device.onOperation = async ({ name }) => {
      if (name !== 'encodeImage') return;
      device.onOperation = null;
      await runAction(target.documentId);
    };
    const failures = await media.importPhotos(target, [await queuePhoto(device)]);
    return failures.map(({ error }) => describeError(error));
  }

  test('is refused when the customer signs', async () => {
    const app = await openDraft();
    const edit = { kind: 'addSignature', signature: buildSignature({ role: 'customer' }) };

    const messages = await importDuringAction(app, (id) =>
      app.services.editorSession.editDocument(id, edit),
    );

    expect(messages).toEqual(['The customer has signed this document. Tap Edit to change it.']);
  });

  test('is refused when the document is issued', async () => {
    const app = await openDraft(ISSUABLE_CONTENT);

    const messages = await importDuringAction(app, app.services.issue.issueDocument);

    expect(messages).toEqual(['This document has been issued, so it can’t be changed.']);
  });

  test('does not recreate a deleted document', async () => {
    const app = await openDraft();

    await importDuringAction(app, app.services.documents.deleteDocument);

    expect(await (await app.relaunch()).documents.listDocuments(EMPTY_DOCUMENT_FILTER)).toEqual([]);
  });
});
