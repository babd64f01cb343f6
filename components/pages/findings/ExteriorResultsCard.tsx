import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { StatusChip } from '@/components/common/StatusChip';
import { useDocument } from '@/components/pages/editor/useDocument';
import { SPACING } from '@/constants/theme';
import { EXTERIOR_ELEMENT_LABELS, EXTERIOR_RESULT_LABELS } from '@/domain/findings/schema';
import { EXTERIOR_RESULT_TONES } from '@/domain/findings/tones';
import { listOptions } from '@/domain/primitives';

/** The outside checklist of a read-only document. */
export function ExteriorResultsCard(): ReactElement | null {
  const checklist = useDocument((document) => document.exteriorChecklist);
  const rows = listOptions(EXTERIOR_ELEMENT_LABELS).flatMap(({ value: element, label }) => {
    const result = checklist[element];
    return result ? [{ label, result }] : [];
  });

  if (rows.length === 0) return null;

  return (
    <Card title="Outside checklist">
      {rows.map(({ label, result }) => (
        <View key={label} accessible style={styles.row}>
          <AppText>{label}</AppText>
          <StatusChip label={EXTERIOR_RESULT_LABELS[result]} tone={EXTERIOR_RESULT_TONES[result]} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
