import type { ReactElement } from 'react';
import { ListRow } from './ListRow';
import { RowList } from './RowList';
import { Sheet, type SheetProps } from './Sheet';
import type { LabelledAction } from './types';

export interface SheetAction extends LabelledAction {
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ActionSheetProps extends SheetProps {
  actions: readonly SheetAction[];
}

/** Pressing an action calls `onClose` and then the action's `onPress`. */
export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <RowList>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            accessibilityLabel={action.label}
            titleColor={action.isDestructive ? 'error' : 'text'}
            subtitle={action.description}
            icon={action.icon}
            iconTone={action.isDestructive ? 'error' : 'accent'}
            hasChevron={false}
            isDisabled={action.isDisabled}
            onPress={() => {
              sheetProps.onClose();
              return action.onPress();
            }}
          />
        ))}
      </RowList>
      {children}
    </Sheet>
  );
}
