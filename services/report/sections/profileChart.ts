import { LIGHT_COLORS } from '@/constants/theme';
import type { Equipment } from '@/domain/equipment/schema';
import { getBandBackground, getBandColor } from '@/domain/moisture/bandTones';
import type { ReadingLocation } from '@/domain/moisture/locations';
import { formatHeight, SCALE_UNITS } from '@/domain/readings/formatReading';
import { buildProfileChart, type ProfileChart } from '@/domain/readings/profileChart';
import { html, type Html } from '../html/html';

const LABEL_WIDTH_PX = 56;
const PLOT_WIDTH_PX = 202;
const ROW_HEIGHT_PX = 28;
const AXIS_HEIGHT_PX = 26;
const POINT_RADIUS_PX = 4.5;

/** The plot's height depends on the number of points, so each `y` is a fraction of that height. */
export function layOutProfile(
  { readings }: ReadingLocation,
  equipment: Equipment[],
): ProfileChart | null {
  return buildProfileChart(readings, equipment, { width: PLOT_WIDTH_PX, height: 1 });
}

export function renderProfileChart({ scale, maxValue, zones, points }: ProfileChart): Html {
  const plotHeight = points.length * ROW_HEIGHT_PX;
  const viewBox = [
    -LABEL_WIDTH_PX,
    -AXIS_HEIGHT_PX,
    LABEL_WIDTH_PX + PLOT_WIDTH_PX + POINT_RADIUS_PX + 1,
    AXIS_HEIGHT_PX + plotHeight + 1,
  ];
  const wetZone = zones.find(({ band }) => band === 'wet');
  const zoneShapes = zones.map(
    ({ band, x, width }) =>
      html`<rect
        x="${x}"
        width="${width}"
        height="${plotHeight}"
        fill="${LIGHT_COLORS[getBandBackground(band)]}"
      />`,
  );
  const pointShapes = points.map(
    ({ x, y, band, reading }) =>
      html`<text x="-8" y="${y * plotHeight + 3.5}" text-anchor="end"
          >${formatHeight(reading.heightMm)}</text
        >
        <circle
          cx="${x}"
          cy="${y * plotHeight}"
          r="${POINT_RADIUS_PX}"
          fill="${LIGHT_COLORS[getBandColor(band)]}"
          stroke="${LIGHT_COLORS.surface}"
        />`,
  );
  const linePoints = points.map(({ x, y }) => `${x},${y * plotHeight}`).join(' ');

  return html`<svg
    viewBox="${viewBox.join(' ')}"
    width="100%"
    font-size="10"
    fill="${LIGHT_COLORS.textSecondary}"
  >
    ${zoneShapes}
    <rect
      width="${PLOT_WIDTH_PX}"
      height="${plotHeight}"
      fill="none"
      stroke="${LIGHT_COLORS.border}"
    />
    <text y="-7" text-anchor="middle">0</text>
    ${wetZone && html`<text x="${wetZone.x}" y="-7" text-anchor="middle">${wetZone.fromValue}</text>`}
    <text x="${PLOT_WIDTH_PX}" y="-7" text-anchor="end">${maxValue} ${SCALE_UNITS[scale]}</text>
    <polyline
      points="${linePoints}"
      fill="none"
      stroke="${LIGHT_COLORS.text}"
      stroke-width="1.25"
    />
    ${pointShapes}
  </svg>`;
}
