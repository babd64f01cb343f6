import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { RowList } from '@/components/common/RowList';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { SPACING } from '@/constants/theme';
import { getWorstBand } from '@/domain/moisture/bands';
import { describeRoomContents, selectRoomContents } from '@/domain/rooms/roomContents';
import { RoomRow } from './RoomRow';

export function RoomListCard({ onAddRoom }: { onAddRoom(): void }): ReactElement {
  const isReadOnly = useIsReadOnly();
  const source = useDocument((document) =>
    pick(document, ['type', 'rooms', 'readings', 'defects', 'photos', 'equipment']),
  );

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
        {source.rooms.map((room) => {
          const contents = selectRoomContents(source, room.id);
          return (
            <RoomRow
              key={room.id}
              room={room}
              subtitle={describeRoomContents(contents)}
              band={getWorstBand(contents.readings, source.equipment)}
              isReadOnly={isReadOnly}
            />
          );
        })}
      </RowList>
    </Card>
  );
}

const styles = StyleSheet.create({ addButton: { margin: -SPACING.sm } });
