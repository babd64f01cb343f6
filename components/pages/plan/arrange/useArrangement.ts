import { isEqual } from 'es-toolkit';
import { useMemo } from 'react';
import { useDocument } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { type HistoryControls, useHistory } from '@/components/pages/plan/canvas/useHistory';
import { setRoomPosition } from '@/domain/plan/arranging/arrangeRooms';
import { type PlacedRoom, placeRooms } from '@/domain/plan/placement';
import type { Placement } from '@/domain/plan/schema';
import type { Point } from '@/domain/primitives';

export interface Arrangement {
  rooms: PlacedRoom[];
  history: HistoryControls;
  /** Stores the placement of every room, so that moving one never shifts an automatic neighbour. */
  storeRooms(rooms: PlacedRoom[]): void;
  /** Moves a room in place of the previous move with `mergeKey`. Returns the reason for a refusal. */
  submitTypedPosition(roomIndex: number, position: Point | null, mergeKey: string): string | null;
  resetPlacements(): void;
}

export function useArrangement(storey: number): Arrangement {
  const { updateItem } = useDocumentActions();
  const documentRooms = useDocument((document) => document.rooms);
  const rooms = useMemo(() => placeRooms(documentRooms, storey), [documentRooms, storey]);

  function writePlacements(placements: (Placement | null)[]): void {
    rooms.forEach(({ room }, index) => {
      if (!isEqual(room.placement, placements[index])) {
        updateItem('rooms', room.id, { placement: placements[index] });
      }
    });
  }

  const history = useHistory(
    rooms.map(({ room }) => room.placement),
    writePlacements,
  );
  const listPlacements = (placedRooms: PlacedRoom[]): Placement[] =>
    placedRooms.map(({ placement }) => placement);

  return {
    rooms,
    history,
    storeRooms: (nextRooms) => history.recordChange(listPlacements(nextRooms), null),
    resetPlacements: () =>
      history.recordChange(
        rooms.map(() => null),
        null,
      ),
    submitTypedPosition(roomIndex, position, mergeKey) {
      const result = position && setRoomPosition(rooms, roomIndex, position);
      const isAccepted = Array.isArray(result);
      history.recordChange(
        isAccepted ? listPlacements(result) : history.getBaseState(mergeKey),
        mergeKey,
      );
      return isAccepted ? null : (result?.refusal ?? null);
    },
  };
}
