import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { useFormValues } from '@/components/common/useFormValues';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import type { Room } from '@/domain/document/schema';
import { RoomFields } from './RoomFields';

interface EditRoomSheetProps {
  room: Room;
  onClose(): void;
}

export function EditRoomSheet({ room, onClose }: EditRoomSheetProps): ReactElement {
  const { saveItem } = useDocumentActions();
  const { values, updateValues, hasChanges } = useFormValues(pick(room, ['name', 'storey']));

  function saveRoom(): void {
    // A placement from one storey could overlap the rooms of another.
    const placement = values.storey === room.storey ? room.placement : null;
    if (
      saveItem('rooms', { ...room, name: values.name.trim(), storey: values.storey, placement })
    ) {
      onClose();
    }
  }

  return (
    <Sheet
      isOpen
      title="Edit room"
      hasUnsavedChanges={hasChanges}
      onClose={onClose}
      footer={<Button isSubmit label="Save room" onPress={saveRoom} />}
    >
      <RoomFields roomId={room.id} value={values} onChange={updateValues} />
    </Sheet>
  );
}
