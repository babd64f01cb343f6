import { pick } from 'es-toolkit';
import { type ReactElement, useEffect, useState } from 'react';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { UnsavedChangesGuard } from '@/components/common/UnsavedChangesGuard';
import { useServices } from '@/components/hooks/useServices';
import { Screen } from '@/components/layout/Screen';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { CanvasHeader } from '@/components/pages/plan/canvas/CanvasHeader';
import { createRoom } from '@/domain/document/createDraft';
import type { Room } from '@/domain/document/schema';
import { describePlan } from '@/domain/plan/labels';
import type { ScannedRoom } from '@/domain/settings/schema';
import { PlanWorkspace } from './PlanWorkspace';

interface ScanReviewProps {
  scannedRoom: ScannedRoom;
  /** Undefined when the scan is of a new room. */
  storedRoom: Room | undefined;
}

/** Edits a scan outside the document, which changes only when the user saves. */
export function ScanReview({ scannedRoom, storedRoom }: ScanReviewProps): ReactElement {
  const navigation = useAppNavigation();
  const { saveItem } = useDocumentActions();
  const { editorSession } = useServices();
  const [draft, setDraft] = useState(() => createRoom({ ...storedRoom, ...scannedRoom }));
  const [status, setStatus] = useState<'editing' | 'confirming' | 'stored'>('editing');
  const clearPendingScan = (): void => void editorSession.setPendingScan(null);

  function saveScan(): void {
    const isStored = saveItem('rooms', draft);
    if (isStored) clearPendingScan();
    setStatus(isStored ? 'stored' : 'editing');
  }

  useEffect(() => {
    void editorSession.setPendingScan({ room: pick(draft, ['id', 'name', 'storey', 'plan']) });
  }, [draft, editorSession]);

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
          onSave={storedRoom?.plan ? () => setStatus('confirming') : saveScan}
        />
      }
    >
      <PlanWorkspace
        isScanReview
        room={draft}
        onChange={(changes) => setDraft({ ...draft, ...changes })}
      />
      <UnsavedChangesGuard hasUnsavedChanges={status !== 'stored'} onDiscard={clearPendingScan} />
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
