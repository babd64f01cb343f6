import { buildPhoto } from '@/test/builders/documentBuilders';
import { storeDraft } from '@/test/builders/storedDocuments';
import { queuePhoto } from '@/test/support/testImages';
import { describeFaults } from './describeFaults';

describeFaults('a save', {
  async prepareAction({ services }) {
    const { editorSession } = services;
    const { id } = await storeDraft(services, { photos: [buildPhoto()] });
    return async () => {
      await editorSession.openDocument(id);
      editorSession.editOpenDocument(id, { kind: 'removeItem', list: 'photos', id: 'photo-1' });
      await editorSession.closeDocument(id);
    };
  },
  before: ['DS-0001 draft photos=1'],
  after: ['DS-0001 draft photos=0'],
});

describeFaults('the recovery of an autosave', {
  async prepareAction({ services, device, relaunch }) {
    const { id } = await storeDraft(services);
    await services.editorSession.openDocument(id);
    const target = { documentId: id, roomId: null, defectId: null };
    await services.media.importPhotos(target, [await queuePhoto(device)]);
    return async () => (await relaunch()).files.deleteReleasedFiles();
  },
  before: ['DS-0001 draft photos=1'],
  after: ['DS-0001 draft photos=1'],
});
