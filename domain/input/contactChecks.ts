import { z } from 'zod';
import { isBlank } from '@/domain/format/text';
import { normalizePostcode } from './normalizePostcode';

// Each check returns the message that its field shows, or null. Blank text passes.

const emailSchema = z.email({ pattern: z.regexes.unicodeEmail }).regex(/@[^.,;]+(\.[^.,;]+)+$/);
const PHONE_PATTERN = /^\+?\d{7,15}((x|ext)\d{1,6})?$/i;

export function getEmailError(text: string): string | null {
  const email = text.trim();
  if (email === '' || emailSchema.safeParse(email).success) return null;
  return 'Enter an email address, such as name@example.com';
}

export function getPhoneError(text: string): string | null {
  // Numbers copied from Contacts carry invisible direction marks and non-breaking hyphens.
  const phone = text.replace(/[\s().\-\u2010-\u2013\u202A-\u202E]/g, '');
  if (isBlank(text) || PHONE_PATTERN.test(phone)) return null;
  return 'Enter a phone number, such as 07700 900123';
}

export function getPostcodeError(text: string): string | null {
  if (isBlank(text) || normalizePostcode(text)) return null;
  return 'Enter a full postcode, such as YO10 4AB';
}
