import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, type ReactElement, type Ref, useContext } from 'react';
import { StyleSheet, TextInput, type TextInputInstance, type TextInputProps } from 'react-native';
import { useColors } from '@/components/theme/useColors';
import { MAX_FONT_SCALE, SIZES, TYPOGRAPHY } from '@/constants/theme';
import { IsInSheetContext } from './contexts';

interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInputInstance>;
}

// The library forwards the native input's ref, but declares it with an older React Native's type.
const SheetTextInput = BottomSheetTextInput as ComponentType<AppTextInputProps>;

/** A themed text input. In a sheet it reports its focus, so the sheet rises above the keyboard. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const colors = useColors();
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;

  return (
    <Input
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.field,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    // The enclosing box draws the focus outline.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
