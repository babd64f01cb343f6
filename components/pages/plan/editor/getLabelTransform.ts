import type { DimensionLayout } from '@/domain/plan/drawing/dimensionLayout';

/** A label that does not fit is moved off the canvas, where it cannot be pressed. */
const HIDDEN_CENTER = { x: -1000, y: -1000 };

type LabelTransform = [{ translateX: number }, { translateY: number }, { rotate: string }];

export function getLabelTransform(layout: DimensionLayout | null | undefined): LabelTransform {
  'worklet';
  const { x, y } = layout?.center ?? HIDDEN_CENTER;
  return [{ translateX: x }, { translateY: y }, { rotate: layout?.isVertical ? '-90deg' : '0deg' }];
}
