import type { ReactElement } from 'react';
import { EmptyState } from '@/components/common/EmptyState';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { Screen } from '@/components/layout/Screen';
import { useDocument } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { describePlan } from '@/domain/plan/labels';
import type { ScannedRoom } from '@/domain/settings/schema';
import { CanvasHeader } from './canvas/CanvasHeader';
import { PlanWorkspace } from './editor/PlanWorkspace';
import { ScanReview } from './editor/ScanReview';

interface PlanEditorScreenProps {
  roomId: string;
  scannedRoom?: ScannedRoom;
  readingIdToPlace?: string;
}

export function PlanEditorScreen({
  roomId,
  scannedRoom,
  readingIdToPlace,
}: PlanEditorScreenProps): ReactElement {
  const room = useDocument(({ rooms }) => rooms.find(({ id }) => id === roomId));
  const { updateItem } = useDocumentActions();

  if (scannedRoom) return <ScanReview scannedRoom={scannedRoom} storedRoom={room} />;
  if (!room) {
    return (
      <DetailScreen title="Plan">
        <EmptyState icon="floor-plan" title="This room has been deleted" />
      </DetailScreen>
    );
  }

  return (
    <Screen header={<CanvasHeader title={room.name} subtitle={describePlan(room.plan)} />}>
      <PlanWorkspace
        room={room}
        readingIdToPlace={readingIdToPlace}
        onChange={(changes) => updateItem('rooms', roomId, changes)}
      />
    </Screen>
  );
}
