import { type ReactElement, useState } from 'react';
import { Card } from '@/components/common/Card';
import { QueryFallback } from '@/components/common/QueryFallback';
import { DocumentTypeList } from '@/components/pages/documents/DocumentTypeList';
import type { DocumentType } from '@/domain/document/documentTypes';
import { formatReference } from '@/domain/document/reference';
import { useGetNextSequenceNumbersQuery } from '@/services/redux/queries';
import { RaiseReferenceSheet } from './RaiseReferenceSheet';

/** Shows the next reference of each document type, which the user can raise but not lower. */
export function ReferenceNumbersCard(): ReactElement {
  const query = useGetNextSequenceNumbersQuery();
  const [editedType, setEditedType] = useState<DocumentType | null>(null);
  const nextNumbers = query.data;

  return (
    <Card>
      {nextNumbers ? (
        <DocumentTypeList
          getSubtitle={(type) =>
            `Next: ${formatReference({ type, sequenceNumber: nextNumbers[type], revision: 0 })}`
          }
          onSelect={setEditedType}
        />
      ) : (
        <QueryFallback isCompact query={query} errorTitle="Couldn’t load your reference numbers" />
      )}
      {nextNumbers && editedType && (
        <RaiseReferenceSheet
          type={editedType}
          currentNumber={nextNumbers[editedType]}
          onClose={() => setEditedType(null)}
        />
      )}
    </Card>
  );
}
