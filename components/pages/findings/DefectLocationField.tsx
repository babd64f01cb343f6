import type { ReactElement } from 'react';
import { SelectField } from '@/components/common/SelectField';
import { useDocument } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import type { Room } from '@/domain/document/schema';
import {
  formatDefectLocation,
  listDefectLocations,
  type DefectLocation,
} from '@/domain/findings/defectLocation';
import type { Defect } from '@/domain/findings/schema';
import { formatStorey } from '@/domain/format/storey';

function describeLocation({ roomId, exteriorElement }: DefectLocation, rooms: Room[]): string {
  if (exteriorElement !== null) return 'Outside';
  const room = rooms.find(({ id }) => id === roomId);
  return room ? formatStorey(room.storey) : 'No particular room';
}

export function DefectLocationField({ defect }: { defect: Defect }): ReactElement {
  const rooms = useDocument((document) => document.rooms);
  const { getDocument, updateItem } = useDocumentActions();
  const locations = listDefectLocations(rooms);

  function moveDefect(location: DefectLocation): void {
    updateItem('defects', defect.id, location);
    for (const { id, defectId } of getDocument().photos) {
      if (defectId === defect.id) updateItem('photos', id, { roomId: location.roomId });
    }
  }

  return (
    <SelectField
      label="Where"
      options={locations.map((location, index) => ({
        value: index,
        label: formatDefectLocation(location, rooms),
        description: describeLocation(location, rooms),
      }))}
      value={locations.findIndex(
        ({ roomId, exteriorElement }) =>
          roomId === defect.roomId && exteriorElement === defect.exteriorElement,
      )}
      onChange={(index) => moveDefect(locations[index])}
    />
  );
}
