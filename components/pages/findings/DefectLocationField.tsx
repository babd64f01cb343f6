import { useState, type ReactElement } from 'react';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { PickerField } from '@/components/common/PickerField';
import { Sheet } from '@/components/common/Sheet';
import { useDocument } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import {
  formatDefectLocation,
  GENERAL_LOCATION,
  type DefectLocation,
} from '@/domain/findings/defectLocation';
import { EXTERIOR_ELEMENT_LABELS, type Defect } from '@/domain/findings/schema';
import { listOptions } from '@/domain/primitives';
import { listRoomOptions } from '@/domain/rooms/roomOptions';

interface DefectLocationFieldProps {
  defect: Pick<Defect, 'id'> & DefectLocation;
}

export function DefectLocationField({ defect }: DefectLocationFieldProps): ReactElement {
  const rooms = useDocument((document) => document.rooms);
  const { getDocument, updateItem } = useDocumentActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  /** The photos of `defect` follow it, so that no room shows the evidence of another. */
  function moveDefect(location: DefectLocation): void {
    setIsPickerOpen(false);
    updateItem('defects', defect.id, location);
    for (const { id, defectId } of getDocument().photos) {
      if (defectId === defect.id) updateItem('photos', id, { roomId: location.roomId });
    }
  }

  return (
    <>
      <PickerField
        label="Where"
        icon="chevron-down"
        valueText={formatDefectLocation(defect, rooms)}
        onPress={() => setIsPickerOpen(true)}
      />
      <Sheet isOpen={isPickerOpen} title="Where is it?" onClose={() => setIsPickerOpen(false)}>
        {rooms.length > 0 && (
          <ChoiceChips
            label="In a room"
            options={listRoomOptions(rooms)}
            value={defect.roomId}
            onChange={(roomId) => moveDefect({ roomId, exteriorElement: null })}
          />
        )}
        <ChoiceChips
          label="Outside"
          options={listOptions(EXTERIOR_ELEMENT_LABELS)}
          value={defect.exteriorElement}
          onChange={(exteriorElement) => moveDefect({ roomId: null, exteriorElement })}
        />
        <ChoiceChips
          label="No particular place"
          options={[{ value: true, label: formatDefectLocation(GENERAL_LOCATION, rooms) }]}
          value={defect.roomId === null && defect.exteriorElement === null}
          onChange={() => moveDefect(GENERAL_LOCATION)}
        />
      </Sheet>
    </>
  );
}
