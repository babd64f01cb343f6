import { isEqual } from 'es-toolkit';
import { useState } from 'react';

export interface FormValues<Values> {
  values: Values;
  updateValues(changes: Partial<Values>): void;
  hasChanges: boolean;
}

/** Holds the user's changes on top of `savedValues`, so untouched fields follow a later sync. */
export function useFormValues<Values extends object>(savedValues: Values): FormValues<Values> {
  const [changes, setChanges] = useState<Partial<Values>>({});
  const values = { ...savedValues, ...changes };

  return {
    values,
    updateValues: (newChanges) => setChanges((current) => ({ ...current, ...newChanges })),
    hasChanges: !isEqual(values, savedValues),
  };
}
