import type { Document } from '@/domain/document/schema';
import { formatStorey } from '@/domain/format/storey';
import { drawStorey } from '@/domain/plan/drawing/drawStorey';
import { renderSvg } from '@/domain/plan/drawing/renderSvg';
import { listPlannedStoreys } from '@/domain/plan/placement';
import { html, trustMarkup } from '../html/html';
import { renderSection, type Blocks } from '../html/section';

const WIDTH_PX = 660;
// The plan's height limit grows with its rooms, each of which needs space for a label.
const BASE_HEIGHT_PX = 150;
const HEIGHT_PER_ROOM_PX = 45;
const MAX_HEIGHT_PX = 420;

export function renderStoreyPlans(document: Document): Blocks {
  return listPlannedStoreys(document.rooms).map((storey) => {
    const roomCount = document.rooms.filter((room) => room.storey === storey).length;
    const height = Math.min(BASE_HEIGHT_PX + roomCount * HEIGHT_PER_ROOM_PX, MAX_HEIGHT_PX);
    const svg = trustMarkup(renderSvg(drawStorey(document, storey, { width: WIDTH_PX, height })));
    return renderSection(`${formatStorey(storey)} plan`, [html`<div class="figure">${svg}</div>`]);
  });
}
