import { type ReactElement, useState } from 'react';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { RowList } from '@/components/common/RowList';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import type { EquipmentSlot } from '@/domain/document/edits';
import { hasSameDetails } from '@/domain/equipment/equipmentForm';
import type { EquipmentKind } from '@/domain/equipment/schema';
import { useListEquipmentQuery } from '@/services/redux/queries';
import { EQUIPMENT_ICONS } from './equipmentDisplay';
import { EquipmentPickerSheet } from './EquipmentPickerSheet';
import { EquipmentRow } from './EquipmentRow';

const SLOTS: Record<EquipmentSlot, { label: string; kinds: EquipmentKind[] }> = {
  meterId: { label: 'Damp meter', kinds: ['dampMeter'] },
  instrumentId: { label: 'Test instrument', kinds: ['anemometer', 'other'] },
};

/** Shows and picks the open document's meter or test instrument. */
export function DocumentEquipmentCard({ slot }: { slot: EquipmentSlot }): ReactElement | null {
  const { label, kinds } = SLOTS[slot];
  const { selectEquipment } = useDocumentActions();
  const isReadOnly = useIsReadOnly();
  const inspectionDate = useDocument((document) => document.inspectionDate);
  const documentCopy = useDocument((document) =>
    document.equipment.find(({ id }) => id === document[slot]),
  );
  const currentItem = useListEquipmentQuery().data?.find(({ id }) => id === documentCopy?.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (isReadOnly && !documentCopy) return null;
  const openPicker = isReadOnly ? undefined : () => setIsPickerOpen(true);

  return (
    <Card>
      <RowList>
        {documentCopy ? (
          <EquipmentRow equipment={documentCopy} date={inspectionDate} onPress={openPicker} />
        ) : (
          <ListRow
            icon={EQUIPMENT_ICONS[kinds[0]]}
            title={`Choose a ${label.toLowerCase()}`}
            subtitle="It prints with its calibration"
            onPress={openPicker}
          />
        )}
      </RowList>
      {!isReadOnly && documentCopy && currentItem && !hasSameDetails(documentCopy, currentItem) && (
        <Banner
          icon="update"
          title="Edited in Equipment"
          detail="This draft has the earlier details."
          action={{
            label: 'Refresh',
            onPress: () => selectEquipment(slot, { ...currentItem, archived: false }),
          }}
        />
      )}
      <EquipmentPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={label}
        kinds={kinds}
        selectedId={documentCopy?.id ?? null}
        date={inspectionDate}
        onSelect={(equipment) => selectEquipment(slot, equipment)}
      />
    </Card>
  );
}
