import { type Colors, DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';
import { useAppearance } from './useAppearance';

export function useColors(): Colors {
  return useAppearance().isDark ? DARK_COLORS : LIGHT_COLORS;
}
