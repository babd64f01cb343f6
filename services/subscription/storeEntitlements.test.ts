import { createStoreEntitlements } from './storeEntitlements';

/** `states` are the successive answers of `getPurchaseState`. */
function buildEntitlements({ states, isOnline = true }) {
  const billingModule = {
    getPurchaseState: async () => states.shift(),
    getProduct: () => (isOnline ? Promise.resolve({}) : Promise.reject(new Error('Offline'))),
    syncPurchases: jest.fn(),
  };
  return { billingModule, entitlements: createStoreEntitlements(billingModule, 'monthly', {}) };
}

test('reports a cached purchase as active while offline', async () => {
  const { entitlements } = buildEntitlements({ states: ['purchased'], isOnline: false });

  expect(await entitlements.getStatus()).toBe('active');
});

test('does not confirm the absence of a purchase while offline', async () => {
  const { entitlements } = buildEntitlements({ states: ['none'], isOnline: false });

  await expect(entitlements.getStatus()).rejects.toThrow('Offline');
});

test('confirms the absence of a purchase while online', async () => {
  const { entitlements } = buildEntitlements({ states: ['none', 'none'] });

  expect(await entitlements.getStatus()).toBe('trial');
});

test('reports a renewal that arrives once the store is reached', async () => {
  const { entitlements } = buildEntitlements({ states: ['renewalDue', 'purchased'] });

  expect(await entitlements.getStatus()).toBe('active');
});

test('does not report an unconfirmed renewal as an expiry', async () => {
  const { entitlements } = buildEntitlements({ states: ['renewalDue', 'renewalDue'] });

  await expect(entitlements.getStatus()).rejects.toThrow('The renewal of monthly is unconfirmed.');
});

test.each([
  ['getStatus', 0],
  ['restore', 1],
])('%s prompts for sign-in %i times', async (methodName, expectedCallCount) => {
  const { entitlements, billingModule } = buildEntitlements({ states: ['purchased'] });

  await entitlements[methodName]();

  expect(billingModule.syncPurchases).toHaveBeenCalledTimes(expectedCallCount);
});

test.each(['getStatus', 'getProduct', 'purchase', 'restore'])(
  '%s rejects without the native module',
  async (methodName) => {
    const entitlements = createStoreEntitlements(null, 'monthly', {});

    await expect(entitlements[methodName]()).rejects.toThrow('not linked');
  },
);
