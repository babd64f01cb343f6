import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import { MARKER_DIAMETER_PT } from '@/components/pages/plan/canvas/MarkerLabels';
import { layOutDimensions } from '@/domain/plan/drawing/dimensionLayout';
import { projectPoint, type Viewport } from '@/domain/plan/drawing/viewport';
import { createBounds } from '@/domain/plan/geometry/bounds';
import { formatLength, formatWallName } from '@/domain/plan/labels';
import { getWallLength } from '@/domain/plan/measurements';
import type { Plan } from '@/domain/plan/schema';
import { DAMP_LABEL_SIZE_PT, DampLengthLabel } from './DampLengthLabel';
import { COMPACT_LABEL_SIZE_PT, DIMENSION_LABEL_SIZE_PT, DimensionLabel } from './DimensionLabel';
import type { PlanDrag } from './usePlanDrag';

const WALL_GAP_PT = 15;
const MARKER_SIZE_PT = { width: MARKER_DIAMETER_PT, height: MARKER_DIAMETER_PT };

interface DimensionLabelsProps {
  plan: Plan;
  drag: PlanDrag;
  viewport: SharedValue<Viewport>;
  selectedWallIndex: number | null;
  onWallPress?(wallIndex: number): void;
}

export function DimensionLabels({
  plan: { walls, dampSegments },
  drag: { scene, liveMode },
  viewport,
  selectedWallIndex,
  onWallPress,
}: DimensionLabelsProps): ReactElement {
  const layouts = useDerivedValue(() => {
    const { selection } = liveMode.get();
    return layOutDimensions(scene.get(), viewport.get(), {
      wallLabelSize: DIMENSION_LABEL_SIZE_PT,
      compactLabelSize: COMPACT_LABEL_SIZE_PT,
      dampLabelSize: DAMP_LABEL_SIZE_PT,
      wallGapPx: WALL_GAP_PT,
      obstacles: scene
        .get()
        .markers.map((marker) =>
          createBounds(projectPoint(marker, viewport.get()), MARKER_SIZE_PT),
        ),
      priorityWallIndex: selection?.kind === 'wall' ? selection.index : undefined,
    });
  });

  return (
    <>
      {walls.map((wall, index) => (
        <DimensionLabel
          key={index}
          wallIndex={index}
          scene={scene}
          layouts={layouts}
          isSelected={index === selectedWallIndex}
          accessibilityLabel={`${formatWallName(index)}, ${formatLength(getWallLength(wall))}`}
          onPress={onWallPress && (() => onWallPress(index))}
        />
      ))}
      {/* A drag cannot mount a view, so each list has a spare label for what it may add. */}
      <DimensionLabel wallIndex={walls.length} scene={scene} layouts={layouts} isSelected />
      {range(dampSegments.length + 1).map((index) => (
        <DampLengthLabel key={index} segmentIndex={index} scene={scene} layouts={layouts} />
      ))}
    </>
  );
}
