import { sortBy } from 'es-toolkit';
import type { Document, Room } from '@/domain/document/schema';
import { preventLineBreaks } from '@/domain/format/text';
import { drawRoom } from '@/domain/plan/drawing/drawRoom';
import { renderSvg } from '@/domain/plan/drawing/renderSvg';
import type { Size } from '@/domain/plan/geometry/bounds';
import { formatLength, formatWallLetter } from '@/domain/plan/labels';
import type { Plan } from '@/domain/plan/schema';
import { html, trustMarkup, type Html } from '../html/html';

/** Returns, for example, "Damp by wall: A 2.00 m, D 1.50 m". The drawing states the total. */
function describeDampSegments(plan: Plan): string {
  const segments = sortBy(plan.dampSegments, ['wallIndex', 'offset']).map(({ wallIndex, length }) =>
    preventLineBreaks(`${formatWallLetter(wallIndex)} ${formatLength(length)}`),
  );
  return `Damp by wall: ${segments.join(', ')}`;
}

export function renderRoomPlan(room: Room, document: Document, sizePx: Size): Html | null {
  const { plan } = room;
  if (plan === null || plan.walls.length === 0) return null;
  return html`<div class="figure">
    ${trustMarkup(renderSvg(drawRoom(document, room, sizePx)))}
    ${plan.dampSegments.length > 1 && html`<small>${describeDampSegments(plan)}</small>`}
  </div>`;
}
