import { type ReactElement, useCallback } from 'react';
import type { Room } from '@/domain/document/schema';
import { drawRoom } from '@/domain/plan/drawing/drawRoom';
import { FittedDrawing } from './FittedDrawing';
import { useFocusedValue } from './useFocusedValue';
import { useMoistureData } from './useMoistureData';

interface RoomPlanViewProps {
  room: Room;
  maxHeight?: number;
}

export function RoomPlanView({
  room: { name, plan },
  maxHeight = 260,
}: RoomPlanViewProps): ReactElement {
  const moistureData = useMoistureData();
  const createDrawing = useFocusedValue(
    useCallback(
      (width: number) => drawRoom(moistureData, { plan }, { width, height: maxHeight }),
      [moistureData, plan, maxHeight],
    ),
  );

  return <FittedDrawing accessibilityLabel={`Plan of ${name}`} createDrawing={createDrawing} />;
}
