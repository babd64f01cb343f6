import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { useServices } from '@/components/hooks/useServices';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { ShapeForm } from '@/components/pages/plan/ShapeForm';
import { createRoom } from '@/domain/document/createDraft';
import { isBlank } from '@/domain/format/text';
import type { Plan } from '@/domain/plan/schema';
import { getDefaultStorey } from '@/domain/rooms/roomOptions';
import { RoomFields, type RoomDetails } from './RoomFields';

interface AddRoomSheetProps {
  /** Called after `onClose`. */
  onAdded?(roomId: string): void;
  onClose(): void;
}

export function AddRoomSheet({ onAdded, onClose }: AddRoomSheetProps): ReactElement {
  const { createId } = useServices();
  const { getDocument, saveItem } = useDocumentActions();
  const [id] = useState(createId);
  const [details, setDetails] = useState<RoomDetails>(() => ({
    name: '',
    storey: getDefaultStorey(getDocument().rooms),
  }));
  const [shape, setShape] = useState<{ plan: Plan | null; hasInput: boolean }>({
    plan: null,
    hasInput: false,
  });

  function saveRoom(): void {
    const room = createRoom({
      id,
      name: details.name.trim(),
      storey: details.storey,
      plan: shape.plan,
    });
    if (!saveItem('rooms', room)) return;
    onClose();
    onAdded?.(id);
  }

  return (
    <Sheet
      isOpen
      title="New room"
      hasUnsavedChanges={!isBlank(details.name) || shape.hasInput}
      onClose={onClose}
      footer={<Button isSubmit label="Save room" onPress={saveRoom} />}
    >
      <RoomFields value={details} onChange={setDetails} />
      <ShapeForm onChange={(plan, hasInput) => setShape({ plan, hasInput })} />
    </Sheet>
  );
}
