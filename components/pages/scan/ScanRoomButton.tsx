import { useState, type ReactElement, type ReactNode } from 'react';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { useServices } from '@/components/hooks/useServices';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import type { Plan } from '@/domain/plan/schema';
import type { RoomScan, RoomScanResult } from '@/services/device/roomScan';
import { ScanFailureSheet } from './ScanFailureSheet';
import { ScannedRoomSheet } from './ScannedRoomSheet';

interface ScanRoomButtonProps {
  /** Without it, the user chooses or adds the room after the scan. */
  roomId?: string;
  /** The button for drawing a plan, which is shown whether or not the device can scan. */
  children: ReactNode;
}

function ScanControls({
  roomScan,
  roomId,
  children,
}: ScanRoomButtonProps & { roomScan: RoomScan }): ReactElement {
  const navigation = useAppNavigation();
  const { editorSession } = useServices();
  const { getDocument } = useDocumentActions();
  const [result, setResult] = useState<RoomScanResult | null>(null);
  const clearResult = (): void => setResult(null);

  async function reviewPlan(plan: Plan): Promise<void> {
    const room = getDocument().rooms.find(({ id }) => id === roomId);
    if (room) {
      navigation.navigate('PlanEditor', { roomId: room.id, scannedRoom: { ...room, plan } });
    } else {
      await editorSession.setPendingScan({ room: null, plan });
      setResult({ status: 'scanned', plan });
    }
  }

  const scanAction = useAsyncAction(async () => {
    clearResult();
    const scanResult = await roomScan.scanRoom();
    if (scanResult.status === 'scanned') await reviewPlan(scanResult.plan);
    else setResult(scanResult);
  });

  return (
    <>
      <Columns minColumnWidth={145}>
        <Button
          isCompact
          variant="tonal"
          icon="cube-scan"
          label="Scan room"
          onPress={scanAction.run}
        />
        {children}
      </Columns>
      {result?.status === 'scanned' && (
        <ScannedRoomSheet plan={result.plan} onClose={clearResult} />
      )}
      {result?.status === 'failed' && (
        <ScanFailureSheet failure={result.reason} onRetry={scanAction.run} onClose={clearResult} />
      )}
    </>
  );
}

export function ScanRoomButton(props: ScanRoomButtonProps): ReactElement {
  const { roomScan } = useServices().device;
  if (roomScan) return <ScanControls {...props} roomScan={roomScan} />;

  return (
    <>
      {props.children}
      <AppText variant="detail" color="textSecondary" align="center">
        Scanning not available – draw plan
      </AppText>
    </>
  );
}
