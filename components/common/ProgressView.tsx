import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { SPACING } from '@/constants/theme';
import { AppText } from './AppText';

const BAR_HEIGHT_PT = 8;

interface ProgressViewProps {
  label: string;
  /** From 0 to 1. Omit it when the total is unknown. */
  progress?: number;
}

export function ProgressView({ label, progress }: ProgressViewProps): ReactElement {
  return (
    <View style={styles.container}>
      <AppText variant="label" aria-live="polite">
        {label}
      </AppText>
      <View style={styles.bar}>
        <ProgressBar
          aria-label={label}
          progress={progress}
          indeterminate={progress === undefined}
          style={styles.bar}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: SPACING.sm },
  bar: { height: BAR_HEIGHT_PT, borderRadius: BAR_HEIGHT_PT / 2 },
});
