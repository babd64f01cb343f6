import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { SIZES, SPACING } from '@/constants/theme';

interface SaveOrRemoveButtonsProps {
  /** Completes both labels, as in "Save line" and "Remove line". */
  noun: string;
  onSave(): unknown;
  /** Omitted for an item that is not yet saved. */
  onRemove?(): unknown;
}

export function SaveOrRemoveButtons({
  noun,
  onSave,
  onRemove,
}: SaveOrRemoveButtonsProps): ReactElement {
  return (
    <View style={styles.row}>
      {onRemove && (
        <IconButton
          variant="danger"
          icon="trash-can-outline"
          accessibilityLabel={`Remove ${noun}`}
          onPress={onRemove}
          style={styles.removeButton}
        />
      )}
      <Button isSubmit label={`Save ${noun}`} onPress={onSave} style={styles.saveButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  removeButton: { width: SIZES.button },
  saveButton: { flex: 1 },
});
