import type { ReactElement } from 'react';
import type { RootStackParams } from '@/components/navigation/routeParams';

export function PlanEditorScreen(_props: RootStackParams['PlanEditor']): ReactElement | null {
  return null;
}
