import type { EntitlementStatus } from '@/domain/subscription/subscriptionStatus';
import type {
  Entitlements,
  PurchaseOutcome,
  StoreDetails,
  SubscriptionProduct,
} from '@/services/device/entitlements';

/** `renewalDue`: the paid period has ended, and the store has reported no renewal and no expiry. */
type PurchaseState = 'purchased' | 'renewalDue' | 'none';

/** The native interface of modules/store-billing. */
export interface StoreBillingModule {
  /** Answers from the store's local cache while offline. */
  getPurchaseState(productId: string): Promise<PurchaseState>;
  getProduct(productId: string): Promise<SubscriptionProduct>;
  purchaseProduct(productId: string): Promise<PurchaseOutcome>;
  syncPurchases(): Promise<void>;
  addListener(eventName: 'onPurchasesChanged', listener: () => void): unknown;
}

/** With a null `billingModule`, every request rejects as it does for an unreachable store. */
export function createStoreEntitlements(
  billingModule: StoreBillingModule | null,
  productId: string,
  storeDetails: StoreDetails,
): Entitlements {
  function requireModule(): StoreBillingModule {
    if (billingModule === null) throw new Error('The StoreBilling native module is not linked.');
    return billingModule;
  }

  async function getStatus(): Promise<EntitlementStatus> {
    const billing = requireModule();
    if ((await billing.getPurchaseState(productId)) === 'purchased') return 'active';

    // Offline, a renewal looks like an expiry. The product request rejects when there is no signal.
    await billing.getProduct(productId);
    const state = await billing.getPurchaseState(productId);
    if (state === 'renewalDue') throw new Error(`The renewal of ${productId} is unconfirmed.`);
    return state === 'purchased' ? 'active' : 'trial';
  }

  return {
    storeDetails,
    getStatus,
    getProduct: async () => requireModule().getProduct(productId),
    purchase: async () => requireModule().purchaseProduct(productId),
    async restore() {
      await requireModule().syncPurchases();
      return getStatus();
    },
    addChangeListener(listener) {
      billingModule?.addListener('onPurchasesChanged', listener);
    },
  };
}
