import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { SPACING } from '@/constants/theme';
import { AppText } from './AppText';

interface FieldFrameProps {
  label?: string;
  error?: string | null;
  warning?: string | null;
  hint?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Puts a label above a control, and its error, warning or hint beneath. */
export function FieldFrame({
  label,
  error,
  warning,
  hint,
  children,
  style,
}: FieldFrameProps): ReactElement {
  const problem = error || warning;

  useEffect(() => {
    if (problem) AccessibilityInfo.announceForAccessibility(problem);
  }, [problem]);

  return (
    <View style={[styles.frame, style]}>
      {!!label && (
        <AppText variant="detail" color="textSecondary">
          {label}
        </AppText>
      )}
      {children}
      {!!problem && (
        <AppText variant="detail" color={error ? 'error' : 'warning'}>
          {problem}
        </AppText>
      )}
      {!problem && !!hint && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACING.xs },
});
