import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type Tone } from '@/constants/theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface StatusHeadingProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** The centred icon, headline and sentence at the top of a screen that reports one state. */
export function StatusHeading({ icon, tone, title, message }: StatusHeadingProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile isRound icon={icon} tone={tone} size={72} />
      <View style={styles.texts}>
        <AppText role="heading" variant="headline" align="center">
          {title}
        </AppText>
        <AppText variant="detail" color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  texts: { width: '100%', maxWidth: 330, gap: SPACING.xs },
});
