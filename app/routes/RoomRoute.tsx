import type { ReactElement } from 'react';
import type { RouteProps } from '@/components/navigation/routeParams';
import { RoomScreen } from '@/components/pages/rooms/RoomScreen';

export function RoomRoute({ route }: RouteProps<'Room'>): ReactElement {
  return <RoomScreen {...route.params} />;
}
