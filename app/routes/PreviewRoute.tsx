import type { ReactElement } from 'react';
import type { RouteProps } from '@/components/navigation/routeParams';
import { PreviewScreen } from '@/components/pages/preview/PreviewScreen';

export function PreviewRoute({ route }: RouteProps<'Preview'>): ReactElement {
  return <PreviewScreen {...route.params} />;
}
