import type { ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { useServices } from '@/components/hooks/useServices';
import { useToday } from '@/components/hooks/useToday';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { formatDateTime, formatTime, getCalendarDate } from '@/domain/format/dates';
import { useListRecoveredDraftsQuery } from '@/services/redux/queries';

function describeSaveTime(instant: string, today: string): string {
  return getCalendarDate(new Date(instant)) === today
    ? `saved at ${formatTime(instant)}`
    : `saved ${formatDateTime(instant)}`;
}

export function RecoveredDraftBanners(): ReactElement[] {
  const navigation = useAppNavigation();
  const { documents } = useServices();
  const today = useToday();
  const { data: recoveredDrafts = [] } = useListRecoveredDraftsQuery();

  return recoveredDrafts.map(({ id, reference, updatedAt }) => (
    <Banner
      key={id}
      tone="warning"
      icon="history"
      title="Unfinished draft recovered"
      detail={`${reference} · ${describeSaveTime(updatedAt, today)}`}
      action={{ label: 'Resume', onPress: () => navigation.navigate('Editor', { documentId: id }) }}
      onDismiss={() => documents.dismissRecoveredDraft(id)}
    />
  ));
}
