import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { RowList } from '@/components/common/RowList';
import { Sheet } from '@/components/common/Sheet';
import { useDocument } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { formatStorey } from '@/domain/format/storey';

export function ReorderRoomsSheet({ onClose }: { onClose(): void }): ReactElement {
  const rooms = useDocument((document) => document.rooms);
  const { moveItem } = useDocumentActions();

  return (
    <Sheet
      isOpen
      title="Reorder rooms"
      subtitle="The report and its pins follow this order"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <RowList>
        {rooms.map(({ id, name, storey }, index) => (
          <ListRow
            key={id}
            title={name}
            subtitle={formatStorey(storey)}
            trailing={
              <>
                <IconButton
                  icon="arrow-up"
                  variant="tonal"
                  accessibilityLabel={`Move ${name} up`}
                  isDisabled={index === 0}
                  onPress={() => moveItem('rooms', id, index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  variant="tonal"
                  accessibilityLabel={`Move ${name} down`}
                  isDisabled={index === rooms.length - 1}
                  onPress={() => moveItem('rooms', id, index + 1)}
                />
              </>
            }
          />
        ))}
      </RowList>
    </Sheet>
  );
}
