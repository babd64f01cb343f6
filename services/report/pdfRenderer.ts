import { attemptAsync } from 'es-toolkit';
import type { Branding, Document } from '@/domain/document/schema';
import type { ServiceContext } from '@/services/serviceContext';
import { buildReportHtml } from './buildReportHtml';
import { inlineImages } from './inlineImages';
import { createPrintQueue } from './printQueue';
import type { ProgressListener } from './progress';
import type { ReportCache } from './reportCache';
import { stampReport, stampVoid } from './stampPdf';

const PRINT_START_FRACTION = 0.4;
const STAMP_START_FRACTION = 0.9;

interface RenderedPdf {
  uri: string;
  pageCount: number;
  sizeBytes: number;
}

/** Each method writes a new cache file, which the caller may move. */
export interface PdfRenderer {
  renderPdf(
    document: Document,
    branding: Branding,
    onProgress?: ProgressListener,
  ): Promise<RenderedPdf>;
  renderVoidCopy(documentId: string, issuedUri: string, voidedAt: string): Promise<string>;
}

export function createPdfRenderer(context: ServiceContext, cache: ReportCache): PdfRenderer {
  const { fileStore, printer } = context.device;
  const printHtml = createPrintQueue(printer);

  async function writePdf(documentId: string, bytes: Uint8Array): Promise<string> {
    const uri = await cache.prepareUri(documentId, `${context.createId()}.pdf`);
    await fileStore.writeBytes(uri, bytes);
    return uri;
  }

  return {
    async renderPdf(document, branding, onProgress) {
      const html = await inlineImages(
        context,
        buildReportHtml(document, branding),
        (index, imageCount) =>
          onProgress?.({
            label: `Picture ${index + 1} of ${imageCount}`,
            fraction: (PRINT_START_FRACTION * index) / imageCount,
          }),
      );

      onProgress?.({ label: 'Laying out the pages', fraction: PRINT_START_FRACTION });
      const printedUri = await printHtml(html);
      const printedBytes = await fileStore.readBytes(printedUri);
      // The printer's file is in the cache directory, which the system purges if this fails.
      await attemptAsync(() => fileStore.deleteFile(printedUri));

      onProgress?.({ label: 'Numbering the pages', fraction: STAMP_START_FRACTION });
      const { bytes, pageCount } = await stampReport(printedBytes, document, branding.company.name);
      return { uri: await writePdf(document.id, bytes), pageCount, sizeBytes: bytes.length };
    },
    async renderVoidCopy(documentId, issuedUri, voidedAt) {
      return writePdf(documentId, await stampVoid(await fileStore.readBytes(issuedUri), voidedAt));
    },
  };
}
