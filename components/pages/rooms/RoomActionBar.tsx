import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { ActionBar } from '@/components/layout/ActionBar';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { useIsReadOnly } from '@/components/pages/editor/useDocument';
import { AddRoomSheet } from './AddRoomSheet';

interface RoomActionBarProps {
  previousRoomId: string | undefined;
  nextRoomId: string | undefined;
}

/** Changes the room in place, so that Back returns to the editor from any room. */
export function RoomActionBar({ previousRoomId, nextRoomId }: RoomActionBarProps): ReactElement {
  const navigation = useAppNavigation();
  const isReadOnly = useIsReadOnly();
  const [isAdding, setIsAdding] = useState(false);
  const showRoom = (roomId: string): void => navigation.setParams({ roomId });
  const isLastRoom = nextRoomId === undefined;

  return (
    <ActionBar isRow>
      {previousRoomId !== undefined && (
        <IconButton
          icon="arrow-left"
          variant="tonal"
          accessibilityLabel="Previous room"
          onPress={() => showRoom(previousRoomId)}
        />
      )}
      {!isLastRoom && (
        <Button label="Next room" onPress={() => showRoom(nextRoomId)} style={styles.mainButton} />
      )}
      {isLastRoom && (
        <Button
          label="Done"
          variant={isReadOnly ? 'primary' : 'tonal'}
          onPress={navigation.goBack}
          style={isReadOnly && styles.mainButton}
        />
      )}
      {isLastRoom && !isReadOnly && (
        <Button label="Add next room" onPress={() => setIsAdding(true)} style={styles.mainButton} />
      )}
      {isAdding && <AddRoomSheet onAdded={showRoom} onClose={() => setIsAdding(false)} />}
    </ActionBar>
  );
}

const styles = StyleSheet.create({ mainButton: { flexGrow: 1 } });
