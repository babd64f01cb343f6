import type { ReactElement } from 'react';
import type { RouteProps } from '@/components/navigation/routeParams';
import { EditorScreen } from '@/components/pages/editor/EditorScreen';

export function EditorRoute({ route }: RouteProps<'Editor'>): ReactElement {
  return <EditorScreen key={route.params.documentId} documentId={route.params.documentId} />;
}
