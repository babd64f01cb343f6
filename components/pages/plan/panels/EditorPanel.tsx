import type { ReactElement } from 'react';
import { Form } from '@/components/common/Form';
import type { PlanEditor } from '@/components/pages/plan/editor/usePlanEditor';
import type { ReadingPlacement } from '@/components/pages/plan/editor/useReadingPlacement';
import { createMode } from '@/domain/plan/editing/editorMode';
import type { PlanElement } from '@/domain/plan/editing/planEdit';
import type { Plan } from '@/domain/plan/schema';
import { OverviewPanel } from './OverviewPanel';
import { ReadingToolPanel } from './ReadingToolPanel';
import { SelectionPanel } from './SelectionPanel';
import { StartPanel } from './StartPanel';
import { WallItemToolPanel } from './WallItemToolPanel';
import { WallToolPanel } from './WallToolPanel';

interface EditorPanelProps {
  editor: PlanEditor;
  placement: ReadingPlacement;
  roomName: string;
  focusedElement: PlanElement | null;
  onRename(name: string): void;
  onCreatePlan(plan: Plan): void;
}

/** Chooses the panel for the active tool and the selection. */
export function EditorPanel({
  editor,
  placement,
  roomName,
  focusedElement,
  onRename,
  onCreatePlan,
}: EditorPanelProps): ReactElement {
  const { tool, selection } = editor.mode;

  if (tool === 'wall') {
    // In a form of its own, its blank length does not block Save.
    return (
      <Form>
        <WallToolPanel editor={editor} />
      </Form>
    );
  }
  if (editor.plan.walls.length === 0) {
    return (
      <StartPanel
        onCreatePlan={onCreatePlan}
        onDrawWalls={() => editor.setMode(createMode('wall'))}
      />
    );
  }
  if (tool === 'reading') return <ReadingToolPanel plan={editor.plan} placement={placement} />;
  if (tool !== 'select') return <WallItemToolPanel editor={editor} tool={tool} />;
  if (selection === null) {
    return <OverviewPanel editor={editor} roomName={roomName} onRename={onRename} />;
  }
  return (
    <SelectionPanel
      key={`${selection.kind}-${selection.index}`}
      editor={editor}
      selection={selection}
      focusedElement={focusedElement}
    />
  );
}
