import { DOCUMENT_TYPES } from '@/domain/document/documentTypes';
import { findSignature } from '@/domain/document/issueRequirements';
import type { Branding, Document } from '@/domain/document/schema';
import { formatDateTime } from '@/domain/format/dates';
import { joinParts } from '@/domain/format/text';
import { SIGNATURE_ROLE_LABELS, type SignatureRole } from '@/domain/signatures/schema';
import { html, type Html } from '../html/html';
import { preventPageBreaks, renderSection, type Blocks } from '../html/section';
import { isShortText, renderText } from '../html/text';

function renderSignature(document: Document, role: SignatureRole): Html {
  const signature = findSignature(document, role);
  return html`<div class="signature">
    <div class="signature-image">
      ${signature && html`<img src="${signature.imagePath}" alt="" />`}
    </div>
    <strong>${signature ? signature.signerName : 'Not yet signed'}</strong>
    <small
      >${joinParts([SIGNATURE_ROLE_LABELS[role], signature && formatDateTime(signature.signedAt)], ' · ')}</small
    >
  </div>`;
}

export function renderDeclaration(document: Document, { template }: Branding): Blocks {
  const hasCustomerSignature =
    DOCUMENT_TYPES[document.type].requiresCustomerSignature ||
    findSignature(document, 'customer') !== undefined;
  const blocks = [
    renderText(template.wording),
    preventPageBreaks(
      html`<div class="columns">
        ${renderSignature(document, 'engineer')}${hasCustomerSignature && renderSignature(document, 'customer')}
      </div>`,
    ),
  ];
  return renderSection(
    'Declaration',
    isShortText(template.wording) ? [preventPageBreaks(blocks)] : blocks,
  );
}
