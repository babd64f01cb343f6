import type { ReactElement } from 'react';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { DampTypesCard } from '@/components/pages/findings/DampTypesCard';
import { AftercareCard } from './AftercareCard';
import { GuaranteeCard } from './GuaranteeCard';
import { TreatmentList } from './TreatmentList';
import { WorkCard } from './WorkCard';

export function TreatmentsTab(): ReactElement {
  return (
    <ScrollContent>
      <DampTypesCard title="This certificate covers" />
      <TreatmentList />
      <WorkCard />
      <GuaranteeCard />
      <AftercareCard />
    </ScrollContent>
  );
}
