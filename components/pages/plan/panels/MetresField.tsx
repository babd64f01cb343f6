import { type ReactElement, useId, useState } from 'react';
import { NumberField, type NumberFieldProps } from '@/components/common/NumberField';
import { LENGTH_RULES } from '@/domain/plan/shapes';

interface MetresFieldProps extends Pick<NumberFieldProps, 'label' | 'min' | 'isSigned' | 'ref'> {
  value: number;
  /** The `revision` of the history. Text that was typed at an earlier one is dropped. */
  revision: number;
  /** Applies `value`, which is null for blank or invalid text. Returns the reason for a refusal. */
  onType(value: number | null, mergeKey: string): string | null;
}

/** A length that changes the plan as it is typed. The keystrokes up to a blur are one undo step. */
export function MetresField({
  value,
  revision,
  onType,
  ...fieldProps
}: MetresFieldProps): ReactElement {
  const fieldId = useId();
  const [blurCount, setBlurCount] = useState(0);
  const [input, setInput] = useState<{
    value: number | null;
    refusal: string | null;
    revision: number;
  } | null>(null);
  const currentInput = input?.revision === revision ? input : null;

  function finishTyping(): void {
    if (currentInput && (currentInput.value === null || currentInput.refusal !== null)) return;
    setInput(null);
    setBlurCount(blurCount + 1);
  }

  return (
    <NumberField
      isRequired
      suffix="m"
      {...LENGTH_RULES}
      {...fieldProps}
      value={currentInput ? currentInput.value : value}
      error={currentInput?.refusal}
      onChange={(typedValue) =>
        setInput({
          value: typedValue,
          refusal: onType(typedValue, `${fieldId}${blurCount}`),
          revision,
        })
      }
      onBlur={finishTyping}
    />
  );
}
