import { capitalize, sumBy } from 'es-toolkit';
import type { DocumentType } from '@/domain/document/documentTypes';
import type { Document } from '@/domain/document/schema';
import { formatDefectLocation } from '@/domain/findings/defectLocation';
import { getDefectTerms } from '@/domain/findings/defectTerms';
import { CAUSE_LABELS, type Defect } from '@/domain/findings/schema';
import { sortDefectsBySeverity } from '@/domain/findings/severity';
import { SEVERITY_TONES } from '@/domain/findings/tones';
import { joinParts } from '@/domain/format/text';
import { html, type Html } from '../html/html';
import { getAspectRatio, renderPhotoGrid, renderPhotoRow } from '../html/photos';
import {
  attachHeading,
  preventPageBreaks,
  renderSection,
  renderSubheading,
  type Blocks,
} from '../html/section';
import { renderChip } from '../html/status';
import { isShortText, renderText } from '../html/text';

const MAX_ADJACENT_PHOTO_COUNT = 2;
// Fractions of the page's width.
const PHOTO_HEIGHT_FRACTION = 0.25;
const MAX_PHOTOS_WIDTH_FRACTION = 0.55;

type DefectSection = 'exterior' | 'rooms' | 'defects';

export interface NumberedDefect extends Defect {
  /** Starts at 1 with the most severe, and ties the defect to its row in the summary. */
  number: number;
}

export function listNumberedDefects({ defects }: Document): NumberedDefect[] {
  return sortDefectsBySeverity(defects).map((defect, index) => ({ ...defect, number: index + 1 }));
}

/** A survey prints each finding with the evidence for its location. Other types print one list. */
function getDefectSection({ roomId, exteriorElement }: Defect, type: DocumentType): DefectSection {
  if (type !== 'dampSurvey') return 'defects';
  if (exteriorElement !== null) return 'exterior';
  return roomId === null ? 'defects' : 'rooms';
}

export function listSectionDefects(document: Document, section: DefectSection): NumberedDefect[] {
  return listNumberedDefects(document).filter(
    (defect) => getDefectSection(defect, document.type) === section,
  );
}

export function renderSeverityChip({ severity }: Defect, type: DocumentType): Html {
  return renderChip(getDefectTerms(type).severityLabels[severity], SEVERITY_TONES[severity]);
}

/** The first photos print beside the text, unless the text is long enough to need a page break. */
export function renderDefect(defect: NumberedDefect, document: Document): Blocks {
  const { type, rooms, coverPhotoId } = document;
  const { number, cause, description, action } = defect;
  const title = joinParts(
    [
      `${capitalize(getDefectTerms(type).noun)} ${number}`,
      formatDefectLocation(defect, rooms),
      cause && CAUSE_LABELS[cause],
    ],
    ' · ',
  );
  const heading = renderSubheading(title, renderSeverityChip(defect, type));
  const text = [
    renderText(description),
    attachHeading(html`<small class="text-label">Action</small>`, renderText(action)),
  ];

  const photos = document.photos.filter(({ defectId }) => defectId === defect.id);
  const adjacentPhotos = photos.slice(0, MAX_ADJACENT_PHOTO_COUNT);
  const photosWidthFraction = Math.min(
    MAX_PHOTOS_WIDTH_FRACTION,
    PHOTO_HEIGHT_FRACTION * sumBy(adjacentPhotos, getAspectRatio),
  );
  if (!isShortText(joinParts([description, action], '\n'), 1 - photosWidthFraction)) {
    return attachHeading(heading, [text, renderPhotoGrid(photos, coverPhotoId)]);
  }
  return [
    preventPageBreaks(
      html`<div class="columns defect">
        <div>${heading}${text}</div>
        ${photos.length > 0 && renderPhotoRow(adjacentPhotos, coverPhotoId, photosWidthFraction)}
      </div>`,
    ),
    renderPhotoGrid(photos.slice(MAX_ADJACENT_PHOTO_COUNT), coverPhotoId),
  ];
}

export function renderDefects(document: Document): Blocks {
  return renderSection(
    document.type === 'dampSurvey' ? 'General findings' : getDefectTerms(document.type).heading,
    listSectionDefects(document, 'defects').map((defect) => renderDefect(defect, document)),
  );
}
