import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { SPACING } from '@/constants/theme';
import type { DataSummary } from '@/domain/backup/schema';
import { formatThousands } from '@/domain/format/text';

interface DataSummaryCardProps {
  title: string;
  subtitle: string;
  summary: DataSummary;
  chip?: ReactNode;
}

export function DataSummaryCard({
  title,
  subtitle,
  summary,
  chip,
}: DataSummaryCardProps): ReactElement {
  const counts = [
    { label: 'Documents', count: summary.documentCount },
    { label: 'Photos', count: summary.photoCount },
    { label: 'Equipment', count: summary.equipmentCount },
  ];

  return (
    <Card title={title} subtitle={subtitle} action={chip}>
      <View style={styles.counts}>
        {counts.map(({ label, count }) => (
          <View
            key={label}
            accessible
            aria-label={`${title}. ${label}: ${count}`}
            style={styles.count}
          >
            <AppText variant="headline">{formatThousands(count)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  count: { flexGrow: 1, minWidth: 72 },
});
