export function SubscriptionSettingsRow(): null {
  return null;
}
