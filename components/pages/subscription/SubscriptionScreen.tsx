import { type ReactElement, useEffect } from 'react';
import { Card } from '@/components/common/Card';
import { InfoRow } from '@/components/common/InfoRow';
import { ListRow } from '@/components/common/ListRow';
import { RowList } from '@/components/common/RowList';
import { StatusHeading } from '@/components/common/StatusHeading';
import { useServices } from '@/components/hooks/useServices';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { QueryScreen } from '@/components/layout/QueryScreen';
import type { SubscriptionStatus } from '@/domain/subscription/subscriptionStatus';
import { ProductCard } from './ProductCard';
import { SubscriptionActions } from './SubscriptionActions';
import { getSubscriptionDisplay } from './subscriptionDisplay';
import { SubscriptionTerms } from './SubscriptionTerms';
import { useSubscriptionProduct } from './useSubscriptionProduct';
import { useSubscriptionStatus } from './useSubscriptionStatus';

/** The subscription page of Settings, and the prompt that a blocked action opens. */
export function SubscriptionScreen(): ReactElement {
  return (
    <QueryScreen title="Subscription" query={useSubscriptionStatus()}>
      {(status) => <SubscriptionDetails status={status} />}
    </QueryScreen>
  );
}

function SubscriptionDetails({ status }: { status: SubscriptionStatus }): ReactElement {
  const { device, subscription } = useServices();
  const { name: storeName, manageUrl } = device.entitlements.storeDetails;
  const { product, reloadProduct } = useSubscriptionProduct();
  const { icon, tone, title, message } = getSubscriptionDisplay(status);
  const isActive = status.state === 'active';

  // The signal may have returned since the last check, with a subscription bought elsewhere.
  useEffect(() => {
    void subscription.refreshEntitlement();
  }, [subscription]);

  return (
    <DetailScreen
      title="Subscription"
      footer={
        <SubscriptionActions
          product={product}
          isActive={isActive}
          onReloadProduct={reloadProduct}
        />
      }
    >
      <StatusHeading icon={icon} tone={tone} title={title} message={message} />
      <ProductCard product={product} isActive={isActive} />
      <Card>
        <RowList>
          {isActive ? (
            <ListRow
              icon="credit-card-outline"
              title="Manage subscription"
              subtitle={`Change or cancel in ${storeName}`}
              onPress={() => device.systemLinks.openUrl(manageUrl)}
            />
          ) : (
            <InfoRow
              icon="shield-check-outline"
              title="Your records stay yours"
              text="You can always view, share, back up and restore them, and edit drafts."
            />
          )}
        </RowList>
      </Card>
      <SubscriptionTerms />
    </DetailScreen>
  );
}
