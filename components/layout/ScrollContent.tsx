import { type ReactElement, type ReactNode, type Ref, useContext } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { SIZES, SPACING } from '@/constants/theme';
import { layoutStyles } from './layoutStyles';
import { FooterHeightContext } from './Screen';

interface ScrollContentProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A scrolling column of cards that keeps the focused field above the keyboard and the footer. */
export function ScrollContent({ ref, children, contentStyle }: ScrollContentProps): ReactElement {
  const footerHeight = useContext(FooterHeightContext);

  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={footerHeight + SIZES.field}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.container}
    >
      <View style={[layoutStyles.column, styles.content, contentStyle]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
});
