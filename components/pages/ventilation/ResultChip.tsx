import type { ReactElement } from 'react';
import { StatusChip } from '@/components/common/StatusChip';
import { AIRFLOW_RESULT_LABELS, type AirflowResult } from '@/domain/ventilation/results';
import { RESULT_ICONS, RESULT_TONES } from './resultDisplay';

export function ResultChip({ result }: { result: AirflowResult }): ReactElement {
  return (
    <StatusChip
      label={AIRFLOW_RESULT_LABELS[result]}
      tone={RESULT_TONES[result]}
      icon={RESULT_ICONS[result]}
    />
  );
}
