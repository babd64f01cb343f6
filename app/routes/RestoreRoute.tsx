import type { ReactElement } from 'react';
import type { RouteProps } from '@/components/navigation/routeParams';
import { RestoreScreen } from '@/components/pages/backup/RestoreScreen';

export function RestoreRoute({ route }: RouteProps<'Restore'>): ReactElement {
  return <RestoreScreen {...route.params} />;
}
