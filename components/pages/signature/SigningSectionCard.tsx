import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { RowList } from '@/components/common/RowList';
import { SPACING } from '@/constants/theme';
import type { SigningSection } from '@/domain/signatures/signingSections';

export function SigningSectionCard({ title, entries }: SigningSection): ReactElement {
  return (
    <Card title={title}>
      <RowList>
        {entries.map(({ heading, value, text }, index) => (
          <View key={index} accessible style={styles.entry}>
            {!!(heading || value) && (
              <View style={styles.headingRow}>
                <AppText variant="label" style={styles.heading}>
                  {heading}
                </AppText>
                <AppText variant="label">{value}</AppText>
              </View>
            )}
            {!!text && <AppText variant="detail">{text}</AppText>}
          </View>
        ))}
      </RowList>
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: SPACING.md },
  headingRow: { flexDirection: 'row', gap: SPACING.md },
  heading: { flex: 1, minWidth: 0 },
});
