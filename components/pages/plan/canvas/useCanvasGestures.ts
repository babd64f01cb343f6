import {
  type ComposedGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { unprojectPoint, zoomViewport } from '@/domain/plan/drawing/viewport';
import type { Drag } from '@/domain/plan/editing/resolveDrag';
import { ORIGIN } from '@/domain/plan/geometry/vectors';
import type { Point } from '@/domain/primitives';
import type { CanvasViewport } from './useCanvasViewport';

/** A touch that moves less than this is a tap. */
export const MIN_DRAG_DISTANCE_PT = 8;

/** Each of these is a worklet, and runs on the UI thread. */
export interface DragHandlers {
  /** Returns false when there is nothing to drag at `point`, so that the canvas pans instead. */
  startDrag(point: Point, scale: number): boolean;
  updateDrag(drag: Drag): void;
  finishDrag(isCancelled: boolean): void;
}

/** One pointer drags what it touches or pans. Two pointers pan and zoom, and cancel a drag. */
export function useCanvasGestures(
  { viewport, isUserControlled }: CanvasViewport,
  { startDrag, updateDrag, finishDrag }: DragHandlers,
): ComposedGesture {
  const touchDownPoint = useSharedValue(ORIGIN);
  const isDragging = useSharedValue(false);

  const pan = usePanGesture({
    testID: 'plan-pan',
    minDistance: MIN_DRAG_DISTANCE_PT,
    averageTouches: true,
    // The translation restarts from zero on activation, so it cannot give the first point.
    onBegin: (event) => {
      'worklet';
      touchDownPoint.set(unprojectPoint(event, viewport.get()));
    },
    onActivate: (event) => {
      'worklet';
      isDragging.set(
        event.numberOfPointers === 1 && startDrag(touchDownPoint.get(), viewport.get().scale),
      );
    },
    onUpdate: (event) => {
      'worklet';
      const { x, y, scale } = viewport.get();
      if (!isDragging.get()) {
        isUserControlled.set(true);
        viewport.set({ x: x + event.changeX, y: y + event.changeY, scale });
      } else if (event.numberOfPointers > 1) {
        isDragging.set(false);
        finishDrag(true);
      } else {
        updateDrag({
          from: touchDownPoint.get(),
          to: unprojectPoint(event, viewport.get()),
          scale,
        });
      }
    },
    onDeactivate: (event) => {
      'worklet';
      if (isDragging.get()) finishDrag(event.canceled);
      isDragging.set(false);
    },
  });

  const pinch = usePinchGesture({
    onUpdate: (event) => {
      'worklet';
      isUserControlled.set(true);
      viewport.set(
        zoomViewport(viewport.get(), { x: event.focalX, y: event.focalY }, event.scaleChange),
      );
    },
  });

  return useSimultaneousGestures(pan, pinch);
}
