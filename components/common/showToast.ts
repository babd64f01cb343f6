import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { Tone } from '@/constants/theme';
import type { LabelledAction } from './types';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

export interface ToastContent {
  message: string;
  tone?: Tone;
  action?: LabelledAction;
}

/** Shows `content` at the top of the screen in place of the current toast, and announces it. */
export function showToast(content: ToastContent): void {
  const needsResponse = content.action !== undefined || content.tone === 'error';

  Toast.show({
    type: 'app',
    props: content,
    visibilityTime: needsResponse ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}
