import type { ViewStyle } from 'react-native';
import { useColors } from '@/components/theme/useColors';
import { RADII, SIZES } from '@/constants/theme';

export const FIELD_PADDING_PT = 14;

/** Returns the filled, outlined box that every field shares. */
export function useFieldBoxStyle({
  isFocused,
  hasError,
}: {
  isFocused?: boolean;
  hasError: boolean;
}): ViewStyle {
  const colors = useColors();
  const validBorderColor = isFocused ? colors.primary : colors.border;
  const borderColor = hasError ? colors.error : validBorderColor;

  return {
    minHeight: SIZES.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor,
    backgroundColor: colors.background,
    // A shadow thickens the outline without moving the text.
    boxShadow: isFocused ? `inset 0 0 0 1px ${borderColor}` : undefined,
  };
}
