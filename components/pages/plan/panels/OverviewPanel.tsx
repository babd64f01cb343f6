import { type ReactElement, useState } from 'react';
import { ActionSheet } from '@/components/common/ActionSheet';
import { IconButton } from '@/components/common/IconButton';
import { TextPromptSheet } from '@/components/common/TextPromptSheet';
import { ElementListSheet } from '@/components/pages/plan/editor/ElementListSheet';
import type { PlanEditor } from '@/components/pages/plan/editor/usePlanEditor';
import { createMode } from '@/domain/plan/editing/editorMode';
import { calculateArea } from '@/domain/plan/measurements';
import { EMPTY_PLAN } from '@/domain/plan/shapes';
import { PanelHint } from './PanelHint';

interface OverviewPanelProps {
  editor: PlanEditor;
  roomName: string;
  onRename(name: string): void;
}

const CLOSED_PLAN_HINT = {
  title: 'Tap a length to type it',
  detail: 'Drag a corner, wall, door or pin to move it.',
};
const OPEN_PLAN_HINT = {
  title: 'The walls don’t close yet',
  detail: 'Drag the loose ends together to get the area.',
};

/** The panel of the select tool while nothing is selected. */
export function OverviewPanel({
  editor: { plan, setMode, submitEdit },
  roomName,
  onRename,
}: OverviewPanelProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'elements' | 'menu' | 'rename' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <PanelHint {...(calculateArea(plan) === null ? OPEN_PLAN_HINT : CLOSED_PLAN_HINT)}>
      <IconButton
        icon="format-list-bulleted"
        variant="tonal"
        accessibilityLabel="Select from a list"
        onPress={() => setOpenSheet('elements')}
      />
      <IconButton
        icon="dots-horizontal"
        variant="tonal"
        accessibilityLabel="Plan actions"
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        title={roomName}
        onClose={closeSheet}
        actions={[
          { label: 'Rename room', icon: 'pencil-outline', onPress: () => setOpenSheet('rename') },
          {
            label: 'Start again',
            description: 'Clears the plan and keeps the readings. You can undo it.',
            icon: 'eraser',
            isDestructive: true,
            onPress: () => submitEdit({ kind: 'replacePlan', plan: EMPTY_PLAN }),
          },
        ]}
      />
      {openSheet === 'elements' && (
        <ElementListSheet
          plan={plan}
          onSelect={(element) => setMode(createMode('select', element))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'rename' && (
        <TextPromptSheet
          title="Rename room"
          label="Room name"
          initialText={roomName}
          requiredMessage="Enter a name for the room"
          onSave={onRename}
          onClose={closeSheet}
        />
      )}
    </PanelHint>
  );
}
