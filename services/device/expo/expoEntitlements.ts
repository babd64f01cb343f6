import { requireOptionalNativeModule } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { Entitlements } from '@/services/device/entitlements';
import {
  createStoreEntitlements,
  type StoreBillingModule,
} from '@/services/subscription/storeEntitlements';

const APP_STORE = {
  name: 'the App Store',
  manageUrl: 'https://apps.apple.com/account/subscriptions',
};
const GOOGLE_PLAY = {
  name: 'Google Play',
  manageUrl: 'https://play.google.com/store/account/subscriptions',
};

/** `extra.subscription` in app.config.ts. */
const configSchema = z.object({
  productId: z.string(),
  termsUrl: z.string(),
  privacyUrl: z.string(),
});

export function createExpoEntitlements(): Entitlements {
  const { productId, ...legalUrls } = configSchema.parse(Constants.expoConfig?.extra?.subscription);
  return createStoreEntitlements(
    requireOptionalNativeModule<StoreBillingModule>('StoreBilling'),
    productId,
    { ...(Platform.OS === 'ios' ? APP_STORE : GOOGLE_PLAY), ...legalUrls },
  );
}
