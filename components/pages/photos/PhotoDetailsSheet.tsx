import { capitalize } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { SelectField } from '@/components/common/SelectField';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import { useDocumentFields } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { formatDefectLocation } from '@/domain/findings/defectLocation';
import { getDefectTerms } from '@/domain/findings/defectTerms';
import type { Photo } from '@/domain/photos/schema';
import { listRoomOptions } from '@/domain/rooms/roomOptions';
import { formatDefectName } from './photoLabels';

/** Open while mounted. Each change goes straight to the document, so closing loses nothing. */
export function PhotoDetailsSheet({
  photo,
  onClose,
}: {
  photo: Photo;
  onClose(): void;
}): ReactElement {
  const { rooms, defects, type } = useDocumentFields('rooms', 'defects', 'type');
  const { updateItem } = useDocumentActions();
  const { noun } = getDefectTerms(type);
  const updatePhoto = (changes: Partial<Photo>): boolean => updateItem('photos', photo.id, changes);

  function linkDefect(defectId: string | null): void {
    const defect = defects.find(({ id }) => id === defectId);
    updatePhoto({ defectId, roomId: defect ? defect.roomId : photo.roomId });
  }

  function linkRoom(roomId: string | null): void {
    // A photo prints beside its finding, so it cannot keep a finding from somewhere else.
    const defect = defects.find(({ id }) => id === photo.defectId);
    updatePhoto({ roomId, defectId: defect?.roomId === roomId ? photo.defectId : null });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Photo details"
      footer={<Button isSubmit label="Done" onPress={onClose} />}
    >
      <TextField
        label="Caption"
        placeholder="What does the photo show?"
        value={photo.caption}
        onChangeText={(caption) => updatePhoto({ caption })}
        multiline
        minLineCount={2}
      />
      {rooms.length > 0 && (
        <SelectField
          label="Room"
          value={photo.roomId}
          options={[{ value: null, label: 'No room' }, ...listRoomOptions(rooms)]}
          onChange={linkRoom}
        />
      )}
      {defects.length > 0 && (
        <SelectField
          label={capitalize(noun)}
          value={photo.defectId}
          options={[
            { value: null, label: `No ${noun}` },
            ...defects.map((defect) => ({
              value: defect.id,
              label: formatDefectName(defect),
              description: formatDefectLocation(defect, rooms),
            })),
          ]}
          onChange={linkDefect}
        />
      )}
    </Sheet>
  );
}
