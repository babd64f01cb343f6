import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { StatusChip } from '@/components/common/StatusChip';
import { Touchable } from '@/components/common/Touchable';
import { useDocumentFields, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { useColors } from '@/components/theme/useColors';
import { SIZES, SPACING, type TextVariant } from '@/constants/theme';
import { formatVatRate } from '@/domain/costs/formatCosts';
import { calculateCostTotals } from '@/domain/costs/totals';
import { formatPence } from '@/domain/format/numbers';
import { VatRateSheet } from './VatRateSheet';

interface AmountProps {
  name: string;
  amountPence: number;
  variant?: TextVariant;
}

function Amount({ name, amountPence, variant = 'bodyStrong' }: AmountProps): ReactElement {
  const amount = formatPence(amountPence);
  return (
    <AppText variant={variant} align="right" aria-label={`${name} ${amount}`} style={styles.amount}>
      {amount}
    </AppText>
  );
}

export function CostTotalsCard(): ReactElement {
  const colors = useColors();
  const costs = useDocumentFields('costLines', 'vatRatePercent');
  const isReadOnly = useIsReadOnly();
  const [isEditingRate, setIsEditingRate] = useState(false);
  const { netPence, vatPence, totalPence } = calculateCostTotals(costs);
  const rate = formatVatRate(costs.vatRatePercent);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText>Net</AppText>
        <Amount name="Net" amountPence={netPence} />
      </View>
      <View style={[styles.row, styles.vatRow]}>
        <AppText>{isReadOnly ? `VAT at ${rate}` : 'VAT'}</AppText>
        {!isReadOnly && (
          <Touchable
            aria-label={`Change the VAT rate, ${rate}`}
            onPress={() => setIsEditingRate(true)}
            style={styles.rateButton}
          >
            <StatusChip label={rate} tone="accent" icon="pencil-outline" />
          </Touchable>
        )}
        <Amount name="VAT" amountPence={vatPence} />
      </View>
      <View style={[styles.row, styles.totalRow, { borderColor: colors.border }]}>
        <AppText variant="title">Total</AppText>
        <Amount name="Total" amountPence={totalPence} variant="headline" />
      </View>
      {isEditingRate && <VatRateSheet onClose={() => setIsEditingRate(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
  },
  vatRow: { minHeight: SIZES.touchTarget },
  totalRow: { paddingTop: SPACING.md, borderTopWidth: 1 },
  rateButton: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  amount: { flexGrow: 1 },
});
