import type { Document, Room } from '@/domain/document/schema';
import { formatDampTypes } from '@/domain/findings/formatDampTypes';
import { formatDecimal } from '@/domain/format/numbers';
import type { Treatment } from '@/domain/treatments/schema';
import { html } from '../html/html';
import { renderSection, type Blocks } from '../html/section';
import { renderTable } from '../html/table';
import { renderText } from '../html/text';

function formatMetres(lengthM: number | null): string {
  return lengthM === null ? '' : `${formatDecimal(lengthM, 2)} m`;
}

/** Returns the name of the treatment's room, unless its area already includes it. */
function describeRoom({ roomId, area }: Treatment, rooms: Room[]): string {
  const roomName = rooms.find(({ id }) => id === roomId)?.name ?? '';
  return area.toLowerCase().includes(roomName.toLowerCase()) ? '' : roomName;
}

export function renderTreatments({ dampTypes, findings, rooms, treatments }: Document): Blocks {
  return renderSection('Work carried out', [
    dampTypes.length > 0 &&
      html`<p>
        <strong>Covers:</strong>
        ${formatDampTypes(dampTypes)}
      </p>`,
    renderText(findings),
    renderTable(treatments, [
      {
        title: 'Area',
        weight: 25,
        renderCell: ({ area }) => area,
        getDetail: (treatment) => describeRoom(treatment, rooms),
      },
      { title: 'Treatment', weight: 28, renderCell: ({ method }) => method },
      { title: 'Product', weight: 22, renderCell: ({ product }) => product },
      {
        title: 'Length',
        weight: 10,
        isNumeric: true,
        renderCell: ({ lengthM }) => formatMetres(lengthM),
      },
      {
        title: 'Replastered to',
        weight: 15,
        isNumeric: true,
        renderCell: ({ replasterHeightM }) => formatMetres(replasterHeightM),
      },
    ]),
  ]);
}
