import { use, useState, type ReactElement } from 'react';
import { DetailRow } from '@/components/common/DetailRow';
import { TextField, type TextFieldProps } from '@/components/common/TextField';
import { useDocument } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { isFieldEditable } from '@/domain/document/editPermissions';
import type { Address } from '@/domain/format/address';
import { FieldHandlesContext } from './FieldFocusProvider';

type FieldName = keyof Address | 'customerName' | 'customerPhone' | 'customerEmail';

interface PropertyFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur'> {
  name: FieldName;
  /** The field that the return key moves to. */
  nextName?: FieldName;
  getError?(text: string): string | null;
  getWarning?(text: string): string | null;
  onType?(): void;
}

/** One text field of the open document, shown as plain text while it is locked. */
export function PropertyField({
  name,
  nextName,
  getError,
  getWarning,
  onType,
  ...fieldProps
}: PropertyFieldProps): ReactElement {
  const fieldHandles = use(FieldHandlesContext);
  const storedText = useDocument((document) => document[name]);
  const isEditable = useDocument((document) => isFieldEditable(document, name));
  const { updateFields } = useDocumentActions();
  // The document normalises a postcode at once. Showing that before the blur would move the cursor.
  const [typedPostcode, setTypedPostcode] = useState<string | null>(null);

  function changeText(text: string): void {
    if (name === 'postcode') setTypedPostcode(text);
    updateFields({ [name]: text });
    onType?.();
  }

  if (!isEditable) return <DetailRow label={fieldProps.label} value={storedText} />;

  return (
    <TextField
      ref={(handle) => void fieldHandles.set(name, handle)}
      value={typedPostcode ?? storedText}
      error={getError?.(storedText)}
      warning={getWarning?.(storedText)}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType={nextName ? 'next' : 'done'}
      onChangeText={changeText}
      onBlur={() => setTypedPostcode(null)}
      onSubmitEditing={nextName && (() => fieldHandles.get(nextName)?.focus())}
      {...fieldProps}
    />
  );
}
