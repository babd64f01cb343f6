import type { ReactElement } from 'react';
import { RemoveButton } from '@/components/common/RemoveButton';
import type { PlanEditor } from '@/components/pages/plan/editor/usePlanEditor';
import type { PlanElement } from '@/domain/plan/editing/planEdit';
import { OpeningPanel } from './OpeningPanel';
import { PointPanel } from './PointPanel';
import { SpanFields } from './SpanFields';
import { WallPanel } from './WallPanel';

interface SelectionPanelProps {
  editor: PlanEditor;
  selection: PlanElement;
  focusedElement: PlanElement | null;
}

/** The fields and actions of the selected element. They can do all that dragging it does. */
export function SelectionPanel({
  editor,
  selection: { kind, index },
  focusedElement,
}: SelectionPanelProps): ReactElement {
  switch (kind) {
    case 'wall':
      return <WallPanel editor={editor} index={index} focusedElement={focusedElement} />;
    case 'opening':
      return <OpeningPanel editor={editor} index={index} />;
    case 'corner':
    case 'marker':
      return <PointPanel editor={editor} kind={kind} index={index} />;
    case 'dampSegment':
      return (
        <SpanFields
          editor={editor}
          editKind="setDampSpan"
          index={index}
          span={editor.plan.dampSegments[index]}
          lengthLabel="Damp length"
          buttons={
            <RemoveButton
              accessibilityLabel="Delete damp"
              onPress={() => editor.submitEdit({ kind: 'removeDampSegment', index })}
            />
          }
        />
      );
  }
}
