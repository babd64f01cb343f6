import type { ReactElement } from 'react';
import { StatusChip } from '@/components/common/StatusChip';
import { getBandTone } from '@/domain/moisture/bandTones';
import { BAND_LABELS, type MoistureBand } from '@/domain/moisture/schema';

export function BandChip({ band }: { band: MoistureBand | null }): ReactElement | null {
  return band && <StatusChip label={BAND_LABELS[band]} tone={getBandTone(band)} />;
}
