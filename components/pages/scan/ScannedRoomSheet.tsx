import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { RowList } from '@/components/common/RowList';
import { SelectField } from '@/components/common/SelectField';
import { Sheet } from '@/components/common/Sheet';
import { useServices } from '@/components/hooks/useServices';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { useDocument } from '@/components/pages/editor/useDocument';
import { RoomThumbnail } from '@/components/pages/plan/RoomThumbnail';
import { RoomFields, type RoomDetails } from '@/components/pages/rooms/RoomFields';
import { formatCount } from '@/domain/format/text';
import { describePlan } from '@/domain/plan/labels';
import type { Plan } from '@/domain/plan/schema';
import { getDefaultStorey } from '@/domain/rooms/roomOptions';

interface ScannedRoomSheetProps {
  plan: Plan;
  onClose(): void;
}

/** Asks which room a pending scan belongs to, and opens the plan editor to review it. */
export function ScannedRoomSheet({ plan, onClose }: ScannedRoomSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const { createId, editorSession } = useServices();
  const rooms = useDocument((document) => document.rooms);
  const [newRoomId] = useState(createId);
  const [roomId, setRoomId] = useState(newRoomId);
  const [details, setDetails] = useState<RoomDetails>({
    name: '',
    storey: getDefaultStorey(rooms),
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

  function reviewPlan(): void {
    const room = rooms.find(({ id }) => id === roomId) ?? {
      id: roomId,
      name: details.name.trim(),
      storey: details.storey,
    };
    onClose();
    navigation.navigate('PlanEditor', { roomId, scannedRoom: { ...room, plan } });
  }

  function discardScan(): void {
    void editorSession.setPendingScan(null);
    onClose();
  }

  return (
    <Sheet
      isOpen
      title="Which room is this?"
      hasUnsavedChanges
      onClose={discardScan}
      footer={<Button isSubmit label="Review plan" onPress={reviewPlan} />}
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
