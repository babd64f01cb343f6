import type { ReactElement } from 'react';
import { TextPromptSheet } from '@/components/common/TextPromptSheet';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import type { Room } from '@/domain/document/schema';
import type { ReadingLocation } from '@/domain/moisture/locations';
import type { Reading } from '@/domain/moisture/schema';
import { LocationMenu } from './LocationMenu';
import { ReadingSheet } from './ReadingSheet';
import { RoomAirSheet } from './RoomAirSheet';

export type MeasurementSheet =
  | { kind: 'addReading'; initialLocation?: string }
  | { kind: 'editReading'; reading: Reading }
  | { kind: 'locationMenu' | 'renameLocation'; location: ReadingLocation }
  | { kind: 'air' };

interface MeasurementSheetsProps {
  room: Room;
  sheet: MeasurementSheet;
  onSheetChange(sheet: MeasurementSheet | null): void;
}

/** Renders the one sheet that is open for the measurements of `room`. */
export function MeasurementSheets({
  room,
  sheet,
  onSheetChange,
}: MeasurementSheetsProps): ReactElement {
  const navigation = useAppNavigation();
  const { updateItem } = useDocumentActions();
  const closeSheet = (): void => onSheetChange(null);

  function placeReading({ id }: Reading): void {
    navigation.navigate('PlanEditor', { roomId: room.id, readingIdToPlace: id });
  }

  function renameLocation({ readings }: ReadingLocation, name: string): void {
    for (const { id } of readings) updateItem('readings', id, { location: name });
  }

  switch (sheet.kind) {
    case 'addReading':
      return (
        <ReadingSheet
          roomId={room.id}
          initialLocation={sheet.initialLocation}
          onClose={closeSheet}
        />
      );
    case 'editReading':
      return (
        <ReadingSheet
          roomId={room.id}
          reading={sheet.reading}
          onPlace={placeReading}
          onClose={closeSheet}
        />
      );
    case 'locationMenu':
      return (
        <LocationMenu
          location={sheet.location}
          onAddReading={() =>
            onSheetChange({ kind: 'addReading', initialLocation: sheet.location.name })
          }
          onPlace={() => placeReading(sheet.location.readings[0])}
          onRename={() => onSheetChange({ ...sheet, kind: 'renameLocation' })}
          onClose={closeSheet}
        />
      );
    case 'renameLocation':
      return (
        <TextPromptSheet
          title="Rename location"
          label="Location"
          initialText={sheet.location.name}
          requiredMessage="Enter a name for this location"
          onSave={(name) => renameLocation(sheet.location, name)}
          onClose={closeSheet}
        />
      );
    case 'air':
      return <RoomAirSheet room={room} onClose={closeSheet} />;
  }
}
