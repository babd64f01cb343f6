import type { ReactElement } from 'react';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { CertificateDetailsCard } from './CertificateDetailsCard';
import { ChecklistCard } from './ChecklistCard';
import { FanList } from './FanList';
import { OverallResultBanner } from './OverallResultBanner';
import { WholeDwellingCard } from './WholeDwellingCard';

export function VentilationTab(): ReactElement {
  const hasFans = useDocument(({ fans }) => fans.length > 0);
  const isReadOnly = useIsReadOnly();
  // The purpose sets the install type of the first fan, so it comes first until there is one.
  const hasResult = hasFans || isReadOnly;

  return (
    <ScrollContent>
      {hasResult ? <OverallResultBanner /> : <CertificateDetailsCard />}
      <FanList>
        <WholeDwellingCard />
      </FanList>
      {hasResult && <CertificateDetailsCard />}
      <ChecklistCard />
    </ScrollContent>
  );
}
