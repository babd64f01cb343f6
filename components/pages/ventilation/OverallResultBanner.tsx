import type { ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { useDocumentFields } from '@/components/pages/editor/useDocument';
import { getOverallResult } from '@/domain/ventilation/overallResult';
import { AIRFLOW_RESULT_LABELS, AIRFLOW_RESULT_TONES } from '@/domain/ventilation/results';

export function OverallResultBanner(): ReactElement {
  const { result, summary } = getOverallResult(useDocumentFields('fans', 'ventilation'));

  return (
    <Banner
      tone={AIRFLOW_RESULT_TONES[result]}
      title={`Overall result: ${AIRFLOW_RESULT_LABELS[result]}`}
      detail={summary}
    />
  );
}
