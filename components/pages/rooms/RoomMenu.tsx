import { useState, type ReactElement } from 'react';
import { ActionSheet } from '@/components/common/ActionSheet';
import type { Room } from '@/domain/document/schema';
import { formatStorey } from '@/domain/format/storey';
import { DeleteRoomSheet } from './DeleteRoomSheet';
import { EditRoomSheet } from './EditRoomSheet';
import { ReorderRoomsSheet } from './ReorderRoomsSheet';

interface RoomMenuProps {
  room: Room;
  isOpen: boolean;
  onClose(): void;
  onDeleted?(): void;
}

export function RoomMenu({ room, isOpen, onClose, onDeleted }: RoomMenuProps): ReactElement {
  const [sheet, setSheet] = useState<'edit' | 'reorder' | 'delete' | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        title={room.name}
        subtitle={formatStorey(room.storey)}
        onClose={onClose}
        actions={[
          {
            label: 'Rename or change floor',
            icon: 'pencil-outline',
            onPress: () => setSheet('edit'),
          },
          { label: 'Reorder rooms', icon: 'swap-vertical', onPress: () => setSheet('reorder') },
          {
            label: 'Delete room',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => setSheet('delete'),
          },
        ]}
      />
      {sheet === 'edit' && <EditRoomSheet room={room} onClose={closeSheet} />}
      {sheet === 'reorder' && <ReorderRoomsSheet onClose={closeSheet} />}
      {sheet === 'delete' && (
        <DeleteRoomSheet room={room} onClose={closeSheet} onDeleted={onDeleted} />
      )}
    </>
  );
}
