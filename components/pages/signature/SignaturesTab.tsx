import type { ReactElement } from 'react';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { CustomerSignatureCard } from './CustomerSignatureCard';
import { EngineerSignatureCard } from './EngineerSignatureCard';

export function SignaturesTab(): ReactElement {
  return (
    <ScrollContent>
      <EngineerSignatureCard />
      <CustomerSignatureCard />
    </ScrollContent>
  );
}
