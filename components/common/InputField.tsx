import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {
  type StyleProp,
  StyleSheet,
  type TextInputInstance,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { FieldFrame } from './FieldFrame';
import { useFormField } from './Form';
import { FIELD_PADDING_PT, useFieldBoxStyle } from './useFieldBoxStyle';

export interface FieldHandle {
  focus(): void;
}

export interface InputFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<FieldHandle>;
  label: string;
  isLabelHidden?: boolean;
  /** Blocks a submit button. It is shown after a blur or a failed submit. */
  error?: string | null;
  /** Shows `error` without waiting for a blur. */
  isErrorImmediate?: boolean;
  /** Shown while the field has no focus. It doesn't block a submit button. */
  warning?: string | null;
  hint?: string;
  prefix?: string;
  suffix?: string;
  /** A control at the end of the box. */
  trailing?: ReactNode;
  /** The initial height of a multiline field. */
  minLineCount?: number;
  onFocus?(): void;
  onBlur?(): void;
  style?: StyleProp<ViewStyle>;
}

/** The controlled input beneath `TextField` and `NumberField`. */
export function InputField({
  ref,
  label,
  isLabelHidden,
  accessibilityLabel = label,
  error,
  isErrorImmediate,
  warning,
  hint,
  prefix,
  suffix,
  trailing,
  minLineCount = 3,
  selectTextOnFocus,
  onChangeText,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputFieldProps): ReactElement {
  const inputRef = useRef<TextInputInstance>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [hasTyped, setHasTyped] = useState(false);
  const [isErrorShown, setIsErrorShown] = useState(false);
  // Once corrected, a field waits for the next blur before it shows another error.
  if (isErrorShown && !error) setIsErrorShown(false);

  const shownError = isErrorShown || isErrorImmediate ? error : null;
  const boxStyle = useFieldBoxStyle({ isFocused, hasError: !!shownError });
  const focusInput = (): void => inputRef.current?.focus();
  const multilineHeight = Math.max(
    SIZES.field,
    minLineCount * TYPOGRAPHY.body.lineHeight + 2 * SPACING.md,
  );

  useImperativeHandle(ref, () => ({ focus: focusInput }));
  useFormField({
    isValid: !error,
    showError: () => setIsErrorShown(true),
    requestAttention: focusInput,
  });

  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      error={shownError}
      warning={isFocused ? null : warning}
      hint={hint}
      style={style}
    >
      <View style={boxStyle}>
        {!!prefix && (
          <AppText color="textSecondary" style={styles.prefix}>
            {prefix}
          </AppText>
        )}
        <AppTextInput
          ref={inputRef}
          aria-label={accessibilityLabel}
          accessibilityHint={shownError ?? hint ?? suffix}
          returnKeyType={inputProps.multiline ? undefined : 'done'}
          submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
          {...inputProps}
          // Android selects the text again when the focused input is next laid out, for example when
          // a banner appears above it. The next keystroke would then replace the earlier ones.
          selectTextOnFocus={selectTextOnFocus && !hasTyped}
          onChangeText={(text) => {
            setHasTyped(true);
            onChangeText?.(text);
          }}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            setHasTyped(false);
            setIsErrorShown(true);
            onBlur?.();
          }}
          style={[
            styles.input,
            !!prefix && styles.afterPrefix,
            !!suffix && styles.beforeSuffix,
            inputProps.multiline && [styles.multiline, { minHeight: multilineHeight }],
          ]}
        />
        {!!suffix && (
          <AppText variant="detail" color="textSecondary" style={!trailing && styles.suffix}>
            {suffix}
          </AppText>
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { paddingLeft: FIELD_PADDING_PT, paddingRight: FIELD_PADDING_PT },
  multiline: {
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    lineHeight: TYPOGRAPHY.body.lineHeight,
    textAlignVertical: 'top',
  },
  prefix: { paddingLeft: FIELD_PADDING_PT },
  suffix: { paddingRight: FIELD_PADDING_PT },
  afterPrefix: { paddingLeft: SPACING.xs },
  beforeSuffix: { paddingRight: SPACING.xs },
});
