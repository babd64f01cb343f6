import type { ReactElement } from 'react';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { DOCUMENT_TYPES } from '@/domain/document/documentTypes';
import { DampTypesCard } from './DampTypesCard';
import { DefectsCard } from './DefectsCard';
import { ExteriorCard } from './ExteriorCard';
import { ExteriorResultsCard } from './ExteriorResultsCard';
import { InspectionCard } from './InspectionCard';
import { SummaryTextCard } from './SummaryTextCard';

export function FindingsTab(): ReactElement {
  const type = useDocument((document) => document.type);
  const isReadOnly = useIsReadOnly();
  const { reportSections } = DOCUMENT_TYPES[type];

  return (
    <ScrollContent>
      {type !== 'ventCert' && <DefectsCard />}
      {type === 'dampSurvey' && <DampTypesCard />}
      <SummaryTextCard />
      {reportSections.includes('exterior') &&
        (isReadOnly ? <ExteriorResultsCard /> : <ExteriorCard />)}
      {reportSections.includes('inspection') && <InspectionCard />}
    </ScrollContent>
  );
}
