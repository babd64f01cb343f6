import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomValues,
} from 'expo-crypto';
import type { Cipher, CryptoProvider } from '@/services/device/cryptoProvider';

export function createExpoCryptoProvider(): CryptoProvider {
  return {
    // expo-crypto's own `getRandomBytes` can fall back to `Math.random` in development.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    createCipher,
  };
}

async function createCipher(keyBytes: Uint8Array): Promise<Cipher> {
  const key = await AESEncryptionKey.import(keyBytes);
  return {
    async encryptBytes(plaintext, additionalData) {
      const sealedData = await aesEncryptAsync(plaintext, key, { additionalData });
      return sealedData.combined();
    },
    decryptBytes: async (sealedBytes, additionalData) =>
      aesDecryptAsync(AESSealedData.fromCombined(sealedBytes), key, { additionalData }),
  };
}
