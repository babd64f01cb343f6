import type { ReactElement } from 'react';
import type { RouteProps } from '@/components/navigation/routeParams';
import { TemplatePreviewScreen } from '@/components/pages/preview/TemplatePreviewScreen';

export function TemplatePreviewRoute({ route }: RouteProps<'TemplatePreview'>): ReactElement {
  return <TemplatePreviewScreen {...route.params} />;
}
