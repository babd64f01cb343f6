import type { ColorName } from '@/constants/theme';
import type { Document } from '@/domain/document/schema';
import { getWorstBand } from '@/domain/moisture/bands';
import { getBandColor } from '@/domain/moisture/bandTones';
import type { Marker } from '@/domain/plan/schema';
import { drawLeaderLine, type LabelSpace, reserveNearestSpace } from './labelSpace';
import { traceCircle } from './pathData';
import { createText, type Primitive, type TextStyle } from './primitives';
import { estimateTextWidth } from './textMetrics';
import { projectPoint, type Viewport } from './viewport';

const NUMBER_STYLE: TextStyle = { fontSize: 10, color: 'surface', isBold: true };
const MIN_DIAMETER_PX = 16;

export type MoistureData = Pick<Document, 'readings' | 'equipment'>;

/** Returns the colour of the worst band among the readings of `marker`. */
export function getMarkerColor(
  { readingIds }: Marker,
  { readings, equipment }: MoistureData,
): ColorName {
  const band = getWorstBand(
    readings.filter(({ id }) => readingIds.includes(id)),
    equipment,
  );
  return getBandColor(band);
}

/** Draws the reading markers. One that would cover another moves aside, with a leader line. */
export function drawMarkers(
  markers: Marker[],
  moistureData: MoistureData,
  viewport: Viewport,
  space: LabelSpace,
): Primitive[] {
  const leaderLines: Primitive[] = [];
  const discs: Primitive[] = [];
  for (const marker of markers.filter(({ kind }) => kind === 'reading')) {
    const diameter = Math.max(
      MIN_DIAMETER_PX,
      estimateTextWidth(marker.label, NUMBER_STYLE.fontSize) + 5,
    );
    const anchor = projectPoint(marker, viewport);
    const center = reserveNearestSpace(space, anchor, { width: diameter, height: diameter });
    leaderLines.push(...drawLeaderLine(anchor, center, diameter / 2));
    discs.push(
      {
        kind: 'path',
        pathData: traceCircle(center, diameter / 2),
        fill: getMarkerColor(marker, moistureData),
        stroke: 'surface',
        strokeWidth: 0.75,
      },
      createText(marker.label, center, NUMBER_STYLE),
    );
  }
  return [...leaderLines, ...discs];
}
