import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { RemoveButton } from '@/components/common/RemoveButton';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import type { PlanEditor } from '@/components/pages/plan/editor/usePlanEditor';
import { SIZES, SPACING } from '@/constants/theme';
import { getOpeningSpan } from '@/domain/plan/editing/wallSpans';
import { OPENING_LABELS } from '@/domain/plan/labels';
import { listOptions } from '@/domain/primitives';
import { SpanFields } from './SpanFields';

export function OpeningPanel({
  editor,
  index,
}: {
  editor: PlanEditor;
  index: number;
}): ReactElement {
  const { plan, submitEdit } = editor;
  const opening = plan.openings[index];

  return (
    <>
      <View style={styles.row}>
        <SegmentedControl
          isLabelHidden
          label="Type"
          options={listOptions(OPENING_LABELS)}
          value={opening.type}
          onChange={(type) => submitEdit({ kind: 'setOpeningType', index, type })}
          style={styles.typeControl}
        />
        {opening.type === 'door' && (
          <Button
            isCompact
            label="Flip"
            accessibilityLabel="Flip door swing"
            variant="tonal"
            onPress={() => submitEdit({ kind: 'flipDoor', index })}
          />
        )}
      </View>
      <SpanFields
        editor={editor}
        editKind="setOpeningSpan"
        index={index}
        span={getOpeningSpan(opening)}
        lengthLabel={`${OPENING_LABELS[opening.type]} width`}
        buttons={
          <RemoveButton
            accessibilityLabel={`Delete ${opening.type}`}
            onPress={() => submitEdit({ kind: 'removeOpening', index })}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  typeControl: { flex: 1 },
});
