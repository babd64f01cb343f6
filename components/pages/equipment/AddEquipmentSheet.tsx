import { type ReactElement, useState } from 'react';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { useFormValues } from '@/components/common/useFormValues';
import { useServices } from '@/components/hooks/useServices';
import {
  convertToEquipment,
  convertToFormValues,
  createEquipment,
} from '@/domain/equipment/equipmentForm';
import type { Equipment, EquipmentKind } from '@/domain/equipment/schema';
import { EquipmentFields } from './EquipmentFields';

interface AddEquipmentSheetProps {
  title: string;
  kinds: readonly EquipmentKind[];
  onAdded(equipment: Equipment): void;
  onClose(): void;
}

/** Open while mounted, so each use starts with a blank form. */
export function AddEquipmentSheet({
  title,
  kinds,
  onAdded,
  onClose,
}: AddEquipmentSheetProps): ReactElement {
  const { catalog, createId } = useServices();
  const [blankValues] = useState(() => convertToFormValues(createEquipment(createId(), kinds[0])));
  const form = useFormValues(blankValues);

  async function saveEquipment(): Promise<void> {
    const equipment = convertToEquipment(form.values);
    await catalog.saveItem({ kind: 'equipment', value: equipment });
    onAdded(equipment);
  }

  return (
    <Sheet
      isOpen
      title={title}
      hasUnsavedChanges={form.hasChanges}
      onClose={onClose}
      footer={<Button isSubmit label="Save and use" onPress={saveEquipment} />}
    >
      <EquipmentFields form={form} kinds={kinds} />
    </Sheet>
  );
}
