import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/constants/theme';

interface PanelHintProps {
  title: string;
  detail?: string;
  /** Buttons at the end of the row. */
  children?: ReactNode;
}

export function PanelHint({ title, detail, children }: PanelHintProps): ReactElement {
  return (
    <View style={styles.row}>
      <View accessible aria-live="polite" style={styles.texts}>
        <AppText variant="label" numberOfLines={3}>
          {title}
        </AppText>
        {!!detail && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  texts: { flexGrow: 1, flexBasis: 120 },
});
