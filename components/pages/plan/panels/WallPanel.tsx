import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import type { FieldHandle } from '@/components/common/InputField';
import { RemoveButton } from '@/components/common/RemoveButton';
import { ProjectionSheet } from '@/components/pages/plan/editor/ProjectionSheet';
import type { PlanEditor } from '@/components/pages/plan/editor/usePlanEditor';
import { SPACING } from '@/constants/theme';
import type { PlanElement, Projection } from '@/domain/plan/editing/planEdit';
import { formatWallName, PROJECTION_LABELS } from '@/domain/plan/labels';
import { getWallLength } from '@/domain/plan/measurements';
import { listKeys } from '@/domain/primitives';
import { MetresField } from './MetresField';
import { PanelRow } from './PanelRow';

interface WallPanelProps {
  editor: PlanEditor;
  index: number;
  /** The length field takes the focus each time this is the editor's selection. */
  focusedElement: PlanElement | null;
}

export function WallPanel({ editor, index, focusedElement }: WallPanelProps): ReactElement {
  const { plan, mode, history, submitEdit, submitTypedEdit } = editor;
  const fieldRef = useRef<FieldHandle>(null);
  const [projectionType, setProjectionType] = useState<Projection['type'] | null>(null);

  useEffect(() => {
    if (focusedElement === mode.selection) fieldRef.current?.focus();
  }, [focusedElement, mode.selection]);

  return (
    <>
      <View style={styles.row}>
        {listKeys(PROJECTION_LABELS).map((type) => (
          <Button
            key={type}
            isCompact
            variant="tonal"
            icon="plus"
            label={PROJECTION_LABELS[type]}
            onPress={() => setProjectionType(type)}
            style={styles.button}
          />
        ))}
      </View>
      <PanelRow
        buttons={
          <>
            <Button
              isCompact
              label="Split"
              accessibilityLabel="Split wall"
              variant="tonal"
              onPress={() => submitEdit({ kind: 'splitWall', index })}
            />
            <RemoveButton
              accessibilityLabel="Delete wall"
              onPress={() => submitEdit({ kind: 'removeWall', index })}
            />
          </>
        }
      >
        <MetresField
          ref={fieldRef}
          label={`${formatWallName(index)} length`}
          value={getWallLength(plan.walls[index])}
          revision={history.revision}
          onType={(lengthM, mergeKey) =>
            submitTypedEdit(
              lengthM === null ? null : { kind: 'setWallLength', index, lengthM },
              mergeKey,
            )
          }
        />
      </PanelRow>
      {projectionType && (
        <ProjectionSheet
          editor={editor}
          wallIndex={index}
          type={projectionType}
          onClose={() => setProjectionType(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
