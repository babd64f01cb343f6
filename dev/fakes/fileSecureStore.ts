import type { FileStore } from '@/services/device/fileStore';
import type { SecureStore } from '@/services/device/secureStore';

/** Keeps each entry as a plain file, so that it survives a reload. It protects nothing. */
export function createFileSecureStore(fileStore: FileStore): SecureStore {
  const getUri = (key: string): string => fileStore.getDocumentUri(`SecureStore/${key}`);
  return {
    async getItem(key) {
      if ((await fileStore.getSizeBytes(getUri(key))) === null) return null;
      return new TextDecoder().decode(await fileStore.readBytes(getUri(key)));
    },
    setItem: (key, value) => fileStore.writeBytes(getUri(key), new TextEncoder().encode(value)),
  };
}
