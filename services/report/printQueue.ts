import { TimeoutError, withTimeout } from 'es-toolkit';
import type { Printer } from '@/services/device/printer';
import { AppError } from '@/services/errors';
import { createTaskQueue } from '@/services/taskQueue';
import { PAGE_MARGINS_PT } from './pageLayout';

const BASE_TIMEOUT_MS = 30_000;
const TIMEOUT_PER_MEGABYTE_MS = 8_000;

/** Returns a function that prints one page at a time and resolves with the URI of its PDF. */
export function createPrintQueue(printer: Printer): (html: string) => Promise<string> {
  const enqueueTask = createTaskQueue();

  async function printHtml(html: string): Promise<string> {
    const timeoutMs = BASE_TIMEOUT_MS + Math.floor(html.length / 1e6) * TIMEOUT_PER_MEGABYTE_MS;
    try {
      return await withTimeout(
        () => printer.printToPdf({ html, marginsPt: PAGE_MARGINS_PT }),
        timeoutMs,
      );
    } catch (cause) {
      if (cause instanceof TimeoutError) {
        throw new AppError(
          `printToPdf did not settle within timeoutMs ${timeoutMs}.`,
          'Making the PDF took too long. Your work is safe, so try again.',
        );
      }
      throw new AppError(
        'printToPdf rejected.',
        'Your phone’s print service couldn’t make the PDF. Your work is safe, so try again.',
        { cause },
      );
    }
  }

  return (html) => enqueueTask(() => printHtml(html));
}
