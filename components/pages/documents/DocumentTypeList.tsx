import type { ReactElement } from 'react';
import { ListRow } from '@/components/common/ListRow';
import { RowList } from '@/components/common/RowList';
import {
  DOCUMENT_TYPES,
  type DocumentType,
  documentTypeSchema,
} from '@/domain/document/documentTypes';
import { DOCUMENT_ICONS } from './documentDisplay';

interface DocumentTypeListProps {
  getSubtitle(type: DocumentType): string;
  onSelect(type: DocumentType): unknown;
}

export function DocumentTypeList({ getSubtitle, onSelect }: DocumentTypeListProps): ReactElement {
  return (
    <RowList>
      {documentTypeSchema.options.map((type) => (
        <ListRow
          key={type}
          icon={DOCUMENT_ICONS[type]}
          title={DOCUMENT_TYPES[type].label}
          subtitle={getSubtitle(type)}
          onPress={() => onSelect(type)}
        />
      ))}
    </RowList>
  );
}
