import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { IconButton } from '@/components/common/IconButton';
import { PanelHint } from '@/components/pages/plan/panels/PanelHint';
import { PositionFields } from '@/components/pages/plan/panels/PositionFields';
import { getRoomPosition, rotateRoom } from '@/domain/plan/arranging/arrangeRooms';
import type { Arrangement } from './useArrangement';

interface ArrangePanelProps {
  arrangement: Arrangement;
  selectedIndex: number | null;
  onSelect(roomIndex: number | null): void;
}

export function ArrangePanel({
  arrangement,
  selectedIndex,
  onSelect,
}: ArrangePanelProps): ReactElement {
  const { rooms, history, storeRooms, submitTypedPosition, resetPlacements } = arrangement;

  if (selectedIndex === null) {
    return (
      <>
        <PanelHint
          title="Drag a room into place"
          detail="Rooms snap wall to wall. Tap one to rotate it."
        >
          <Button
            isCompact
            variant="tonal"
            label="Auto-arrange"
            isDisabled={rooms.every(({ room }) => room.placement === null)}
            onPress={resetPlacements}
          />
        </PanelHint>
        <ChoiceChips<number>
          isScrollable
          isLabelHidden
          label="Room"
          options={rooms.map(({ room }, index) => ({ value: index, label: room.name }))}
          value={null}
          onChange={onSelect}
        />
      </>
    );
  }

  return (
    <>
      <PanelHint title={rooms[selectedIndex].room.name}>
        <Button
          isCompact
          variant="tonal"
          icon="rotate-right"
          label="Rotate"
          onPress={() => storeRooms(rotateRoom(rooms, selectedIndex))}
        />
        <IconButton
          icon="close"
          color="textSecondary"
          accessibilityLabel="Deselect room"
          onPress={() => onSelect(null)}
        />
      </PanelHint>
      {rooms.length > 1 && (
        <PositionFields
          key={selectedIndex}
          position={getRoomPosition(rooms, selectedIndex)}
          revision={history.revision}
          onType={(position, mergeKey) => submitTypedPosition(selectedIndex, position, mergeKey)}
        />
      )}
    </>
  );
}
