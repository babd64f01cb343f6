import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { NumberField } from '@/components/common/NumberField';
import { Sheet } from '@/components/common/Sheet';
import { useDocument } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { STANDARD_VAT_RATE_PERCENT } from '@/domain/company/schema';
import { formatVatRate } from '@/domain/costs/formatCosts';
import { VAT_RATE_RULES } from '@/domain/costs/inputRules';

const RATE_OPTIONS = [STANDARD_VAT_RATE_PERCENT, 5, 0].map((value) => ({
  value,
  label: formatVatRate(value),
}));

export function VatRateSheet({ onClose }: { onClose(): void }): ReactElement {
  const savedRatePercent = useDocument(({ vatRatePercent }) => vatRatePercent);
  const { updateFields } = useDocumentActions();
  const [ratePercent, setRatePercent] = useState<number | null>(savedRatePercent);

  function saveRate(): void {
    if (ratePercent !== null && updateFields({ vatRatePercent: ratePercent })) onClose();
  }

  return (
    <Sheet
      isOpen
      title="VAT for this document"
      hasUnsavedChanges={ratePercent !== savedRatePercent}
      onClose={onClose}
      footer={<Button isSubmit label="Save rate" onPress={saveRate} />}
    >
      <NumberField
        label="VAT rate"
        suffix="%"
        isRequired
        {...VAT_RATE_RULES}
        value={ratePercent}
        onChange={setRatePercent}
      />
      <ChoiceChips<number>
        label="Usual rates"
        isLabelHidden
        options={RATE_OPTIONS}
        value={ratePercent}
        onChange={setRatePercent}
      />
    </Sheet>
  );
}
