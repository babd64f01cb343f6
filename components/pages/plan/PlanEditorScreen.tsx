import type { ReactElement } from 'react';
import { EmptyState } from '@/components/common/EmptyState';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { Screen } from '@/components/layout/Screen';
import { useDocument } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import type { Room } from '@/domain/document/schema';
import { describePlan } from '@/domain/plan/labels';
import type { Plan } from '@/domain/plan/schema';
import { CanvasHeader } from './canvas/CanvasHeader';
import { PlanWorkspace } from './editor/PlanWorkspace';
import { ScanReview } from './editor/ScanReview';

interface PlanEditorScreenProps {
  roomId: string;
  scannedPlan?: Plan;
  /** The room of `scannedPlan`, when it is not in the document yet. */
  newRoom?: Room;
  readingIdToPlace?: string;
}

export function PlanEditorScreen({
  roomId,
  scannedPlan,
  newRoom,
  readingIdToPlace,
}: PlanEditorScreenProps): ReactElement {
  const room = useDocument(({ rooms }) => rooms.find(({ id }) => id === roomId)) ?? newRoom;
  const { updateItem } = useDocumentActions();

  if (!room) {
    return (
      <DetailScreen title="Plan">
        <EmptyState icon="floor-plan" title="This room has been deleted" />
      </DetailScreen>
    );
  }
  if (scannedPlan) return <ScanReview room={room} scannedPlan={scannedPlan} />;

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
