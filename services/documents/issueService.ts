import { listMissingRequirements, REQUIREMENTS } from '@/domain/document/issueRequirements';
import { formatReference } from '@/domain/document/reference';
import type { Document } from '@/domain/document/schema';
import { isBlank } from '@/domain/format/text';
import { AppError } from '@/services/errors';
import type { ProfileService } from '@/services/records/profileService';
import type { ProgressListener } from '@/services/report/progress';
import type { ReportService } from '@/services/report/reportService';
import type { ServiceContext } from '@/services/serviceContext';
import { shareConcurrentCalls } from '@/services/shareConcurrentCalls';
import type { SubscriptionService } from '@/services/subscription/subscriptionService';
import { findIssuedDuplicateId } from '@/services/sync/referenceRepository';
import { allocateNumbers } from '@/services/sync/renumberDrafts';
import { loadDocument } from './documentStorage';
import type { EditorSession } from './editorSession';

export interface IssueService {
  /** Stores the PDF, then marks the draft issued. Returns an already issued document unchanged. */
  issueDocument(documentId: string, onProgress?: ProgressListener): Promise<Document>;
  voidDocument(documentId: string, reason: string): Promise<Document>;
}

interface Dependencies {
  editorSession: EditorSession;
  profile: ProfileService;
  report: ReportService;
  subscription: SubscriptionService;
}

function assertRequirementsMet(draft: Document): void {
  const missingNames = listMissingRequirements(draft);
  if (missingNames.length === 0) return;
  throw new AppError(
    `Document ${draft.id} lacks ${missingNames.join(', ')}.`,
    `Still needed: ${missingNames.map((name) => REQUIREMENTS[name].label).join(', ')}.`,
  );
}

export function createIssueService(
  { device, database, files }: ServiceContext,
  { editorSession, profile, report, subscription }: Dependencies,
): IssueService {
  /** Sync renumbers a colliding draft only after it closes, which is too late for an Issue. */
  async function renumberIfReferenceIssued(draft: Document): Promise<Document> {
    if ((await database.runQuery((orm) => findIssuedDuplicateId(orm, draft))) === null) {
      return draft;
    }
    const numbers = await database.runTransaction((transaction) =>
      allocateNumbers(transaction, draft),
    );
    return editorSession.updateDocument(draft.id, (document) => ({
      ...document,
      ...numbers,
      reference: formatReference({ ...document, ...numbers }),
    }));
  }

  async function issueDocument(
    documentId: string,
    onProgress?: ProgressListener,
  ): Promise<Document> {
    await editorSession.saveOpenDocument();
    const draft = await database.runQuery((orm) => loadDocument(orm, documentId));
    if (draft.status !== 'draft') return draft;
    await subscription.assertEntitled();
    assertRequirementsMet(draft);
    const { reference } = await renumberIfReferenceIssued(draft);
    if (reference !== draft.reference) {
      throw new AppError(
        `Document ${documentId} was renumbered from ${draft.reference} to ${reference}.`,
        `Another device has issued ${draft.reference}, so this draft is now ${reference}. Try again to issue it.`,
      );
    }

    const issuedBranding = await profile.getBranding(draft);
    const issuedAt = device.clock.getCurrentTime().toISOString();
    const issuedDocument: Document = { ...draft, status: 'issued', issuedAt, issuedBranding };
    const { uri, pageCount, sizeBytes } = await report.renderPdf(
      issuedDocument,
      issuedBranding,
      onProgress,
    );
    const path = await files.storeFile(uri, 'reports', 'pdf');

    return editorSession.updateDocument(documentId, ({ saveToken }) => {
      if (saveToken !== draft.saveToken) {
        throw new AppError(
          `Document ${documentId} changed from saveToken ${draft.saveToken} to ${saveToken} during printing.`,
          'The document changed while its PDF was being made. Check it and try again.',
        );
      }
      return { ...issuedDocument, issuedPdf: { path, pageCount, sizeBytes } };
    });
  }

  function voidDocument(documentId: string, reason: string): Promise<Document> {
    return editorSession.updateDocument(documentId, (document) => {
      if (isBlank(reason)) {
        throw new AppError('The void reason is blank.', 'Give a reason for voiding this document.');
      }
      if (document.status !== 'issued') {
        throw new AppError(
          `Document ${documentId} has status ${document.status}, not issued.`,
          'Only an issued document can be voided.',
        );
      }
      return {
        ...document,
        status: 'void',
        voidReason: reason.trim(),
        voidedAt: device.clock.getCurrentTime().toISOString(),
      };
    });
  }

  return {
    issueDocument: shareConcurrentCalls(issueDocument),
    voidDocument: shareConcurrentCalls(voidDocument),
  };
}
