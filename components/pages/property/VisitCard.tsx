import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { DateField } from '@/components/common/DateField';
import { DetailRow } from '@/components/common/DetailRow';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { formatLongDate } from '@/domain/format/dates';

export function VisitCard(): ReactElement {
  const isReadOnly = useIsReadOnly();
  const inspectionDate = useDocument((document) => document.inspectionDate);
  const { updateFields } = useDocumentActions();

  return (
    <Card title="Visit">
      {isReadOnly ? (
        <DetailRow label="Inspection date" value={formatLongDate(inspectionDate)} />
      ) : (
        <DateField
          label="Inspection date"
          value={inspectionDate}
          onChange={(date) => updateFields({ inspectionDate: date })}
        />
      )}
    </Card>
  );
}
