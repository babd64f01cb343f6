import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useColors } from '@/components/theme/useColors';
import { RADII, SIZES, SPACING, type Tone, TONE_COLORS } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';
import type { LabelledAction } from './types';
import { useColumnStyle } from './useColumnStyle';
import { usePressHandler } from './usePressHandler';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  accent: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

const MIN_TEXT_WIDTH_PT = 120;

interface BannerProps {
  title: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  action?: LabelledAction;
  onDismiss?(): unknown;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  title,
  detail,
  tone = 'accent',
  icon = TONE_ICONS[tone],
  action,
  onDismiss,
  style,
}: BannerProps): ReactElement {
  const colors = useColors();
  const textColumnStyle = useColumnStyle(MIN_TEXT_WIDTH_PT);
  const { isPending, handlePress } = usePressHandler(action?.onPress);
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View
      style={[
        styles.banner,
        !onDismiss && styles.endPadding,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon name={icon} size={22} color={foreground} />
      <View style={styles.body}>
        <View accessible style={[styles.texts, textColumnStyle]}>
          <AppText variant="label" color={foreground}>
            {title}
          </AppText>
          {!!detail && (
            <AppText variant="caption" color={foreground}>
              {detail}
            </AppText>
          )}
        </View>
        {action && (
          <Touchable
            aria-label={action.label}
            disabled={isPending}
            onPress={handlePress}
            style={styles.action}
          >
            <View style={[styles.actionFill, { backgroundColor: colors.surface }]}>
              <AppText variant="label" color={foreground}>
                {action.label}
              </AppText>
            </View>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          color={foreground}
          accessibilityLabel={`Dismiss: ${title}`}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderRadius: RADII.card,
  },
  endPadding: { paddingRight: SPACING.md },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginLeft: SPACING.md,
  },
  texts: { paddingVertical: 10 },
  action: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionFill: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADII.pill,
    marginVertical: SPACING.sm,
  },
});
