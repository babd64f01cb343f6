import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useColors } from '@/components/theme/useColors';
import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import { AppText } from './AppText';
import { IsOnSurfaceContext } from './contexts';
import { useColumnStyle } from './useColumnStyle';

const MIN_TEXT_WIDTH_PT = 88;

interface CardProps {
  title?: string;
  subtitle?: string;
  /** Shown beside the title: a compact button or a status chip. */
  action?: ReactNode;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ title, subtitle, action, children, style }: CardProps): ReactElement {
  const colors = useColors();
  const textColumnStyle = useColumnStyle(MIN_TEXT_WIDTH_PT);

  return (
    <IsOnSurfaceContext value>
      <View style={[styles.card, { backgroundColor: colors.surface }, style]}>
        {title !== undefined && (
          <View style={styles.header}>
            <View style={textColumnStyle}>
              <AppText role="heading" variant="bodyStrong" numberOfLines={3}>
                {title}
              </AppText>
              {!!subtitle && (
                <AppText variant="detail" color="textSecondary">
                  {subtitle}
                </AppText>
              )}
            </View>
            {action}
          </View>
        )}
        {children}
      </View>
    </IsOnSurfaceContext>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.md, borderRadius: RADII.card, boxShadow: SHADOWS.card },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
