import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsOnSurfaceContext } from '@/components/common/contexts';
import { useColors } from '@/components/theme/useColors';
import { RADII, SHADOWS, SIZES, SPACING } from '@/constants/theme';
import { ScaleBar } from './ScaleBar';
import type { CanvasViewport } from './useCanvasViewport';

const MAX_WINDOW_FRACTION = 0.42;

interface CanvasPanelProps {
  canvas: CanvasViewport;
  /** Docked beneath `children`. The keyboard covers it. */
  toolbar?: ReactNode;
  children: ReactNode;
}

/** The panel over the bottom of a canvas. It rises with the keyboard, and scrolls when text is large. */
export function CanvasPanel({
  canvas: { viewport, setCoveredHeight },
  toolbar,
  children,
}: CanvasPanelProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const [height, setHeight] = useState(0);
  const [toolbarHeight, setToolbarHeight] = useState(0);
  const coveredHeight = height + Math.max(0, keyboardHeight - toolbarHeight);

  useEffect(() => setCoveredHeight(coveredHeight), [coveredHeight, setCoveredHeight]);

  return (
    <KeyboardStickyView
      offset={{ opened: toolbarHeight }}
      pointerEvents="box-none"
      style={styles.dock}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <ScaleBar viewport={viewport} />
      <View style={[styles.panel, { backgroundColor: colors.surface }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={{ maxHeight }}
          contentContainerStyle={styles.content}
        >
          <IsOnSurfaceContext value>{children}</IsOnSurfaceContext>
        </ScrollView>
        <View
          style={{ paddingBottom: insets.bottom }}
          onLayout={(event) => setToolbarHeight(event.nativeEvent.layout.height)}
        >
          {toolbar}
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  panel: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: SHADOWS.card,
  },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
