import type { ReactElement } from 'react';
import type { RouteProps } from '@/components/navigation/routeParams';
import { IssuedScreen } from '@/components/pages/preview/IssuedScreen';

export function IssuedRoute({ route }: RouteProps<'Issued'>): ReactElement {
  return <IssuedScreen {...route.params} />;
}
