import type { Company } from '@/domain/company/schema';
import { isBlank } from '@/domain/format/text';

/** Returns the VAT number that a document prints, or null when it prints none. */
export function getPrintedVatNumber({
  showVatNumber,
  vatNumber,
}: Pick<Company, 'showVatNumber' | 'vatNumber'>): string | null {
  return showVatNumber && !isBlank(vatNumber) ? vatNumber.trim() : null;
}
