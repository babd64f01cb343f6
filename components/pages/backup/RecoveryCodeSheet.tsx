import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { CheckboxRow } from '@/components/common/CheckboxRow';
import { Sheet } from '@/components/common/Sheet';
import { useServices } from '@/components/hooks/useServices';
import type { RecoveryCodeStatus } from '@/services/backup/keyring';
import { RecoveryCodeView } from './RecoveryCodeView';

interface RecoveryCodeSheetProps {
  status: RecoveryCodeStatus;
  onClose(): void;
  /** Called in place of `onClose` once the user has confirmed a new code. */
  onConfirmed(): void;
}

export function RecoveryCodeSheet({
  status: { recoveryCode, state },
  onClose,
  onConfirmed,
}: RecoveryCodeSheetProps): ReactElement {
  const { backup } = useServices();
  const [isSaved, setIsSaved] = useState(false);

  async function confirmCode(): Promise<void> {
    await backup.confirmRecoveryCode(recoveryCode);
    onConfirmed();
  }

  const footer =
    state === 'confirmed' ? (
      <Button label="Done" onPress={onClose} />
    ) : (
      <>
        <CheckboxRow label="I’ve saved this code" value={isSaved} onChange={setIsSaved} />
        <Button label="Continue" isDisabled={!isSaved} onPress={confirmCode} />
      </>
    );

  return (
    <Sheet isOpen onClose={onClose} title="Your recovery code" footer={footer}>
      {state === 'replaced' && (
        <Banner
          tone="warning"
          title="This phone has a new code"
          detail="Keep your old code too: earlier backups still need it."
        />
      )}
      <AppText color="textSecondary">
        Another phone needs this code to open your backups. Nobody can recover it for you, so keep a
        copy away from this phone.
      </AppText>
      <RecoveryCodeView recoveryCode={recoveryCode} />
      <Button
        isCompact
        variant="tonal"
        icon="export-variant"
        label="Save a copy"
        onPress={() => backup.shareRecoveryCode(recoveryCode)}
      />
    </Sheet>
  );
}
