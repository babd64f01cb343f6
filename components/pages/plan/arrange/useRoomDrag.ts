import { useEffect, useMemo } from 'react';
import {
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { CanvasContent } from '@/components/pages/plan/canvas/PlanCanvas';
import { useSnapGuides } from '@/components/pages/plan/canvas/useSnapGuides';
import { moveRoom } from '@/domain/plan/arranging/arrangeRooms';
import { findRoomAt, snapRoom } from '@/domain/plan/arranging/snapRoom';
import {
  buildRoomScene,
  buildScene,
  placeRoomScene,
  type RoomScene,
} from '@/domain/plan/drawing/scene';
import type { Drag } from '@/domain/plan/editing/resolveDrag';
import { getVector, ORIGIN } from '@/domain/plan/geometry/vectors';
import type { PlacedRoom } from '@/domain/plan/placement';
import type { Placement } from '@/domain/plan/schema';
import type { Point } from '@/domain/primitives';
import type { Arrangement } from './useArrangement';

interface RoomMove {
  roomIndex: number;
  translation: Point;
}

/** The rooms as last stored, and the move in progress. One value, so that both change in one frame. */
interface LiveArrangement {
  placements: Placement[];
  scenes: RoomScene[];
  move: RoomMove | null;
}

export interface RoomDrag extends CanvasContent {
  liveArrangement: SharedValue<LiveArrangement>;
  /** Each room in the storey's coordinates, with the move applied. */
  roomScenes: DerivedValue<RoomScene[]>;
}

function createLiveArrangement(rooms: PlacedRoom[]): LiveArrangement {
  return {
    placements: rooms.map(({ placement }) => placement),
    scenes: rooms.map(({ plan, placement }) => placeRoomScene(buildRoomScene(plan), placement)),
    move: null,
  };
}

/** Previews the drag of a room on the UI thread, and stores its placement when the drag ends. */
export function useRoomDrag(
  { rooms, storeRooms }: Arrangement,
  isReadOnly: boolean,
  onRoomMoved: (roomIndex: number) => void,
): RoomDrag {
  const { guides, showGuides } = useSnapGuides();
  const storedArrangement = useMemo(() => createLiveArrangement(rooms), [rooms]);
  const liveArrangement = useSharedValue(storedArrangement);
  const roomScenes = useDerivedValue(() => {
    const { scenes, move } = liveArrangement.get();
    return scenes.map((room, index) =>
      index === move?.roomIndex
        ? placeRoomScene(room, { ...move.translation, rotationDeg: 0 })
        : room,
    );
  });
  const scene = useDerivedValue(() => buildScene(roomScenes.get()));

  useEffect(() => liveArrangement.set(storedArrangement), [liveArrangement, storedArrangement]);

  function storeMove({ roomIndex, translation }: RoomMove): void {
    const movedRooms = moveRoom(rooms, roomIndex, translation);
    // A room that is pushed back to where it was changes nothing in the document, so no effect runs.
    liveArrangement.set(createLiveArrangement(movedRooms));
    storeRooms(movedRooms);
    onRoomMoved(roomIndex);
  }

  function startDrag(point: Point, scale: number): boolean {
    'worklet';
    const roomIndex = isReadOnly ? -1 : findRoomAt(roomScenes.get(), point, scale);
    if (roomIndex >= 0) {
      liveArrangement.set({ ...liveArrangement.get(), move: { roomIndex, translation: ORIGIN } });
    }
    return roomIndex >= 0;
  }

  function updateDrag({ from, to, scale }: Drag): void {
    'worklet';
    const { scenes, move } = liveArrangement.get();
    if (move === null) return;
    const otherWalls = scenes.flatMap(({ walls }, index) =>
      index === move.roomIndex ? [] : walls,
    );
    const snap = snapRoom(scenes[move.roomIndex].walls, otherWalls, getVector(from, to), scale);
    liveArrangement.set({
      ...liveArrangement.get(),
      move: { ...move, translation: snap.translation },
    });
    showGuides(snap.guides);
  }

  function finishDrag(isCancelled: boolean): void {
    'worklet';
    const { move } = liveArrangement.get();
    showGuides([]);
    if (move !== null && !isCancelled) scheduleOnRN(storeMove, move);
    else liveArrangement.set({ ...liveArrangement.get(), move: null });
  }

  return { scene, guides, liveArrangement, roomScenes, startDrag, updateDrag, finishDrag };
}
