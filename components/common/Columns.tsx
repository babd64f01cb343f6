import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useColumnStyle } from './useColumnStyle';

interface ColumnsProps {
  children: ReactNode;
  minColumnWidth?: number;
}

/** Sets fields or buttons side by side at equal widths, and wraps them when the text is large. */
export function Columns({ children, minColumnWidth = 120 }: ColumnsProps): ReactElement {
  const columnStyle = useColumnStyle(minColumnWidth);

  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={columnStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
