export function TrialNoticeBanner(): null {
  return null;
}
