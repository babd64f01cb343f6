import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { NumberField } from '@/components/common/NumberField';
import { Sheet } from '@/components/common/Sheet';
import { MAX_HEIGHT_MM } from '@/domain/readings/heights';

interface HeightSheetProps {
  initialHeightMm: number | null;
  onSave(heightMm: number | null): void;
  onClose(): void;
}

export function HeightSheet({ initialHeightMm, onSave, onClose }: HeightSheetProps): ReactElement {
  const [heightMm, setHeightMm] = useState(initialHeightMm);

  function saveHeight(): void {
    onSave(heightMm);
    onClose();
  }

  return (
    <Sheet
      isOpen
      title="Other height"
      hasUnsavedChanges={heightMm !== initialHeightMm}
      onClose={onClose}
      footer={<Button isSubmit label="Save" onPress={saveHeight} />}
    >
      <NumberField
        label="Height above the floor"
        suffix="mm"
        hint="Leave it blank for no height"
        decimalPlaces={0}
        max={MAX_HEIGHT_MM}
        value={heightMm}
        onChange={setHeightMm}
      />
    </Sheet>
  );
}
