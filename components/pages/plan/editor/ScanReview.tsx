import { type ReactElement, useEffect, useState } from 'react';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { UnsavedChangesGuard } from '@/components/common/UnsavedChangesGuard';
import { Screen } from '@/components/layout/Screen';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { CanvasHeader } from '@/components/pages/plan/canvas/CanvasHeader';
import type { Room } from '@/domain/document/schema';
import { describePlan } from '@/domain/plan/labels';
import type { Plan } from '@/domain/plan/schema';
import { PlanWorkspace } from './PlanWorkspace';

interface ScanReviewProps {
  room: Room;
  scannedPlan: Plan;
}

/** Edits a scan outside the document, so that nothing is stored unless the user saves. */
export function ScanReview({ room, scannedPlan }: ScanReviewProps): ReactElement {
  const navigation = useAppNavigation();
  const { saveItem } = useDocumentActions();
  const [draft, setDraft] = useState<Room>({ ...room, plan: scannedPlan });
  const [status, setStatus] = useState<'editing' | 'confirming' | 'stored'>('editing');
  const saveScan = (): void => setStatus(saveItem('rooms', draft) ? 'stored' : 'editing');

  // Leaving waits for the render that turns the guard off.
  useEffect(() => {
    if (status === 'stored') navigation.goBack();
  }, [navigation, status]);

  return (
    <Screen
      header={
        <CanvasHeader
          title={draft.name}
          subtitle={describePlan(draft.plan)}
          onSave={room.plan ? () => setStatus('confirming') : saveScan}
        />
      }
    >
      <PlanWorkspace
        isScanReview
        room={draft}
        onChange={(changes) => setDraft({ ...draft, ...changes })}
      />
      <UnsavedChangesGuard hasUnsavedChanges={status !== 'stored'} />
      <ConfirmSheet
        isDestructive
        isOpen={status === 'confirming'}
        title="Replace the existing plan?"
        message="The scan replaces this room’s walls, doors, windows, damp and pins. Its readings are kept, and you can place them again."
        confirmLabel="Replace plan"
        onConfirm={saveScan}
        onClose={() => setStatus('editing')}
      />
    </Screen>
  );
}
