import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type Tone } from '@/constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { LabelledAction } from './types';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: LabelledAction;
  /** The smaller form, for use inside a card or a sheet. */
  isCompact?: boolean;
  /** Shown beneath the action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  isCompact,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 56 : 96} isRound={tone === 'success'} />
      <View style={styles.texts}>
        <AppText role="heading" variant={isCompact ? 'bodyStrong' : 'title'} align="center">
          {title}
        </AppText>
        {!!message && (
          <AppText variant="detail" color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      {action && (
        <Button
          {...action}
          variant={isCompact ? 'tonal' : 'primary'}
          isCompact={isCompact}
          style={styles.button}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: SPACING.xl,
  },
  compact: { gap: SPACING.md, padding: SPACING.md },
  texts: { width: '100%', maxWidth: 300, gap: SPACING.sm },
  button: { paddingHorizontal: SPACING.xl },
});
