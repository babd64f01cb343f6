import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SHADOWS, SPACING } from '@/constants/theme';
import { Button, type ButtonProps } from './Button';

const BUTTON_HEIGHT_PT = 56;

/** The bottom padding that lets the last row of a list scroll clear of the button. */
export const FLOATING_BUTTON_INSET_PT = BUTTON_HEIGHT_PT + 2 * SPACING.lg;

export function FloatingButton(props: Omit<ButtonProps, 'style'>): ReactElement {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    minHeight: BUTTON_HEIGHT_PT,
    paddingHorizontal: 20,
    borderRadius: 16,
    boxShadow: SHADOWS.floating,
  },
});
