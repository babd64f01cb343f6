import type { ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { ReferenceNumbersCard } from './ReferenceNumbersCard';

export function ReferenceNumbersScreen(): ReactElement {
  return (
    <DetailScreen title="Reference numbers">
      <ReferenceNumbersCard />
      <Banner
        title="A reference is never used twice"
        detail="Raise a number to carry on from a paper pad, another app or a lost phone. Numbers can’t be lowered."
      />
    </DetailScreen>
  );
}
