import { type ReactElement, useState } from 'react';
import { Banner } from '@/components/common/Banner';
import { showToast } from '@/components/common/showToast';
import { useFormValues } from '@/components/common/useFormValues';
import { useServices } from '@/components/hooks/useServices';
import { FormScreen } from '@/components/layout/FormScreen';
import { QueryScreen } from '@/components/layout/QueryScreen';
import type { RootStackParams } from '@/components/navigation/routeParams';
import {
  convertToEquipment,
  convertToFormValues,
  createEquipment,
} from '@/domain/equipment/equipmentForm';
import { type Equipment, EQUIPMENT_KIND_LABELS } from '@/domain/equipment/schema';
import { listKeys } from '@/domain/primitives';
import { useListEquipmentQuery } from '@/services/redux/queries';
import { EquipmentFields } from './EquipmentFields';

interface EquipmentFormProps {
  title: string;
  equipment: Equipment;
  isNew: boolean;
}

function EquipmentForm({ title, equipment, isNew }: EquipmentFormProps): ReactElement {
  const { catalog } = useServices();
  const form = useFormValues(convertToFormValues(equipment));
  const kindLabel = EQUIPMENT_KIND_LABELS[form.values.kind];

  function saveEquipment(archived: boolean): Promise<void> {
    return catalog.saveItem({
      kind: 'equipment',
      value: { ...convertToEquipment(form.values), archived },
    });
  }

  async function archiveEquipment(): Promise<void> {
    await saveEquipment(true);
    showToast({
      message: `${kindLabel} archived`,
      action: { label: 'Undo', onPress: () => saveEquipment(false) },
    });
  }

  const archiveAction = equipment.archived
    ? { label: 'Unarchive', onPress: () => saveEquipment(false) }
    : { label: 'Archive', onPress: archiveEquipment };

  return (
    <FormScreen
      title={title}
      hasChanges={form.hasChanges}
      onSave={() => saveEquipment(equipment.archived)}
      secondaryAction={isNew ? undefined : { ...archiveAction, closesScreen: true }}
    >
      {equipment.archived && (
        <Banner
          tone="neutral"
          icon="archive-outline"
          title="Archived"
          detail="It stays on earlier documents, and can’t be picked for new ones."
        />
      )}
      <EquipmentFields form={form} kinds={listKeys(EQUIPMENT_KIND_LABELS)} />
    </FormScreen>
  );
}

export function EquipmentFormScreen({
  equipmentId,
}: RootStackParams['EquipmentForm']): ReactElement {
  const { createId } = useServices();
  const query = useListEquipmentQuery();
  const [blankEquipment] = useState(() => createEquipment(createId(), 'dampMeter'));
  const title = equipmentId ? 'Edit equipment' : 'New equipment';

  return (
    <QueryScreen title={title} query={query}>
      {(items) => (
        <EquipmentForm
          title={title}
          equipment={items.find(({ id }) => id === equipmentId) ?? blankEquipment}
          isNew={!equipmentId}
        />
      )}
    </QueryScreen>
  );
}
