import { openSettings, openURL } from 'expo-linking';
import type { SystemLinks } from '@/services/device/systemLinks';

export function createExpoSystemLinks(): SystemLinks {
  return {
    openAppSettings: openSettings,
    async openUrl(url) {
      await openURL(url);
    },
  };
}
