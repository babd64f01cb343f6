import type { ReactElement } from 'react';
import type { RouteProps } from '@/components/navigation/routeParams';
import { PhotoAnnotationScreen } from '@/components/pages/photos/PhotoAnnotationScreen';

export function PhotoAnnotationRoute({ route }: RouteProps<'PhotoAnnotation'>): ReactElement {
  return <PhotoAnnotationScreen {...route.params} />;
}
