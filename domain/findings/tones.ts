import type { Tone } from '@/constants/theme';
import type { ExteriorResult, Severity } from '@/domain/findings/schema';

export const SEVERITY_TONES: Record<Severity, Tone> = {
  low: 'accent',
  medium: 'warning',
  high: 'error',
};

export const EXTERIOR_RESULT_TONES: Record<ExteriorResult, Tone> = {
  satisfactory: 'success',
  defective: 'error',
  notInspected: 'neutral',
};
