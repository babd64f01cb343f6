import { useRef, useState } from 'react';
import { describeError } from '@/services/errors';
import { showToast } from './showToast';

interface PressHandler {
  isPending: boolean;
  handlePress(): void;
}

/** Ignores presses while the promise that `onPress` returned is pending, and shows its failure. */
export function usePressHandler(onPress: (() => unknown) | undefined): PressHandler {
  const [isPending, setIsPending] = useState(false);
  // A second press can arrive before the state above has rendered.
  const isPendingRef = useRef(false);

  async function runHandler(): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    try {
      const result = onPress?.();
      if (result instanceof Promise) {
        setIsPending(true);
        await result;
      }
    } catch (error) {
      showToast({ message: describeError(error), tone: 'error' });
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { isPending, handlePress: () => void runHandler() };
}
