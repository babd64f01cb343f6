import type { ReactElement, ReactNode } from 'react';
import type { PlanEditor } from '@/components/pages/plan/editor/usePlanEditor';
import { MIN_SPAN_LENGTH_M, type WallSpan } from '@/domain/plan/editing/wallSpans';
import type { Span } from '@/domain/plan/geometry/spans';
import { getOffsetLabel } from '@/domain/plan/labels';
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
