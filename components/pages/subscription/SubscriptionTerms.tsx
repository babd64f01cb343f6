import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useServices } from '@/components/hooks/useServices';
import { SPACING } from '@/constants/theme';

/** The renewal terms and legal links that both stores require beside an offer. */
export function SubscriptionTerms(): ReactElement {
  const { entitlements, systemLinks } = useServices().device;
  const { name, termsUrl, privacyUrl } = entitlements.storeDetails;

  return (
    <View style={styles.container}>
      <AppText variant="caption" color="textSecondary" align="center">
        Billed through {name} from the day you subscribe. Renews automatically unless you cancel
        there at least 24 hours before the next payment.
      </AppText>
      <View style={styles.links}>
        <Button
          isCompact
          variant="text"
          label="Terms of use"
          onPress={() => systemLinks.openUrl(termsUrl)}
        />
        <Button
          isCompact
          variant="text"
          label="Privacy policy"
          onPress={() => systemLinks.openUrl(privacyUrl)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});
