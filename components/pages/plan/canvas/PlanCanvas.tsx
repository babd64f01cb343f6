import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { type DerivedValue, type SharedValue, useDerivedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { traceGrid } from '@/domain/plan/drawing/grid';
import { LAYER_COLORS, traceLayers } from '@/domain/plan/drawing/layers';
import { traceProjectedSegments } from '@/domain/plan/drawing/pathData';
import type { Scene } from '@/domain/plan/drawing/scene';
import { unprojectPoint } from '@/domain/plan/drawing/viewport';
import type { Segment } from '@/domain/plan/geometry/segments';
import { listKeys, type Point } from '@/domain/primitives';
import { LivePath } from './LivePath';
import { type DragHandlers, MIN_DRAG_DISTANCE_PT, useCanvasGestures } from './useCanvasGestures';
import type { CanvasViewport } from './useCanvasViewport';

/** What a canvas shows, and how a drag changes it. */
export interface CanvasContent extends DragHandlers {
  scene: DerivedValue<Scene>;
  guides: SharedValue<Segment[]>;
}

interface PlanCanvasProps {
  canvas: CanvasViewport;
  content: CanvasContent;
  accessibilityLabel: string;
  /** `point` is in metres, and `scale` in pixels per metre. */
  onTap(point: Point, scale: number): void;
  /** SVG elements that are drawn over the plan. */
  highlights: ReactNode;
  /** Views that follow the plan. A drag or a pinch may start on them. */
  labels: ReactNode;
  /** Controls that float above the canvas. */
  children: ReactNode;
}

export function PlanCanvas({
  canvas,
  content,
  accessibilityLabel,
  onTap,
  highlights,
  labels,
  children,
}: PlanCanvasProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { viewport, size } = canvas;
  const { scene, guides } = content;
  const layers = useDerivedValue(() => traceLayers(scene.get(), viewport.get()));
  const gridPaths = useDerivedValue(() => ({
    grid: { pathData: traceGrid(viewport.get(), size), strokeWidth: 2.5 },
  }));
  const guidePaths = useDerivedValue(() => ({
    guides: { pathData: traceProjectedSegments(guides.get(), viewport.get()), strokeWidth: 2 },
  }));

  function handleTap(point: Point, scale: number): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onTap(point, scale);
  }

  const panAndPinch = useCanvasGestures(canvas, content);
  const tap = useTapGesture({
    testID: 'plan-tap',
    maxDistance: MIN_DRAG_DISTANCE_PT,
    onActivate: (event) => {
      'worklet';
      scheduleOnRN(handleTap, unprojectPoint(event, viewport.get()), viewport.get().scale);
    },
  });

  return (
    // The canvas continues under the bottom safe area, which the panel pads.
    <View
      style={[styles.container, { marginBottom: -insets.bottom }]}
      onLayout={({ nativeEvent: { layout } }) =>
        canvas.setSize({ width: layout.width, height: layout.height })
      }
    >
      <GestureDetector gesture={panAndPinch}>
        <View collapsable={false} style={styles.surface}>
          <GestureDetector gesture={tap}>
            <View
              accessible
              testID="plan-canvas"
              role="img"
              aria-label={accessibilityLabel}
              collapsable={false}
              style={styles.drawing}
            >
              <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
                <LivePath paths={gridPaths} name="grid" stroke="border" strokeLinecap="round" />
                {listKeys(LAYER_COLORS).map((name) => (
                  <LivePath key={name} paths={layers} name={name} {...LAYER_COLORS[name]} />
                ))}
                <LivePath paths={guidePaths} name="guides" stroke="accent" strokeDasharray="6 5" />
                {highlights}
              </Svg>
            </View>
          </GestureDetector>
          {labels}
        </View>
      </GestureDetector>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  surface: { flex: 1, overflow: 'hidden' },
  drawing: { flex: 1, pointerEvents: 'box-only' },
});
