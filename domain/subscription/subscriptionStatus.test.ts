import { getSubscriptionStatus, isTrialEnding, resolveEntitlement } from './subscriptionStatus';

function getStatusAt(instant, overrides = {}) {
  const settings = {
    entitlement: 'trial',
    trialStartedAt: '2027-01-01T09:00:00.000Z',
    ...overrides,
  };
  return getSubscriptionStatus(settings, new Date(instant));
}

test('has 14 days left at the start of the trial', () => {
  expect(getStatusAt('2027-01-01T09:00:00Z')).toEqual({
    state: 'trial',
    remainingDays: 14,
    endsAt: '2027-01-15T09:00:00.000Z',
  });
});

test('has one day left in the last second of the trial', () => {
  expect(getStatusAt('2027-01-15T08:59:59Z').remainingDays).toBe(1);
});

test('ends the trial after exactly 14 days', () => {
  expect(getStatusAt('2027-01-15T09:00:00Z')).toEqual({ state: 'trialExpired' });
});

test('shows no more than 14 days when the clock is before the start', () => {
  expect(getStatusAt('2026-01-01T09:00:00Z').remainingDays).toBe(14);
});

test('has the whole trial before company setup', () => {
  expect(getStatusAt('2027-06-01T09:00:00Z', { trialStartedAt: null }).remainingDays).toBe(14);
});

test('is active after the trial when the entitlement is active', () => {
  expect(getStatusAt('2028-01-01T09:00:00Z', { entitlement: 'active' })).toEqual({
    state: 'active',
  });
});

test.each([
  ['2027-01-12T08:59:59Z', false],
  ['2027-01-12T09:00:00Z', true],
])('at %s, reports the last three days as %s', (instant, expected) => {
  expect(isTrialEnding(getStatusAt(instant))).toBe(expected);
});

test.each([
  ['trial', 'trial', 'trial'],
  ['trial', 'active', 'active'],
  ['active', 'trial', 'expired'],
  ['expired', 'trial', 'expired'],
  ['expired', 'active', 'active'],
])(
  'resolves stored status %s and store status %s to %s',
  (previousStatus, storeStatus, expected) => {
    expect(resolveEntitlement(previousStatus, storeStatus)).toBe(expected);
  },
);
