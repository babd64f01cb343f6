import { RECORD_SCHEMA_VERSION } from '@/domain/records/schema';
import type { VersionKey } from './schema';

// The store is flat, because iCloud can duplicate a directory that two devices create at once.

const VERSION_PATH_PATTERN = /^record\.v(\d+)\.(\w+\.[\w-]+)\.[\w-]+\.json$/;

export interface VersionFile {
  path: string;
  schemaVersion: number;
  /** The result of `getRecordName`. A newer schema may name an unknown kind. */
  recordName: string;
}

export function getRecordName({ kind, id }: Omit<VersionKey, 'versionId'>): string {
  return `${kind}.${id}`;
}

export function getVersionPath(key: VersionKey): string {
  return `record.v${RECORD_SCHEMA_VERSION}.${getRecordName(key)}.${key.versionId}.json`;
}

/** Returns the store path of the photo, signature, logo or PDF at the local `filePath`. */
export function getAttachmentPath(filePath: string): string {
  return `file.${filePath.replace('/', '.')}`;
}

export function listVersionFiles(paths: string[]): VersionFile[] {
  return paths.flatMap((path) => {
    const match = VERSION_PATH_PATTERN.exec(path);
    return match ? [{ path, schemaVersion: Number(match[1]), recordName: match[2] }] : [];
  });
}
