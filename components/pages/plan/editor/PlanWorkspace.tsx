import { type ReactElement, useMemo, useState } from 'react';
import { useIsReadOnly } from '@/components/pages/editor/useDocument';
import { CanvasControls } from '@/components/pages/plan/canvas/CanvasControls';
import { CanvasPanel } from '@/components/pages/plan/canvas/CanvasPanel';
import { MarkerLabels } from '@/components/pages/plan/canvas/MarkerLabels';
import { PlanCanvas } from '@/components/pages/plan/canvas/PlanCanvas';
import { RoomLabel } from '@/components/pages/plan/canvas/RoomLabel';
import { useCanvasViewport } from '@/components/pages/plan/canvas/useCanvasViewport';
import { EditorPanel } from '@/components/pages/plan/panels/EditorPanel';
import { ReadOnlyPanel } from '@/components/pages/plan/panels/ReadOnlyPanel';
import { useReadingLocations } from '@/components/pages/readings/useReadingLocations';
import type { Room } from '@/domain/document/schema';
import type { ReadingLocation } from '@/domain/moisture/locations';
import { getSceneBounds } from '@/domain/plan/drawing/drawScene';
import { buildRoomScene } from '@/domain/plan/drawing/scene';
import { createMode, type Tool } from '@/domain/plan/editing/editorMode';
import type { PlanElement } from '@/domain/plan/editing/planEdit';
import { resolveTap } from '@/domain/plan/editing/resolveTap';
import type { Bounds } from '@/domain/plan/geometry/bounds';
import type { Plan } from '@/domain/plan/schema';
import { EMPTY_PLAN } from '@/domain/plan/shapes';
import type { Point } from '@/domain/primitives';
import { DimensionLabels } from './DimensionLabels';
import { EmptyPlanNotice } from './EmptyPlanNotice';
import { MarkerSheet } from './MarkerSheet';
import { PlaceReadingSheet } from './PlaceReadingSheet';
import { SelectionHighlight } from './SelectionHighlight';
import { Toolbar } from './Toolbar';
import { usePlanDrag } from './usePlanDrag';
import { usePlanEditor } from './usePlanEditor';
import { useReadingPlacement } from './useReadingPlacement';

/** Leaves space for a dimension label on each side of the plan. */
const PLAN_MARGIN_PT = 50;
/** Small, so that the plan does not shift between two taps of the wall tool. */
const WALL_TOOL_MARGIN_PT = 16;
const BLANK_CANVAS_BOUNDS: Bounds = { left: 0, top: 0, right: 5, bottom: 5 };

interface PlanWorkspaceProps {
  room: Room;
  onChange(changes: Partial<Pick<Room, 'name' | 'plan'>>): void;
  /** A scan under review is not in the document yet, so it takes no readings. */
  isScanReview?: boolean;
  readingIdToPlace?: string;
}

function getPlanBounds(plan: Plan): Bounds {
  return plan.walls.length > 0 ? getSceneBounds(buildRoomScene(plan)) : BLANK_CANVAS_BOUNDS;
}

export function PlanWorkspace({
  room,
  onChange,
  isScanReview,
  readingIdToPlace,
}: PlanWorkspaceProps): ReactElement {
  const isReadOnly = useIsReadOnly();
  const locations = useReadingLocations();
  const plan = room.plan ?? EMPTY_PLAN;
  const hasWalls = plan.walls.length > 0;
  const writePlan = (nextPlan: Plan): void =>
    onChange({ plan: nextPlan.walls.length > 0 ? nextPlan : null });
  const editor = usePlanEditor(
    plan,
    writePlan,
    readingIdToPlace && hasWalls && !isReadOnly ? 'reading' : 'select',
  );
  const placement = useReadingPlacement(editor, room.id, readingIdToPlace);
  const drag = usePlanDrag(editor, isReadOnly);
  const canvas = useCanvasViewport(
    useMemo(() => getPlanBounds(plan), [plan]),
    PLAN_MARGIN_PT,
    editor.mode.tool === 'wall' ? WALL_TOOL_MARGIN_PT : PLAN_MARGIN_PT,
  );
  const [openMarker, setOpenMarker] = useState<{ index: number; location: ReadingLocation } | null>(
    null,
  );
  const [labelSelection, setLabelSelection] = useState<PlanElement | null>(null);
  const { tool, selection } = editor.mode;
  const { viewport } = canvas;

  function handleTap(point: Point, scale: number): void {
    const result = resolveTap(plan, editor.mode, point, scale);
    if (result.kind === 'openMarker') {
      const location = locations.find(
        ({ number }) => String(number) === plan.markers[result.index].label,
      );
      editor.setMode(createMode(tool));
      setOpenMarker(location ? { index: result.index, location } : null);
    }
    if (isReadOnly) return;
    if (result.kind === 'edit') editor.submitEdit(result.edit);
    if (result.kind === 'editWallLength') editWallLength(result.index);
    if (result.kind === 'setMode') editor.setMode(result.mode);
    if (result.kind === 'placeReading') placement.startPlacement(result.position);
  }

  function editWallLength(index: number): void {
    const element: PlanElement = { kind: 'wall', index };
    editor.setMode(createMode('select', element));
    setLabelSelection(element);
  }

  function createPlan(shapePlan: Plan): void {
    editor.submitEdit({ kind: 'replacePlan', plan: shapePlan });
    if (placement.requestedLocation) editor.setMode(createMode('reading'));
    canvas.fitToScreen(getPlanBounds(shapePlan));
  }

  function isToolEnabled(candidate: Tool): boolean {
    if (candidate === 'select' || candidate === 'wall') return true;
    return hasWalls && !(candidate === 'reading' && isScanReview);
  }

  return (
    <PlanCanvas
      canvas={canvas}
      content={drag}
      accessibilityLabel={`Drawing of ${room.name}`}
      onTap={handleTap}
      highlights={!isReadOnly && <SelectionHighlight drag={drag} viewport={viewport} />}
      labels={
        <>
          {hasWalls && tool !== 'wall' && (
            <RoomLabel name={room.name} plan={plan} viewport={viewport} />
          )}
          <DimensionLabels
            plan={plan}
            drag={drag}
            viewport={viewport}
            selectedWallIndex={selection?.kind === 'wall' ? selection.index : null}
            onWallPress={tool === 'select' && !isReadOnly ? editWallLength : undefined}
          />
          <MarkerLabels markers={plan.markers} scene={drag.scene} viewport={viewport} />
        </>
      }
    >
      {!hasWalls && tool !== 'wall' && <EmptyPlanNotice />}
      <CanvasControls canvas={canvas} history={isReadOnly ? null : editor.history} />
      <CanvasPanel
        canvas={canvas}
        toolbar={
          !isReadOnly && (
            <Toolbar
              activeTool={tool}
              isToolEnabled={isToolEnabled}
              onChange={(nextTool) => editor.setMode(createMode(nextTool))}
            />
          )
        }
      >
        {isReadOnly ? (
          <ReadOnlyPanel />
        ) : (
          <EditorPanel
            editor={editor}
            placement={placement}
            roomName={room.name}
            focusedElement={labelSelection}
            onRename={(name) => onChange({ name })}
            onCreatePlan={createPlan}
          />
        )}
      </CanvasPanel>
      {placement.pendingPosition && (
        <PlaceReadingSheet
          roomId={room.id}
          position={placement.pendingPosition}
          placement={placement}
        />
      )}
      {openMarker && (
        <MarkerSheet
          location={openMarker.location}
          onClose={() => setOpenMarker(null)}
          onRemoveMarker={() => {
            editor.submitEdit({ kind: 'removeMarker', index: openMarker.index });
            setOpenMarker(null);
          }}
        />
      )}
    </PlanCanvas>
  );
}
