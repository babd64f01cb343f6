import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { StatusChip } from '@/components/common/StatusChip';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { STATUS_TONES } from '@/components/pages/documents/documentDisplay';
import { describeEquipment } from '@/components/pages/equipment/equipmentDisplay';
import { STATUS_LABELS } from '@/domain/document/schema';
import { formatShortDate, formatTime } from '@/domain/format/dates';
import { formatPence } from '@/domain/format/numbers';
import type { ConflictSubject } from '@/domain/sync/conflicts';
import { getSubjectName } from '@/domain/sync/describeConflict';
import { getSubjectIcon } from './subjectDisplay';

interface SubjectRowProps {
  subject: ConflictSubject;
  onNavigate(): void;
}

function getSubtitle({ kind, value }: ConflictSubject): string | undefined {
  switch (kind) {
    case 'document':
      return value.propertyLine1 || value.customerName;
    case 'equipment':
      return describeEquipment(value);
    case 'phrase':
      return value.text;
    case 'priceItem':
      return formatPence(value.unitPricePence);
  }
}

/** One record of a conflict. Pressing it opens the screen on which that record is edited. */
export function SubjectRow({ subject, onNavigate }: SubjectRowProps): ReactElement {
  const { navigate } = useAppNavigation();
  const { kind, value } = subject;

  function openSubject(): void {
    onNavigate();
    if (kind === 'document') navigate('Editor', { documentId: value.id });
    if (kind === 'equipment') navigate('EquipmentForm', { equipmentId: value.id });
    if (kind === 'template') navigate('TemplateEditor', { type: value.id });
    if (kind === 'phrase') navigate('Phrases');
    if (kind === 'priceItem') navigate('PriceList');
  }

  return (
    <ListRow
      icon={getSubjectIcon(subject)}
      title={getSubjectName(subject)}
      subtitle={getSubtitle(subject)}
      trailing={
        kind === 'document' && (
          <StatusChip label={STATUS_LABELS[value.status]} tone={STATUS_TONES[value.status]} />
        )
      }
      onPress={openSubject}
    >
      {kind === 'document' && (
        <AppText variant="caption" color="textSecondary">
          Edited {formatShortDate(value.updatedAt)}, {formatTime(value.updatedAt)}
        </AppText>
      )}
    </ListRow>
  );
}
