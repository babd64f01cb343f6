export function SyncSettingsRow(): null {
  return null;
}
