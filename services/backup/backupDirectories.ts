/** In the cache directory: the latest file made by "Backup now". */
export const EXPORT_DIRECTORY = 'backup';

/** In the cache directory: the recovery code, as a text file for the share sheet. */
export const RECOVERY_CODE_DIRECTORY = 'recovery-code';

/** In the documents directory: the automatic backups. */
export const AUTOMATIC_BACKUP_DIRECTORY = 'backups';

/** In the documents directory, which the system never purges: the files of a running restore. */
export const STAGING_DIRECTORY = 'restore-staging';
