import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedProps } from 'react-native-reanimated';
import { useColors } from '@/components/theme/useColors';
import { type ColorName, FONTS } from '@/constants/theme';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface LiveTextProps {
  text: DerivedValue<string>;
  color: ColorName;
  /** The text is not measured again when it changes, so its width is fixed. */
  width: number;
  align: 'left' | 'center';
}

/** Decorative text that changes on the UI thread, which only a `TextInput` supports. */
export function LiveText({ text, color, width, align }: LiveTextProps): ReactElement {
  const colors = useColors();
  const animatedProps = useAnimatedProps(() => ({ text: text.get(), defaultValue: text.get() }));

  return (
    <View aria-hidden style={styles.container}>
      <AnimatedTextInput
        readOnly
        tabIndex={-1}
        allowFontScaling={false}
        animatedProps={animatedProps}
        style={[styles.text, { width, textAlign: align, color: colors[color] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  text: {
    padding: 0,
    fontFamily: FONTS.medium,
    fontSize: 13,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
  },
});
