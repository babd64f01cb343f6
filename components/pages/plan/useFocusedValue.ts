import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Returns `value` as it was when the screen last had the focus. The cards beneath the plan editor
 * would otherwise lay out their labels again after every edit.
 */
export function useFocusedValue<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [stored, setStored] = useState({ value });
  if (isFocused && stored.value !== value) setStored({ value });
  return stored.value;
}
