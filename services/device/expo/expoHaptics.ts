import { noop } from 'es-toolkit';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { Haptics } from '@/services/device/haptics';

/** Haptics only accompany a visible change, so a failure is ignored. */
export function createExpoHaptics(): Haptics {
  return {
    playSnap: () => selectionAsync().catch(noop),
    playSuccess: () => notificationAsync(NotificationFeedbackType.Success).catch(noop),
  };
}
