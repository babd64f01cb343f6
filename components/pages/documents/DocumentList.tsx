import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { FLOATING_BUTTON_INSET_PT } from '@/components/common/FloatingButton';
import { useCurrentTime } from '@/components/hooks/useCurrentTime';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { SPACING } from '@/constants/theme';
import { formatRelativeDate } from '@/domain/format/dates';
import type { DocumentSummary } from '@/services/database/documentListRepository';
import { DocumentCard } from './DocumentCard';

interface DocumentListProps {
  ref: Ref<FlashListRef<DocumentSummary>>;
  documents: DocumentSummary[];
  banners: ReactNode;
  onEndReached(): void;
  onOpen(documentId: string): void;
  onOpenMenu(document: DocumentSummary): void;
}

export function DocumentList({
  ref,
  documents,
  banners,
  onEndReached,
  ...cardHandlers
}: DocumentListProps): ReactElement {
  const currentTime = useCurrentTime();

  return (
    <FlashList
      ref={ref}
      aria-label="Document list"
      data={documents}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={[layoutStyles.column, styles.item]}>
          <DocumentCard
            {...cardHandlers}
            document={item}
            editedText={formatRelativeDate(item.updatedAt, currentTime)}
          />
        </View>
      )}
      ListHeaderComponent={
        <View style={[layoutStyles.column, styles.banners]}>
          {banners}
          {/* Adds a gap after the last banner, and none when no banner is shown. */}
          <View />
        </View>
      }
      // By default the list keeps its scroll anchor, which hides a document that moves to the top.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_INSET_PT },
  banners: { gap: SPACING.md },
  item: { paddingBottom: SPACING.md },
});
