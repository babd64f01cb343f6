import { buildPhoto } from '@/test/builders/documentBuilders';
import { ISSUABLE_CONTENT, storeDraft } from '@/test/builders/storedDocuments';
import { describeFaults } from './describeFaults';

describeFaults('an Issue', {
  async prepareAction({ services }) {
    const { id } = await storeDraft(services, { ...ISSUABLE_CONTENT, photos: [buildPhoto()] });
    await services.editorSession.openDocument(id);
    return () => services.issue.issueDocument(id);
  },
  before: ['DS-0001 draft photos=1'],
  after: ['DS-0001 issued photos=1 pdf'],
});
