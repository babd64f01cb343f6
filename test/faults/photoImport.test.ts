import { storeDraft } from '@/test/builders/storedDocuments';
import { queuePhoto } from '@/test/support/testImages';
import { describeFaults } from './describeFaults';

/** Like the Try again button, a retry imports the picked images without opening the picker again. */
async function prepareImport({ services: { media }, device }, documentId) {
  const target = { documentId, roomId: null, defectId: null };
  await queuePhoto(device, { widthPx: 40, heightPx: 30 });
  let pickResult;
  return async () => {
    pickResult ??= await media.pickImages('camera', { target, selectionLimit: 1 });
    const [failure] = await media.importPhotos(target, pickResult.images);
    if (failure) throw failure.error;
  };
}

describeFaults('a photo import into the open draft', {
  async prepareAction(app) {
    const { id } = await storeDraft(app.services);
    await app.services.editorSession.openDocument(id);
    return prepareImport(app, id);
  },
  before: ['DS-0001 draft photos=0'],
  after: ['DS-0001 draft photos=1'],
});

describeFaults('a photo import into a closed draft', {
  prepareAction: async (app) => prepareImport(app, (await storeDraft(app.services)).id),
  before: ['DS-0001 draft photos=0'],
  after: ['DS-0001 draft photos=1'],
});
