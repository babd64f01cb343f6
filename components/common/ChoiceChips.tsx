import { useRef, type ReactElement } from 'react';
import { useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { SIZES } from '@/constants/theme';
import { FieldFrame } from './FieldFrame';
import { Pill } from './Pill';
import { PillRow, type PillScrollView } from './PillRow';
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
  const scrollViewRef = useRef<PillScrollView>(null);
  const rowWidth = Math.min(useWindowDimensions().width, SIZES.maxContentWidth);

  function scrollIntoView({ x, width }: LayoutRectangle): void {
    if (x + width > rowWidth) {
      scrollViewRef.current?.scrollTo({ x: x + (width - rowWidth) / 2, animated: false });
    }
  }

  return (
    <FieldFrame label={isLabelHidden ? undefined : label}>
      <View role="radiogroup" aria-label={label}>
        <PillRow ref={scrollViewRef} isScrollable={isScrollable}>
          {options.map((option) => (
            <Pill
              key={String(option.value)}
              role="radio"
              label={option.label}
              icon={option.icon}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent }) => {
                if (option.value === value) scrollIntoView(nativeEvent.layout);
              }}
            />
          ))}
        </PillRow>
      </View>
    </FieldFrame>
  );
}
