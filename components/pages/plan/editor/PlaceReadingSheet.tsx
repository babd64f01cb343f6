import { type ReactElement, useState } from 'react';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { RowList } from '@/components/common/RowList';
import { Sheet } from '@/components/common/Sheet';
import { BandChip } from '@/components/pages/readings/BandChip';
import { MarkerBadge } from '@/components/pages/readings/MarkerBadge';
import { ReadingSheet } from '@/components/pages/readings/ReadingSheet';
import { formatCount } from '@/domain/format/text';
import type { Reading } from '@/domain/moisture/schema';
import type { Point } from '@/domain/primitives';
import { formatLocationName, formatReading } from '@/domain/readings/formatReading';
import type { ReadingPlacement } from './useReadingPlacement';

interface PlaceReadingSheetProps {
  roomId: string;
  position: Point;
  placement: ReadingPlacement;
}

/** Asks which reading was taken at `position`: one that has no marker yet, or a new one. */
export function PlaceReadingSheet({
  roomId,
  position,
  placement,
}: PlaceReadingSheetProps): ReactElement {
  const { unplacedLocations, placeReading, finishPlacement } = placement;
  const [isEnteringReading, setIsEnteringReading] = useState(unplacedLocations.length === 0);
  const [hasMarker, setHasMarker] = useState(false);

  function placeFirstReading({ id }: Reading): void {
    if (!hasMarker) placeReading(id, position);
    setHasMarker(true);
  }

  if (isEnteringReading) {
    return (
      <ReadingSheet
        roomId={roomId}
        initialLocation=""
        onSaved={placeFirstReading}
        onClose={finishPlacement}
      />
    );
  }

  return (
    <Sheet
      isOpen
      title="Which reading was taken here?"
      subtitle="These have no pin yet"
      onClose={finishPlacement}
      footer={<Button label="Add reading" icon="plus" onPress={() => setIsEnteringReading(true)} />}
    >
      <RowList>
        {unplacedLocations.map((location) => (
          <ListRow
            key={location.number}
            title={formatLocationName(location)}
            subtitle={
              location.readings.length === 1
                ? formatReading(location.readings[0])
                : formatCount(location.readings.length, 'reading')
            }
            leading={<MarkerBadge location={location} />}
            trailing={<BandChip band={location.band} />}
            hasChevron={false}
            onPress={() => {
              placeReading(location.readings[0].id, position);
              finishPlacement();
            }}
          />
        ))}
      </RowList>
    </Sheet>
  );
}
