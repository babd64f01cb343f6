import { memo, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { joinParts } from '@/domain/format/text';
import { describeTreatmentExtent } from '@/domain/treatments/formatTreatment';
import type { Treatment } from '@/domain/treatments/schema';

interface TreatmentRowProps {
  treatment: Treatment;
  onEdit?(treatment: Treatment): void;
}

export const TreatmentRow = memo(function TreatmentRow({
  treatment,
  onEdit,
}: TreatmentRowProps): ReactElement {
  const details = joinParts([treatment.product, describeTreatmentExtent(treatment)], '\n');

  return (
    <ListRow
      icon="wall"
      title={treatment.area.trim() || 'No area'}
      onPress={onEdit && (() => onEdit(treatment))}
    >
      {treatment.method !== '' && <AppText variant="detail">{treatment.method}</AppText>}
      {details !== '' && (
        <AppText variant="detail" color="textSecondary">
          {details}
        </AppText>
      )}
    </ListRow>
  );
});
