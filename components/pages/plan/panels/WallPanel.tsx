import { type ReactElement, useEffect, useRef } from 'react';
import { Button } from '@/components/common/Button';
import type { FieldHandle } from '@/components/common/InputField';
import type { PlanEditor } from '@/components/pages/plan/editor/usePlanEditor';
import type { PlanElement } from '@/domain/plan/editing/planEdit';
import { formatWallName } from '@/domain/plan/labels';
import { getWallLength } from '@/domain/plan/measurements';
import { DeleteButton } from './DeleteButton';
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

  useEffect(() => {
    if (focusedElement === mode.selection) fieldRef.current?.focus();
  }, [focusedElement, mode.selection]);

  return (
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
          <DeleteButton noun="wall" onPress={() => submitEdit({ kind: 'removeWall', index })} />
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
  );
}
