import { type ReactElement, useState } from 'react';
import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { RowList } from '@/components/common/RowList';
import { Sheet } from '@/components/common/Sheet';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { ReadingRow } from '@/components/pages/readings/ReadingRow';
import { ReadingSheet } from '@/components/pages/readings/ReadingSheet';
import { getReadingBand } from '@/domain/moisture/bands';
import type { ReadingLocation } from '@/domain/moisture/locations';
import type { Reading } from '@/domain/moisture/schema';

interface MarkerSheetProps {
  location: ReadingLocation;
  onRemoveMarker(): void;
  onClose(): void;
}

/** Lists the readings of a marker, and leads on to editing one or adding another. */
export function MarkerSheet({ location, onRemoveMarker, onClose }: MarkerSheetProps): ReactElement {
  const equipment = useDocument((document) => document.equipment);
  const isReadOnly = useIsReadOnly();
  const [entry, setEntry] = useState<{ reading?: Reading } | null>(null);

  if (entry) {
    return (
      <ReadingSheet
        roomId={location.roomId}
        reading={entry.reading}
        initialLocation={location.name}
        onClose={onClose}
      />
    );
  }

  const footer = (
    <Columns>
      <Button label="Remove pin" variant="danger" onPress={onRemoveMarker} />
      {/* Readings share a marker through the name of their location. */}
      {location.name !== '' && <Button label="Add reading" onPress={() => setEntry({})} />}
    </Columns>
  );

  return (
    <Sheet isOpen title={`Pin ${location.number}`} onClose={onClose} footer={!isReadOnly && footer}>
      <RowList>
        {location.readings.map((reading) => (
          <ReadingRow
            key={reading.id}
            reading={reading}
            band={getReadingBand(reading, equipment)}
            location={location}
            isReadOnly={isReadOnly}
            onPress={() => setEntry({ reading })}
          />
        ))}
      </RowList>
    </Sheet>
  );
}
