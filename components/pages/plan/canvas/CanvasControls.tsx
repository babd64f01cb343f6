import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { useColors } from '@/components/theme/useColors';
import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import type { CanvasViewport } from './useCanvasViewport';
import type { HistoryControls } from './useHistory';

const ZOOM_FACTOR = 1.5;

interface CanvasControlsProps {
  canvas: CanvasViewport;
  /** Null for a read-only plan. */
  history: HistoryControls | null;
}

export function CanvasControls({ canvas, history }: CanvasControlsProps): ReactElement {
  const groupStyle = [styles.group, { backgroundColor: useColors().surface }];

  return (
    <>
      {history && (
        <View style={[groupStyle, styles.left]}>
          <IconButton
            icon="undo"
            accessibilityLabel="Undo"
            isDisabled={!history.canUndo}
            onPress={history.undoChange}
          />
          <IconButton
            icon="redo"
            accessibilityLabel="Redo"
            isDisabled={!history.canRedo}
            onPress={history.redoChange}
          />
        </View>
      )}
      <View style={[groupStyle, styles.right]}>
        <IconButton
          icon="minus"
          accessibilityLabel="Zoom out"
          onPress={() => canvas.zoomBy(1 / ZOOM_FACTOR)}
        />
        <IconButton
          icon="plus"
          accessibilityLabel="Zoom in"
          onPress={() => canvas.zoomBy(ZOOM_FACTOR)}
        />
        <IconButton
          icon="fit-to-screen-outline"
          accessibilityLabel="Fit to screen"
          onPress={() => canvas.fitToScreen()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: {
    position: 'absolute',
    top: SPACING.sm,
    flexDirection: 'row',
    borderRadius: RADII.card,
    boxShadow: SHADOWS.card,
  },
  left: { left: SPACING.lg },
  right: { right: SPACING.lg },
});
