import { DOCUMENT_TYPES } from '@/domain/document/documentTypes';
import { formatDocumentTitle } from '@/domain/document/reference';
import type { Document } from '@/domain/document/schema';
import { formatLongDate } from '@/domain/format/dates';
import { AppError } from '@/services/errors';
import { loadPdfStamper } from './pdfStamper';

const DRAFT_OPACITY = 0.1;
const VOID_OPACITY = 0.25;

/** Adds the footers and metadata to the printed `bytes` of `document`, and marks a draft. */
export async function stampReport(
  bytes: Uint8Array,
  document: Document,
  authorName: string,
): Promise<{ bytes: Uint8Array; pageCount: number }> {
  const { pdf, drawFooterText, drawWatermark, savePdf } = await loadPdfStamper(bytes);
  const pages = pdf.getPages();
  if (pages.length === 0) {
    throw new AppError('The printed PDF has no pages.', 'The PDF came out empty. Try again.');
  }

  for (const [index, page] of pages.entries()) {
    drawFooterText(
      page,
      `${DOCUMENT_TYPES[document.type].reportTitle} · ${document.reference}`,
      'left',
    );
    drawFooterText(page, `Page ${index + 1} of ${pages.length}`, 'right');
    if (document.status === 'draft') {
      drawFooterText(page, 'DRAFT', 'center');
      drawWatermark(page, 'DRAFT', 'textSecondary', DRAFT_OPACITY);
    }
  }
  pdf.setTitle(formatDocumentTitle(document));
  pdf.setAuthor(authorName);
  pdf.setCreator('Tidemark');
  return { bytes: await savePdf(), pageCount: pages.length };
}

/** Returns a copy of the issued `bytes` with every page marked void. */
export async function stampVoid(bytes: Uint8Array, voidedAt: string): Promise<Uint8Array> {
  const { pdf, drawFooterText, drawWatermark, savePdf } = await loadPdfStamper(bytes);
  for (const page of pdf.getPages()) {
    drawFooterText(page, `VOID since ${formatLongDate(voidedAt)}`, 'center', 'error');
    drawWatermark(page, 'VOID', 'error', VOID_OPACITY);
  }
  return savePdf();
}
