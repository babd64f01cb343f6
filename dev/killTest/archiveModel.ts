import type { Document } from '@/domain/document/schema';

/** A ventilation certificate can be issued with an address, a customer and one signature. */
export const DOCUMENT_TYPE = 'ventCert';

export interface DocumentModel extends Pick<
  Document,
  'sequenceNumber' | 'revision' | 'status' | 'findings'
> {
  photoCount: number;
  signatureCount: number;
  hasPdf: boolean;
}

/** The expected content of an archive. It is predicted from the steps, and never read back. */
export interface ArchiveModel {
  /** By reference. */
  documents: Record<string, DocumentModel>;
  /** Every reference ever allocated, including those of deleted documents. */
  usedReferences: string[];
}

/** The saving process appends one entry before each step. */
export interface JournalEntry {
  stepName: string;
  /** The result of every earlier step, each of which has resolved. */
  acknowledged: ArchiveModel;
  /** The result if this step commits too. */
  pending: ArchiveModel;
}

export const JOURNAL_FILE_NAME = 'journal.jsonl';
export const CONTAINER_DIRECTORY_NAME = 'container';
