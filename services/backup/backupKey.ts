import { range } from 'es-toolkit';
import type { Cipher, CryptoProvider } from '@/services/device/cryptoProvider';
import { FINGERPRINT_LENGTH } from './backupFormat';

export interface BackupKey {
  recoveryCode: string;
  /** Identifies the key in a backup's header without revealing it. */
  fingerprint: string;
  cipher: Cipher;
}

function decodeHex(text: string): Uint8Array {
  return Uint8Array.from(range(0, text.length, 2), (index) =>
    Number.parseInt(text.slice(index, index + 2), 16),
  );
}

/** `recoveryCode` holds 150 random bits, so one hash derives a key that needs no stretching. */
export async function deriveKey(
  cryptoProvider: CryptoProvider,
  recoveryCode: string,
): Promise<BackupKey> {
  const keyDigest = await cryptoProvider.hashText(`tidemark-key:${recoveryCode}`);
  const fingerprintDigest = await cryptoProvider.hashText(`tidemark-fingerprint:${recoveryCode}`);
  return {
    recoveryCode,
    fingerprint: fingerprintDigest.slice(0, FINGERPRINT_LENGTH),
    cipher: await cryptoProvider.createCipher(decodeHex(keyDigest)),
  };
}
