import type { ReactElement } from 'react';
import type { RouteProps } from '@/components/navigation/routeParams';
import { PhotoViewerScreen } from '@/components/pages/photos/PhotoViewerScreen';

export function PhotoViewerRoute({ route }: RouteProps<'PhotoViewer'>): ReactElement {
  return <PhotoViewerScreen {...route.params} />;
}
