import type { Profile } from '@/domain/company/schema';
import { DOCUMENT_TYPES } from '@/domain/document/documentTypes';
import { formatDocumentTitle } from '@/domain/document/reference';
import type { Document, DocumentStatus } from '@/domain/document/schema';
import { formatAddress } from '@/domain/format/address';
import { isBlank, joinParts } from '@/domain/format/text';
import type { MailMessage } from '@/services/device/mailComposer';

const STATUS_NOTES: Record<DocumentStatus, string> = {
  draft: 'It is a draft and may change before it is issued.',
  issued: 'Please keep it for your records.',
  void: 'It has been voided and should no longer be relied on.',
};

/** Returns, for example, "Damp survey DS-0042.pdf" or "Damp survey DS-0042 (draft).pdf". */
export function formatPdfFileName(
  document: Pick<Document, 'type' | 'reference' | 'status'>,
): string {
  const suffix = document.status === 'issued' ? '' : ` (${document.status})`;
  return `${formatDocumentTitle(document)}${suffix}.pdf`;
}

export function buildMailMessage(
  document: Document,
  { company, engineer }: Profile,
  attachmentUri: string,
): MailMessage {
  const { type, status, reference, customerName, customerEmail } = document;
  const description = joinParts(
    [`${DOCUMENT_TYPES[type].reportTitle.toLowerCase()} ${reference}`, formatAddress(document)],
    ' for ',
  );
  const paragraphs = [
    isBlank(customerName) ? 'Hello,' : `Dear ${customerName.trim()},`,
    `I attach ${description}. ${STATUS_NOTES[status]}`,
    joinParts(['Kind regards,', engineer.name, company.name, company.phone], '\n'),
  ];
  return {
    recipients: isBlank(customerEmail) ? [] : [customerEmail.trim()],
    subject: formatDocumentTitle(document),
    body: paragraphs.join('\n\n'),
    attachmentUri,
  };
}
