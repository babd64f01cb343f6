import type { SyncProgress } from '@/domain/sync/status';
import type { SyncStore } from '@/services/device/syncStore';
import type { ServiceContext } from '@/services/serviceContext';

/** What the steps of one sync run share. */
export interface SyncRun extends ServiceContext {
  /** Rejects with `AbortError` once `signal` has aborted. */
  store: Omit<SyncStore, 'subscribe'>;
  signal: AbortSignal;
  replicaId: string;
  getOpenDocumentId(): string | null;
  reportProgress(progress: SyncProgress): void;
}
