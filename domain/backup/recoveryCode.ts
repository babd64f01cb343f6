import { chunk } from 'es-toolkit';

/** Crockford's base 32, which has no I, L, O or U. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const RADIX = ALPHABET.length;
/** The largest prime that two characters can hold. */
const CHECKSUM_MODULUS = 1021;
const GROUP_LENGTH = 4;

/** The number of random characters, at 5 bits each. Two checksum characters follow them. */
export const SECRET_LENGTH = 30;
const CODE_LENGTH = SECRET_LENGTH + 2;

type ParsedRecoveryCode = { code: string; error: null } | { code: null; error: string };

/** The checksum detects every single wrong character and every swap of two adjacent ones. */
function appendChecksum(secret: string): string {
  const checksum = [...secret].reduce(
    (sum, character) => ((sum + ALPHABET.indexOf(character)) * RADIX) % CHECKSUM_MODULUS,
    0,
  );
  return secret + ALPHABET[Math.floor(checksum / RADIX)] + ALPHABET[checksum % RADIX];
}

/** `randomBytes` has `SECRET_LENGTH` bytes. 256 is a multiple of `RADIX`, so there is no bias. */
export function createRecoveryCode(randomBytes: Uint8Array): string {
  return appendChecksum(Array.from(randomBytes, (byte) => ALPHABET[byte % RADIX]).join(''));
}

export function splitRecoveryCode(code: string): string[] {
  return chunk([...code], GROUP_LENGTH).map((characters) => characters.join(''));
}

/** Accepts any case, spacing and punctuation, and reads O as 0, and I and L as 1. */
export function parseRecoveryCode(text: string): ParsedRecoveryCode {
  const code = text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  if (code === '') return { code: null, error: 'Enter your recovery code' };
  if (code.length !== CODE_LENGTH) {
    return {
      code: null,
      error: `A recovery code has ${CODE_LENGTH} letters and numbers. This has ${code.length}`,
    };
  }
  if (appendChecksum(code.slice(0, SECRET_LENGTH)) !== code) {
    return { code: null, error: 'This code is mistyped. Check each group against your copy' };
  }
  return { code, error: null };
}
