import { memo, useState, type ReactElement } from 'react';
import { ListRow } from '@/components/common/ListRow';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { BandChip } from '@/components/pages/readings/BandChip';
import { CondensationChip } from '@/components/pages/readings/CondensationChip';
import type { CondensationResult } from '@/domain/condensation/assessRoomAir';
import type { Room } from '@/domain/document/schema';
import type { MoistureBand } from '@/domain/moisture/schema';
import { RoomMenu } from './RoomMenu';
import { RoomTile } from './RoomTile';

interface RoomRowProps {
  room: Room;
  subtitle: string;
  band: MoistureBand | null;
  airResult: CondensationResult | undefined;
  isReadOnly: boolean;
}

export const RoomRow = memo(function RoomRow({
  room,
  subtitle,
  band,
  airResult,
  isReadOnly,
}: RoomRowProps): ReactElement {
  const navigation = useAppNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // A room with dry walls can still be at risk from its air, and "Dry" would hide that.
  const showsAirResult = airResult && airResult !== 'lowRisk' && (band === null || band === 'dry');

  return (
    <>
      <ListRow
        title={room.name}
        subtitle={subtitle}
        leading={<RoomTile room={room} />}
        trailing={
          showsAirResult ? <CondensationChip result={airResult} /> : <BandChip band={band} />
        }
        onPress={() => navigation.navigate('Room', { roomId: room.id })}
        onLongPress={isReadOnly ? undefined : () => setIsMenuOpen(true)}
      />
      <RoomMenu room={room} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </>
  );
});
