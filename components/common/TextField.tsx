import { type ReactElement, useState } from 'react';
import { LIMITS } from '@/constants/limits';
import { InputField, type InputFieldProps } from './InputField';
import { useReportInvalidText } from './invalidText';

export interface TextFieldProps extends InputFieldProps {
  value: string;
  /** Receives at most `maxLength` characters. Longer text stays in the field, with an error. */
  onChangeText(text: string): void;
}

/** Holds its text in local state, so typing never waits for the owner of `value`. */
export function TextField({
  value,
  onChangeText,
  multiline,
  maxLength = multiline ? LIMITS.longTextLength : LIMITS.shortTextLength,
  error,
  isErrorImmediate,
  ...fieldProps
}: TextFieldProps): ReactElement {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    if (value !== text.slice(0, maxLength)) setText(value);
  }

  const isTooLong = text.length > maxLength;
  useReportInvalidText(isTooLong);

  return (
    <InputField
      {...fieldProps}
      value={text}
      multiline={multiline}
      error={
        isTooLong
          ? `Only ${maxLength} characters can be saved. Remove ${text.length - maxLength}`
          : error
      }
      isErrorImmediate={isTooLong || isErrorImmediate}
      onChangeText={(nextText) => {
        setText(nextText);
        onChangeText(nextText.slice(0, maxLength));
      }}
    />
  );
}
