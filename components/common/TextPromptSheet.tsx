import { useState, type ReactElement } from 'react';
import { isBlank } from '@/domain/format/text';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface TextPromptSheetProps {
  title: string;
  label: string;
  initialText: string;
  /** The error for blank text. */
  requiredMessage: string;
  onSave(trimmedText: string): void;
  onClose(): void;
}

export function TextPromptSheet({
  title,
  label,
  initialText,
  requiredMessage,
  onSave,
  onClose,
}: TextPromptSheetProps): ReactElement {
  const [text, setText] = useState(initialText);

  function saveText(): void {
    onSave(text.trim());
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={title}
      hasUnsavedChanges={text !== initialText}
      onClose={onClose}
      footer={<Button isSubmit label="Save" onPress={saveText} />}
    >
      <TextField
        label={label}
        value={text}
        onChangeText={setText}
        error={isBlank(text) ? requiredMessage : null}
      />
    </Sheet>
  );
}
