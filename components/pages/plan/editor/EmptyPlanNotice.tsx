import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { useIsReadOnly } from '@/components/pages/editor/useDocument';

export function EmptyPlanNotice(): ReactElement {
  const message = useIsReadOnly()
    ? undefined
    : 'Pick a shape and type its lengths, or draw the walls one by one.';

  return (
    <View style={styles.container}>
      <EmptyState isCompact icon="floor-plan" title="No plan yet" message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: '10%',
    bottom: '35%',
    pointerEvents: 'none',
  },
});
