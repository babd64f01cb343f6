import { shareAsync } from 'expo-sharing';
import type { ShareSheet } from '@/services/device/shareSheet';

const SHARE_OPTIONS = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  // Given a type, iOS would change the backup's own extension.
  backup: {},
};

export function createExpoShareSheet(): ShareSheet {
  return { shareFile: (uri, kind) => shareAsync(uri, SHARE_OPTIONS[kind]) };
}
