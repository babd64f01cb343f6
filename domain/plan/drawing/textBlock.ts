import { sumBy } from 'es-toolkit';
import type { Size } from '@/domain/plan/geometry/bounds';
import type { Point } from '@/domain/primitives';
import { createText, type TextPrimitive, type TextStyle } from './primitives';
import { estimateTextWidth } from './textMetrics';

const LINE_HEIGHT_EM = 1.25;

/** Centred lines of text. */
export interface TextBlock {
  lines: { text: string; style: TextStyle }[];
  isVertical?: boolean;
}

export function measureTextBlock({ lines, isVertical }: TextBlock): Size {
  const width = Math.max(
    ...lines.map(({ text, style }) => estimateTextWidth(text, style.fontSize)),
  );
  const height = sumBy(lines, ({ style }) => style.fontSize * LINE_HEIGHT_EM);
  return isVertical ? { width: height, height: width } : { width, height };
}

export function drawTextBlock({ lines, isVertical }: TextBlock, { x, y }: Point): TextPrimitive[] {
  let lineTop = -measureTextBlock({ lines }).height / 2;
  return lines.map(({ text, style }) => {
    const lineHeight = style.fontSize * LINE_HEIGHT_EM;
    const offset = lineTop + lineHeight / 2;
    lineTop += lineHeight;
    const position = isVertical ? { x: x + offset, y } : { x, y: y + offset };
    return { ...createText(text, position, style), isVertical };
  });
}
