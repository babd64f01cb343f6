import type { ReactElement } from 'react';
import type { RouteProps } from '@/components/navigation/routeParams';
import { ArrangeScreen } from '@/components/pages/plan/ArrangeScreen';

export function ArrangeRoute({ route }: RouteProps<'Arrange'>): ReactElement {
  return <ArrangeScreen {...route.params} />;
}
