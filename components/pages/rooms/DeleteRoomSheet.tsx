import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { useDocument } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import type { Room } from '@/domain/document/schema';
import { describeRoomDeletion, selectRoomContents } from '@/domain/rooms/roomContents';

interface DeleteRoomSheetProps {
  room: Room;
  onClose(): void;
  onDeleted?(): void;
}

export function DeleteRoomSheet({ room, onClose, onDeleted }: DeleteRoomSheetProps): ReactElement {
  const { removeRoom } = useDocumentActions();
  const message = useDocument((document) =>
    describeRoomDeletion(room, selectRoomContents(document, room.id)),
  );

  function deleteRoom(): void {
    onClose();
    if (removeRoom(room.id)) onDeleted?.();
  }

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={`Delete ${room.name}?`}
      message={message}
      confirmLabel="Delete room"
      onConfirm={deleteRoom}
      onClose={onClose}
    />
  );
}
