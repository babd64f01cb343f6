import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { StatusChip } from '@/components/common/StatusChip';
import { SPACING, TYPOGRAPHY } from '@/constants/theme';
import { formatBillingPeriod } from '@/domain/subscription/formatBillingPeriod';
import type { ProductState } from './useSubscriptionProduct';

const FEATURES = [
  'Unlimited surveys, certificates and reports',
  'Branded PDFs with plans and photos',
  'Sign and issue on site, with no signal',
];

const PRICE_FALLBACKS = { loading: 'Getting the price…', unavailable: 'Price not available' };

interface ProductCardProps {
  product: ProductState;
  isActive: boolean;
}

export function ProductCard({ product, isActive }: ProductCardProps): ReactElement {
  const isLoaded = typeof product === 'object';

  return (
    <Card
      title={isLoaded ? product.title : 'Tidemark subscription'}
      action={isActive && <StatusChip label="Active" tone="success" />}
    >
      {/* A subscriber may be paying an earlier price, which only the store's own page shows. */}
      {!isActive && (
        <AppText color="textSecondary" style={styles.price}>
          {isLoaded ? (
            <>
              <AppText variant="headline">{product.displayPrice}</AppText>
              {` every ${formatBillingPeriod(product.billingPeriod)}`}
            </>
          ) : (
            PRICE_FALLBACKS[product]
          )}
        </AppText>
      )}
      {FEATURES.map((feature) => (
        <View key={feature} style={styles.feature}>
          <Icon name="check" size={20} color="success" />
          <AppText variant="detail" style={styles.featureText}>
            {feature}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  price: { marginTop: -SPACING.sm, lineHeight: TYPOGRAPHY.headline.lineHeight },
  feature: { flexDirection: 'row', gap: SPACING.sm },
  featureText: { flex: 1 },
});
