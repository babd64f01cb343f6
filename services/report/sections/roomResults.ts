import { groupBy, maxBy } from 'es-toolkit';
import { assessRoomAir } from '@/domain/condensation/assessRoomAir';
import type { Document } from '@/domain/document/schema';
import { formatStorey } from '@/domain/format/storey';
import { getWorstBand } from '@/domain/moisture/bands';
import type { Reading } from '@/domain/moisture/schema';
import { formatReading } from '@/domain/readings/formatReading';
import { renderSection, type Blocks } from '../html/section';
import { renderBandChip, renderCondensationChip } from '../html/status';
import { renderTable } from '../html/table';

/** Scales are not comparable, so each has its own highest reading. */
function formatHighestReadings(readings: Reading[]): string {
  return Object.values(groupBy(readings, ({ scale }) => scale))
    .flatMap((scaleReadings) => maxBy(scaleReadings, ({ value }) => value) ?? [])
    .map(formatReading)
    .join('\n');
}

export function renderRoomResults({ rooms, readings, equipment, outsideAir }: Document): Blocks {
  const results = rooms
    .map((room) => ({
      room,
      roomReadings: readings.filter(({ roomId }) => roomId === room.id),
      condensationChip: renderCondensationChip(assessRoomAir(room.air, outsideAir)),
    }))
    .filter(
      ({ roomReadings, condensationChip }) => roomReadings.length > 0 || condensationChip !== null,
    );
  const hasReadings = readings.length > 0;
  const hasCondensation = results.some(({ condensationChip }) => condensationChip !== null);

  return renderSection(
    'Results by room',
    renderTable(results, [
      { title: 'Room', weight: 30, renderCell: ({ room }) => room.name },
      { title: 'Floor', weight: 20, renderCell: ({ room }) => formatStorey(room.storey) },
      hasReadings && {
        title: 'Highest reading',
        weight: 20,
        isNumeric: true,
        renderCell: ({ roomReadings }) => formatHighestReadings(roomReadings),
      },
      hasReadings && {
        title: 'Moisture',
        weight: 14,
        renderCell: ({ roomReadings }) => renderBandChip(getWorstBand(roomReadings, equipment)),
      },
      hasCondensation && {
        title: 'Condensation',
        weight: 16,
        renderCell: ({ condensationChip }) => condensationChip,
      },
    ]),
  );
}
