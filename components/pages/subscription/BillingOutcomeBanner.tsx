import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Banner } from '@/components/common/Banner';
import type { IconName } from '@/components/common/Icon';
import { useServices } from '@/components/hooks/useServices';
import type { Tone } from '@/constants/theme';
import type { BillingOutcome } from '@/services/subscription/subscriptionService';

interface OutcomeDisplay {
  tone: Tone;
  icon?: IconName;
  title: string;
  detail?: string;
}

function getOutcomeDisplay(outcome: BillingOutcome, storeName: string): OutcomeDisplay {
  const displays: Record<BillingOutcome, OutcomeDisplay> = {
    purchased: { tone: 'success', title: 'Purchase complete. Thank you.' },
    restored: { tone: 'success', title: 'Subscription restored' },
    pending: {
      tone: 'accent',
      icon: 'clock-outline',
      title: 'Purchase pending',
      detail: `Your subscription starts as soon as ${storeName} approves the payment.`,
    },
    cancelled: {
      tone: 'neutral',
      title: 'Purchase cancelled',
      detail: 'You haven’t been charged.',
    },
    nothingToRestore: {
      tone: 'neutral',
      title: 'Nothing to restore',
      detail: `Check that you’re signed in to ${storeName} with the account that subscribed.`,
    },
    storeUnavailable: {
      tone: 'error',
      icon: 'cloud-off-outline',
      title: 'Store unavailable',
      detail: `Check your signal and that you’re signed in to ${storeName}, then try again.`,
    },
  };
  return displays[outcome];
}

export function BillingOutcomeBanner({ outcome }: { outcome: BillingOutcome }): ReactElement {
  const display = getOutcomeDisplay(outcome, useServices().device.entitlements.storeDetails.name);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(display.title);
  }, [display.title]);

  return <Banner {...display} />;
}
