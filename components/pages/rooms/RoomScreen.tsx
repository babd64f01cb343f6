import { useState, type ReactElement } from 'react';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { LockBanner } from '@/components/pages/editor/LockBanner';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { formatStorey } from '@/domain/format/storey';
import { RoomActionBar } from './RoomActionBar';
import { RoomMenu } from './RoomMenu';
import { RoomSections } from './RoomSections';

export function RoomScreen({ roomId }: { roomId: string }): ReactElement {
  const navigation = useAppNavigation();
  const isReadOnly = useIsReadOnly();
  const rooms = useDocument((document) => document.rooms);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const roomIndex = rooms.findIndex(({ id }) => id === roomId);

  // A deleted room's screen stays mounted while it animates out.
  if (roomIndex === -1) {
    return (
      <Screen header={<Header onBack={navigation.goBack} />}>
        <EmptyState icon="trash-can-outline" tone="neutral" title="Room deleted" />
      </Screen>
    );
  }

  const room = rooms[roomIndex];
  return (
    <Screen
      header={
        <Header
          title={room.name}
          subtitle={`${formatStorey(room.storey)} · Room ${roomIndex + 1} of ${rooms.length}`}
          onBack={navigation.goBack}
          action={
            !isReadOnly && (
              <IconButton
                icon="dots-horizontal"
                accessibilityLabel="Room actions"
                onPress={() => setIsMenuOpen(true)}
              />
            )
          }
        />
      }
      footer={
        <RoomActionBar
          previousRoomId={rooms[roomIndex - 1]?.id}
          nextRoomId={rooms[roomIndex + 1]?.id}
        />
      }
    >
      <LockBanner />
      <RoomSections key={roomId} room={room} />
      <RoomMenu
        room={room}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onDeleted={navigation.goBack}
      />
    </Screen>
  );
}
