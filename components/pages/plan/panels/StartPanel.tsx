import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { Touchable } from '@/components/common/Touchable';
import { ShapeSheet } from '@/components/pages/plan/editor/ShapeSheet';
import { RoomThumbnail } from '@/components/pages/plan/RoomThumbnail';
import { SPACING } from '@/constants/theme';
import type { Plan } from '@/domain/plan/schema';
import { SHAPE_LABELS, type ShapeKind } from '@/domain/plan/shapeInput';
import { createBayPlan, createLShapePlan, createRectanglePlan } from '@/domain/plan/shapes';
import { listKeys } from '@/domain/primitives';

const TILE_SIZE_PT = 60;
const ICON_ROOM_SIZE = { widthM: 4, lengthM: 3 };
const ICON_PLANS: Record<ShapeKind, Plan> = {
  rectangle: createRectanglePlan(ICON_ROOM_SIZE),
  lShape: createLShapePlan({ ...ICON_ROOM_SIZE, cutoutWidthM: 2, cutoutLengthM: 1.4 }),
  bay: createBayPlan({ ...ICON_ROOM_SIZE, lengthM: 2.4, bayWidthM: 2.6, bayDepthM: 0.7 }),
};

interface StartPanelProps {
  onCreatePlan(plan: Plan): void;
  onDrawWalls(): void;
}

export function StartPanel({ onCreatePlan, onDrawWalls }: StartPanelProps): ReactElement {
  const [shape, setShape] = useState<ShapeKind | null>(null);
  const flexBasis = TILE_SIZE_PT * useWindowDimensions().fontScale;

  function renderOption(label: string, tile: ReactElement, onPress: () => void): ReactElement {
    return (
      <Touchable
        key={label}
        aria-label={label}
        onPress={onPress}
        style={[styles.option, { flexBasis }]}
      >
        {tile}
        <AppText variant="captionStrong" align="center">
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      {listKeys(SHAPE_LABELS).map((kind) =>
        renderOption(
          SHAPE_LABELS[kind],
          <RoomThumbnail plan={ICON_PLANS[kind]} size={TILE_SIZE_PT} />,
          () => setShape(kind),
        ),
      )}
      {renderOption(
        'Draw walls',
        <IconTile icon="vector-polyline" size={TILE_SIZE_PT} />,
        onDrawWalls,
      )}
      {shape && (
        <ShapeSheet initialShape={shape} onCreate={onCreatePlan} onClose={() => setShape(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: { flexGrow: 1, alignItems: 'center', gap: 6 },
});
