import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { RowList } from '@/components/common/RowList';
import { Sheet } from '@/components/common/Sheet';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { useDocument } from '@/components/pages/editor/useDocument';
import { describePlan } from '@/domain/plan/labels';
import { AddRoomSheet } from './AddRoomSheet';
import { RoomTile } from './RoomTile';

/** Asks which room to draw, or for a new one, and opens the plan editor on it. */
export function DrawPlanButton(): ReactElement {
  const navigation = useAppNavigation();
  const rooms = useDocument((document) => document.rooms);
  const [sheet, setSheet] = useState<'pickRoom' | 'addRoom' | null>(null);
  const closeSheet = (): void => setSheet(null);

  function openPlanEditor(roomId: string): void {
    closeSheet();
    navigation.navigate('PlanEditor', { roomId });
  }

  return (
    <>
      <Button
        isCompact
        variant="tonal"
        icon="pencil-ruler"
        label="Draw/edit plan"
        onPress={() => setSheet(rooms.length === 0 ? 'addRoom' : 'pickRoom')}
      />
      {sheet === 'pickRoom' && (
        <Sheet
          isOpen
          title="Which room?"
          onClose={closeSheet}
          footer={
            <Button
              variant="tonal"
              icon="plus"
              label="Add room"
              onPress={() => setSheet('addRoom')}
            />
          }
        >
          <RowList>
            {rooms.map((room) => (
              <ListRow
                key={room.id}
                title={room.name}
                subtitle={room.plan ? describePlan(room.plan) : 'No plan yet'}
                leading={<RoomTile room={room} />}
                onPress={() => openPlanEditor(room.id)}
              />
            ))}
          </RowList>
        </Sheet>
      )}
      {sheet === 'addRoom' && <AddRoomSheet onAdded={openPlanEditor} onClose={closeSheet} />}
    </>
  );
}
