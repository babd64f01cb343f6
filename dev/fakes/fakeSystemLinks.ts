import type { SystemLinks } from '@/services/device/systemLinks';

export interface FakeSystemLinks extends SystemLinks {
  /** The app's settings page is recorded as `app-settings:`. */
  openedUrls: string[];
}

export function createFakeSystemLinks(): FakeSystemLinks {
  const openedUrls: string[] = [];

  async function openUrl(url: string): Promise<void> {
    openedUrls.push(url);
  }

  return { openedUrls, openUrl, openAppSettings: () => openUrl('app-settings:') };
}
