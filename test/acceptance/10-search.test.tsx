import { storeDraft } from '@/test/builders/storedDocuments';
import { typeText } from '@/test/support/editorActions';
import { expectListedReferences } from '@/test/support/mainTabActions';
import { renderApp } from '@/test/support/renderApp';

test('a search for "SW1A" lists only the document with that postcode', async () => {
  await renderApp({
    async seedData(services) {
      await storeDraft(services, { postcode: 'SW1A 1AA' });
      await storeDraft(services, { postcode: 'YO10 4AB' });
    },
  });

  await typeText('Search', 'SW1A');

  await expectListedReferences(['DS-0001']);
});
