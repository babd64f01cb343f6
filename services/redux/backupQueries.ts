import type { AutomaticBackup } from '@/services/backup/automaticBackups';
import type { BackupStatus } from '@/services/backup/backupStatus';
import { servicesApi } from './servicesApi';

export const {
  useGetBackupStatusQuery,
  useIsBackupReminderDueQuery,
  useListAutomaticBackupsQuery,
} = servicesApi.injectEndpoints({
  endpoints: (builder) => ({
    getBackupStatus: builder.query<BackupStatus, void>({
      query: () => (services) => services.backup.getStatus(),
      providesTags: ['document', 'settings'],
    }),
    /** The argument is today's date, which expires the cached answer each day. */
    isBackupReminderDue: builder.query<boolean, string>({
      query: () => (services) => services.backup.isReminderDue(),
      providesTags: ['document', 'settings'],
    }),
    listAutomaticBackups: builder.query<AutomaticBackup[], void>({
      query: () => (services) => services.backup.listAutomaticBackups(),
      // A restore adds its automatic backup just before it commits its settings.
      providesTags: ['settings'],
    }),
  }),
});
