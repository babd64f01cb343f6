import { useState } from 'react';

import { useFormField } from './Form';

/** Blocks the enclosing form while `error` is set, and returns it once a submit has failed. */
export function useSubmitError(error: string | null | undefined): string | null | undefined {
  const [isErrorShown, setIsErrorShown] = useState(false);
  useFormField({ isValid: !error, showError: () => setIsErrorShown(true) });

  return isErrorShown ? error : null;
}
