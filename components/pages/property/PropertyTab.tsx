import type { ReactElement } from 'react';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { AddressCard } from './AddressCard';
import { CustomerCard } from './CustomerCard';
import { FieldFocusProvider } from './FieldFocusProvider';
import { VisitCard } from './VisitCard';

export function PropertyTab(): ReactElement {
  return (
    <FieldFocusProvider>
      <ScrollContent>
        <AddressCard />
        <CustomerCard />
        <VisitCard />
      </ScrollContent>
    </FieldFocusProvider>
  );
}
