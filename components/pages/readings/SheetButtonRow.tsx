import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { SPACING } from '@/constants/theme';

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
