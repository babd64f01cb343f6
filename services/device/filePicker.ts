/** In the cache directory: the copy of a picked file, on a system that makes one. */
export const PICKED_FILE_DIRECTORY = 'picked';

export interface FilePicker {
  /** Returns a URI that `FileStore.openReader` accepts, or null on cancel. */
  pickFile(): Promise<{ uri: string; name: string } | null>;
  /** Asks for a directory and copies `sourceUri` into it under its own name. */
  exportFile(sourceUri: string): Promise<'exported' | 'cancelled'>;
}
