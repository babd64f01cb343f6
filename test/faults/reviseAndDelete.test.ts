import { buildPhoto } from '@/test/builders/documentBuilders';
import { storeIssuedDocument } from '@/test/builders/storedDocuments';
import { describeFaults } from './describeFaults';

describeFaults('a Revise', {
  async prepareAction({ services }) {
    const { id } = await storeIssuedDocument(services, { photos: [buildPhoto()] });
    return () => services.drafts.reviseDocument(id);
  },
  before: ['DS-0001 issued photos=1 pdf'],
  after: ['DS-0001 issued photos=1 pdf', 'DS-0001-R1 draft photos=1'],
});

describeFaults('a Delete', {
  async prepareAction({ services }) {
    const { id } = await storeIssuedDocument(services, { photos: [buildPhoto()] });
    return () => services.documents.deleteDocument(id);
  },
  before: ['DS-0001 issued photos=1 pdf'],
  after: [],
});
