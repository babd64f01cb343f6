import type { ReactElement } from 'react';
import type { RootStackParams } from '@/components/navigation/routeParams';

export function ArrangeScreen(_props: RootStackParams['Arrange']): ReactElement | null {
  return null;
}
