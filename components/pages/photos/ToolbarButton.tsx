import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable, type TouchableProps } from '@/components/common/Touchable';
import { MAX_BAR_FONT_SCALE, SIZES, type ColorName } from '@/constants/theme';

interface ToolbarButtonProps extends TouchableProps {
  label: string;
  icon: IconName;
  color?: ColorName;
}

export function ToolbarButton({
  label,
  icon,
  color = 'text',
  ...touchableProps
}: ToolbarButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} {...touchableProps} style={styles.button}>
      <Icon name={icon} color={color} />
      <AppText
        variant="captionStrong"
        color={color}
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
