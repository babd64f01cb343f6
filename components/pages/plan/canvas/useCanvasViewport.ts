import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import {
  fitViewport,
  revealBounds,
  type Viewport,
  zoomViewport,
} from '@/domain/plan/drawing/viewport';
import { type Bounds, getCenter, type Size } from '@/domain/plan/geometry/bounds';

const CONTROLS_HEIGHT_PT = 60;
/** The height kept clear for the panel even when it is shorter, so that the plan rarely has to move. */
const RESERVED_PANEL_HEIGHT_PT = 196;
const MIN_FRAME_HEIGHT_PT = 110;
const ANIMATION_CONFIG = { duration: 200 };

export interface CanvasViewport {
  viewport: SharedValue<Viewport>;
  /** True from a pan or a zoom until the next fit. The viewport then never moves by itself. */
  isUserControlled: SharedValue<boolean>;
  size: Size;
  setSize(size: Size): void;
  /** Receives the height at the bottom of the canvas that the panel and the keyboard cover. */
  setCoveredHeight(height: number): void;
  zoomBy(factor: number): void;
  fitToScreen(bounds?: Bounds): void;
}

function getFrame({ width, height }: Size, coveredHeight: number, margin: number): Bounds {
  const bottom = height - Math.max(coveredHeight, RESERVED_PANEL_HEIGHT_PT) - margin;
  return {
    left: margin,
    right: width - margin,
    top: Math.min(CONTROLS_HEIGHT_PT + margin, bottom - MIN_FRAME_HEIGHT_PT),
    bottom,
  };
}

/**
 * Fits `contentBounds`, which the caller memoises, with `margin` points around it. Afterwards the
 * viewport moves only to keep `minMargin` points around it.
 */
export function useCanvasViewport(
  contentBounds: Bounds,
  margin: number,
  minMargin = margin,
): CanvasViewport {
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState<Size>({ width, height });
  const [coveredHeight, setCoveredHeight] = useState(0);
  const [fittedBounds, setFittedBounds] = useState(contentBounds);
  const viewport = useSharedValue(fitViewport(contentBounds, getFrame(size, 0, margin)));
  const isUserControlled = useSharedValue(false);

  useEffect(() => {
    if (isUserControlled.get()) return;
    const fittedViewport = fitViewport(fittedBounds, getFrame(size, 0, margin));
    viewport.set(
      withTiming(
        revealBounds(fittedViewport, contentBounds, getFrame(size, coveredHeight, minMargin)),
        ANIMATION_CONFIG,
      ),
    );
  }, [
    contentBounds,
    coveredHeight,
    fittedBounds,
    isUserControlled,
    margin,
    minMargin,
    size,
    viewport,
  ]);

  return {
    viewport,
    isUserControlled,
    size,
    setSize,
    setCoveredHeight,
    zoomBy(factor) {
      isUserControlled.set(true);
      const focus = getCenter(getFrame(size, coveredHeight, margin));
      viewport.set(withTiming(zoomViewport(viewport.get(), focus, factor), ANIMATION_CONFIG));
    },
    fitToScreen(bounds = contentBounds) {
      isUserControlled.set(false);
      // A new object re-runs the effect even when the bounds are unchanged.
      setFittedBounds({ ...bounds });
    },
  };
}
