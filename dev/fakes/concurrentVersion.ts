import type { StoredRecord } from '@/domain/records/schema';
import type { RecordVersion } from '@/domain/sync/schema';
import { getVersionPath } from '@/domain/sync/storePaths';
import type { FakeSyncStore } from './fakeSyncStore';

/** Puts `record` in the store as edited on a device that had seen none of this device's changes. */
export function addConcurrentVersion(
  store: FakeSyncStore,
  record: StoredRecord,
  overrides: Partial<RecordVersion> = {},
): void {
  const vector = { tablet: 1 };
  const version: RecordVersion = {
    kind: record.kind,
    id: record.value.id,
    versionId: 'tablet-version',
    vector,
    edit: { id: 'tablet-edit', vector, documentCount: 0 },
    record,
    ...overrides,
  };
  store.snapshot[getVersionPath(version)] = JSON.stringify(version);
}
