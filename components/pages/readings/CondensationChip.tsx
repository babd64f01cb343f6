import type { ReactElement } from 'react';
import { StatusChip } from '@/components/common/StatusChip';
import {
  CONDENSATION_RESULT_LABELS,
  CONDENSATION_TONES,
  type CondensationResult,
} from '@/domain/condensation/assessRoomAir';

export function CondensationChip({ result }: { result: CondensationResult }): ReactElement {
  return (
    <StatusChip label={CONDENSATION_RESULT_LABELS[result]} tone={CONDENSATION_TONES[result]} />
  );
}
