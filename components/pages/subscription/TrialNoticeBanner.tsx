import type { ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { isEntitled, isTrialEnding } from '@/domain/subscription/subscriptionStatus';
import { getSubscriptionDisplay } from './subscriptionDisplay';
import { useSubscriptionStatus } from './useSubscriptionStatus';

/** Shown in the last days of the trial, and for as long as creating and issuing are blocked. */
export function TrialNoticeBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const { data: status } = useSubscriptionStatus();
  if (!status || (isEntitled(status) && !isTrialEnding(status))) return null;

  return (
    <Banner
      icon="star-outline"
      tone={isEntitled(status) ? 'accent' : 'warning'}
      title={getSubscriptionDisplay(status).title}
      action={{ label: 'Subscribe', onPress: () => navigation.navigate('Subscription') }}
    />
  );
}
