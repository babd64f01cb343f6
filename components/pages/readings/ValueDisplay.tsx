import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { FieldFrame } from '@/components/common/FieldFrame';
import { useFormField } from '@/components/common/Form';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useDocument } from '@/components/pages/editor/useDocument';
import { MAX_BAR_FONT_SCALE, SPACING } from '@/constants/theme';
import { getReadingBand } from '@/domain/moisture/bands';
import { SCALE_LABELS, type MoistureScale } from '@/domain/moisture/schema';
import { listOptions } from '@/domain/primitives';
import { validateDraftValue, type ReadingDraft } from '@/domain/readings/readingDraft';
import { BandChip } from './BandChip';

interface ValueDisplayProps {
  draft: ReadingDraft;
  onScaleChange(scale: MoistureScale): void;
}

/** The scale, the digits entered so far and their band. An invalid value blocks a submit button. */
export function ValueDisplay({ draft, onScaleChange }: ValueDisplayProps): ReactElement {
  const equipment = useDocument((document) => document.equipment);
  const { value, errorMessage } = validateDraftValue(draft);
  const isBlank = draft.valueText === '';
  const [isPromptShown, setIsPromptShown] = useState(false);

  useFormField({
    isValid: value !== null,
    showError: () => setIsPromptShown(true),
    // The system keyboard covers the keypad.
    requestAttention: () => Keyboard.dismiss(),
  });

  return (
    <FieldFrame error={isBlank && isPromptShown ? 'Enter the reading on the keypad' : errorMessage}>
      <View style={styles.row}>
        <SegmentedControl
          label="Scale"
          isLabelHidden
          options={listOptions(SCALE_LABELS)}
          value={draft.scale}
          onChange={onScaleChange}
          style={styles.scale}
        />
        <View accessible aria-live="polite" style={styles.result}>
          <AppText
            aria-label={isBlank ? 'No value yet' : undefined}
            variant="headline"
            color={isBlank ? 'textSecondary' : 'text'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.value}
          >
            {isBlank ? '– –' : draft.valueText}
          </AppText>
          {value !== null && <BandChip band={getReadingBand({ ...draft, value }, equipment)} />}
        </View>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  scale: { minWidth: '46%' },
  result: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  value: { fontSize: 36, lineHeight: 42 },
});
