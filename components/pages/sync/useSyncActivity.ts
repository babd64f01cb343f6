import { useSyncExternalStore } from 'react';
import { useServices } from '@/components/hooks/useServices';
import type { SyncActivity } from '@/domain/sync/status';

export function useSyncActivity(): SyncActivity {
  const { sync } = useServices();
  return useSyncExternalStore(sync.subscribeToActivity, sync.getActivity);
}
