import type { Document } from '@/domain/document/schema';
import { formatStorey } from '@/domain/format/storey';
import { drawStorey } from '@/domain/plan/drawing/drawStorey';
import { renderSvg } from '@/domain/plan/drawing/renderSvg';
import { listPlannedStoreys } from '@/domain/plan/placement';
import { html, trustMarkup } from '../html/html';
import { renderSection, type Blocks } from '../html/section';

const PLAN_SIZE_PX = { width: 660, height: 330 };

export function renderStoreyPlans(document: Document): Blocks {
  return listPlannedStoreys(document.rooms).map((storey) => {
    const svg = trustMarkup(renderSvg(drawStorey(document, storey, PLAN_SIZE_PX)));
    return renderSection(`${formatStorey(storey)} plan`, [html`<div class="figure">${svg}</div>`]);
  });
}
