import { formatDecimal } from '@/domain/format/numbers';
import { joinParts } from '@/domain/format/text';
import type { Treatment } from './schema';

/** Returns, for example, "4.2 m long · replastered to 1.2 m". */
export function describeTreatmentExtent({ lengthM, replasterHeightM }: Treatment): string {
  return joinParts(
    [
      lengthM !== null && `${formatDecimal(lengthM, 2)} m long`,
      replasterHeightM !== null && `replastered to ${formatDecimal(replasterHeightM, 2)} m`,
    ],
    ' · ',
  );
}
