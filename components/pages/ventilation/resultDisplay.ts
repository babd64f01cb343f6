import type { IconName } from '@/components/common/Icon';
import type { Tone } from '@/constants/theme';
import type { AirflowResult } from '@/domain/ventilation/results';

export const RESULT_TONES: Record<AirflowResult, Tone> = {
  pass: 'success',
  fail: 'error',
  incomplete: 'warning',
};

export const RESULT_ICONS: Record<AirflowResult, IconName | undefined> = {
  pass: 'check',
  fail: 'close',
  incomplete: undefined,
};
