import type { ReactElement } from 'react';
import { EmptyState } from '@/components/common/EmptyState';
import { showToast } from '@/components/common/showToast';
import { useServices } from '@/components/hooks/useServices';
import type { SignatureCapture } from '@/services/device/nativeViews';
import { SignaturePadScreen } from './SignaturePadScreen';

export function SavedSignatureScreen(): ReactElement {
  const { signatures } = useServices();

  async function saveSignature(capture: SignatureCapture): Promise<void> {
    await signatures.saveEngineerSignature(capture);
    showToast({ message: 'Signature saved', tone: 'success' });
  }

  return (
    <SignaturePadScreen title="Saved signature" caption="Sign here" onAccept={saveSignature}>
      <EmptyState
        icon="draw"
        title="Sign once"
        message="Then add your signature to any document with one tap. It is never added unless you choose it."
      />
    </SignaturePadScreen>
  );
}
