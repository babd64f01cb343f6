import type { EntitlementStatus } from '@/domain/subscription/subscriptionStatus';

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

export interface SubscriptionProduct {
  title: string;
  /** Formatted by the store in the account's currency. */
  displayPrice: string;
  /** An ISO 8601 duration, such as `P1M`. */
  billingPeriod: string;
}

export interface StoreDetails {
  /** As it reads in a sentence: "the App Store" or "Google Play". */
  name: string;
  manageUrl: string;
  termsUrl: string;
  privacyUrl: string;
}

/** The app store's billing. Each call rejects, or never settles, while the store is unreachable. */
export interface Entitlements {
  storeDetails: StoreDetails;
  /** Returns a status other than `active` only when the store is reachable. */
  getStatus(): Promise<EntitlementStatus>;
  getProduct(): Promise<SubscriptionProduct>;
  purchase(): Promise<PurchaseOutcome>;
  /** Reloads the account's purchases, which may prompt for sign-in. */
  restore(): Promise<EntitlementStatus>;
  /** `listener` runs after an approval, a renewal or a refund, for the life of the process. */
  addChangeListener(listener: () => void): void;
}
