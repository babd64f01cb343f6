import { useState } from 'react';
import { useFormField } from './Form';
import { showToast } from './showToast';

type FieldError = string | null | undefined;

/** Blocks the enclosing form while `error` is set, and returns it once a submit has failed. */
export function useSubmitError(label: string, error: FieldError): FieldError {
  const [isErrorShown, setIsErrorShown] = useState(false);

  useFormField({
    isValid: !error,
    showError: () => setIsErrorShown(true),
    // This field takes no focus, so nothing scrolls it into view.
    requestAttention: () => showToast({ message: `Complete “${label}” first`, tone: 'warning' }),
  });

  return isErrorShown ? error : null;
}
