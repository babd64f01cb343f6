import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { RowList } from '@/components/common/RowList';
import { SelectField } from '@/components/common/SelectField';
import { Sheet } from '@/components/common/Sheet';
import { useServices } from '@/components/hooks/useServices';
import { useDocument } from '@/components/pages/editor/useDocument';
import { RoomThumbnail } from '@/components/pages/plan/RoomThumbnail';
import { RoomFields, type RoomDetails } from '@/components/pages/rooms/RoomFields';
import { createRoom } from '@/domain/document/createDraft';
import type { Room } from '@/domain/document/schema';
import { formatCount } from '@/domain/format/text';
import { describePlan } from '@/domain/plan/labels';
import type { Plan } from '@/domain/plan/schema';

interface ScannedRoomSheetProps {
  plan: Plan;
  /** `newRoom` is given when the room is not in the document yet. */
  onRoomChosen(roomId: string, newRoom?: Room): void;
  onDiscard(): void;
}

/** Asks which room a scan belongs to. It stores nothing: the plan editor does, on Save. */
export function ScannedRoomSheet({
  plan,
  onRoomChosen,
  onDiscard,
}: ScannedRoomSheetProps): ReactElement {
  const { createId } = useServices();
  const rooms = useDocument((document) => document.rooms);
  const [newRoomId] = useState(createId);
  const [roomId, setRoomId] = useState(newRoomId);
  const [details, setDetails] = useState<RoomDetails>({
    name: '',
    storey: Math.max(0, rooms.at(-1)?.storey ?? 0),
  });
  const isNewRoom = roomId === newRoomId;

  const roomOptions = [
    { value: newRoomId, label: 'A new room' },
    ...rooms.map((room) => ({
      value: room.id,
      label: room.name,
      description: room.plan ? 'Already has a plan' : 'No plan yet',
    })),
  ];

  function chooseRoom(): void {
    const newRoom = createRoom({
      id: newRoomId,
      name: details.name.trim(),
      storey: details.storey,
    });
    onRoomChosen(roomId, isNewRoom ? newRoom : undefined);
  }

  return (
    <Sheet
      isOpen
      title="Which room is this?"
      hasUnsavedChanges
      onClose={onDiscard}
      footer={<Button isSubmit label="Review plan" onPress={chooseRoom} />}
    >
      <RowList>
        <ListRow
          leading={<RoomThumbnail plan={plan} size={56} />}
          title={`${formatCount(plan.walls.length, 'wall')} scanned`}
          subtitle={describePlan(plan)}
        />
      </RowList>
      {rooms.length > 0 && (
        <SelectField<string>
          label="Use the scan for"
          options={roomOptions}
          value={roomId}
          onChange={setRoomId}
        />
      )}
      {isNewRoom && <RoomFields value={details} onChange={setDetails} />}
    </Sheet>
  );
}
