import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type Tone } from '@/constants/theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface InfoRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
}

/** A row of explanation. Unlike a `ListRow`, it never shortens its text. */
export function InfoRow({ icon, tone, title, text }: InfoRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="detail" color="textSecondary">
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1 },
});
