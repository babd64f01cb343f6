import { isEqual } from 'es-toolkit';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { hasAirMeasurement } from '@/domain/condensation/assessRoomAir';
import type { Room } from '@/domain/document/schema';
import type { ReadingLocation } from '@/domain/moisture/locations';
import { MeasurementSheets, type MeasurementSheet } from './MeasurementSheets';
import { RoomAirCard } from './RoomAirCard';
import { RoomReadingsCard } from './RoomReadingsCard';

interface RoomMeasurementsProps {
  room: Room;
  /** The locations in `room`. */
  locations: ReadingLocation[];
  readingsTitle: string;
  airTitle: string;
}

/**
 * The readings and the air conditions of one room. Every edit of a reading rebuilds `locations` for
 * all rooms, so the props are compared by value.
 */
export const RoomMeasurements = memo(function RoomMeasurements({
  room,
  locations,
  readingsTitle,
  airTitle,
}: RoomMeasurementsProps): ReactElement {
  const [sheet, setSheet] = useState<MeasurementSheet | null>(null);

  return (
    <View style={styles.cards}>
      <RoomReadingsCard
        title={readingsTitle}
        room={room}
        locations={locations}
        onOpenSheet={setSheet}
      />
      {hasAirMeasurement(room.air) && (
        <RoomAirCard title={airTitle} room={room} onEdit={() => setSheet({ kind: 'air' })} />
      )}
      {sheet && <MeasurementSheets room={room} sheet={sheet} onSheetChange={setSheet} />}
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({ cards: { gap: SPACING.md } });
