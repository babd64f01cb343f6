import { type ReactElement, useState } from 'react';
import { ActionSheet, type SheetAction } from '@/components/common/ActionSheet';
import { Button } from '@/components/common/Button';
import type { PlanEditor } from '@/components/pages/plan/editor/usePlanEditor';
import { findLabelArea } from '@/domain/plan/drawing/labelAnchor';
import { buildRoomScene } from '@/domain/plan/drawing/scene';
import {
  createDampMarkerEdit,
  createWallItemEdit,
  type WallItemTool,
} from '@/domain/plan/editing/resolveTap';
import { formatLength, formatWallName } from '@/domain/plan/labels';
import { getWallLength } from '@/domain/plan/measurements';
import { PanelHint } from './PanelHint';

const TOOL_TEXTS: Record<WallItemTool, { title: string; detail: string; sheetTitle: string }> = {
  door: {
    title: 'Tap a wall to add a door',
    detail: 'You can then make it a doorless opening.',
    sheetTitle: 'Which wall has the door?',
  },
  window: {
    title: 'Tap a wall to add a window',
    detail: 'Then slide it along and set its width.',
    sheetTitle: 'Which wall has the window?',
  },
  damp: {
    title: 'Drag along a damp wall',
    detail: 'Tap a wall for all of it, or the floor for a spot.',
    sheetTitle: 'Where is the damp?',
  },
};

export function WallItemToolPanel({
  editor: { plan, submitEdit },
  tool,
}: {
  editor: PlanEditor;
  tool: WallItemTool;
}): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  const { title, detail, sheetTitle } = TOOL_TEXTS[tool];
  const wallActions = plan.walls.map((wall, index): SheetAction => ({
    label: formatWallName(index),
    description: formatLength(getWallLength(wall)),
    icon: 'vector-line',
    onPress: () => submitEdit(createWallItemEdit(plan, tool, index)),
  }));
  const dampMarkerAction: SheetAction = {
    label: 'A spot',
    description: 'Starts in the middle of the room',
    icon: 'water-outline',
    onPress: () => submitEdit(createDampMarkerEdit(findLabelArea(buildRoomScene(plan)).center)),
  };

  return (
    <PanelHint title={title} detail={detail}>
      <Button isCompact variant="tonal" label="Choose wall" onPress={() => setIsChoosing(true)} />
      <ActionSheet
        isOpen={isChoosing}
        title={sheetTitle}
        actions={tool === 'damp' ? [...wallActions, dampMarkerAction] : wallActions}
        onClose={() => setIsChoosing(false)}
      />
    </PanelHint>
  );
}
