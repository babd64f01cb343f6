import { maxBy } from 'es-toolkit';
import { LIGHT_COLORS } from '@/constants/theme';
import type { Equipment } from '@/domain/equipment/schema';
import { joinParts } from '@/domain/format/text';
import { getReadingBand } from '@/domain/moisture/bands';
import { getBandColor } from '@/domain/moisture/bandTones';
import type { ReadingLocation } from '@/domain/moisture/locations';
import type { Reading } from '@/domain/moisture/schema';
import { formatHeight, formatLocationName, formatReading } from '@/domain/readings/formatReading';
import { layOutProfile, renderProfileChart } from './profileChart';
import { html, type Html } from '../html/html';
import { preventPageBreaks, renderSubheading } from '../html/section';
import { renderBandChip } from '../html/status';
import { renderTable, type Column } from '../html/table';

interface ReadingRow {
  location: ReadingLocation;
  reading: Reading;
  /** True when the row stands for a whole profile, of which `reading` is the highest value. */
  isProfilePeak: boolean;
}

/** It is SVG so that its white number does not depend on printed backgrounds. */
function renderMarker({ number, band }: ReadingLocation): Html {
  const width = Math.max(17, 5 + 6 * String(number).length);
  return html`<svg class="marker" viewBox="0 0 ${width} 17" width="${width}">
    <rect width="${width}" height="17" rx="8.5" fill="${LIGHT_COLORS[getBandColor(band)]}" />
    <text
      x="${width / 2}"
      y="12"
      text-anchor="middle"
      font-size="10"
      font-weight="600"
      fill="${LIGHT_COLORS.surface}"
    >
      ${number}
    </text>
  </svg>`;
}

function listResultColumns(equipment: Equipment[]): Column<{ reading: Reading }>[] {
  return [
    {
      title: 'Reading',
      weight: 25,
      isNumeric: true,
      renderCell: ({ reading }) => formatReading(reading),
    },
    {
      title: 'Result',
      weight: 18,
      renderCell: ({ reading }) => renderBandChip(getReadingBand(reading, equipment)),
    },
  ];
}

function listLocationRows(location: ReadingLocation, equipment: Equipment[]): ReadingRow[] {
  const profileReadings =
    layOutProfile(location, equipment)?.points.map(({ reading }) => reading) ?? [];
  const peakReading = maxBy(profileReadings, ({ value }) => value);
  return location.readings
    .filter((reading) => reading === peakReading || !profileReadings.includes(reading))
    .map((reading) => ({ location, reading, isProfilePeak: reading === peakReading }));
}

/** The key to a room's plan. A profile has one row here, and prints in full with its chart. */
export function renderReadingTable(locations: ReadingLocation[], equipment: Equipment[]): Html[] {
  return renderTable(
    locations.flatMap((location) => listLocationRows(location, equipment)),
    [
      { title: 'Pin', weight: 10, renderCell: ({ location }) => renderMarker(location) },
      {
        title: 'Location',
        weight: 47,
        renderCell: ({ location }) => formatLocationName(location),
        getDetail: ({ reading, isProfilePeak }) =>
          joinParts(
            [
              reading.material,
              `${isProfilePeak ? 'peak at ' : ''}${formatHeight(reading.heightMm)}`,
            ],
            ' · ',
          ),
      },
      ...listResultColumns(equipment),
    ],
  );
}

export function renderProfile(
  location: ReadingLocation,
  roomName: string,
  equipment: Equipment[],
): Html | null {
  const chart = layOutProfile(location, equipment);
  if (chart === null) return null;
  const table = renderTable(chart.points, [
    { title: 'Height', weight: 22, renderCell: ({ reading }) => formatHeight(reading.heightMm) },
    { title: 'Material', weight: 35, renderCell: ({ reading }) => reading.material },
    ...listResultColumns(equipment),
  ]);
  return preventPageBreaks(
    renderSubheading(
      html`${renderMarker(location)} ${formatLocationName(location)}`,
      html`<small>${roomName} · moisture profile</small>`,
    ),
    html`<div class="columns">
      <div class="figure">${renderProfileChart(chart)}</div>
      <div>${table}</div>
    </div>`,
  );
}
