import type { ReactElement } from 'react';
import { ListRow } from './ListRow';
import { RowList } from './RowList';
import { Sheet, type SheetProps } from './Sheet';
import type { Option, OptionValue } from './types';

interface SelectSheetProps<Value extends OptionValue> extends SheetProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): unknown;
}

/** Pressing an option calls `onClose` and then `onChange`. */
export function SelectSheet<Value extends OptionValue>({
  options,
  value,
  onChange,
  children,
  ...sheetProps
}: SelectSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <RowList>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              return onChange(option.value);
            }}
          />
        ))}
      </RowList>
      {children}
    </Sheet>
  );
}
