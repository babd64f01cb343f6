import { isBlank } from '@/domain/format/text';

const VAT_NUMBER_PATTERN = /^(GB|XI)?(\d{9}|\d{12})$/i;

/** Returns a warning when `text` is not blank and doesn't have the form of a UK VAT number. */
export function getVatNumberWarning(text: string): string | null {
  if (isBlank(text) || VAT_NUMBER_PATTERN.test(text.replace(/[\s.-]/g, ''))) return null;
  return 'A UK VAT number has 9 or 12 digits';
}
