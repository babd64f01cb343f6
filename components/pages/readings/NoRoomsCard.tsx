import { useState, type ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { useIsReadOnly } from '@/components/pages/editor/useDocument';
import { AddRoomSheet } from '@/components/pages/rooms/AddRoomSheet';

export function NoRoomsCard(): ReactElement {
  const isReadOnly = useIsReadOnly();
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Card>
      {isReadOnly ? (
        <EmptyState
          isCompact
          icon="water-percent"
          tone="neutral"
          title="No readings were recorded"
        />
      ) : (
        <EmptyState
          isCompact
          icon="water-percent"
          title="No readings yet"
          message="Readings belong to a room, so add the one you’re in first."
          action={{ label: 'Add room', icon: 'plus', onPress: () => setIsAdding(true) }}
        />
      )}
      {isAdding && <AddRoomSheet onClose={() => setIsAdding(false)} />}
    </Card>
  );
}
