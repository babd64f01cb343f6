import type { ReactElement } from 'react';
import type { RouteProps } from '@/components/navigation/routeParams';
import { EquipmentFormScreen } from '@/components/pages/equipment/EquipmentFormScreen';

export function EquipmentFormRoute({ route }: RouteProps<'EquipmentForm'>): ReactElement {
  return <EquipmentFormScreen {...route.params} />;
}
