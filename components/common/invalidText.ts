import { createContext, type Dispatch, type SetStateAction, useContext, useEffect } from 'react';

/**
 * Updates the number of fields in a sheet or screen whose text is not in their value. A comparison
 * of values cannot detect that text, so it is counted as an unsaved change.
 */
export const InvalidTextCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

export function useReportInvalidText(hasInvalidText: boolean): void {
  const setCount = useContext(InvalidTextCountContext);

  useEffect(() => {
    if (!hasInvalidText || !setCount) return;
    setCount((count) => count + 1);
    return () => setCount((count) => count - 1);
  }, [hasInvalidText, setCount]);
}
