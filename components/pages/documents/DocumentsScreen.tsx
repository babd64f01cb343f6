import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { isEqual } from 'es-toolkit';
import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { FLOATING_BUTTON_INSET_PT, FloatingButton } from '@/components/common/FloatingButton';
import { QueryFallback } from '@/components/common/QueryFallback';
import type { LabelledAction } from '@/components/common/types';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import {
  EMPTY_DOCUMENT_FILTER,
  type DocumentFilter,
  type DocumentSummary,
} from '@/services/database/documentListRepository';
import { useListDocumentsInfiniteQuery } from '@/services/redux/queries';
import { DocumentFilters } from './DocumentFilters';
import { DocumentList } from './DocumentList';
import { DocumentMenu } from './DocumentMenu';
import { HomeBanners } from './HomeBanners';
import { NewDocumentSheet } from './NewDocumentSheet';
import { NoMatchCard } from './NoMatchCard';

export function DocumentsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const listRef = useRef<FlashListRef<DocumentSummary>>(null);
  const [filter, setFilter] = useState(EMPTY_DOCUMENT_FILTER);
  const [isNewSheetOpen, setIsNewSheetOpen] = useState(false);
  const [menuDocument, setMenuDocument] = useState<DocumentSummary | null>(null);
  useScrollToTop(listRef);

  // `data` keeps the previous filter's result while the next loads. `currentData` doesn't.
  const query = useListDocumentsInfiniteQuery(filter);
  const documents = useMemo(() => query.data?.pages.flat(), [query.data]);
  const isFiltered = !isEqual(filter, EMPTY_DOCUMENT_FILTER);
  const isArchiveEmpty = !isFiltered && query.currentData?.pages[0].length === 0;
  const isSearchable = documents !== undefined && !isArchiveEmpty;

  const newAction: LabelledAction = {
    label: 'New',
    icon: 'plus',
    onPress: () => setIsNewSheetOpen(true),
  };

  const openDocument = useCallback(
    (documentId: string) => {
      Keyboard.dismiss();
      navigation.navigate('Editor', { documentId });
    },
    [navigation],
  );

  function changeFilter(nextFilter: DocumentFilter): void {
    setFilter(nextFilter);
    listRef.current?.scrollToTop({ animated: false });
  }

  /** Clears the filter, which could otherwise hide the new draft when the user returns. */
  function openNewDraft(documentId: string): void {
    changeFilter(EMPTY_DOCUMENT_FILTER);
    openDocument(documentId);
  }

  function renderPlaceholder(): ReactElement {
    if (query.error || !documents) {
      return <QueryFallback query={query} errorTitle="Couldn’t load your documents" />;
    }
    if (!isArchiveEmpty) {
      return (
        <NoMatchCard
          hasQuery={filter.query !== ''}
          onShowAll={() => changeFilter(EMPTY_DOCUMENT_FILTER)}
        />
      );
    }

    return (
      <>
        <HomeBanners />
        <EmptyState
          icon="home-search-outline"
          title="No documents yet"
          message="Start a survey or certificate. It works with no signal and saves as you go."
          action={newAction}
        />
      </>
    );
  }

  return (
    <Screen hasTabBar header={<Header title="Documents" />}>
      {isSearchable && <DocumentFilters filter={filter} onChange={changeFilter} />}
      {documents?.length && !query.error ? (
        <DocumentList
          ref={listRef}
          documents={documents}
          banners={!isFiltered && <HomeBanners />}
          onEndReached={() => query.hasNextPage && query.fetchNextPage()}
          onOpen={openDocument}
          onOpenMenu={setMenuDocument}
        />
      ) : (
        <ScrollContent contentStyle={isSearchable && { paddingBottom: FLOATING_BUTTON_INSET_PT }}>
          {renderPlaceholder()}
        </ScrollContent>
      )}
      {isSearchable && <FloatingButton {...newAction} />}
      <NewDocumentSheet
        isOpen={isNewSheetOpen}
        onClose={() => setIsNewSheetOpen(false)}
        onCreated={openNewDraft}
      />
      {menuDocument && (
        <DocumentMenu
          document={menuDocument}
          onClose={() => setMenuDocument(null)}
          onDuplicated={openNewDraft}
        />
      )}
    </Screen>
  );
}
