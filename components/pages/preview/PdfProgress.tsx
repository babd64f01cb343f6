import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { ProgressView } from '@/components/common/ProgressView';
import type { Progress } from '@/services/report/progress';

export function PdfProgress({ label, fraction }: Progress): ReactElement {
  return (
    <EmptyState icon="file-document-outline" title="Making the PDF">
      <View style={styles.progress}>
        <ProgressView label={label} progress={fraction} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: { width: '100%', maxWidth: 260 },
});
