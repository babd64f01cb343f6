import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { useServices } from '@/components/hooks/useServices';
import type { RoomScanFailure } from '@/services/device/roomScan';

const FAILURE_TEXTS: Record<RoomScanFailure, { title: string; message: string }> = {
  cameraDenied: {
    title: 'Camera access is off',
    message: 'Scanning needs the camera. Allow it in Settings, or draw the plan instead.',
  },
  deviceTooHot: {
    title: 'Your phone is too hot to scan',
    message: 'Let it cool for a few minutes, or draw the plan instead.',
  },
  sceneTooLarge: {
    title: 'That space is too large to scan',
    message: 'Scan one room at a time, or draw the plan instead.',
  },
  emptyScan: {
    title: 'No walls were found',
    message: 'Turn on the lights and move slowly along each wall before you tap Done.',
  },
  unknown: {
    title: 'The scan didn’t finish',
    message: 'Nothing was saved. Try again, or draw the plan instead.',
  },
};

interface ScanFailureSheetProps {
  failure: RoomScanFailure;
  onRetry(): unknown;
  onClose(): void;
}

export function ScanFailureSheet({
  failure,
  onRetry,
  onClose,
}: ScanFailureSheetProps): ReactElement {
  const { systemLinks } = useServices().device;
  const isDenied = failure === 'cameraDenied';

  async function openSettings(): Promise<void> {
    await systemLinks.openAppSettings();
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen
      {...FAILURE_TEXTS[failure]}
      confirmLabel={isDenied ? 'Open Settings' : 'Scan again'}
      cancelLabel="Not now"
      onConfirm={isDenied ? openSettings : onRetry}
      onClose={onClose}
    />
  );
}
