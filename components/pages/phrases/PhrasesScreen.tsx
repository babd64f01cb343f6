import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { QueryFallback } from '@/components/common/QueryFallback';
import { SearchField } from '@/components/common/SearchField';
import { useServices } from '@/components/hooks/useServices';
import { ActionBar } from '@/components/layout/ActionBar';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { searchPhrases } from '@/domain/phrases/phraseText';
import { PHRASE_CATEGORY_LABELS, type Phrase, type PhraseCategory } from '@/domain/phrases/schema';
import { listKeys, listOptions } from '@/domain/primitives';
import { useListPhrasesQuery } from '@/services/redux/queries';
import { NoPhrases } from './NoPhrases';
import { PhraseList } from './PhraseList';
import { PhraseSheet } from './PhraseSheet';

const FILTER_OPTIONS = [{ value: null, label: 'All' }, ...listOptions(PHRASE_CATEGORY_LABELS)];

export function PhrasesScreen(): ReactElement {
  const { createId } = useServices();
  const phrasesQuery = useListPhrasesQuery();
  const [searchText, setSearchText] = useState('');
  const [categoryFilter, setCategoryFilter] = useState<PhraseCategory | null>(null);
  const [sheet, setSheet] = useState<{ phrase: Phrase; isNew: boolean } | null>(null);

  const matches = searchPhrases(phrasesQuery.data ?? [], searchText);
  const groups = (categoryFilter ? [categoryFilter] : listKeys(PHRASE_CATEGORY_LABELS))
    .map((category) => ({
      category,
      phrases: matches.filter((phrase) => phrase.category === category),
    }))
    .filter(({ phrases }) => phrases.length > 0);

  function addPhrase(): void {
    setSheet({
      isNew: true,
      phrase: { id: createId(), category: categoryFilter ?? 'finding', text: '' },
    });
  }

  return (
    <DetailScreen
      title="Saved phrases"
      footer={
        <ActionBar>
          <Button icon="plus" label="Add phrase" onPress={addPhrase} />
        </ActionBar>
      }
    >
      <SearchField
        placeholder="Search phrases"
        accessibilityLabel="Search phrases"
        value={searchText}
        onChangeText={setSearchText}
      />
      <ChoiceChips<PhraseCategory | null>
        isScrollable
        isLabelHidden
        label="Category"
        options={FILTER_OPTIONS}
        value={categoryFilter}
        onChange={setCategoryFilter}
      />
      {!phrasesQuery.data && (
        <QueryFallback query={phrasesQuery} errorTitle="Couldn’t load your phrases" />
      )}
      {phrasesQuery.data && groups.length === 0 && (
        <Card>
          <NoPhrases query={searchText} />
        </Card>
      )}
      {groups.map(({ category, phrases }) => (
        <Card key={category} title={PHRASE_CATEGORY_LABELS[category]}>
          <PhraseList
            phrases={phrases}
            icon="pencil-outline"
            onPhrasePress={(phrase) => setSheet({ phrase, isNew: false })}
          />
        </Card>
      ))}
      {sheet && <PhraseSheet {...sheet} onClose={() => setSheet(null)} />}
    </DetailScreen>
  );
}
