import { EMPTY_DOCUMENT_FILTER } from '@/services/database/documentListRepository';
import { buildPhoto } from '@/test/builders/documentBuilders';
import { isFileStored, storeDraft } from '@/test/builders/storedDocuments';
import { createTestServices } from '@/test/support/createTestServices';
import { queuePhoto } from '@/test/support/testImages';

const LONG_FINDINGS = 'Wet wall. '.repeat(5_000);
const FINDINGS_EDIT = { kind: 'updateFields', changes: { findings: LONG_FINDINGS } };

describe('a launch on a full disk', () => {
  /** Kills the app after it has autosaved a draft with long findings and a photo. */
  async function launchOnFullDisk() {
    const { services, device, relaunch } = await createTestServices();
    const { id } = await storeDraft(services);
    await services.editorSession.openDocument(id);
    await services.editorSession.editDocument(id, FINDINGS_EDIT);
    const target = { documentId: id, roomId: null, defectId: null };
    await services.media.importPhotos(target, [await queuePhoto(device)]);
    device.isDiskFull = true;
    return { services: await relaunch(), device, relaunch, id };
  }

  test('lists the documents', async () => {
    const { services } = await launchOnFullDisk();

    expect(await services.documents.listDocuments(EMPTY_DOCUMENT_FILTER)).toHaveLength(1);
  });

  test('opens the draft with its autosaved changes', async () => {
    const { services, id } = await launchOnFullDisk();

    await services.editorSession.openDocument(id);

    expect(services.store.getState().editor).toMatchObject({
      document: { findings: LONG_FINDINGS },
      saveError: 'Your phone’s storage is full. Free up some space and try again.',
    });
  });

  test('saves the autosaved photo once there is space', async () => {
    const { services, device, id } = await launchOnFullDisk();
    device.isDiskFull = false;
    await services.files.deleteReleasedFiles();

    await services.editorSession.closeDocument(id);

    const { photos } = await services.documents.getDocument(id);
    expect(await isFileStored(services, photos[0].filePath)).toBe(true);
  });

  test('leaves the autosave for the next launch', async () => {
    const { device, relaunch, id } = await launchOnFullDisk();
    device.isDiskFull = false;

    const { documents } = await relaunch();

    expect((await documents.getDocument(id)).findings).toBe(LONG_FINDINGS);
  });
});

describe('a delete while the open draft cannot be saved', () => {
  /** SQLite itself reports SQLITE_FULL for a write that needs a page above `max_page_count`. */
  async function failToCloseDraft({ database, editorSession }, id) {
    await editorSession.openDocument(id);
    editorSession.editOpenDocument(id, FINDINGS_EDIT);
    await database.runQuery((orm) => orm.connection.executeScript('PRAGMA max_page_count = 1'));
    await expect(editorSession.closeDocument(id)).rejects.toThrow();
  }

  test('deletes that draft', async () => {
    const { services } = await createTestServices();
    const { id } = await storeDraft(services);
    await failToCloseDraft(services, id);

    await services.documents.deleteDocument(id);

    expect(await services.documents.listDocuments(EMPTY_DOCUMENT_FILTER)).toEqual([]);
  });

  test('deletes the files of another document', async () => {
    const { services } = await createTestServices();
    const otherDraft = await storeDraft(services, { photos: [buildPhoto()] });
    await failToCloseDraft(services, (await storeDraft(services)).id);

    await services.documents.deleteDocument(otherDraft.id);

    expect(await isFileStored(services, 'photos/photo-1.jpg')).toBe(false);
  });

  test('keeps a file that only the unsaved draft names', async () => {
    const { services } = await createTestServices();
    const otherDraft = await storeDraft(services, { photos: [buildPhoto()] });
    const { id } = await storeDraft(services);
    await services.editorSession.openDocument(id);
    await services.editorSession.editDocument(id, {
      kind: 'saveItem',
      list: 'photos',
      item: buildPhoto(),
    });
    await failToCloseDraft(services, id);

    await services.documents.deleteDocument(otherDraft.id);

    expect(await isFileStored(services, 'photos/photo-1.jpg')).toBe(true);
  });
});
