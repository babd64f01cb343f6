import { useIsFocused } from '@react-navigation/native';
import { pick } from 'es-toolkit';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { RowList } from '@/components/common/RowList';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { SPACING } from '@/constants/theme';
import { assessRoomAir } from '@/domain/condensation/assessRoomAir';
import { formatStorey } from '@/domain/format/storey';
import { getWorstBand } from '@/domain/moisture/bands';
import { describeRoomContents, selectRoomContents } from '@/domain/rooms/roomContents';
import { RoomRow } from './RoomRow';

export function RoomListCard({ onAddRoom }: { onAddRoom(): void }): ReactElement {
  const isReadOnly = useIsReadOnly();
  const { rooms, equipment, outsideAir, type, readings, photos } = useDocument(
    (document) =>
      pick(document, ['rooms', 'equipment', 'outsideAir', 'type', 'readings', 'photos']),
    { isPaused: !useIsFocused() },
  );
  // Selecting only the links keeps the list from rendering on each keystroke in a finding.
  const defectRoomIds = useDocument(({ defects }) => defects.map(({ roomId }) => roomId));
  const defects = defectRoomIds.map((roomId) => ({ roomId }));
  const hasSeveralStoreys = rooms.some(({ storey }) => storey !== rooms[0].storey);

  return (
    <Card
      title="Rooms"
      action={
        !isReadOnly && (
          <Button
            isCompact
            variant="text"
            icon="plus"
            label="Add room"
            onPress={onAddRoom}
            style={styles.addButton}
          />
        )
      }
    >
      <RowList>
        {rooms.map((room, index) => {
          const contents = selectRoomContents({ type, readings, defects, photos }, room.id);
          return (
            <Fragment key={room.id}>
              {hasSeveralStoreys && room.storey !== rooms[index - 1]?.storey && (
                <AppText variant="captionStrong" color="textSecondary" style={styles.storeyName}>
                  {formatStorey(room.storey)}
                </AppText>
              )}
              <RoomRow
                room={room}
                subtitle={describeRoomContents(room, contents)}
                band={getWorstBand(contents.readings, equipment)}
                airResult={assessRoomAir(room.air, outsideAir)?.surface?.result}
                isReadOnly={isReadOnly}
              />
            </Fragment>
          );
        })}
      </RowList>
    </Card>
  );
}

const styles = StyleSheet.create({
  addButton: { margin: -SPACING.sm },
  storeyName: { paddingTop: SPACING.md, marginBottom: -SPACING.xs },
});
