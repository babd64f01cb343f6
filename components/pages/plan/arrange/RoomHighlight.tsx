import type { ReactElement } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import { LivePath } from '@/components/pages/plan/canvas/LivePath';
import { traceLayers } from '@/domain/plan/drawing/layers';
import { buildScene } from '@/domain/plan/drawing/scene';
import type { Viewport } from '@/domain/plan/drawing/viewport';
import type { RoomDrag } from './useRoomDrag';

interface RoomHighlightProps {
  drag: RoomDrag;
  viewport: SharedValue<Viewport>;
  selectedIndex: number | null;
}

/** Tints the room that is being dragged, or else the selected one. */
export function RoomHighlight({
  drag: { liveArrangement, roomScenes, scene },
  viewport,
  selectedIndex,
}: RoomHighlightProps): ReactElement {
  const layers = useDerivedValue(() => {
    const activeIndex = liveArrangement.get().move?.roomIndex ?? selectedIndex;
    const activeRooms = roomScenes.get().filter((_room, index) => index === activeIndex);
    // The doors of its neighbours cut the highlighted walls too.
    const { openings } = scene.get();
    return traceLayers(
      buildScene(activeRooms.map((room) => ({ ...room, openings }))),
      viewport.get(),
    );
  });

  return (
    <>
      <LivePath paths={layers} name="floor" fill="accent" opacity={0.12} />
      <LivePath paths={layers} name="walls" stroke="accent" />
    </>
  );
}
