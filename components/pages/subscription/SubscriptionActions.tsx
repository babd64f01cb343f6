import { type ReactElement, useState } from 'react';
import { Button } from '@/components/common/Button';
import { useServices } from '@/components/hooks/useServices';
import { ActionBar } from '@/components/layout/ActionBar';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import type { BillingOutcome } from '@/services/subscription/subscriptionService';
import { BillingOutcomeBanner } from './BillingOutcomeBanner';
import type { ProductState } from './useSubscriptionProduct';

interface SubscriptionActionsProps {
  product: ProductState;
  isActive: boolean;
  onReloadProduct(): void;
}

/** Shows each outcome beside the button that caused it, where no scroll position can hide it. */
export function SubscriptionActions({
  product,
  isActive,
  onReloadProduct,
}: SubscriptionActionsProps): ReactElement {
  const navigation = useAppNavigation();
  const { subscription } = useServices();
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);

  async function runRequest(request: () => Promise<BillingOutcome>): Promise<void> {
    setOutcome(null);
    setOutcome(await request());
  }

  function retryStore(): void {
    setOutcome(null);
    onReloadProduct();
    void subscription.refreshEntitlement();
  }

  // A pending purchase leaves nothing to do here either, and Subscribe would invite a second one.
  if (isActive || outcome === 'pending') {
    const isOutcomeCurrent = !isActive || outcome === 'purchased' || outcome === 'restored';
    return (
      <ActionBar>
        {outcome && isOutcomeCurrent && <BillingOutcomeBanner outcome={outcome} />}
        <Button label="Done" onPress={navigation.goBack} />
      </ActionBar>
    );
  }

  const shownOutcome = outcome ?? (product === 'unavailable' ? 'storeUnavailable' : null);

  return (
    <ActionBar>
      {shownOutcome && <BillingOutcomeBanner outcome={shownOutcome} />}
      {product === 'unavailable' ? (
        <Button icon="refresh" label="Try again" onPress={retryStore} />
      ) : (
        <Button
          label="Subscribe"
          isLoading={product === 'loading'}
          onPress={() => runRequest(subscription.purchaseSubscription)}
        />
      )}
      <Button
        isCompact
        variant="text"
        label="Restore purchases"
        onPress={() => runRequest(subscription.restorePurchases)}
      />
    </ActionBar>
  );
}
