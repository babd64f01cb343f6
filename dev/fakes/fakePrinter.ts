import type { FileStore } from '@/services/device/fileStore';
import type { Printer, PrintJob } from '@/services/device/printer';
import { createPendingPromise } from './pendingPromise';

/** Android's WebView drops a longer page without reporting an error. */
export const MAX_HTML_LENGTH = 14.8 * 1024 * 1024;

/** Records each job and writes a PDF of blank A4 pages. */
export interface FakePrinter extends Printer {
  outcome: 'resolved' | 'rejected' | 'pending';
  pageCount: number;
  jobs: PrintJob[];
}

export function createFakePrinter(fileStore: FileStore): FakePrinter {
  let isPrinting = false;

  async function writeBlankPdf(jobNumber: number): Promise<string> {
    const { PDFDocument, PageSizes } = await import('@cantoo/pdf-lib');
    const pdf = await PDFDocument.create();
    for (let index = 0; index < printer.pageCount; index += 1) pdf.addPage(PageSizes.A4);
    const uri = fileStore.getCacheUri(`Print/job-${jobNumber}.pdf`);
    await fileStore.writeBytes(uri, await pdf.save({ objectsPerTick: Infinity }));
    return uri;
  }

  const printer: FakePrinter = {
    outcome: 'resolved',
    pageCount: 1,
    jobs: [],
    async printToPdf(job) {
      const jobNumber = printer.jobs.push(job);
      if (printer.outcome === 'rejected') throw new Error('The print job failed');
      // A concurrent call never settles on a phone.
      if (printer.outcome === 'pending' || isPrinting || job.html.length > MAX_HTML_LENGTH) {
        return createPendingPromise();
      }
      isPrinting = true;
      try {
        return await writeBlankPdf(jobNumber);
      } finally {
        isPrinting = false;
      }
    },
  };
  return printer;
}
