import type { ReactElement, ReactNode } from 'react';
import type { PlanEditor } from '@/components/pages/plan/editor/usePlanEditor';
import { MIN_SPAN_LENGTH_M, type WallSpan } from '@/domain/plan/editing/wallSpans';
import { getDirection } from '@/domain/plan/geometry/segments';
import type { Span } from '@/domain/plan/geometry/spans';
import type { Wall } from '@/domain/plan/schema';
import { MetresField } from './MetresField';
import { PanelRow } from './PanelRow';

interface SpanFieldsProps {
  editor: PlanEditor;
  editKind: 'setOpeningSpan' | 'setDampSpan';
  index: number;
  span: WallSpan;
  lengthLabel: string;
  buttons: ReactNode;
}

/** Names the start of `wall` as it appears on the screen. */
function getOffsetLabel(wall: Wall): string {
  const { x, y } = getDirection(wall);
  if (Math.abs(x) >= Math.abs(y)) return x > 0 ? 'From left' : 'From right';
  return y > 0 ? 'From top' : 'From bottom';
}

export function SpanFields({
  editor,
  editKind,
  index,
  span,
  lengthLabel,
  buttons,
}: SpanFieldsProps): ReactElement {
  function renderField(name: keyof Span, label: string, min: number): ReactElement {
    return (
      <MetresField
        label={label}
        min={min}
        value={span[name]}
        revision={editor.history.revision}
        onType={(value, mergeKey) =>
          editor.submitTypedEdit(
            value === null ? null : { kind: editKind, index, changes: { [name]: value } },
            mergeKey,
          )
        }
      />
    );
  }

  return (
    <PanelRow buttons={buttons}>
      {renderField('length', lengthLabel, MIN_SPAN_LENGTH_M)}
      {renderField('offset', getOffsetLabel(editor.plan.walls[span.wallIndex]), 0)}
    </PanelRow>
  );
}
