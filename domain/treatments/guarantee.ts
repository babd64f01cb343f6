import { addYears, parseISO } from 'date-fns';
import { formatLongDate, getCalendarDate } from '@/domain/format/dates';
import { formatCount } from '@/domain/format/text';
import type { Certificate } from './schema';

type Guarantee = Pick<Certificate, 'completionDate' | 'guaranteeYears'>;

/** Returns the anniversary of `completionDate` on which the guarantee ends, as `YYYY-MM-DD`. */
export function calculateGuaranteeExpiry({
  completionDate,
  guaranteeYears,
}: Guarantee): string | null {
  if (completionDate === null || guaranteeYears === null) return null;
  return getCalendarDate(addYears(parseISO(completionDate), guaranteeYears));
}

/** Returns, for example, "20 years, until 8 January 2047", or null when there is no guarantee. */
export function describeGuarantee(guarantee: Guarantee): string | null {
  if (guarantee.guaranteeYears === null) return null;
  const period = formatCount(guarantee.guaranteeYears, 'year');
  const expiryDate = calculateGuaranteeExpiry(guarantee);
  return expiryDate === null ? period : `${period}, until ${formatLongDate(expiryDate)}`;
}
