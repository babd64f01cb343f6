import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldFrame } from './FieldFrame';
import { Pill } from './Pill';
import { PillRow } from './PillRow';
import type { Option, OptionValue } from './types';

interface ChoiceChipsProps<Value extends OptionValue> {
  label: string;
  isLabelHidden?: boolean;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  isScrollable?: boolean;
}

export function ChoiceChips<Value extends OptionValue>({
  label,
  isLabelHidden,
  options,
  value,
  onChange,
  isScrollable,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <FieldFrame label={isLabelHidden ? undefined : label}>
      <View role="radiogroup" aria-label={label}>
        <PillRow isScrollable={isScrollable}>
          {options.map((option) => (
            <Pill
              key={String(option.value)}
              role="radio"
              label={option.label}
              icon={option.icon}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </PillRow>
      </View>
    </FieldFrame>
  );
}
