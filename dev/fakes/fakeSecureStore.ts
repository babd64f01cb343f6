import type { SecureStore } from '@/services/device/secureStore';

/** expo-secure-store rejects any other key. */
const KEY_PATTERN = /^[\w.-]+$/;

export interface FakeSecureStore extends SecureStore {
  entries: Map<string, string>;
}

export function createFakeSecureStore(): FakeSecureStore {
  const entries = new Map<string, string>();
  return {
    entries,
    getItem: async (key) => entries.get(validateKey(key)) ?? null,
    async setItem(key, value) {
      entries.set(validateKey(key), value);
    },
  };
}

function validateKey(key: string): string {
  if (!KEY_PATTERN.test(key)) throw new Error(`key "${key}" does not match ${KEY_PATTERN}`);
  return key;
}
