import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Drawing } from '@/domain/plan/drawing/primitives';
import { DrawingView } from './DrawingView';

interface FittedDrawingProps {
  accessibilityLabel: string;
  /** Called again whenever its identity changes, so the caller memoises it. */
  createDrawing(width: number): Drawing;
}

/** Shows a drawing that is made for the width of the parent. */
export function FittedDrawing({
  accessibilityLabel,
  createDrawing,
}: FittedDrawingProps): ReactElement {
  const [width, setWidth] = useState(0);
  const drawing = useMemo(() => (width > 0 ? createDrawing(width) : null), [createDrawing, width]);

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={styles.container}
      onLayout={(event) => setWidth(Math.floor(event.nativeEvent.layout.width))}
    >
      {drawing && <DrawingView drawing={drawing} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', overflow: 'hidden', pointerEvents: 'box-only' },
});
