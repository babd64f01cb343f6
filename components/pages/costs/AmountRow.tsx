import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { SPACING } from '@/constants/theme';
import { formatPence } from '@/domain/format/numbers';

interface AmountRowProps {
  description: string;
  detail: string;
  amountPence: number;
  onPress?(): void;
}

export function AmountRow({
  description,
  detail,
  amountPence,
  onPress,
}: AmountRowProps): ReactElement {
  const content = (
    <>
      <View style={styles.texts}>
        <AppText numberOfLines={onPress ? 3 : undefined}>
          {description.trim() || 'No description'}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {detail}
        </AppText>
      </View>
      <AppText variant="bodyStrong">{formatPence(amountPence)}</AppText>
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flexGrow: 1, flexBasis: 140 },
});
