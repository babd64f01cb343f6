import { DOCUMENT_TYPES } from '@/domain/document/documentTypes';
import type { Branding, Document } from '@/domain/document/schema';
import { formatAddress } from '@/domain/format/address';
import type { Photo } from '@/domain/photos/schema';
import { describeGuarantee } from '@/domain/treatments/guarantee';
import { getOverallResult } from '@/domain/ventilation/overallResult';
import { AIRFLOW_RESULT_LABELS, AIRFLOW_RESULT_TONES } from '@/domain/ventilation/results';
import { listCoverFacts } from './coverFacts';
import { renderFacts } from '../html/facts';
import { html, type Html } from '../html/html';
import { getAspectRatio, renderPhotoImage } from '../html/photos';
import { preventPageBreaks, type Blocks } from '../html/section';
import { renderBanner } from '../html/status';
import { renderNote } from '../html/text';

// Percentages of the page's width. The height leaves room for the summary on the first page.
const PHOTO_HEIGHT_PERCENT = 35;
const MAX_PHOTO_WIDTH_PERCENT = 54;

function renderOutcome(document: Document): Html | null {
  if (document.type === 'ventCert') {
    const { result, summary } = getOverallResult(document);
    return renderBanner({
      icon: result,
      tone: AIRFLOW_RESULT_TONES[result],
      title: AIRFLOW_RESULT_LABELS[result],
      message: summary,
    });
  }
  const guarantee = describeGuarantee(document.certificate);
  if (guarantee === null) return null;
  return renderBanner({
    icon: 'guarantee',
    tone: 'success',
    title: 'Guarantee',
    message: guarantee,
  });
}

function renderCoverPhoto(photo: Photo): Html {
  const widthPercent = Math.min(
    MAX_PHOTO_WIDTH_PERCENT,
    PHOTO_HEIGHT_PERCENT * getAspectRatio(photo),
  );
  return html`<figure style="width: ${widthPercent}%">
    ${renderPhotoImage(photo, photo.printImagePath)}
  </figure>`;
}

export function renderCover(document: Document, branding: Branding): Blocks {
  const photo = document.photos.find(({ id }) => id === document.coverPhotoId);
  const facts = listCoverFacts(document, branding);
  const panel = renderFacts(facts, photo ? 2 : Math.ceil(facts.length / 2));
  return [
    html`<h1>${DOCUMENT_TYPES[document.type].reportTitle}</h1>`,
    html`<p class="address">${formatAddress(document)}</p>`,
    renderOutcome(document),
    preventPageBreaks(
      html`<div class="cover">${photo && renderCoverPhoto(photo)}${panel}</div>`,
      photo && renderNote(photo.caption),
    ),
  ];
}
