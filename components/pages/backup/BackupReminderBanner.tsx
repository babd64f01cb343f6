export function BackupReminderBanner(): null {
  return null;
}
