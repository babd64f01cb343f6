import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { useColumnStyle } from '@/components/common/useColumnStyle';
import { SPACING } from '@/constants/theme';

const MIN_TEXT_WIDTH_PT = 120;

interface PanelHintProps {
  title: string;
  detail?: string;
  /** Buttons at the end of the row. */
  children?: ReactNode;
}

export function PanelHint({ title, detail, children }: PanelHintProps): ReactElement {
  const textColumnStyle = useColumnStyle(MIN_TEXT_WIDTH_PT);

  return (
    <View style={styles.row}>
      <View accessible aria-live="polite" style={textColumnStyle}>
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
});
