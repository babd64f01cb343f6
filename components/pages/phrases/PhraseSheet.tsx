import type { ReactElement } from 'react';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { RemoveButton } from '@/components/common/RemoveButton';
import { Sheet } from '@/components/common/Sheet';
import { SheetButtonRow } from '@/components/common/SheetButtonRow';
import { showToast } from '@/components/common/showToast';
import { TextField } from '@/components/common/TextField';
import { useFormValues } from '@/components/common/useFormValues';
import { useServices } from '@/components/hooks/useServices';
import { getPhraseError } from '@/domain/phrases/phraseText';
import { PHRASE_CATEGORY_LABELS, type Phrase } from '@/domain/phrases/schema';
import { listOptions } from '@/domain/primitives';
import { useListPhrasesQuery } from '@/services/redux/queries';

interface PhraseSheetProps {
  phrase: Phrase;
  isNew: boolean;
  onClose(): void;
}

export function PhraseSheet({ phrase, isNew, onClose }: PhraseSheetProps): ReactElement {
  const { catalog } = useServices();
  const { data: phrases = [] } = useListPhrasesQuery();
  // Sync can change the stored phrase while its sheet is open.
  const savedPhrase = phrases.find(({ id }) => id === phrase.id) ?? phrase;
  const { values, updateValues, hasChanges } = useFormValues(savedPhrase);

  async function savePhrase(): Promise<void> {
    await catalog.saveItem({ kind: 'phrase', value: { ...values, text: values.text.trim() } });
    showToast({ message: 'Phrase saved', tone: 'success' });
    onClose();
  }

  async function removePhrase(): Promise<void> {
    await catalog.deleteItem('phrase', phrase.id);
    showToast({
      message: 'Phrase removed',
      action: {
        label: 'Undo',
        onPress: () => catalog.saveItem({ kind: 'phrase', value: savedPhrase }),
      },
    });
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={isNew ? 'New phrase' : 'Edit phrase'}
      hasUnsavedChanges={hasChanges}
      onClose={onClose}
      footer={
        <SheetButtonRow submitLabel="Save phrase" onSubmit={savePhrase}>
          {!isNew && <RemoveButton accessibilityLabel="Remove phrase" onPress={removePhrase} />}
        </SheetButtonRow>
      }
    >
      <TextField
        multiline
        label="Phrase"
        value={values.text}
        onChangeText={(text) => updateValues({ text })}
        error={getPhraseError(values, phrases)}
      />
      <ChoiceChips
        label="Offer it for"
        options={listOptions(PHRASE_CATEGORY_LABELS)}
        value={values.category}
        onChange={(category) => updateValues({ category })}
      />
    </Sheet>
  );
}
