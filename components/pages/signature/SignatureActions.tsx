import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { RemoveButton } from '@/components/common/RemoveButton';
import { SPACING } from '@/constants/theme';

interface SignatureActionsProps {
  /** Names the signature within a sentence, for example "engineer signature". */
  name: string;
  removalMessage: string;
  onSignAgain(): void;
  onRemove(): unknown;
}

/** Replaces or removes an existing signature. Removal asks first, because it has no Undo. */
export function SignatureActions({
  name,
  removalMessage,
  onSignAgain,
  onRemove,
}: SignatureActionsProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  async function removeSignature(): Promise<void> {
    await onRemove();
    setIsConfirming(false);
  }

  return (
    <View style={styles.row}>
      <Button
        isCompact
        variant="tonal"
        icon="draw"
        label="Sign again"
        accessibilityLabel={`Sign again: ${name}`}
        onPress={onSignAgain}
        style={styles.signButton}
      />
      <RemoveButton accessibilityLabel={`Remove ${name}`} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Remove ${name}?`}
        message={removalMessage}
        confirmLabel="Remove signature"
        isDestructive
        onConfirm={removeSignature}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  signButton: { flex: 1 },
});
