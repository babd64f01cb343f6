import { startOfDay } from 'date-fns';
import { createDraft } from '@/domain/document/createDraft';
import type { DocumentType } from '@/domain/document/documentTypes';
import type { Branding, Document, IssuedPdf } from '@/domain/document/schema';
import type { TemplateText } from '@/domain/templates/schema';
import { loadDocument } from '@/services/documents/documentStorage';
import type { EditorSession } from '@/services/documents/editorSession';
import { AppError } from '@/services/errors';
import type { ProfileService } from '@/services/records/profileService';
import type { ServiceContext } from '@/services/serviceContext';
import { buildMailMessage, formatPdfFileName } from './delivery';
import { createPdfRenderer, type PdfRenderer } from './pdfRenderer';
import type { ProgressListener } from './progress';
import { createReportCache } from './reportCache';

export interface ReportService extends Pick<PdfRenderer, 'renderPdf'> {
  /**
   * Returns the URI of a draft's preview with its unsaved changes, an issued document's stored PDF,
   * or a void document's stamped copy.
   */
  preparePdf(documentId: string, onProgress?: ProgressListener): Promise<string>;
  /** Returns the URI of a blank document of `type` that carries `template`. */
  prepareTemplatePdf(
    type: DocumentType,
    template: TemplateText,
    onProgress?: ProgressListener,
  ): Promise<string>;
  sharePdf(documentId: string): Promise<void>;
  emailPdf(documentId: string): Promise<'composed' | 'noMailAccount'>;
}

interface Dependencies {
  editorSession: EditorSession;
  profile: ProfileService;
}

export function createReportService(
  context: ServiceContext,
  { editorSession, profile }: Dependencies,
): ReportService {
  const { device, database, files } = context;
  const cache = createReportCache(device.fileStore);
  const { renderPdf, renderVoidCopy } = createPdfRenderer(context, cache);

  async function getCurrentDocument(documentId: string): Promise<Document> {
    const openDocument = editorSession.getOpenDocument();
    if (openDocument?.id === documentId) return openDocument;
    return database.runQuery((orm) => loadDocument(orm, documentId));
  }

  function prepareDraftPdf(
    draft: Document,
    branding: Branding,
    onProgress?: ProgressListener,
  ): Promise<string> {
    return cache.getOrCreateFile(
      draft.id,
      { draft, branding },
      async () => (await renderPdf(draft, branding, onProgress)).uri,
    );
  }

  async function getIssuedUri({ path }: IssuedPdf): Promise<string> {
    const uri = files.getUri(path);
    if ((await device.fileStore.getSizeBytes(uri)) !== null) return uri;
    throw new AppError(
      `No issued PDF exists at path ${path}.`,
      'The issued PDF is missing from this device. Restore a backup, or revise the document and issue it again.',
    );
  }

  async function prepareDocumentPdf(
    document: Document,
    onProgress?: ProgressListener,
  ): Promise<string> {
    const { id, issuedPdf, voidedAt } = document;
    if (issuedPdf === null) {
      return prepareDraftPdf(document, await profile.getBranding(document), onProgress);
    }
    const issuedUri = await getIssuedUri(issuedPdf);
    if (voidedAt === null) return issuedUri;
    return cache.getOrCreateFile(id, { issuedUri, voidedAt }, () =>
      renderVoidCopy(id, issuedUri, voidedAt),
    );
  }

  async function prepareNamedCopy(document: Document): Promise<string> {
    const uri = await cache.prepareUri(document.id, formatPdfFileName(document));
    await device.fileStore.copyFile(await prepareDocumentPdf(document), uri);
    return uri;
  }

  return {
    renderPdf,
    preparePdf: async (documentId, onProgress) =>
      prepareDocumentPdf(await getCurrentDocument(documentId), onProgress),
    async prepareTemplatePdf(type, template, onProgress) {
      const draft: Document = {
        ...createDraft({
          id: 'template',
          saveToken: 'template',
          type,
          sequenceNumber: 0,
          vatRatePercent: 0,
          currentTime: startOfDay(device.clock.getCurrentTime()),
        }),
        customerName: 'Customer’s name',
        propertyLine1: 'Property address',
      };
      return prepareDraftPdf(
        draft,
        { ...(await profile.getBranding(draft)), template },
        onProgress,
      );
    },
    async sharePdf(documentId) {
      await device.shareSheet.shareFile(
        await prepareNamedCopy(await getCurrentDocument(documentId)),
        'pdf',
      );
    },
    async emailPdf(documentId) {
      if (!(await device.mailComposer.isAvailable())) return 'noMailAccount';
      const document = await getCurrentDocument(documentId);
      await device.mailComposer.composeMail(
        buildMailMessage(document, await profile.getProfile(), await prepareNamedCopy(document)),
      );
      return 'composed';
    },
  };
}
