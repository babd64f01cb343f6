import { createCipheriv, createDecipheriv, createHash, randomFillSync } from 'node:crypto';
import type { Cipher, CryptoProvider } from '@/services/device/cryptoProvider';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

export function createNodeCryptoProvider(): CryptoProvider {
  return {
    getRandomBytes,
    hashText: async (text) => createHash('sha256').update(text).digest('hex'),
    createCipher,
  };
}

function getRandomBytes(byteCount: number): Uint8Array {
  return randomFillSync(new Uint8Array(byteCount));
}

async function createCipher(key: Uint8Array): Promise<Cipher> {
  return {
    async encryptBytes(plaintext, additionalData) {
      const iv = getRandomBytes(IV_BYTE_COUNT);
      const cipher = createCipheriv(ALGORITHM, key, iv).setAAD(additionalData);
      return concatBytes([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
    },
    async decryptBytes(sealedData, additionalData) {
      const iv = sealedData.subarray(0, IV_BYTE_COUNT);
      const decipher = createDecipheriv(ALGORITHM, key, iv, { authTagLength: TAG_BYTE_COUNT })
        .setAAD(additionalData)
        .setAuthTag(sealedData.subarray(-TAG_BYTE_COUNT));
      const ciphertext = sealedData.subarray(IV_BYTE_COUNT, -TAG_BYTE_COUNT);
      return concatBytes([decipher.update(ciphertext), decipher.final()]);
    },
  };
}

/** Returns a plain `Uint8Array`, because a phone has none of `Buffer`'s methods. */
function concatBytes(parts: Uint8Array[]): Uint8Array {
  const { buffer, byteOffset, length } = Buffer.concat(parts);
  return new Uint8Array(buffer, byteOffset, length);
}
