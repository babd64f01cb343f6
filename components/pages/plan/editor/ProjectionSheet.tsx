import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { NumberField } from '@/components/common/NumberField';
import { Sheet } from '@/components/common/Sheet';
import { useFormValues } from '@/components/common/useFormValues';
import { checkProjectionSpan } from '@/domain/plan/editing/addProjection';
import type { Projection } from '@/domain/plan/editing/planEdit';
import {
  formatLength,
  formatWallName,
  getOffsetLabel,
  PROJECTION_LABELS,
} from '@/domain/plan/labels';
import { getWallLength } from '@/domain/plan/measurements';
import { LENGTH_RULES } from '@/domain/plan/shapes';
import type { PlanEditor } from './usePlanEditor';

/** A larger depth is taken to be centimetres that were typed as metres. */
const MAX_DEPTH_M = 5;

const BLANK_LENGTHS: Record<'widthM' | 'depthM' | 'offsetM', number | null> = {
  widthM: null,
  depthM: null,
  offsetM: null,
};

interface ProjectionSheetProps {
  editor: PlanEditor;
  wallIndex: number;
  type: Projection['type'];
  onClose(): void;
}

export function ProjectionSheet({
  editor: { plan, submitEdit },
  wallIndex,
  type,
  onClose,
}: ProjectionSheetProps): ReactElement {
  const { values, updateValues, hasChanges } = useFormValues(BLANK_LENGTHS);
  const { widthM, depthM, offsetM } = values;
  const wall = plan.walls[wallIndex];
  const wallLengthM = getWallLength(wall);
  const span =
    widthM === null ? null : { offset: offsetM ?? (wallLengthM - widthM) / 2, length: widthM };
  const spanError = span && checkProjectionSpan(plan, wallIndex, span)?.refusal;

  function addProjection(): void {
    if (span === null || depthM === null) return;
    const projection = { type, span, depthM };
    if (submitEdit({ kind: 'addProjection', index: wallIndex, projection })) onClose();
  }

  return (
    <Sheet
      isOpen
      title={PROJECTION_LABELS[type]}
      subtitle={`${formatWallName(wallIndex)} · ${formatLength(wallLengthM)}`}
      hasUnsavedChanges={hasChanges}
      onClose={onClose}
      footer={<Button isSubmit label="Add to wall" onPress={addProjection} />}
    >
      <Columns>
        <NumberField
          {...LENGTH_RULES}
          isRequired
          label="Width"
          suffix="m"
          value={widthM}
          error={offsetM === null ? spanError : null}
          onChange={(value) => updateValues({ widthM: value })}
        />
        <NumberField
          {...LENGTH_RULES}
          isRequired
          label="Depth"
          suffix="m"
          max={MAX_DEPTH_M}
          value={depthM}
          onChange={(value) => updateValues({ depthM: value })}
        />
      </Columns>
      <NumberField
        {...LENGTH_RULES}
        label={getOffsetLabel(wall)}
        suffix="m"
        hint="Leave it blank for the middle of the wall"
        value={offsetM}
        error={offsetM === null ? null : spanError}
        onChange={(value) => updateValues({ offsetM: value })}
      />
    </Sheet>
  );
}
