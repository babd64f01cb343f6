/** AES-256-GCM under one key. Sealed data is a 12-byte random IV, the ciphertext and a 16-byte tag. */
export interface Cipher {
  encryptBytes(plaintext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Rejects when the key, `sealedData` or `additionalData` does not match. */
  decryptBytes(sealedData: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}

export interface CryptoProvider {
  /** Returns bytes from a cryptographically secure generator. */
  getRandomBytes(byteCount: number): Uint8Array;
  /** Returns the SHA-256 digest of `text` in lowercase hexadecimal. */
  hashText(text: string): Promise<string>;
  /** `key` is 32 bytes long. */
  createCipher(key: Uint8Array): Promise<Cipher>;
}
