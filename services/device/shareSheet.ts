export interface ShareSheet {
  /** Also resolves on cancel, so it does not prove delivery. Rejects while a share is open. */
  shareFile(uri: string, kind: 'pdf' | 'backup'): Promise<void>;
}
