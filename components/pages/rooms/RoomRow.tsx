import { memo, useState, type ReactElement } from 'react';
import { ListRow } from '@/components/common/ListRow';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { BandChip } from '@/components/pages/readings/BandChip';
import type { Room } from '@/domain/document/schema';
import type { MoistureBand } from '@/domain/moisture/schema';
import { RoomMenu } from './RoomMenu';
import { RoomTile } from './RoomTile';

interface RoomRowProps {
  room: Room;
  subtitle: string;
  band: MoistureBand | null;
  isReadOnly: boolean;
}

export const RoomRow = memo(function RoomRow({
  room,
  subtitle,
  band,
  isReadOnly,
}: RoomRowProps): ReactElement {
  const navigation = useAppNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <ListRow
        title={room.name}
        subtitle={subtitle}
        leading={<RoomTile room={room} />}
        trailing={<BandChip band={band} />}
        onPress={() => navigation.navigate('Room', { roomId: room.id })}
        onLongPress={isReadOnly ? undefined : () => setIsMenuOpen(true)}
      />
      <RoomMenu room={room} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </>
  );
});
