import { useSyncExternalStore } from 'react';
import { useServices } from '@/components/hooks/useServices';
import type { SyncActivity, SyncOutcome } from '@/domain/sync/status';

export function useSyncActivity(): SyncActivity {
  const { sync } = useServices();
  return useSyncExternalStore(sync.subscribeToActivity, sync.getActivity);
}

/** Unlike `useSyncActivity`, does not render again on each step of a run. */
export function useSyncOutcome(): SyncOutcome | null {
  const { sync } = useServices();
  return useSyncExternalStore(sync.subscribeToActivity, () => sync.getActivity().lastOutcome);
}
