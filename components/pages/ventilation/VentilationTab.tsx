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

  return (
    <ScrollContent>
      {(hasFans || isReadOnly) && <OverallResultBanner />}
      <FanList>
        <WholeDwellingCard />
      </FanList>
      <CertificateDetailsCard />
      <ChecklistCard />
    </ScrollContent>
  );
}
