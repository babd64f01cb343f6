import { type ReactElement, useState } from 'react';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { NumberField } from '@/components/common/NumberField';
import { Sheet } from '@/components/common/Sheet';
import { useServices } from '@/components/hooks/useServices';
import { DOCUMENT_TYPES, type DocumentType } from '@/domain/document/documentTypes';
import { formatReference } from '@/domain/document/reference';
import { formatCount } from '@/domain/format/text';

const MAX_SEQUENCE_NUMBER = 999_999;

interface RaiseReferenceSheetProps {
  type: DocumentType;
  currentNumber: number;
  onClose(): void;
}

/** Open while mounted. */
export function RaiseReferenceSheet({
  type,
  currentNumber,
  onClose,
}: RaiseReferenceSheetProps): ReactElement {
  const { settings } = useServices();
  const [typedNumber, setTypedNumber] = useState<number | null>(currentNumber);
  const sequenceNumber = typedNumber ?? currentNumber;
  const skippedCount = sequenceNumber - currentNumber;

  async function saveNumber(): Promise<void> {
    await settings.raiseNextSequenceNumber(type, sequenceNumber);
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={DOCUMENT_TYPES[type].label}
      hasUnsavedChanges={typedNumber !== currentNumber}
      onClose={onClose}
      footer={<Button isSubmit label="Save" onPress={saveNumber} />}
    >
      <NumberField
        label="Next number"
        prefix={`${DOCUMENT_TYPES[type].prefix}-`}
        unit={`${DOCUMENT_TYPES[type].prefix}-`}
        isRequired
        decimalPlaces={0}
        max={MAX_SEQUENCE_NUMBER}
        value={typedNumber}
        onChange={(value) => setTypedNumber(value)}
        error={skippedCount < 0 ? `Numbers only go up. Enter ${currentNumber} or more` : null}
      />
      {skippedCount > 0 && (
        <Banner
          tone="warning"
          title={`The next reference will be ${formatReference({ type, sequenceNumber, revision: 0 })}`}
          detail={`This skips ${formatCount(skippedCount, 'number')} and can’t be lowered again.`}
        />
      )}
    </Sheet>
  );
}
