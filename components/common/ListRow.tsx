import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { SPACING, type ColorName, type Tone } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';
import { useColumnStyle } from './useColumnStyle';
import { usePressHandler } from './usePressHandler';

const MIN_TEXT_WIDTH_PT = 80;

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown beneath the subtitle. */
  children?: ReactNode;
  /** Defaults to true for a row that has `onPress` and is not a choice. */
  hasChevron?: boolean;
  /** Makes the row one of a set of choices, ticked when true. */
  isSelected?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  onPress?(): unknown;
  onLongPress?(): void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  iconTone,
  leading,
  trailing,
  children,
  isSelected,
  isDisabled,
  accessibilityLabel,
  onPress,
  onLongPress,
  hasChevron = onPress !== undefined && isSelected === undefined,
}: ListRowProps): ReactElement {
  const { handlePress } = usePressHandler(onPress);
  const textColumnStyle = useColumnStyle(MIN_TEXT_WIDTH_PT);

  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={iconTone} />)}
      <View style={styles.body}>
        <View style={textColumnStyle}>
          <AppText variant="bodyStrong" color={titleColor} numberOfLines={3}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="detail" color="textSecondary" numberOfLines={3}>
              {subtitle}
            </AppText>
          )}
          {children}
        </View>
        {trailing}
      </View>
      {isSelected && <Icon name="check" color="accent" />}
      {hasChevron && <Icon name="chevron-right" size={22} color="textSecondary" />}
    </>
  );

  if (!onPress) return <View style={layoutStyles.listRow}>{content}</View>;

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={handlePress}
      onLongPress={onLongPress}
      style={layoutStyles.listRow}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
});
