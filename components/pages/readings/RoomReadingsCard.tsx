import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { LinkRow } from '@/components/common/LinkRow';
import { RowList } from '@/components/common/RowList';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { hasAirMeasurement } from '@/domain/condensation/assessRoomAir';
import type { Room } from '@/domain/document/schema';
import { listUnplacedLocations, type ReadingLocation } from '@/domain/moisture/locations';
import { LocationReadings } from './LocationReadings';
import type { MeasurementSheet } from './MeasurementSheets';

interface RoomReadingsCardProps {
  title: string;
  room: Room;
  locations: ReadingLocation[];
  onOpenSheet(sheet: MeasurementSheet): void;
}

export function RoomReadingsCard({
  title,
  room,
  locations,
  onOpenSheet,
}: RoomReadingsCardProps): ReactElement {
  const navigation = useAppNavigation();
  const isReadOnly = useIsReadOnly();
  const equipment = useDocument((document) => document.equipment);
  const unplacedLocation = room.plan && listUnplacedLocations(locations, room.plan).at(0);
  const hasAir = hasAirMeasurement(room.air);

  return (
    <Card
      title={title}
      subtitle={locations.length === 0 ? 'No readings' : undefined}
      action={
        !isReadOnly && (
          <Button
            isCompact
            variant="tonal"
            icon="plus"
            label="Add reading"
            accessibilityLabel={`Add reading in ${room.name}`}
            onPress={() => onOpenSheet({ kind: 'addReading' })}
          />
        )
      }
    >
      {locations.length > 0 && (
        <RowList>
          {locations.map((location) => (
            <LocationReadings
              key={location.readings[0].id}
              location={location}
              equipment={equipment}
              isReadOnly={isReadOnly}
              onOpenSheet={onOpenSheet}
            />
          ))}
        </RowList>
      )}
      {!isReadOnly && (!hasAir || unplacedLocation) && (
        <LinkRow>
          {!hasAir && (
            <Button
              isCompact
              variant="text"
              icon="thermometer"
              label="Add air conditions"
              accessibilityLabel={`Add air conditions in ${room.name}`}
              onPress={() => onOpenSheet({ kind: 'air' })}
            />
          )}
          {unplacedLocation && (
            <Button
              isCompact
              variant="text"
              icon="map-marker-outline"
              label={`Place pin ${unplacedLocation.number}`}
              onPress={() =>
                navigation.navigate('PlanEditor', {
                  roomId: room.id,
                  readingIdToPlace: unplacedLocation.readings[0].id,
                })
              }
            />
          )}
        </LinkRow>
      )}
    </Card>
  );
}
