import { type ReactElement, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { NumberField } from '@/components/common/NumberField';
import type { PlanEditor } from '@/components/pages/plan/editor/usePlanEditor';
import { SPACING } from '@/constants/theme';
import { listEndpoints } from '@/domain/plan/geometry/segments';
import { ORIGIN, translatePoint } from '@/domain/plan/geometry/vectors';
import { formatWallName } from '@/domain/plan/labels';
import { LENGTH_RULES } from '@/domain/plan/shapes';
import { listKeys, type Point } from '@/domain/primitives';
import { PanelHint } from './PanelHint';

const DIRECTIONS = {
  left: { x: -1, y: 0 },
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
  right: { x: 1, y: 0 },
};

/** Adds a wall from a typed length and a direction, as read from a laser measure. */
export function WallToolPanel({
  editor: { plan, mode, submitEdit },
}: {
  editor: PlanEditor;
}): ReactElement {
  const [isLengthMissing, setIsLengthMissing] = useState(false);
  const [lengthM, setLengthM] = useState<number | null>(null);

  function addWall(direction: Point): void {
    setIsLengthMissing(lengthM === null);
    if (lengthM === null) return;
    const start = mode.wallStart ?? listEndpoints(plan.walls).at(-1) ?? ORIGIN;
    if (!submitEdit({ kind: 'addWall', start, end: translatePoint(start, direction, lengthM) })) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(`${formatWallName(plan.walls.length)} added`);
    setLengthM(null);
  }

  return (
    <>
      <PanelHint
        title={mode.wallStart ? 'Tap or drag to the next corner' : 'Tap where the wall starts'}
        detail="Or type its length and pick a direction."
      />
      <View style={styles.row}>
        <NumberField
          isLabelHidden
          label="New wall length"
          placeholder="0.00"
          suffix="m"
          {...LENGTH_RULES}
          value={lengthM}
          error={isLengthMissing ? 'Enter a length' : null}
          isErrorImmediate={isLengthMissing}
          onChange={(value) => {
            setLengthM(value);
            setIsLengthMissing(false);
          }}
          style={styles.field}
        />
        <View style={styles.buttons}>
          {listKeys(DIRECTIONS).map((name) => (
            <IconButton
              key={name}
              icon={`arrow-${name}`}
              variant="tonal"
              accessibilityLabel={`Add wall going ${name}`}
              onPress={() => addWall(DIRECTIONS[name])}
            />
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACING.xs },
  field: { flexGrow: 1, flexBasis: 80 },
  buttons: { flexDirection: 'row', gap: SPACING.xs },
});
