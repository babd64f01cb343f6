import { useEffect, useRef, useState } from 'react';
import { showToast } from '@/components/common/showToast';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { describeError, SubscriptionRequiredError } from '@/services/errors';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Never rejects. A call made while the action is running is ignored. */
  run(...actionArguments: Arguments): Promise<void>;
  isRunning: boolean;
}

/**
 * Wraps a user action. A failure shows its cause with Retry, and an expired trial opens the
 * subscribe prompt.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const navigation = useAppNavigation();
  const [isRunning, setIsRunning] = useState(false);
  // State updates only on the next render, which is too late to stop a double tap.
  const isRunningRef = useRef(false);
  // Retry outlives the render that failed, and must act on the current props and state.
  const actionRef = useRef(action);

  useEffect(() => {
    actionRef.current = action;
  });

  async function run(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await actionRef.current(...actionArguments);
    } catch (error) {
      if (error instanceof SubscriptionRequiredError) {
        navigation.navigate('Subscription');
      } else {
        showToast({
          message: describeError(error),
          tone: 'error',
          action: { label: 'Retry', onPress: () => void run(...actionArguments) },
        });
      }
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
