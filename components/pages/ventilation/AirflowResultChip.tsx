import type { ReactElement } from 'react';
import type { IconName } from '@/components/common/Icon';
import { StatusChip } from '@/components/common/StatusChip';
import {
  AIRFLOW_RESULT_LABELS,
  AIRFLOW_RESULT_TONES,
  type AirflowResult,
} from '@/domain/ventilation/results';

const RESULT_ICONS: Partial<Record<AirflowResult, IconName>> = { pass: 'check', fail: 'close' };

export function AirflowResultChip({ result }: { result: AirflowResult }): ReactElement {
  return (
    <StatusChip
      label={AIRFLOW_RESULT_LABELS[result]}
      tone={AIRFLOW_RESULT_TONES[result]}
      icon={RESULT_ICONS[result]}
    />
  );
}
