import {
  listAutosavedDocuments,
  markAutosaveRecovered,
} from '@/services/database/autosaveRepository';
import type { Database } from '@/services/database/database';
import { releaseReservedFiles } from '@/services/database/fileRepository';
import { describeError } from '@/services/errors';
import { reservePendingFormImages } from '@/services/media/profileFormRecovery';
import { editorActions } from '@/services/redux/editorSlice';
import type { AppStore } from '@/services/redux/store';
import { saveDraft } from './documentStorage';

/**
 * Saves the draft that the previous process had autosaved, and releases the files that it reserved.
 * A failed write, as on a full disk, does not fail the launch. The draft is left open with a
 * `saveError`, as after a failed close, which protects it from sync and from file deletion.
 */
export async function recoverPreviousSession(database: Database, store: AppStore): Promise<void> {
  const drafts = await database.runQuery(listAutosavedDocuments);
  try {
    await database.runTransaction(async (transaction) => {
      // The drafts come first, because saving them gives their reserved photos a reference.
      for (const draft of drafts) {
        await saveDraft(transaction, draft);
        await markAutosaveRecovered(transaction, draft.id);
      }
      await releaseReservedFiles(transaction.orm);
      await reservePendingFormImages(transaction.orm);
    });
  } catch (error) {
    // The editor saves one draft before it opens the next, so there is at most one autosave.
    if (drafts.length === 0) return;
    store.dispatch(editorActions.documentLoaded(drafts[0]));
    store.dispatch(editorActions.saveFailed(describeError(error)));
  }
}
