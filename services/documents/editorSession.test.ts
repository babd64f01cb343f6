import { once } from 'es-toolkit';
import { buildPhoto, buildRoom } from '@/test/builders/documentBuilders';
import { isFileStored, storeDraft } from '@/test/builders/storedDocuments';
import { createTestServices } from '@/test/support/createTestServices';
import { queuePhoto } from '@/test/support/testImages';

async function openDraft(content = {}) {
  const app = await createTestServices();
  const { editorSession } = app.services;
  const { id } = await storeDraft(app.services, content);
  await editorSession.openDocument(id);
  return {
    ...app,
    id,
    editorSession,
    typeFindings: (findings) =>
      editorSession.editOpenDocument(id, { kind: 'updateFields', changes: { findings } }),
    readAfterRelaunch: async () => (await app.relaunch()).documents.getDocument(id),
  };
}

describe('autosave timing', () => {
  beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }),
  );
  afterEach(() => jest.useRealTimers());

  test('writes typed text one second after the last change', async () => {
    const { typeFindings, readAfterRelaunch } = await openDraft();

    typeFindings('Wet wall');
    await jest.advanceTimersByTimeAsync(1_000);

    expect((await readAfterRelaunch()).findings).toBe('Wet wall');
  });

  test('does not write on each keystroke', async () => {
    const { typeFindings, readAfterRelaunch } = await openDraft();

    typeFindings('Wet wall');
    await jest.advanceTimersByTimeAsync(900);

    expect((await readAfterRelaunch()).findings).toBe('');
  });

  test('writes after 10 seconds of constant typing', async () => {
    const { typeFindings, readAfterRelaunch } = await openDraft();

    for (let keystrokeCount = 1; keystrokeCount <= 20; keystrokeCount += 1) {
      typeFindings(`Keystroke ${keystrokeCount}`);
      await jest.advanceTimersByTimeAsync(500);
    }

    expect((await readAfterRelaunch()).findings).toBe('Keystroke 20');
  });

  test('writes a new room at once', async () => {
    const { editorSession, id, readAfterRelaunch } = await openDraft();

    editorSession.editOpenDocument(id, { kind: 'saveItem', list: 'rooms', item: buildRoom() });
    await jest.advanceTimersByTimeAsync(0);

    expect((await readAfterRelaunch()).rooms).toHaveLength(1);
  });
});

test('reports a recovered draft after a kill with the editor open', async () => {
  const { editorSession, typeFindings, relaunch } = await openDraft();
  typeFindings('Wet wall');
  await editorSession.flushAutosave();

  const { documents } = await relaunch();

  expect(await documents.listRecoveredDrafts()).toMatchObject([{ reference: 'DS-0001' }]);
});

test('reports no recovered draft after the editor was closed', async () => {
  const { editorSession, id, typeFindings, relaunch } = await openDraft();
  typeFindings('Wet wall');
  await editorSession.flushAutosave();
  await editorSession.closeDocument(id);

  const { documents } = await relaunch();

  expect(await documents.listRecoveredDrafts()).toEqual([]);
});

test('keeps the photo files of a recovered draft', async () => {
  const { services, device, editorSession, id, relaunch } = await openDraft();
  const photo = await services.media.storePhoto(await queuePhoto(device));
  await editorSession.editDocument(id, { kind: 'saveItem', list: 'photos', item: photo });

  const relaunchedServices = await relaunch();
  await relaunchedServices.files.deleteReleasedFiles();

  expect(await isFileStored(relaunchedServices, photo.filePath)).toBe(true);
});

test('deletes a file that a killed process wrote but never attached', async () => {
  const { services, device, relaunch } = await openDraft();
  const photo = await services.media.storePhoto(await queuePhoto(device));

  const relaunchedServices = await relaunch();
  await relaunchedServices.files.deleteReleasedFiles();

  expect(await isFileStored(relaunchedServices, photo.filePath)).toBe(false);
});

test('writes no document row for a repeated save token', async () => {
  const { device, editorSession, typeFindings } = await openDraft();
  const statements = [];
  device.onOperation = ({ target }) => void statements.push(target);
  typeFindings('Wet wall');

  await Promise.all([editorSession.saveOpenDocument(), editorSession.saveOpenDocument()]);

  expect(statements.filter((sql) => sql.startsWith('insert into "documents"'))).toHaveLength(1);
});

test('names a full disk as the cause of a failed autosave', async () => {
  const { services, device, editorSession, typeFindings } = await openDraft();
  device.isDiskFull = true;

  typeFindings('Wet wall');
  await editorSession.flushAutosave();

  expect(services.store.getState().editor.saveError).toBe(
    'Your phone’s storage is full. Free up some space and try again.',
  );
});

test('keeps the changes of a failed close for the retry', async () => {
  const { device, editorSession, id, typeFindings, readAfterRelaunch } = await openDraft();
  typeFindings('Wet wall');
  device.isDiskFull = true;
  await expect(editorSession.closeDocument(id)).rejects.toThrow();

  device.isDiskFull = false;
  await editorSession.closeDocument(id);

  expect((await readAfterRelaunch()).findings).toBe('Wet wall');
});

test('keeps the file of a removed photo while Undo is possible', async () => {
  const { services, editorSession, id } = await openDraft({ photos: [buildPhoto()] });

  editorSession.editOpenDocument(id, { kind: 'removeItem', list: 'photos', id: 'photo-1' });
  await editorSession.saveOpenDocument();
  await services.files.deleteReleasedFiles();

  expect(await isFileStored(services, 'photos/photo-1.jpg')).toBe(true);
});

test('deletes the file of a removed photo when the editor closes', async () => {
  const { services, editorSession, id } = await openDraft({ photos: [buildPhoto()] });

  editorSession.editOpenDocument(id, { kind: 'removeItem', list: 'photos', id: 'photo-1' });
  await editorSession.closeDocument(id);

  expect(await isFileStored(services, 'photos/photo-1.jpg')).toBe(false);
});

test('applies a late edit to its own document, not to the one opened since', async () => {
  const { services, editorSession, id } = await openDraft();
  const nextDraft = await storeDraft(services);
  await editorSession.openDocument(nextDraft.id);

  await editorSession.editDocument(id, { kind: 'saveItem', list: 'photos', item: buildPhoto() });

  expect((await services.documents.getDocument(id)).photos).toHaveLength(1);
  expect(services.store.getState().editor.document.photos).toEqual([]);
});

test('saves an edit that arrives while the editor is closing', async () => {
  const { device, editorSession, id, typeFindings, readAfterRelaunch } = await openDraft();
  device.onOperation = once(() => typeFindings('Wet wall'));

  await editorSession.closeDocument(id);

  expect((await readAfterRelaunch()).findings).toBe('Wet wall');
});

test('refuses to undo a removal from before the editor was closed', async () => {
  const { editorSession, id } = await openDraft({ photos: [buildPhoto()] });
  const source = editorSession.getOpenDocument();
  editorSession.editOpenDocument(id, { kind: 'removeItem', list: 'photos', id: 'photo-1' });
  await editorSession.closeDocument(id);
  await editorSession.openDocument(id);

  expect(() =>
    editorSession.editOpenDocument(id, {
      kind: 'restoreItem',
      list: 'photos',
      id: 'photo-1',
      source,
    }),
  ).toThrow('was closed after the removal');
});
