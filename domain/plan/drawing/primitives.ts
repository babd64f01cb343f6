import type { ColorName } from '@/constants/theme';
import type { Size } from '@/domain/plan/geometry/bounds';
import type { Point } from '@/domain/primitives';
import type { Viewport } from './viewport';

export interface PathPrimitive {
  kind: 'path';
  pathData: string;
  fill?: ColorName;
  stroke?: ColorName;
  strokeWidth?: number;
}

export interface TextStyle {
  fontSize: number;
  color: ColorName;
  isBold?: boolean;
}

/** `position` is vertically centred on the text, and is the pivot of its rotation. */
export interface TextPrimitive extends TextStyle {
  kind: 'text';
  text: string;
  position: Point;
  anchor: 'start' | 'middle' | 'end';
  /** Reads from bottom to top. */
  isVertical?: boolean;
}

export type Primitive = PathPrimitive | TextPrimitive;

/** Primitives in paint order, in pixels. */
export interface Drawing extends Size {
  primitives: Primitive[];
  viewport: Viewport;
}

const BASELINE_OFFSET_EM = 0.35;

export function createText(text: string, position: Point, style: TextStyle): TextPrimitive {
  return { kind: 'text', text, position, anchor: 'middle', ...style };
}

/** Returns the SVG attributes that position a text. Renderers disagree on `dominant-baseline`. */
export function getTextAttributes({ position, fontSize, isVertical }: TextPrimitive): {
  x: string;
  y: string;
  transform?: string;
} {
  const x = position.x.toFixed(1);
  return {
    x,
    y: (position.y + fontSize * BASELINE_OFFSET_EM).toFixed(1),
    transform: isVertical ? `rotate(-90 ${x} ${position.y.toFixed(1)})` : undefined,
  };
}
