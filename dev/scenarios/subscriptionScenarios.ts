import type { EntitlementStatus } from '@/domain/subscription/subscriptionStatus';
import { subDays } from 'date-fns';
import { createFakeEntitlements, type FakeStoreState } from '@/dev/fakes/fakeEntitlements';
import { seedSampleData } from '@/dev/samples/seedSampleData';
import { setUpSampleCompany } from '@/dev/samples/setUpSampleCompany';
import type { Scenario } from './scenario';

interface SubscriptionState extends Pick<Scenario, 'name' | 'description'> {
  /** Defaults to an age at which the trial has ended. */
  trialAgeDays?: number;
  /** The last entitlement that the store confirmed. */
  entitlement?: EntitlementStatus;
  hasDocuments?: boolean;
  store?: Partial<FakeStoreState>;
}

const STATES: SubscriptionState[] = [
  {
    name: 'trial-ending',
    description: 'Two days of the trial are left.',
    trialAgeDays: 12,
    hasDocuments: true,
  },
  {
    name: 'trial-expired',
    description: 'The trial has ended. A purchase succeeds, and there is nothing to restore.',
    hasDocuments: true,
  },
  {
    name: 'purchase-pending',
    description: 'A purchase awaits approval.',
    store: { purchaseOutcome: 'pending' },
  },
  {
    name: 'purchase-cancelled',
    description: 'The user closes the store’s payment sheet.',
    store: { purchaseOutcome: 'cancelled' },
  },
  {
    name: 'purchase-restorable',
    description: 'Restore purchases finds a subscription from another phone.',
    store: { hasRestorablePurchase: true },
  },
  {
    name: 'store-unavailable',
    description: 'The trial has ended and the store is unreachable.',
    store: { connection: 'unreachable' },
  },
  {
    name: 'store-timeout',
    description: 'The trial has ended and the store never answers.',
    store: { connection: 'unresponsive' },
  },
  {
    name: 'subscription-active',
    description: 'A paid subscription.',
    entitlement: 'active',
    store: { status: 'active' },
  },
  {
    name: 'subscription-offline',
    description: 'A subscriber with no signal keeps the last known entitlement.',
    entitlement: 'active',
    store: { connection: 'unreachable' },
  },
  {
    name: 'subscription-expired',
    description: 'The store confirms that the subscription has ended.',
    entitlement: 'active',
    store: { status: 'expired' },
  },
];

export const SUBSCRIPTION_SCENARIOS: Scenario[] = STATES.map(
  ({ name, description, trialAgeDays = 15, entitlement = 'trial', hasDocuments, store }) => ({
    name,
    description,
    overrideAdapters: () => ({ entitlements: createFakeEntitlements(store) }),
    async seedData(services, { clock }) {
      await (hasDocuments ? seedSampleData(services) : setUpSampleCompany(services));
      const trialStartedAt = subDays(clock.getCurrentTime(), trialAgeDays).toISOString();
      await services.settings.updateSettings({ trialStartedAt, entitlement });
    },
  }),
);
