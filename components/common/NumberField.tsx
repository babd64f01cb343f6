import { type ReactElement, useState } from 'react';
import { type NumberRules, validateNumberText } from '@/domain/input/validateNumberText';
import { IconButton } from './IconButton';
import { InputField, type InputFieldProps } from './InputField';
import { useReportInvalidText } from './invalidText';

export interface NumberFieldProps
  extends NumberRules, Omit<InputFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  value: number | null;
  /** `value` is null for blank or invalid text. `isValid` is false for invalid text only. */
  onChange(value: number | null, isValid: boolean): void;
  /** Makes blank text an error. */
  isRequired?: boolean;
  /** Shows 4.2 as "4.20" when `decimalPlaces` is 2. */
  hasTrailingZeros?: boolean;
}

/** Invalid text stays in the field, is explained beneath it, and blocks a submit button. */
export function NumberField({
  value,
  onChange,
  decimalPlaces,
  isSigned,
  expectsThousands,
  suffix,
  unit = suffix,
  min,
  max,
  isRequired,
  hasTrailingZeros,
  error,
  trailing,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const rules = { decimalPlaces, isSigned, expectsThousands, unit, min, max };

  function formatValue(): string {
    if (value === null) return '';
    const fixedText = value.toFixed(decimalPlaces);
    return hasTrailingZeros ? fixedText : String(Number(fixedText));
  }

  const [text, setText] = useState(formatValue);
  const validation = validateNumberText(text, rules);
  const [previousValue, setPreviousValue] = useState(value);
  if (!Object.is(value, previousValue)) {
    setPreviousValue(value);
    if (value?.toFixed(decimalPlaces) !== validation.value?.toFixed(decimalPlaces)) {
      setText(formatValue());
    }
  }

  useReportInvalidText(validation.errorMessage !== null);

  function changeText(nextText: string): void {
    const nextValidation = validateNumberText(nextText, rules);
    setText(nextText);
    onChange(nextValidation.value, nextValidation.errorMessage === null);
  }

  const requiredError = isRequired && validation.value === null ? 'Enter a number' : null;

  // The iOS decimal keypad has no minus key.
  const signButton = (
    <IconButton
      icon="plus-minus-variant"
      color="accent"
      accessibilityLabel={`Change the sign of ${fieldProps.label}`}
      onPress={() => changeText(text.startsWith('-') ? text.slice(1) : `-${text}`)}
    />
  );

  return (
    <InputField
      inputMode={decimalPlaces === 0 ? 'numeric' : 'decimal'}
      autoCorrect={false}
      selectTextOnFocus={!isSigned}
      {...fieldProps}
      value={text}
      onChangeText={changeText}
      suffix={suffix}
      error={validation.errorMessage ?? error ?? requiredError}
      trailing={isSigned ? signButton : trailing}
    />
  );
}
