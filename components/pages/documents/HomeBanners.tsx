import type { ReactElement } from 'react';
import { BackupReminderBanner } from '@/components/pages/backup/BackupReminderBanner';
import { TrialNoticeBanner } from '@/components/pages/subscription/TrialNoticeBanner';
import { SyncNoticeBanner } from '@/components/pages/sync/SyncNoticeBanner';
import { RecoveredDraftBanners } from './RecoveredDraftBanners';

export function HomeBanners(): ReactElement {
  return (
    <>
      <RecoveredDraftBanners />
      <TrialNoticeBanner />
      <SyncNoticeBanner />
      <BackupReminderBanner />
    </>
  );
}
