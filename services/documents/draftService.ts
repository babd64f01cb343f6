import {
  createCertificateFromSurvey,
  createDuplicate,
  createRevision,
} from '@/domain/document/copies';
import { createDraft } from '@/domain/document/createDraft';
import type { DocumentType } from '@/domain/document/documentTypes';
import type { Document } from '@/domain/document/schema';
import {
  allocateSequenceNumber,
  getRevisionCounterName,
  readCounter,
} from '@/services/database/counterRepository';
import { findDraftRevisionId, findLaterRevision } from '@/services/database/documentListRepository';
import type { ProfileService } from '@/services/records/profileService';
import type { ServiceContext } from '@/services/serviceContext';
import { shareConcurrentCalls } from '@/services/shareConcurrentCalls';
import type { SubscriptionService } from '@/services/subscription/subscriptionService';
import { loadDocument, saveDraft } from './documentStorage';
import type { EditorSession } from './editorSession';

/** Creates and stores drafts. Each method rejects with `SubscriptionRequiredError` after expiry. */
export interface DraftService {
  createDraft(type: DocumentType): Promise<Document>;
  duplicateDocument(sourceId: string): Promise<Document>;
  createCertificateFromSurvey(surveyId: string): Promise<Document>;
  /** Returns the existing draft revision when there is one. */
  reviseDocument(sourceId: string): Promise<Document>;
}

interface Dependencies {
  editorSession: EditorSession;
  profile: ProfileService;
  subscription: SubscriptionService;
}

export function createDraftService(
  { device, database, createId }: ServiceContext,
  { editorSession, profile, subscription }: Dependencies,
): DraftService {
  async function loadSource(sourceId: string): Promise<Document> {
    await editorSession.saveOpenDocument();
    return database.runQuery((orm) => loadDocument(orm, sourceId));
  }

  async function storeNewDraft(
    type: DocumentType,
    fillDraft: (draft: Document) => Document,
  ): Promise<Document> {
    await subscription.assertEntitled();
    const { company } = await profile.getProfile();
    return database.runTransaction(async (transaction) => {
      const draft = fillDraft(
        createDraft({
          id: createId(),
          saveToken: createId(),
          type,
          sequenceNumber: await allocateSequenceNumber(transaction, type),
          vatRatePercent: company.defaultVatRatePercent,
          currentTime: device.clock.getCurrentTime(),
        }),
      );
      await saveDraft(transaction, draft);
      return draft;
    });
  }

  return {
    createDraft: shareConcurrentCalls((type: DocumentType) =>
      storeNewDraft(type, (draft) => draft),
    ),
    duplicateDocument: shareConcurrentCalls(async (sourceId) => {
      const source = await loadSource(sourceId);
      return storeNewDraft(source.type, (draft) => createDuplicate(source, draft));
    }),
    createCertificateFromSurvey: shareConcurrentCalls(async (surveyId) => {
      const survey = await loadSource(surveyId);
      return storeNewDraft('dampCert', (draft) => createCertificateFromSurvey(survey, draft));
    }),
    reviseDocument: shareConcurrentCalls(async (sourceId) => {
      await subscription.assertEntitled();
      return database.runTransaction(async (transaction) => {
        const { orm } = transaction;
        const source = await loadDocument(orm, sourceId);
        const draftId = await findDraftRevisionId(orm, source.originalId);
        if (draftId !== null) return loadDocument(orm, draftId);
        // A copy of a superseded `source` would drop the corrections of the revision in force.
        const laterRevision = await findLaterRevision(orm, source);
        const currentRevision =
          laterRevision?.status === 'issued' ? await loadDocument(orm, laterRevision.id) : source;
        const draft = createRevision(currentRevision, {
          id: createId(),
          saveToken: createId(),
          revision: (await readCounter(orm, getRevisionCounterName(source.originalId))) + 1,
          createdAt: device.clock.getCurrentTime().toISOString(),
        });
        await saveDraft(transaction, draft);
        return draft;
      });
    }),
  };
}
