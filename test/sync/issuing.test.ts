import { describeError } from '@/services/errors';
import { ISSUABLE_CONTENT, storeDraft, storeIssuedDocument } from '@/test/builders/storedDocuments';
import {
  createSyncApp,
  expectConvergence,
  setUpFakeTimers,
  syncUntilStable,
} from '@/test/support/sync/syncDevices';

setUpFakeTimers();

describe('an open draft whose reference arrives as issued from another device', () => {
  async function openCollidingDraft() {
    const snapshot = {};
    const phone = await createSyncApp(snapshot);
    const tablet = await createSyncApp(snapshot);
    await storeIssuedDocument(phone);
    const { id } = await storeDraft(tablet, ISSUABLE_CONTENT);
    await tablet.editorSession.openDocument(id);
    await syncUntilStable(phone, tablet);
    return { phone, tablet, id };
  }

  test('reports its new reference instead of being issued', async () => {
    const { tablet, id } = await openCollidingDraft();

    expect(await tablet.issue.issueDocument(id).catch(describeError)).toBe(
      'Another device has issued DS-0001, so this draft is now DS-10001. Try again to issue it.',
    );
  });

  test('is issued under the new reference by the retry', async () => {
    const { phone, tablet, id } = await openCollidingDraft();
    await expect(tablet.issue.issueDocument(id)).rejects.toThrow();

    await tablet.issue.issueDocument(id);

    expect(await expectConvergence(phone, tablet)).toMatchObject([
      { reference: 'DS-0001', status: 'issued' },
      { reference: 'DS-10001', status: 'issued' },
    ]);
  });
});
