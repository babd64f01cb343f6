import type { IconName } from '@/components/common/Icon';
import type { Tone } from '@/constants/theme';
import { formatLongDate } from '@/domain/format/dates';
import { formatCount } from '@/domain/format/text';
import { isTrialEnding, type SubscriptionStatus } from '@/domain/subscription/subscriptionStatus';

interface SubscriptionDisplay {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** The subtitle of the Settings row. */
  summary: string;
}

export function getSubscriptionDisplay(status: SubscriptionStatus): SubscriptionDisplay {
  switch (status.state) {
    case 'trial': {
      const remainingTime = `${formatCount(status.remainingDays, 'day')} left`;
      return {
        icon: 'star-outline',
        tone: isTrialEnding(status) ? 'warning' : 'accent',
        title: `${remainingTime} in your trial`,
        message: `Subscribe to keep creating and issuing documents after ${formatLongDate(status.endsAt)}.`,
        summary: `Free trial · ${remainingTime}`,
      };
    }
    case 'trialExpired':
      return {
        icon: 'star-outline',
        tone: 'warning',
        title: 'Your free trial has ended',
        message: 'Subscribe to create and issue documents.',
        summary: 'Free trial ended',
      };
    case 'expired':
      return {
        icon: 'star-outline',
        tone: 'warning',
        title: 'Your subscription has ended',
        message: 'Subscribe again to create and issue documents.',
        summary: 'Ended',
      };
    case 'active':
      return {
        icon: 'check',
        tone: 'success',
        title: 'You’re subscribed',
        message: 'Create and issue without limits.',
        summary: 'Active',
      };
  }
}
