import { millisecondsInDay } from 'date-fns/constants';
import type { Settings } from '@/domain/settings/schema';

export const TRIAL_LENGTH_DAYS = 14;
const TRIAL_NOTICE_DAYS = 3;

/** `trial` means that the store knows of no subscription, so the local trial decides. */
export type EntitlementStatus = Settings['entitlement'];

export type SubscriptionStatus =
  | { state: 'trial'; remainingDays: number; endsAt: string }
  | { state: 'trialExpired' | 'active' | 'expired' };

/** A part of a day counts as a day in `remainingDays`. */
export function getSubscriptionStatus(
  { entitlement, trialStartedAt }: Pick<Settings, 'entitlement' | 'trialStartedAt'>,
  currentTime: Date,
): SubscriptionStatus {
  if (entitlement !== 'trial') return { state: entitlement };

  const startMs = trialStartedAt === null ? currentTime.getTime() : Date.parse(trialStartedAt);
  const endMs = startMs + TRIAL_LENGTH_DAYS * millisecondsInDay;
  const remainingDays = Math.ceil((endMs - currentTime.getTime()) / millisecondsInDay);
  if (remainingDays <= 0) return { state: 'trialExpired' };
  return {
    state: 'trial',
    remainingDays: Math.min(remainingDays, TRIAL_LENGTH_DAYS),
    endsAt: new Date(endMs).toISOString(),
  };
}

export function isEntitled({ state }: SubscriptionStatus): boolean {
  return state === 'trial' || state === 'active';
}

export function isTrialEnding(status: SubscriptionStatus): boolean {
  return status.state === 'trial' && status.remainingDays <= TRIAL_NOTICE_DAYS;
}

/** Returns the entitlement to store. A subscription that the store no longer lists has expired. */
export function resolveEntitlement(
  previousStatus: EntitlementStatus,
  storeStatus: EntitlementStatus,
): EntitlementStatus {
  return storeStatus === 'trial' && previousStatus !== 'trial' ? 'expired' : storeStatus;
}
