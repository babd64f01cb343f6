import type { EntitlementStatus } from '@/domain/subscription/subscriptionStatus';
import type { Entitlements, PurchaseOutcome } from '@/services/device/entitlements';
import { createPendingPromise } from './pendingPromise';

export interface FakeStoreState {
  /** What the store holds for the account. */
  status: EntitlementStatus;
  /** An `unreachable` store rejects each call, and an `unresponsive` one never settles it. */
  connection: 'reachable' | 'unreachable' | 'unresponsive';
  purchaseOutcome: PurchaseOutcome;
  /** The account has a subscription that reaches this device only through `restore`. */
  hasRestorablePurchase: boolean;
}

export interface FakeEntitlements extends Entitlements, FakeStoreState {
  /** Sets `status` and notifies the app, as an approval or a refund does. */
  emitStatus(status: EntitlementStatus): void;
}

export function createFakeEntitlements(state: Partial<FakeStoreState> = {}): FakeEntitlements {
  const listeners: (() => void)[] = [];

  async function connectToStore(): Promise<void> {
    if (store.connection === 'unreachable') throw new Error('The store is unreachable.');
    if (store.connection === 'unresponsive') await createPendingPromise();
  }

  const store: FakeEntitlements = {
    status: 'trial',
    connection: 'reachable',
    purchaseOutcome: 'purchased',
    hasRestorablePurchase: false,
    ...state,
    storeDetails: {
      name: 'the App Store',
      manageUrl: 'https://example.com/subscriptions',
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
    },
    async getStatus() {
      await connectToStore();
      return store.status;
    },
    async restore() {
      await connectToStore();
      if (store.hasRestorablePurchase) store.status = 'active';
      return store.status;
    },
    async getProduct() {
      await connectToStore();
      return { title: 'Tidemark Monthly', displayPrice: '£14.99', billingPeriod: 'P1M' };
    },
    async purchase() {
      await connectToStore();
      if (store.purchaseOutcome === 'purchased') store.status = 'active';
      return store.purchaseOutcome;
    },
    addChangeListener(listener) {
      listeners.push(listener);
    },
    emitStatus(status) {
      store.status = status;
      listeners.forEach((listener) => listener());
    },
  };
  return store;
}
