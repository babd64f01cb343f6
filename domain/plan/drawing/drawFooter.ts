import { getBandBackground, getBandColor } from '@/domain/moisture/bandTones';
import { BAND_LABELS } from '@/domain/moisture/schema';
import { listCorners } from '@/domain/plan/geometry/bounds';
import { ORIGIN } from '@/domain/plan/geometry/vectors';
import { listKeys } from '@/domain/primitives';
import { traceHatch, tracePolygon, traceRoundedRectangle } from './pathData';
import { createText, type Drawing, type Primitive, type TextStyle } from './primitives';
import { getScaleBar, traceScaleBar } from './scaleBar';
import type { Scene } from './scene';
import { estimateTextWidth, wrapParts } from './textMetrics';

export const NOTE_STYLE: TextStyle = { fontSize: 10, color: 'textSecondary' };
export const FOOTER_HEIGHT_PX = 22;

const NOTE_LINE_HEIGHT_PX = 14;
const CHIP_HEIGHT_PX = 16;
const SPACING_PX = 6;
const SWATCH_WIDTH_PX = 24;

/** Draws the keys for what `scene` contains, from the left edge, centred on `y`. */
export function drawLegend({ markers, dampSegments }: Scene, y: number): Primitive[] {
  const primitives: Primitive[] = [];
  const rowBounds = { top: y - CHIP_HEIGHT_PX / 2, bottom: y + CHIP_HEIGHT_PX / 2 };
  const bands = markers.some(({ kind }) => kind === 'reading') ? listKeys(BAND_LABELS) : [];
  let left = 0;
  for (const band of bands) {
    const right = left + estimateTextWidth(BAND_LABELS[band], NOTE_STYLE.fontSize) + 2 * SPACING_PX;
    primitives.push(
      {
        kind: 'path',
        pathData: traceRoundedRectangle({ ...rowBounds, left, right }, 4),
        fill: getBandBackground(band),
      },
      createText(
        BAND_LABELS[band],
        { x: (left + right) / 2, y },
        { ...NOTE_STYLE, color: getBandColor(band), isBold: true },
      ),
    );
    left = right + SPACING_PX;
  }
  if (dampSegments.length > 0 || markers.some(({ kind }) => kind === 'damp')) {
    const right = left + SWATCH_WIDTH_PX;
    const swatch = listCorners({
      left,
      right,
      top: rowBounds.top + 2,
      bottom: rowBounds.bottom - 2,
    });
    primitives.push(
      { kind: 'path', pathData: tracePolygon(swatch), fill: 'errorContainer' },
      { kind: 'path', pathData: traceHatch(swatch, ORIGIN), stroke: 'error' },
      { ...createText('Damp area', { x: right + SPACING_PX, y }, NOTE_STYLE), anchor: 'start' },
    );
  }
  return primitives;
}

/** Adds a row of `FOOTER_HEIGHT_PX` beneath `drawing`, with the scale bar at its right. */
export function appendScaleBar(drawing: Drawing): Drawing {
  const { label, widthPx } = getScaleBar(drawing.viewport.scale);
  const y = drawing.height + FOOTER_HEIGHT_PX / 2;
  const barLeft =
    drawing.width - estimateTextWidth(label, NOTE_STYLE.fontSize) - SPACING_PX - widthPx;
  return {
    ...drawing,
    height: drawing.height + FOOTER_HEIGHT_PX,
    primitives: [
      ...drawing.primitives,
      {
        kind: 'path',
        pathData: traceScaleBar({ x: barLeft, y: y + 3 }, widthPx),
        stroke: 'textSecondary',
      },
      { ...createText(label, { x: drawing.width, y }, NOTE_STYLE), anchor: 'end' },
    ],
  };
}

/** Lists `notes` beneath `drawing`. They hold the text that did not fit on the plan. */
export function appendNotes(drawing: Drawing, notes: string[]): Drawing {
  const lines = wrapParts(notes, ' · ', drawing.width, NOTE_STYLE.fontSize);
  const texts = lines.map((line, index): Primitive => {
    const position = { x: 0, y: drawing.height + (index + 0.5) * NOTE_LINE_HEIGHT_PX };
    return { ...createText(line, position, NOTE_STYLE), anchor: 'start' };
  });
  return {
    ...drawing,
    height: drawing.height + lines.length * NOTE_LINE_HEIGHT_PX,
    primitives: [...drawing.primitives, ...texts],
  };
}
