import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useAppearance } from '@/components/theme/useAppearance';
import { useColors } from '@/components/theme/useColors';
import { RADII, SIZES, SPACING, type Tone, TONE_COLORS } from '@/constants/theme';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { Touchable } from './Touchable';
import type { Option, OptionValue } from './types';
import { useSubmitError } from './useSubmitError';

const TRACK_PADDING_PT = 3;
const SEGMENT_HIT_SLOP_PT = (SIZES.touchTarget - SIZES.pill) / 2;

interface SegmentedControlProps<Value extends OptionValue> {
  label: string;
  isLabelHidden?: boolean;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** Called for a press on the selected segment, when the answer is optional. */
  onClear?(): void;
  /** Colours the selected segment. */
  tone?: Tone;
  /** Matches the height of a field beside it. */
  isTall?: boolean;
  error?: string | null;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends OptionValue>({
  label,
  isLabelHidden,
  options,
  value,
  onChange,
  onClear,
  tone,
  isTall,
  error,
  hint,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const { isDark } = useAppearance();
  const shownError = useSubmitError(label, error);
  // The selected segment is lighter than the track in both appearances.
  const plainColors = { foreground: 'text', background: isDark ? 'border' : 'surface' } as const;
  const isToned = tone !== undefined && tone !== 'neutral';
  const { foreground, background } = isToned ? TONE_COLORS[tone] : plainColors;
  // A tint alone is too close to the colour of the track.
  const selectedStyle = {
    backgroundColor: colors[background],
    boxShadow: isToned ? `inset 0 0 0 1.5px ${colors[foreground]}` : undefined,
  };
  // With no selection, secondary text would make the control look disabled.
  const unselectedColor = value === null ? 'text' : 'textSecondary';
  const trackColor = isDark ? colors.background : colors.surfaceVariant;

  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      error={shownError}
      hint={hint}
      style={style}
    >
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.track, { backgroundColor: trackColor }]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              hitSlop={{ top: SEGMENT_HIT_SLOP_PT, bottom: SEGMENT_HIT_SLOP_PT }}
              onPress={() => (isSelected ? onClear?.() : onChange(option.value))}
              style={[styles.segment, isTall && styles.tallSegment, isSelected && selectedStyle]}
            >
              <AppText
                variant={isSelected ? 'label' : 'detail'}
                color={isSelected ? foreground : unselectedColor}
                align="center"
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING_PT,
    borderRadius: RADII.pill,
  },
  segment: {
    flexGrow: 1,
    minHeight: SIZES.pill,
    minWidth: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill - 2,
  },
  tallSegment: { minHeight: SIZES.field - SPACING.xs },
});
