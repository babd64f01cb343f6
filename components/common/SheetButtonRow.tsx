import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Button } from './Button';

interface SheetButtonRowProps {
  submitLabel: string;
  onSubmit(): unknown;
  /** The secondary buttons. They keep their own width, and the submit button takes the rest. */
  children: ReactNode;
}

export function SheetButtonRow({
  submitLabel,
  onSubmit,
  children,
}: SheetButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {children}
      <Button isSubmit label={submitLabel} onPress={onSubmit} style={styles.submitButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  submitButton: { flexGrow: 1 },
});
