import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { SecureStore } from '@/services/device/secureStore';

/** With the default accessibility, iOS would copy an entry in a phone-to-phone transfer. */
const WRITE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createExpoSecureStore(): SecureStore {
  return {
    getItem: getItemAsync,
    setItem: (key, value) => setItemAsync(key, value, WRITE_OPTIONS),
  };
}
