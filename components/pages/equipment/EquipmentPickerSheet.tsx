import { type ReactElement, useState } from 'react';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryFallback } from '@/components/common/QueryFallback';
import { RowList } from '@/components/common/RowList';
import { Sheet } from '@/components/common/Sheet';
import { useToday } from '@/components/hooks/useToday';
import {
  type Equipment,
  EQUIPMENT_KIND_LABELS,
  type EquipmentKind,
} from '@/domain/equipment/schema';
import { useListEquipmentQuery } from '@/services/redux/queries';
import { AddEquipmentSheet } from './AddEquipmentSheet';
import { EQUIPMENT_ICONS, sortEquipment } from './equipmentDisplay';
import { EquipmentRow } from './EquipmentRow';

interface EquipmentPickerSheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  kinds: readonly EquipmentKind[];
  selectedId: string | null;
  /** The date on which calibration age is judged. Defaults to today. */
  date?: string;
  onSelect(equipment: Equipment): void;
}

/** Picks an item that is not archived, or adds one. Either calls `onClose` and then `onSelect`. */
export function EquipmentPickerSheet({
  isOpen,
  onClose,
  title,
  kinds,
  selectedId,
  date,
  onSelect,
}: EquipmentPickerSheetProps): ReactElement {
  const today = useToday();
  const query = useListEquipmentQuery();
  const [isAdding, setIsAdding] = useState(false);
  const items = sortEquipment(query.data ?? []).filter(
    ({ kind, archived }) => kinds.includes(kind) && !archived,
  );
  const noun = kinds.length === 1 ? EQUIPMENT_KIND_LABELS[kinds[0]].toLowerCase() : 'instrument';

  function selectEquipment(equipment: Equipment): void {
    setIsAdding(false);
    onClose();
    onSelect(equipment);
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        title={title}
        footer={
          <Button
            label={`Add ${noun}`}
            icon="plus"
            variant={items.length === 0 ? 'primary' : 'tonal'}
            onPress={() => setIsAdding(true)}
          />
        }
      >
        {!query.data && (
          <QueryFallback isCompact query={query} errorTitle="Couldn’t load your equipment" />
        )}
        {query.data && items.length === 0 && (
          <EmptyState
            isCompact
            icon={EQUIPMENT_ICONS[kinds[0]]}
            title={`No ${noun}s yet`}
            message="Add it once and use it on every job."
          />
        )}
        {items.length > 0 && (
          <RowList>
            {items.map((equipment) => (
              <EquipmentRow
                key={equipment.id}
                equipment={equipment}
                date={date ?? today}
                isSelected={equipment.id === selectedId}
                onPress={() => selectEquipment(equipment)}
              />
            ))}
          </RowList>
        )}
      </Sheet>
      {isOpen && isAdding && (
        <AddEquipmentSheet
          title={`New ${noun}`}
          kinds={kinds}
          onAdded={selectEquipment}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
