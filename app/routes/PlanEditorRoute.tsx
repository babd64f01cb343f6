import type { ReactElement } from 'react';
import type { RouteProps } from '@/components/navigation/routeParams';
import { PlanEditorScreen } from '@/components/pages/plan/PlanEditorScreen';

export function PlanEditorRoute({ route }: RouteProps<'PlanEditor'>): ReactElement {
  return <PlanEditorScreen {...route.params} />;
}
