import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { SPACING } from '@/constants/theme';
import { AppText } from './AppText';

export function LoadingState({ message }: { message?: string }): ReactElement {
  return (
    <View style={styles.container}>
      <ActivityIndicator size={32} aria-label={message ?? 'Loading'} />
      {!!message && (
        <AppText variant="detail" color="textSecondary" align="center">
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
});
