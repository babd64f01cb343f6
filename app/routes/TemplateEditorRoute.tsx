import type { ReactElement } from 'react';
import type { RouteProps } from '@/components/navigation/routeParams';
import { TemplateEditorScreen } from '@/components/pages/settings/TemplateEditorScreen';

export function TemplateEditorRoute({ route }: RouteProps<'TemplateEditor'>): ReactElement {
  return <TemplateEditorScreen {...route.params} />;
}
