import type { QueryState } from '@/components/common/QueryFallback';
import { useCurrentTime } from '@/components/hooks/useCurrentTime';
import {
  getSubscriptionStatus,
  type SubscriptionStatus,
} from '@/domain/subscription/subscriptionStatus';
import { useGetSettingsQuery } from '@/services/redux/queries';

export function useSubscriptionStatus(): QueryState<SubscriptionStatus> {
  const { data: settings, error, refetch } = useGetSettingsQuery();
  const currentTime = useCurrentTime();

  return { data: settings && getSubscriptionStatus(settings, currentTime), error, refetch };
}
