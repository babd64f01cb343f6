import type { ReactElement } from 'react';
import type { IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { RowList } from '@/components/common/RowList';
import { Sheet } from '@/components/common/Sheet';
import { listElements } from '@/domain/plan/editing/elementDescriptions';
import type { PlanElement } from '@/domain/plan/editing/planEdit';
import type { Plan } from '@/domain/plan/schema';
import { TOOL_ICONS } from './Toolbar';

interface ElementListSheetProps {
  plan: Plan;
  onSelect(element: PlanElement): void;
  onClose(): void;
}

function getElementIcon({ openings, markers }: Plan, { kind, index }: PlanElement): IconName {
  switch (kind) {
    case 'corner':
      return 'vector-point';
    case 'wall':
      return TOOL_ICONS.wall;
    case 'opening':
      return openings[index].type === 'window' ? TOOL_ICONS.window : TOOL_ICONS.door;
    case 'dampSegment':
      return TOOL_ICONS.damp;
    case 'marker':
      return TOOL_ICONS[markers[index].kind];
  }
}

/** Selects any element without touching the drawing, for screen readers and for tiny elements. */
export function ElementListSheet({ plan, onSelect, onClose }: ElementListSheetProps): ReactElement {
  return (
    <Sheet isOpen title="On this plan" onClose={onClose}>
      <RowList>
        {listElements(plan).map(({ name, detail, ...element }) => (
          <ListRow
            key={`${element.kind}-${element.index}`}
            title={name}
            subtitle={detail}
            icon={getElementIcon(plan, element)}
            onPress={() => onSelect(element)}
          />
        ))}
      </RowList>
    </Sheet>
  );
}
