import { useState, type ReactElement } from 'react';
import { showToast } from '@/components/common/showToast';
import { useMountAction } from '@/components/hooks/useMountAction';
import { useServices } from '@/components/hooks/useServices';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { isContentLocked } from '@/domain/document/editPermissions';
import type { Plan } from '@/domain/plan/schema';
import { ScannedRoomSheet } from './ScannedRoomSheet';

/** Reopens a scan of the open document that the user had neither saved nor discarded at a kill. */
export function PendingScanRecovery(): ReactElement | null {
  const navigation = useAppNavigation();
  const { settings } = useServices();
  const { getDocument } = useDocumentActions();
  const [unassignedPlan, setUnassignedPlan] = useState<Plan | null>(null);

  useMountAction(async () => {
    const document = getDocument();
    const scan = (await settings.getSettings()).pendingScans[document.id];
    if (!scan || isContentLocked(document) || !navigation.isFocused()) return;
    showToast({ message: 'Unsaved scan recovered', tone: 'success' });
    if (scan.room === null) setUnassignedPlan(scan.plan);
    else navigation.navigate('PlanEditor', { roomId: scan.room.id, scannedRoom: scan.room });
  });

  return (
    unassignedPlan && (
      <ScannedRoomSheet plan={unassignedPlan} onClose={() => setUnassignedPlan(null)} />
    )
  );
}
