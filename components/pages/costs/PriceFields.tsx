import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { CheckboxRow } from '@/components/common/CheckboxRow';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { Columns } from '@/components/common/Columns';
import { MoneyField } from '@/components/common/MoneyField';
import { TextField } from '@/components/common/TextField';
import type { Option } from '@/components/common/types';
import { LIMITS } from '@/constants/limits';
import type { PriceItem } from '@/domain/costs/schema';
import { isBlank } from '@/domain/format/text';

/** Null stands for a unit that the user types. */
const UNIT_OPTIONS: Option<string | null>[] = [
  { value: '', label: 'Each' },
  { value: 'm', label: 'm' },
  { value: 'm²', label: 'm²' },
  { value: 'hr', label: 'Hour' },
  { value: null, label: 'Other' },
];

interface PriceFieldsProps {
  item: PriceItem;
  onChange(changes: Partial<PriceItem>): void;
  /** Shown beside the price. */
  quantityField?: ReactNode;
  /** Shown beneath the VAT checkbox. */
  extraCheckbox?: ReactNode;
  /** Shown beneath the price. */
  children?: ReactNode;
}

/** The fields that a cost line shares with an item of the price list. */
export function PriceFields({
  item,
  onChange,
  quantityField,
  extraCheckbox,
  children,
}: PriceFieldsProps): ReactElement {
  const [pricePence, setPricePence] = useState(
    isBlank(item.description) && item.unitPricePence === 0 ? null : item.unitPricePence,
  );
  const [isUnitTyped, setIsUnitTyped] = useState(
    !UNIT_OPTIONS.some(({ value }) => value === item.unit),
  );

  function changePrice(unitPricePence: number | null): void {
    setPricePence(unitPricePence);
    if (unitPricePence !== null) onChange({ unitPricePence });
  }

  function selectUnit(unit: string | null): void {
    setIsUnitTyped(unit === null);
    if (unit !== null) onChange({ unit });
  }

  return (
    <>
      <TextField
        label="Description"
        multiline
        minLineCount={2}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        maxLength={LIMITS.shortTextLength}
        placeholder="For example, replaster in lime"
        value={item.description}
        onChangeText={(description) => onChange({ description })}
        error={isBlank(item.description) ? 'Describe the work or material' : null}
      />
      <ChoiceChips
        label="Unit"
        isScrollable
        options={UNIT_OPTIONS}
        value={isUnitTyped ? null : item.unit}
        onChange={selectUnit}
      />
      {isUnitTyped && (
        <TextField
          label="Unit name"
          placeholder="For example, day or bag"
          autoCapitalize="none"
          selectTextOnFocus
          value={item.unit}
          onChangeText={(unit) => onChange({ unit })}
        />
      )}
      <Columns>
        {quantityField}
        <MoneyField
          label="Unit price, net"
          isRequired
          maxPence={LIMITS.unitPricePence}
          value={pricePence}
          onChange={changePrice}
        />
      </Columns>
      {children}
      <View>
        <CheckboxRow
          label="VAT applies"
          value={item.vatApplies}
          onChange={(vatApplies) => onChange({ vatApplies })}
        />
        {extraCheckbox}
      </View>
    </>
  );
}
