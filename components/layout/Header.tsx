import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { MAX_BAR_FONT_SCALE, SIZES, SPACING } from '@/constants/theme';

interface HeaderProps {
  title?: string;
  subtitle?: string;
  onBack?(): unknown;
  onClose?(): unknown;
  /** An icon button or a text button at the right. */
  action?: ReactNode;
}

export function Header({ title, subtitle, onBack, onClose, action }: HeaderProps): ReactElement {
  // The left side takes the action's width, which keeps the title centred.
  const [actionWidth, setActionWidth] = useState<number>(SIZES.touchTarget);

  return (
    <View style={styles.header}>
      <View style={[styles.side, { width: actionWidth }]}>
        {onBack && (
          <IconButton
            icon="chevron-left"
            iconSize={28}
            accessibilityLabel="Back"
            onPress={onBack}
          />
        )}
        {onClose && <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />}
      </View>
      <View style={styles.titles}>
        {!!title && (
          <AppText
            role="heading"
            variant="title"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
        {!!subtitle && (
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View
        style={styles.side}
        onLayout={(event) => setActionWidth(event.nativeEvent.layout.width)}
      >
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
  },
  side: { minWidth: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, paddingVertical: SPACING.xs },
});
