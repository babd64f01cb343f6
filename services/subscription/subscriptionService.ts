import { attemptAsync, withTimeout } from 'es-toolkit';
import {
  getSubscriptionStatus,
  isEntitled,
  resolveEntitlement,
  type EntitlementStatus,
  type SubscriptionStatus,
} from '@/domain/subscription/subscriptionStatus';
import { readSettings, writeSettings } from '@/services/database/settingsRepository';
import type { PurchaseOutcome, SubscriptionProduct } from '@/services/device/entitlements';
import { SubscriptionRequiredError } from '@/services/errors';
import type { ServiceContext } from '@/services/serviceContext';

const PRODUCT_TIMEOUT_MS = 15_000;
/** Allows for the store's sign-in prompt. A later answer is still stored. */
const RESTORE_TIMEOUT_MS = 120_000;

export type BillingOutcome = PurchaseOutcome | 'restored' | 'nothingToRestore' | 'storeUnavailable';

export interface SubscriptionService {
  /** Uses the last known entitlement and never waits for the store. */
  getStatus(): Promise<SubscriptionStatus>;
  /** Rejects with `SubscriptionRequiredError` unless the trial or a subscription is running. */
  assertEntitled(): Promise<void>;
  /** Stores the store's answer. Never rejects: after a failure the last known entitlement stays. */
  refreshEntitlement(): Promise<void>;
  /** Rejects when the store is unavailable. */
  getProduct(): Promise<SubscriptionProduct>;
  purchaseSubscription(): Promise<BillingOutcome>;
  restorePurchases(): Promise<BillingOutcome>;
}

export function createSubscriptionService({
  device: { clock, entitlements },
  database,
}: ServiceContext): SubscriptionService {
  let activationCount = 0;

  async function getStatus(): Promise<SubscriptionStatus> {
    return getSubscriptionStatus(await database.runQuery(readSettings), clock.getCurrentTime());
  }

  async function storeEntitlement(storeStatus: EntitlementStatus): Promise<void> {
    if (storeStatus === 'active') activationCount += 1;
    await database.runTransaction(async (transaction) => {
      const { entitlement: previousStatus } = await readSettings(transaction.orm);
      const entitlement = resolveEntitlement(previousStatus, storeStatus);
      if (entitlement !== previousStatus) await writeSettings(transaction, { entitlement });
    });
  }

  async function updateEntitlement(
    requestStatus: () => Promise<EntitlementStatus>,
  ): Promise<EntitlementStatus> {
    const initialActivationCount = activationCount;
    const storeStatus = await requestStatus();
    // The answer to a request that preceded a purchase must not undo the purchase.
    if (activationCount === initialActivationCount) await storeEntitlement(storeStatus);
    return storeStatus;
  }

  async function refreshEntitlement(): Promise<void> {
    await attemptAsync(() => updateEntitlement(() => entitlements.getStatus()));
  }

  entitlements.addChangeListener(() => void refreshEntitlement());

  return {
    getStatus,
    refreshEntitlement,
    async assertEntitled() {
      if (!isEntitled(await getStatus())) throw new SubscriptionRequiredError();
    },
    getProduct: () => withTimeout(() => entitlements.getProduct(), PRODUCT_TIMEOUT_MS),
    async purchaseSubscription() {
      const [, outcome] = await attemptAsync(() => entitlements.purchase());
      if (outcome === 'purchased') await storeEntitlement('active');
      return outcome ?? 'storeUnavailable';
    },
    async restorePurchases() {
      const [, storeStatus] = await attemptAsync(() =>
        withTimeout(() => updateEntitlement(() => entitlements.restore()), RESTORE_TIMEOUT_MS),
      );
      if (storeStatus === null) return 'storeUnavailable';
      return storeStatus === 'active' ? 'restored' : 'nothingToRestore';
    },
  };
}
