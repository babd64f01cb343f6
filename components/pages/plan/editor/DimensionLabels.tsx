import type { ReactElement } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import { SIZES } from '@/constants/theme';
import { layOutDimensions } from '@/domain/plan/drawing/dimensionLayout';
import { listDampPolygons } from '@/domain/plan/drawing/layers';
import { projectPoint, type Viewport } from '@/domain/plan/drawing/viewport';
import { createBounds, getBounds } from '@/domain/plan/geometry/bounds';
import { formatLength, formatWallName } from '@/domain/plan/labels';
import { getWallLength } from '@/domain/plan/measurements';
import type { Wall } from '@/domain/plan/schema';
import { COMPACT_LABEL_SIZE, DIMENSION_LABEL_SIZE, DimensionLabel } from './DimensionLabel';
import type { PlanDrag } from './usePlanDrag';

const WALL_GAP = 15;
const MARKER_SIZE = { width: SIZES.touchTarget, height: SIZES.touchTarget };

interface DimensionLabelsProps {
  walls: Wall[];
  drag: PlanDrag;
  viewport: SharedValue<Viewport>;
  selectedWallIndex: number | null;
  onWallPress?(wallIndex: number): void;
}

export function DimensionLabels({
  walls,
  drag: { scene, liveMode },
  viewport,
  selectedWallIndex,
  onWallPress,
}: DimensionLabelsProps): ReactElement {
  const layouts = useDerivedValue(() => {
    const { selection } = liveMode.get();
    return layOutDimensions(scene.get(), viewport.get(), {
      labelSize: DIMENSION_LABEL_SIZE,
      compactLabelSize: COMPACT_LABEL_SIZE,
      gapPx: WALL_GAP,
      obstacles: [
        ...scene
          .get()
          .markers.map((marker) => createBounds(projectPoint(marker, viewport.get()), MARKER_SIZE)),
        ...listDampPolygons(scene.get(), viewport.get()).map(getBounds),
      ],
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
      {/* A drag cannot mount a view, so the label of the wall that it may add is mounted already. */}
      <DimensionLabel wallIndex={walls.length} scene={scene} layouts={layouts} isSelected />
    </>
  );
}
