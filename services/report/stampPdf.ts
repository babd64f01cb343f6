import {
  colorString,
  degrees,
  PDFDocument,
  ParseSpeeds,
  StandardFonts,
  type PDFFont,
  type PDFPage,
} from '@cantoo/pdf-lib';
import { LIGHT_COLORS, type ColorName } from '@/constants/theme';
import { DOCUMENT_TYPES } from '@/domain/document/documentTypes';
import { formatDocumentTitle } from '@/domain/document/reference';
import type { Document } from '@/domain/document/schema';
import { formatLongDate } from '@/domain/format/dates';
import { FOOTER_BASELINE_PT, PAGE_MARGINS_PT } from './pageLayout';

// The standard fonts encode only Western European characters, so no user text is stamped.

const FOOTER_FONT_SIZE_PT = 7.5;
const WATERMARK_FONT_SIZE_PT = 150;
const WATERMARKS = {
  DRAFT: { colorName: 'textSecondary', opacity: 0.1 },
  VOID: { colorName: 'error', opacity: 0.25 },
} as const;

/** The fraction of the footer's spare width that lies to the left of the text. */
const ALIGNMENTS = { left: 0, center: 0.5, right: 1 };

function drawFooterText(
  page: PDFPage,
  font: PDFFont,
  text: string,
  alignment: keyof typeof ALIGNMENTS,
  colorName: ColorName = 'textSecondary',
): void {
  const { left, right } = PAGE_MARGINS_PT;
  const spareWidth =
    page.getWidth() - left - right - font.widthOfTextAtSize(text, FOOTER_FONT_SIZE_PT);
  page.drawText(text, {
    x: left + spareWidth * ALIGNMENTS[alignment],
    y: FOOTER_BASELINE_PT,
    size: FOOTER_FONT_SIZE_PT,
    font,
    color: colorString(LIGHT_COLORS[colorName]).rgb,
  });
}

/** Draws `text` at 45 degrees through the centre of `page`. */
function drawWatermark(page: PDFPage, font: PDFFont, text: keyof typeof WATERMARKS): void {
  const { colorName, opacity } = WATERMARKS[text];
  const width = font.widthOfTextAtSize(text, WATERMARK_FONT_SIZE_PT);
  const height = font.heightAtSize(WATERMARK_FONT_SIZE_PT, { descender: false });
  page.drawText(text, {
    x: (page.getWidth() - (width - height) * Math.SQRT1_2) / 2,
    y: (page.getHeight() - (width + height) * Math.SQRT1_2) / 2,
    rotate: degrees(45),
    size: WATERMARK_FONT_SIZE_PT,
    font,
    color: colorString(LIGHT_COLORS[colorName]).rgb,
    opacity,
  });
}

// By default pdf-lib yields to a timer every few objects, which costs a frame each time on a phone.

function loadPdf(bytes: Uint8Array): Promise<PDFDocument> {
  return PDFDocument.load(bytes, { parseSpeed: ParseSpeeds.Fastest, updateMetadata: false });
}

function savePdf(pdf: PDFDocument): Promise<Uint8Array> {
  return pdf.save({ objectsPerTick: Infinity, useObjectStreams: false, addDefaultPage: false });
}

/** Adds the footers and metadata to the printed `bytes` of `document`, and marks a draft. */
export async function stampReport(
  bytes: Uint8Array,
  document: Document,
  authorName: string,
): Promise<{ bytes: Uint8Array; pageCount: number }> {
  const pdf = await loadPdf(bytes);
  const pages = pdf.getPages();
  if (pages.length === 0) throw new Error('The printed PDF has no pages.');
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  for (const [index, page] of pages.entries()) {
    drawFooterText(
      page,
      font,
      `${DOCUMENT_TYPES[document.type].reportTitle} · ${document.reference}`,
      'left',
    );
    drawFooterText(page, font, `Page ${index + 1} of ${pages.length}`, 'right');
    if (document.status === 'draft') {
      drawFooterText(page, boldFont, 'DRAFT', 'center');
      drawWatermark(page, boldFont, 'DRAFT');
    }
  }
  pdf.setTitle(formatDocumentTitle(document));
  pdf.setAuthor(authorName);
  pdf.setCreator('Tidemark');
  return { bytes: await savePdf(pdf), pageCount: pages.length };
}

/** Returns a copy of the issued `bytes` with every page marked void. */
export async function stampVoid(bytes: Uint8Array, voidedAt: string): Promise<Uint8Array> {
  const pdf = await loadPdf(bytes);
  const font = await pdf.embedFont(StandardFonts.HelveticaBold);
  for (const page of pdf.getPages()) {
    drawFooterText(page, font, `VOID since ${formatLongDate(voidedAt)}`, 'center', 'error');
    drawWatermark(page, font, 'VOID');
  }
  return savePdf(pdf);
}
