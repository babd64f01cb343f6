import { DOCUMENT_TYPES, type ReportSection } from '@/domain/document/documentTypes';
import { formatDocumentTitle } from '@/domain/document/reference';
import type { Branding, Document } from '@/domain/document/schema';
import { isDefectEmpty } from '@/domain/findings/createDefect';
import { html, trustMarkup } from './html/html';
import type { Blocks } from './html/section';
import { buildStylesheet } from './html/stylesheet';
import { renderCosts } from './sections/costs';
import { renderCover } from './sections/cover';
import { renderDeclaration } from './sections/declaration';
import { renderDefects } from './sections/defects';
import { renderEquipment } from './sections/equipment';
import { renderExterior } from './sections/exterior';
import { renderGeneralPhotos } from './sections/generalPhotos';
import { renderInspection } from './sections/inspection';
import { renderLetterhead } from './sections/letterhead';
import { renderRoomResults } from './sections/roomResults';
import { renderRooms } from './sections/rooms';
import { renderStoreyPlans } from './sections/storeyPlans';
import { renderSummary } from './sections/summary';
import {
  renderAftercare,
  renderObservations,
  renderRecommendations,
  renderTerms,
} from './sections/textSections';
import { renderTreatments } from './sections/treatments';
import {
  renderInstallationChecklist,
  renderVentilation,
  renderWholeDwelling,
} from './sections/ventilation';

const SECTION_RENDERERS: Record<ReportSection, (document: Document, branding: Branding) => Blocks> =
  {
    summary: renderSummary,
    roomResults: renderRoomResults,
    inspection: renderInspection,
    exterior: renderExterior,
    treatments: renderTreatments,
    aftercare: renderAftercare,
    storeyPlans: renderStoreyPlans,
    rooms: renderRooms,
    defects: renderDefects,
    ventilation: renderVentilation,
    wholeDwelling: renderWholeDwelling,
    installationChecklist: renderInstallationChecklist,
    observations: renderObservations,
    recommendations: renderRecommendations,
    costs: renderCosts,
    photos: renderGeneralPhotos,
    equipment: renderEquipment,
    declaration: renderDeclaration,
    terms: renderTerms,
  };

/** A kill while a new defect's sheet is open leaves that defect empty. */
function removeEmptyDefects(document: Document): Document {
  const defects = document.defects.filter((defect) => !isDefectEmpty(defect, document.photos));
  return { ...document, defects };
}

/** Returns a static page. Each `src` is the relative path of a stored image, for `inlineImages`. */
export function buildReportHtml(source: Document, branding: Branding): string {
  const document = removeEmptyDefects(source);
  const sections = DOCUMENT_TYPES[document.type].reportSections.map((name) =>
    SECTION_RENDERERS[name](document, branding),
  );
  const style = trustMarkup(`<style>${buildStylesheet(branding.company.brandColor)}</style>`);
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${formatDocumentTitle(document)}</title>
        ${style}
      </head>
      <body>
        ${renderLetterhead(branding.company)}${renderCover(document, branding)}${sections}
      </body>
    </html>`.markup;
}
