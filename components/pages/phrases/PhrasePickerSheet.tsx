import { useState, type ReactElement } from 'react';
import { QueryFallback } from '@/components/common/QueryFallback';
import { SearchField } from '@/components/common/SearchField';
import { Sheet } from '@/components/common/Sheet';
import { searchPhrases } from '@/domain/phrases/phraseText';
import { PHRASE_CATEGORY_LABELS, type Phrase, type PhraseCategory } from '@/domain/phrases/schema';
import { useListPhrasesQuery } from '@/services/redux/queries';
import { NoPhrases } from './NoPhrases';
import { PhraseList } from './PhraseList';

interface PhrasePickerSheetProps {
  category: PhraseCategory;
  onPick(phrase: Phrase): void;
  onClose(): void;
}

export function PhrasePickerSheet({
  category,
  onPick,
  onClose,
}: PhrasePickerSheetProps): ReactElement {
  const phrasesQuery = useListPhrasesQuery();
  const [searchText, setSearchText] = useState('');
  const phrases = searchPhrases(phrasesQuery.data ?? [], searchText).filter(
    (phrase) => phrase.category === category,
  );

  return (
    <Sheet
      isOpen
      title="Saved phrases"
      subtitle={PHRASE_CATEGORY_LABELS[category]}
      onClose={onClose}
    >
      <SearchField
        placeholder="Search phrases"
        accessibilityLabel="Search phrases"
        value={searchText}
        onChangeText={setSearchText}
      />
      {!phrasesQuery.data && (
        <QueryFallback isCompact query={phrasesQuery} errorTitle="Couldn’t load your phrases" />
      )}
      {phrasesQuery.data && phrases.length === 0 && <NoPhrases query={searchText} />}
      {phrases.length > 0 && <PhraseList phrases={phrases} icon="plus" onPhrasePress={onPick} />}
    </Sheet>
  );
}
