export function SyncNoticeBanner(): null {
  return null;
}
