import type { ReactElement } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import { layOutDimensions } from '@/domain/plan/drawing/dimensionLayout';
import { projectPoint, type Viewport } from '@/domain/plan/drawing/viewport';
import { createBounds } from '@/domain/plan/geometry/bounds';
import { formatLength, formatWallName } from '@/domain/plan/labels';
import { getWallLength } from '@/domain/plan/measurements';
import type { Wall } from '@/domain/plan/schema';
import { DIMENSION_LABEL_SIZE, DimensionLabel } from './DimensionLabel';
import type { PlanDrag } from './usePlanDrag';

const WALL_GAP = 15;
const MARKER_SIZE = { width: 26, height: 26 };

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
      gapPx: WALL_GAP,
      obstacles: scene
        .get()
        .markers.map((marker) => createBounds(projectPoint(marker, viewport.get()), MARKER_SIZE)),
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
          action={
            onWallPress && {
              accessibilityLabel: `${formatWallName(index)}, ${formatLength(getWallLength(wall))}`,
              onPress: () => onWallPress(index),
            }
          }
        />
      ))}
      {/* A drag cannot mount a view, so the label of the wall that it may add is mounted already. */}
      <DimensionLabel wallIndex={walls.length} scene={scene} layouts={layouts} isSelected />
    </>
  );
}
