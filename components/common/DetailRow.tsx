import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  value: string | null | undefined;
}

/** A read-only label and value. Renders nothing when `value` is blank. */
export function DetailRow({ label, value }: DetailRowProps): ReactElement | null {
  if (!value?.trim()) return null;

  return (
    <View accessible>
      <AppText variant="detail" color="textSecondary">
        {label}
      </AppText>
      <AppText selectable>{value}</AppText>
    </View>
  );
}
