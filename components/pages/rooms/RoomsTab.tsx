import { useState, type ReactElement } from 'react';
import { EmptyState } from '@/components/common/EmptyState';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { ScanRoomButton } from '@/components/pages/scan/ScanRoomButton';
import { listPlannedStoreys } from '@/domain/plan/placement';
import { AddRoomSheet } from './AddRoomSheet';
import { DrawPlanButton } from './DrawPlanButton';
import { RoomListCard } from './RoomListCard';
import { StoreyCard } from './StoreyCard';

export function RoomsTab(): ReactElement {
  const isReadOnly = useIsReadOnly();
  const hasRooms = useDocument(({ rooms }) => rooms.length > 0);
  const storeys = useDocument(({ rooms }) => listPlannedStoreys(rooms));
  const [isAdding, setIsAdding] = useState(false);
  const addRoom = (): void => setIsAdding(true);

  if (isReadOnly && !hasRooms) {
    return <EmptyState icon="floor-plan" tone="neutral" title="No rooms were recorded" />;
  }

  return (
    <ScrollContent>
      {!hasRooms && (
        <EmptyState
          icon="floor-plan"
          title="No rooms yet"
          message="Add each room as you walk into it. Its width and length are enough to draw its plan."
          action={{ label: 'Add room', icon: 'plus', onPress: addRoom }}
        />
      )}
      {storeys.length > 0 && <StoreyCard storeys={storeys} />}
      {!isReadOnly && (
        <ScanRoomButton>
          <DrawPlanButton />
        </ScanRoomButton>
      )}
      {hasRooms && <RoomListCard onAddRoom={addRoom} />}
      {isAdding && <AddRoomSheet onClose={() => setIsAdding(false)} />}
    </ScrollContent>
  );
}
