import { type ReactElement, useMemo, useState } from 'react';
import { useIsReadOnly } from '@/components/pages/editor/useDocument';
import { CanvasControls } from '@/components/pages/plan/canvas/CanvasControls';
import { CanvasPanel } from '@/components/pages/plan/canvas/CanvasPanel';
import { MarkerLabels } from '@/components/pages/plan/canvas/MarkerLabels';
import { PlanCanvas } from '@/components/pages/plan/canvas/PlanCanvas';
import { useCanvasViewport } from '@/components/pages/plan/canvas/useCanvasViewport';
import { ReadOnlyPanel } from '@/components/pages/plan/panels/ReadOnlyPanel';
import { findRoomAt } from '@/domain/plan/arranging/snapRoom';
import { getSceneBounds } from '@/domain/plan/drawing/drawScene';
import { buildRoomScene, buildScene, placeRoomScene } from '@/domain/plan/drawing/scene';
import type { Point } from '@/domain/primitives';
import { ArrangedRoomLabel } from './ArrangedRoomLabel';
import { ArrangePanel } from './ArrangePanel';
import { RoomHighlight } from './RoomHighlight';
import type { Arrangement } from './useArrangement';
import { useRoomDrag } from './useRoomDrag';

const STOREY_MARGIN_PT = 20;

export function ArrangeWorkspace({ arrangement }: { arrangement: Arrangement }): ReactElement {
  const { rooms, history } = arrangement;
  const isReadOnly = useIsReadOnly();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const drag = useRoomDrag(arrangement, isReadOnly, setSelectedIndex);
  const scenes = useMemo(
    () => rooms.map(({ plan, placement }) => placeRoomScene(buildRoomScene(plan), placement)),
    [rooms],
  );
  const canvas = useCanvasViewport(
    useMemo(() => getSceneBounds(buildScene(scenes)), [scenes]),
    STOREY_MARGIN_PT,
  );
  const { viewport } = canvas;

  function selectRoomAt(point: Point, scale: number): void {
    const roomIndex = findRoomAt(scenes, point, scale);
    setSelectedIndex(isReadOnly || roomIndex < 0 ? null : roomIndex);
  }

  return (
    <PlanCanvas
      canvas={canvas}
      content={drag}
      accessibilityLabel="Drawing of the floor"
      onTap={selectRoomAt}
      highlights={<RoomHighlight drag={drag} viewport={viewport} selectedIndex={selectedIndex} />}
      labels={
        <>
          {rooms.map((placedRoom, index) => (
            <ArrangedRoomLabel
              key={placedRoom.room.id}
              placedRoom={placedRoom}
              roomIndex={index}
              drag={drag}
              viewport={viewport}
            />
          ))}
          <MarkerLabels
            markers={rooms.flatMap(({ plan }) => plan.markers)}
            scene={drag.scene}
            viewport={viewport}
          />
        </>
      }
    >
      <CanvasControls canvas={canvas} history={isReadOnly ? null : history} />
      <CanvasPanel canvas={canvas}>
        {isReadOnly ? (
          <ReadOnlyPanel />
        ) : (
          <ArrangePanel
            arrangement={arrangement}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
          />
        )}
      </CanvasPanel>
    </PlanCanvas>
  );
}
