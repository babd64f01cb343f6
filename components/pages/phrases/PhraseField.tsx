import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { DetailRow } from '@/components/common/DetailRow';
import { LinkRow } from '@/components/common/LinkRow';
import { showToast } from '@/components/common/showToast';
import { TextField, type TextFieldProps } from '@/components/common/TextField';
import { useServices } from '@/components/hooks/useServices';
import { LIMITS } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import { isBlank } from '@/domain/format/text';
import { appendPhrase } from '@/domain/phrases/phraseText';
import type { Phrase, PhraseCategory } from '@/domain/phrases/schema';
import { PhrasePickerSheet } from './PhrasePickerSheet';
import { PhraseSheet } from './PhraseSheet';

interface PhraseFieldProps extends Omit<TextFieldProps, 'multiline' | 'maxLength'> {
  category: PhraseCategory;
  /** Shows `value` as plain text, or nothing when it is blank. */
  isReadOnly?: boolean;
}

/** A multiline field that appends saved phrases of `category`, and saves its own text as one. */
export function PhraseField({
  category,
  isReadOnly,
  ...fieldProps
}: PhraseFieldProps): ReactElement {
  const { label, value, onChangeText } = fieldProps;
  const { createId } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const [newPhrase, setNewPhrase] = useState<Phrase | null>(null);

  if (isReadOnly) return <DetailRow label={label} value={value} />;

  function insertPhrase(phrase: Phrase): void {
    const text = appendPhrase(value, phrase.text);
    setIsPicking(false);
    if (text.length <= LIMITS.longTextLength) onChangeText(text);
    else {
      showToast({ message: 'This field is full. Shorten it to insert the phrase.', tone: 'error' });
    }
  }

  return (
    <View style={styles.field}>
      <TextField multiline {...fieldProps} />
      <LinkRow>
        <Button
          isCompact
          variant="text"
          icon="comment-text-outline"
          label="Insert phrase"
          accessibilityLabel={`Insert phrase: ${label}`}
          onPress={() => setIsPicking(true)}
        />
        {!isBlank(value) && (
          <Button
            isCompact
            variant="text"
            label="Save as phrase"
            accessibilityLabel={`Save as phrase: ${label}`}
            onPress={() => setNewPhrase({ id: createId(), category, text: value })}
          />
        )}
      </LinkRow>
      {isPicking && (
        <PhrasePickerSheet
          category={category}
          onPick={insertPhrase}
          onClose={() => setIsPicking(false)}
        />
      )}
      {newPhrase && <PhraseSheet isNew phrase={newPhrase} onClose={() => setNewPhrase(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
