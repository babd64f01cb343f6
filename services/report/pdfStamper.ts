import type { PDFDocument, PDFPage } from '@cantoo/pdf-lib';
import { LIGHT_COLORS, type ColorName } from '@/constants/theme';
import { FOOTER_BASELINE_PT, PAGE_MARGINS_PT } from './pageLayout';

const FOOTER_FONT_SIZE_PT = 7.5;
const WATERMARK_FONT_SIZE_PT = 150;

/** The fraction of the footer's spare width that lies to the left of the text. */
const ALIGNMENTS = { left: 0, center: 0.5, right: 1 };

/** Its standard fonts encode only Western European characters, so it is never given user text. */
export interface PdfStamper {
  pdf: PDFDocument;
  drawFooterText(
    page: PDFPage,
    text: string,
    alignment: keyof typeof ALIGNMENTS,
    colorName?: ColorName,
  ): void;
  /** Draws `text` at 45 degrees through the centre of `page`. */
  drawWatermark(page: PDFPage, text: string, colorName: ColorName, opacity: number): void;
  savePdf(): Promise<Uint8Array>;
}

export async function loadPdfStamper(bytes: Uint8Array): Promise<PdfStamper> {
  // Imported on first use, so that launch does not evaluate the library.
  const { colorString, degrees, ParseSpeeds, PDFDocument, StandardFonts } =
    await import('@cantoo/pdf-lib');
  // By default loading and saving yield to a timer every few objects, at a frame each on a phone.
  const pdf = await PDFDocument.load(bytes, {
    parseSpeed: ParseSpeeds.Fastest,
    updateMetadata: false,
  });
  const footerFont = await pdf.embedFont(StandardFonts.Helvetica);
  const watermarkFont = await pdf.embedFont(StandardFonts.HelveticaBold);

  return {
    pdf,
    drawFooterText(page, text, alignment, colorName = 'textSecondary') {
      const { left, right } = PAGE_MARGINS_PT;
      const textWidth = footerFont.widthOfTextAtSize(text, FOOTER_FONT_SIZE_PT);
      page.drawText(text, {
        x: left + (page.getWidth() - left - right - textWidth) * ALIGNMENTS[alignment],
        y: FOOTER_BASELINE_PT,
        size: FOOTER_FONT_SIZE_PT,
        font: footerFont,
        color: colorString(LIGHT_COLORS[colorName]).rgb,
      });
    },
    drawWatermark(page, text, colorName, opacity) {
      const width = watermarkFont.widthOfTextAtSize(text, WATERMARK_FONT_SIZE_PT);
      const height = watermarkFont.heightAtSize(WATERMARK_FONT_SIZE_PT, { descender: false });
      page.drawText(text, {
        x: (page.getWidth() - (width - height) * Math.SQRT1_2) / 2,
        y: (page.getHeight() - (width + height) * Math.SQRT1_2) / 2,
        rotate: degrees(45),
        size: WATERMARK_FONT_SIZE_PT,
        font: watermarkFont,
        color: colorString(LIGHT_COLORS[colorName]).rgb,
        opacity,
      });
    },
    savePdf: () => pdf.save({ objectsPerTick: Infinity, useObjectStreams: false }),
  };
}
