import { createSampleBackup } from '@/dev/fakes/backupFiles';
import { SubscriptionRequiredError } from '@/services/errors';
import { ISSUABLE_CONTENT, storeDraft, storeIssuedDocument } from '@/test/builders/storedDocuments';
import { createTestServices } from '@/test/support/createTestServices';

async function launchAfterTrial() {
  const app = await createTestServices();
  const issuedDocument = await storeIssuedDocument(app.services);
  const draft = await storeDraft(app.services, ISSUABLE_CONTENT);
  app.device.clock.advanceTime({ days: 15 });
  return { ...app, ...app.services, entitlements: app.device.entitlements, issuedDocument, draft };
}

async function launchSubscribed() {
  const app = await launchAfterTrial();
  await app.subscription.purchaseSubscription();
  return app;
}

afterEach(() => jest.useRealTimers());

describe('after the trial', () => {
  test.each([
    ['New', ({ drafts }) => drafts.createDraft('dampCert')],
    ['Duplicate', ({ drafts, draft }) => drafts.duplicateDocument(draft.id)],
    ['Revise', ({ drafts, issuedDocument }) => drafts.reviseDocument(issuedDocument.id)],
    [
      'Create certificate',
      ({ drafts, issuedDocument }) => drafts.createCertificateFromSurvey(issuedDocument.id),
    ],
    ['Issue', ({ issue, draft }) => issue.issueDocument(draft.id)],
  ])('blocks %s', async (_name, runAction) => {
    await expect(runAction(await launchAfterTrial())).rejects.toThrow(SubscriptionRequiredError);
  });

  test('allows an existing draft to be edited', async () => {
    const { editorSession, documents, draft } = await launchAfterTrial();

    await editorSession.editDocument(draft.id, {
      kind: 'updateFields',
      changes: { town: 'Ripon' },
    });

    expect((await documents.getDocument(draft.id)).town).toBe('Ripon');
  });

  test('allows a backup to be made and restored', async () => {
    const { services, backup } = await launchAfterTrial();
    const { uri } = await createSampleBackup(services);

    const { manifest } = await backup.restoreBackup({ uri }, { appearance: 'system' });

    expect(manifest.summary.documentCount).toBe(2);
  });
});

describe('purchaseSubscription', () => {
  test.each([
    ['purchased', 'active'],
    ['pending', 'trialExpired'],
    ['cancelled', 'trialExpired'],
  ])('a %s purchase leaves the state %s', async (purchaseOutcome, expectedState) => {
    const { subscription, entitlements } = await launchAfterTrial();
    entitlements.purchaseOutcome = purchaseOutcome;

    expect(await subscription.purchaseSubscription()).toBe(purchaseOutcome);
    expect(await subscription.getStatus()).toEqual({ state: expectedState });
  });

  test('reports an unreachable store', async () => {
    const { subscription, entitlements } = await launchAfterTrial();
    entitlements.connection = 'unreachable';

    expect(await subscription.purchaseSubscription()).toBe('storeUnavailable');
  });
});

describe('restorePurchases', () => {
  test.each([
    [{ hasRestorablePurchase: true }, 'restored'],
    [{ hasRestorablePurchase: false }, 'nothingToRestore'],
    [{ connection: 'unreachable' }, 'storeUnavailable'],
  ])('with store state %j returns %s', async (storeState, expectedOutcome) => {
    const { subscription, entitlements } = await launchAfterTrial();
    Object.assign(entitlements, storeState);

    expect(await subscription.restorePurchases()).toBe(expectedOutcome);
  });
});

describe('refreshEntitlement', () => {
  test('keeps an active entitlement across a relaunch while the store is unreachable', async () => {
    const { entitlements, relaunch } = await launchSubscribed();
    Object.assign(entitlements, { status: 'expired', connection: 'unreachable' });
    const { subscription } = await relaunch();

    await subscription.refreshEntitlement();

    expect(await subscription.getStatus()).toEqual({ state: 'active' });
  });

  test('ends the subscription when the store confirms its expiry', async () => {
    const { subscription, entitlements } = await launchSubscribed();
    entitlements.status = 'expired';

    await subscription.refreshEntitlement();

    expect(await subscription.getStatus()).toEqual({ state: 'expired' });
  });

  test('does not delay New while the store never answers', async () => {
    const { subscription, entitlements, drafts } = await launchSubscribed();
    entitlements.connection = 'unresponsive';

    void subscription.refreshEntitlement();

    expect((await drafts.createDraft('dampCert')).reference).toBe('DC-0001');
  });

  test('ignores a late answer to a request that preceded a purchase', async () => {
    const { subscription, entitlements } = await launchAfterTrial();
    let resolveStatus;
    entitlements.getStatus = () => new Promise((resolve) => (resolveStatus = resolve));
    const refresh = subscription.refreshEntitlement();
    await subscription.purchaseSubscription();

    resolveStatus('trial');
    await refresh;

    expect(await subscription.getStatus()).toEqual({ state: 'active' });
  });
});

test('getProduct times out after 15 seconds', async () => {
  const { subscription, entitlements } = await launchAfterTrial();
  entitlements.connection = 'unresponsive';
  jest.useFakeTimers();

  const product = subscription.getProduct();
  jest.advanceTimersByTime(15_000);

  await expect(product).rejects.toMatchObject({ message: 'The operation was timed out' });
});
