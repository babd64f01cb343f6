import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from '@/components/common/Pill';
import { PillRow } from '@/components/common/PillRow';
import { SearchField } from '@/components/common/SearchField';
import { SelectSheet } from '@/components/common/SelectSheet';
import type { Option } from '@/components/common/types';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { SPACING } from '@/constants/theme';
import {
  DOCUMENT_TYPES,
  type DocumentType,
  documentTypeSchema,
} from '@/domain/document/documentTypes';
import type { DocumentStatus } from '@/domain/document/schema';
import type { DocumentFilter } from '@/services/database/documentListRepository';
import { DOCUMENT_ICONS } from './documentDisplay';

const STATUS_OPTIONS: Option<DocumentStatus | null>[] = [
  { value: null, label: 'All' },
  { value: 'draft', label: 'Drafts' },
  { value: 'issued', label: 'Issued' },
  { value: 'void', label: 'Void' },
];

const TYPE_OPTIONS: Option<DocumentType | null>[] = [
  { value: null, label: 'All types', icon: 'file-document-multiple-outline' },
  ...documentTypeSchema.options.map((type) => ({
    value: type,
    label: DOCUMENT_TYPES[type].label,
    icon: DOCUMENT_ICONS[type],
  })),
];

interface DocumentFiltersProps {
  filter: DocumentFilter;
  onChange(filter: DocumentFilter): void;
}

export function DocumentFilters({ filter, onChange }: DocumentFiltersProps): ReactElement {
  const [isTypeSheetOpen, setIsTypeSheetOpen] = useState(false);
  const typeLabel = filter.type && DOCUMENT_TYPES[filter.type].label;

  return (
    <View style={[layoutStyles.column, styles.filters]}>
      <SearchField
        placeholder="Customer, address or reference"
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      {/* An active type filter wraps onto a second line, so that it can't scroll out of view. */}
      <PillRow isScrollable={filter.type === null}>
        {STATUS_OPTIONS.map(({ value, label }) => (
          <Pill
            key={label}
            role="radio"
            label={label}
            isSelected={value === filter.status}
            onPress={() => onChange({ ...filter, status: value })}
          />
        ))}
        <Pill
          label={typeLabel ?? 'Type'}
          accessibilityLabel={typeLabel ? `Type: ${typeLabel}` : 'Type'}
          trailingIcon="menu-down"
          isSelected={filter.type !== null}
          onPress={() => setIsTypeSheetOpen(true)}
        />
      </PillRow>
      <SelectSheet
        isOpen={isTypeSheetOpen}
        onClose={() => setIsTypeSheetOpen(false)}
        title="Document type"
        options={TYPE_OPTIONS}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
