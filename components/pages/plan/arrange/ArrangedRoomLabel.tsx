import type { ReactElement } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import { RoomLabel } from '@/components/pages/plan/canvas/RoomLabel';
import type { Viewport } from '@/domain/plan/drawing/viewport';
import { translatePlacement } from '@/domain/plan/geometry/transforms';
import type { PlacedRoom } from '@/domain/plan/placement';
import type { RoomDrag } from './useRoomDrag';

interface ArrangedRoomLabelProps {
  placedRoom: PlacedRoom;
  roomIndex: number;
  drag: RoomDrag;
  viewport: SharedValue<Viewport>;
}

export function ArrangedRoomLabel({
  placedRoom,
  roomIndex,
  drag: { liveArrangement },
  viewport,
}: ArrangedRoomLabelProps): ReactElement {
  const placement = useDerivedValue(() => {
    const { placements, move } = liveArrangement.get();
    return move?.roomIndex === roomIndex
      ? translatePlacement(placements[roomIndex], move.translation)
      : placements[roomIndex];
  });

  return (
    <RoomLabel
      name={placedRoom.room.name}
      plan={placedRoom.plan}
      viewport={viewport}
      placement={placement}
    />
  );
}
