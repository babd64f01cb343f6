import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { useColumnStyle } from '@/components/common/useColumnStyle';
import { SPACING } from '@/constants/theme';
import { formatPence } from '@/domain/format/numbers';

const MIN_TEXT_WIDTH_PT = 140;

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
  const textColumnStyle = useColumnStyle(MIN_TEXT_WIDTH_PT);
  const content = (
    <>
      <View style={textColumnStyle}>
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
});
