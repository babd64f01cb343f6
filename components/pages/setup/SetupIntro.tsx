import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/constants/theme';

export function SetupIntro(): ReactElement {
  return (
    <View style={styles.intro}>
      <Image source={require('@/assets/icon.png')} style={styles.icon} />
      <AppText role="heading" variant="headline" align="center">
        Set up your company
      </AppText>
      <AppText variant="detail" color="textSecondary" align="center" style={styles.message}>
        Welcome to Tidemark. These details go on every report and certificate, and you can change
        them later.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
  icon: { width: 72, height: 72, borderRadius: 18, marginBottom: SPACING.sm },
  message: { maxWidth: 340 },
});
