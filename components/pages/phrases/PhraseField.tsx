import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '@/components/common/TextField';
import type { PhraseCategory } from '@/domain/phrases/schema';

export function PhraseField(
  props: TextFieldProps & { category: PhraseCategory; isReadOnly?: boolean },
): ReactElement {
  return <TextField multiline {...props} />;
}
