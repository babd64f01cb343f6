import { useEffect, useEffectEvent } from 'react';
import { useAsyncAction } from './useAsyncAction';

/** Runs `action` once, after the first render. A failure shows its cause with Retry. */
export function useMountAction(action: () => Promise<void>): void {
  const runAction = useEffectEvent(useAsyncAction(action).run);
  useEffect(() => void runAction(), []);
}
