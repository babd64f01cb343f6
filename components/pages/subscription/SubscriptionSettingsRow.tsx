import type { ReactElement } from 'react';
import { ListRow } from '@/components/common/ListRow';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { getSubscriptionDisplay } from './subscriptionDisplay';
import { useSubscriptionStatus } from './useSubscriptionStatus';

export function SubscriptionSettingsRow(): ReactElement {
  const navigation = useAppNavigation();
  const { data: status } = useSubscriptionStatus();
  const display = status && getSubscriptionDisplay(status);

  return (
    <ListRow
      icon="star-outline"
      iconTone={display?.tone === 'warning' ? 'warning' : 'accent'}
      title="Subscription"
      subtitle={display?.summary}
      onPress={() => navigation.navigate('Subscription')}
    />
  );
}
