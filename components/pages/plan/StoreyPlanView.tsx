import { type ReactElement, useCallback } from 'react';
import { useDocument } from '@/components/pages/editor/useDocument';
import { formatStorey } from '@/domain/format/storey';
import { drawStorey } from '@/domain/plan/drawing/drawStorey';
import { FittedDrawing } from './FittedDrawing';
import { useFocusedValue } from './useFocusedValue';
import { useMoistureData } from './useMoistureData';

interface StoreyPlanViewProps {
  storey: number;
  maxHeight?: number;
}

export function StoreyPlanView({ storey, maxHeight = 300 }: StoreyPlanViewProps): ReactElement {
  const moistureData = useMoistureData();
  const rooms = useDocument((document) => document.rooms.filter((room) => room.storey === storey));
  const createDrawing = useFocusedValue(
    useCallback(
      (width: number) =>
        drawStorey({ ...moistureData, rooms }, storey, {
          width,
          height: maxHeight,
          hasFooter: false,
        }),
      [moistureData, rooms, storey, maxHeight],
    ),
  );

  return (
    <FittedDrawing
      accessibilityLabel={`${formatStorey(storey)} plan`}
      createDrawing={createDrawing}
    />
  );
}
