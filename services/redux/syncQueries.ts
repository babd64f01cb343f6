import { RECORD_KINDS } from '@/domain/records/schema';
import type { ConflictView } from '@/domain/sync/conflicts';
import type { StoredSyncStatus } from '@/domain/sync/status';
import { servicesApi } from './servicesApi';

export const { useGetStoredSyncStatusQuery, useListSyncConflictsQuery } =
  servicesApi.injectEndpoints({
    endpoints: (builder) => ({
      getStoredSyncStatus: builder.query<StoredSyncStatus, void>({
        query: () => (services) => services.sync.getStoredStatus(),
        providesTags: ['settings', 'sync'],
      }),
      listSyncConflicts: builder.query<ConflictView[], void>({
        query: () => (services) => services.sync.listConflicts(),
        providesTags: [...RECORD_KINDS, 'sync'],
      }),
    }),
  });
