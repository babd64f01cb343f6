export interface ByteReader {
  readonly sizeBytes: number;
  /** Returns the next `byteCount` bytes, or fewer only at the end of the file. */
  readBytes(byteCount: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface ByteWriter {
  writeBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * File access by URI. Rows store only paths relative to the documents directory, because the
 * absolute URI changes with an app update. Every method that creates a file also creates its parent
 * directories and replaces an existing file. No write is atomic.
 */
export interface FileStore {
  getDocumentUri(relativePath: string): string;
  /** The system may purge the cache directory at any time. */
  getCacheUri(relativePath: string): string;
  /** Returns null when no file exists at `uri`. */
  getSizeBytes(uri: string): Promise<number | null>;
  getFreeSpaceBytes(): Promise<number>;
  /** Returns an empty list when `directoryUri` does not exist. */
  listFileNames(directoryUri: string): Promise<string[]>;
  readBytes(uri: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  writeBase64(uri: string, base64: string): Promise<void>;
  openReader(uri: string): Promise<ByteReader>;
  openWriter(uri: string): Promise<ByteWriter>;
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Does nothing when no file exists at `uri`. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes recursively. Does nothing when `directoryUri` does not exist. */
  deleteDirectory(directoryUri: string): Promise<void>;
}
