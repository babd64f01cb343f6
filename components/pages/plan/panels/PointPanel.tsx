import type { ReactElement } from 'react';
import { RemoveButton } from '@/components/common/RemoveButton';
import type { PlanEditor } from '@/components/pages/plan/editor/usePlanEditor';
import { formatCornerName, formatMarkerName } from '@/domain/plan/editing/elementDescriptions';
import { getBounds } from '@/domain/plan/geometry/bounds';
import { isSameJoint, listEndpoints } from '@/domain/plan/geometry/segments';
import { getVector, translatePoint } from '@/domain/plan/geometry/vectors';
import type { Point } from '@/domain/primitives';
import { PanelHint } from './PanelHint';
import { PositionFields } from './PositionFields';

interface PointPanelProps {
  editor: PlanEditor;
  kind: 'corner' | 'marker';
  index: number;
}

/** Edits the position of a corner or a marker, measured from the top left of the other corners. */
export function PointPanel({ editor, kind, index }: PointPanelProps): ReactElement {
  const { plan, history, submitEdit, submitTypedEdit } = editor;
  const isCorner = kind === 'corner';
  const corners = listEndpoints(plan.walls);
  const point = isCorner ? corners[index] : plan.markers[index];
  const { left, top } = getBounds(
    isCorner ? corners.filter((corner) => !isSameJoint(corner, point)) : corners,
  );
  const origin = { x: left, y: top };

  function movePoint(offset: Point | null, mergeKey: string): string | null {
    const editKind = isCorner ? 'moveCorner' : 'moveMarker';
    return submitTypedEdit(
      offset && { kind: editKind, index, position: translatePoint(origin, offset) },
      mergeKey,
    );
  }

  return (
    <>
      {isCorner ? (
        <PanelHint title={formatCornerName(plan, index)} />
      ) : (
        <PanelHint title={formatMarkerName(plan, index)} detail="Drag it, or type its position.">
          <RemoveButton
            accessibilityLabel={
              plan.markers[index].kind === 'reading' ? 'Delete pin' : 'Delete damp spot'
            }
            onPress={() => submitEdit({ kind: 'removeMarker', index })}
          />
        </PanelHint>
      )}
      <PositionFields
        position={getVector(origin, point)}
        revision={history.revision}
        onType={movePoint}
      />
    </>
  );
}
